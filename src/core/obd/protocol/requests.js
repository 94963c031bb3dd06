import { formatHexByte, parseHexBytes } from './bytes'

export const SERVICE = {
  currentData: 0x01,
  freezeFrame: 0x02,
  storedCodes: 0x03,
  clearCodes: 0x04,
  pendingCodes: 0x07,
  vehicleInformation: 0x09,
  permanentCodes: 0x0a
}

/** The adapter ignores case and white space in a command. */
export function normaliseCommand(command) {
  return command.replace(/\s/g, '').toUpperCase()
}

/** Returns `{ service, pids }`, or null if `command` is for the adapter itself. */
export function parseRequest(command) {
  // An odd last digit is the number of replies to wait for.
  const match = /^((?:[0-9A-F]{2})+)[0-9A-F]?$/.exec(normaliseCommand(command))
  if (!match) return null
  const [service, ...parameters] = parseHexBytes(match[1])
  if (service === SERVICE.currentData) return { service, pids: parameters }
  if (service === SERVICE.freezeFrame) {
    // Each PID is followed by a frame number.
    return { service, pids: parameters.filter((_, index) => index % 2 === 0) }
  }
  return { service, pids: parameters.slice(0, 1) }
}

export function formatPidRequest(service, pids) {
  const parameters = service === SERVICE.freezeFrame ? pids.flatMap(pid => [pid, 0]) : pids
  return [service, ...parameters].map(formatHexByte).join('')
}
