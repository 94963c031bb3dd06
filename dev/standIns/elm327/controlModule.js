import { encodeLatin1 } from '../../../src/core/obd/protocol/bytes'
import { SERVICE } from '../../../src/core/obd/protocol/requests'
import { encodeWord } from './sensors'
import { splitIntoChunks } from './splitIntoChunks'

const FREEZE_FRAME_STATE = { timeS: 0, speedKmh: 87 }
const CODE_LIST_BY_SERVICE = {
  [SERVICE.storedCodes]: 'storedCodes',
  [SERVICE.pendingCodes]: 'pendingCodes',
  [SERVICE.permanentCodes]: 'permanentCodes'
}

function encodeCode(code) {
  return encodeWord('PCBU'.indexOf(code[0]) * 0x4000 + parseInt(code.slice(1), 16))
}

function encodeSupportMask(maskPid, pids) {
  const laterPids = pids.filter(pid => pid > maskPid)
  if (laterPids.length === 0) return null
  const mask = [0, 0, 0, 0]
  for (const pid of laterPids) {
    // The last bit announces the next mask.
    const bitIndex = Math.min(pid - maskPid - 1, 31)
    mask[bitIndex >> 3] |= 0x80 >> (bitIndex & 7)
  }
  return mask
}

function encodeStatus({ storedCodes, isLampOn, reportedCodeCount, readinessBytes }) {
  const lampBit = (isLampOn ?? storedCodes.length > 0) ? 0x80 : 0
  return [lampBit | (reportedCodeCount ?? storedCodes.length), ...readinessBytes]
}

function getCurrentSensors(module) {
  const sensors = { 0x01: () => encodeStatus(module), ...module.sensors }
  if (module.distanceWithLampOnKm !== null) {
    sensors[0x21] = () => encodeWord(module.distanceWithLampOnKm)
  }
  if (module.distanceSinceClearKm !== null) {
    sensors[0x31] = () => encodeWord(module.distanceSinceClearKm)
  }
  return sensors
}

function getFreezeFrameSensors({ freezeFrameCode, sensors }) {
  if (freezeFrameCode === null) return { 0x02: () => [0, 0] }
  return { 0x02: () => encodeCode(freezeFrameCode), ...sensors }
}

/** `prefixes` has, for each requested PID, the bytes that precede its data in the answer. */
function answerPids(prefixes, sensors, state) {
  const pids = Object.keys(sensors).map(Number)
  const payload = prefixes.flatMap(prefix => {
    const [pid] = prefix
    const data = pid % 0x20 === 0 ? encodeSupportMask(pid, pids) : sensors[pid]?.(state)
    return data ? [...prefix, ...data] : []
  })
  return payload.length > 0 ? [payload] : []
}

function answerCodes(codes, isCan) {
  if (codes === null) return []
  if (isCan) return [[codes.length, ...codes.flatMap(encodeCode)]]
  const groups = codes.length > 0 ? splitIntoChunks(codes, 3) : [[]]
  return groups.map(group => [...group.flatMap(encodeCode), 0, 0, 0, 0, 0, 0].slice(0, 6))
}

function answerVin(vin, isCan) {
  if (vin === null) return []
  const bytes = [...encodeLatin1(vin)]
  if (isCan) return [[0x02, 1, ...bytes]]
  return splitIntoChunks([0, 0, 0, ...bytes], 4).map((data, index) => [0x02, index + 1, ...data])
}

/** Erases what service 04 erases. Permanent codes stay, and every self-test has to run again. */
function clearModule(module) {
  const [commonMonitors, supportedMonitors] = module.readinessBytes
  Object.assign(module, {
    storedCodes: [],
    pendingCodes: module.pendingCodes && [],
    isLampOn: null,
    reportedCodeCount: null,
    freezeFrameCode: null,
    readinessBytes: [commonMonitors, supportedMonitors, supportedMonitors],
    distanceWithLampOnKm: module.distanceWithLampOnKm && 0,
    distanceSinceClearKm: module.distanceSinceClearKm && 0
  })
}

function answerService(module, [service, ...parameters], { isCan, state, fixedSensors }) {
  if (service in CODE_LIST_BY_SERVICE) {
    return answerCodes(module[CODE_LIST_BY_SERVICE[service]], isCan)
  }
  switch (service) {
    case SERVICE.currentData: {
      const sensors = { ...getCurrentSensors(module), ...fixedSensors }
      return answerPids(splitIntoChunks(parameters, 1), sensors, state)
    }
    case SERVICE.freezeFrame: {
      const sensors = getFreezeFrameSensors(module)
      return answerPids(splitIntoChunks(parameters, 2), sensors, FREEZE_FRAME_STATE)
    }
    case SERVICE.clearCodes:
      clearModule(module)
      return [[]]
    case SERVICE.vehicleInformation:
      return parameters[0] === 0x02 ? answerVin(module.vin, isCan) : []
    default:
      return []
  }
}

/** Runs the request `requestBytes` on `module`. Returns its messages as `{ bytes, delayMs }`. */
export function answerRequest(module, requestBytes, context) {
  const [service] = requestBytes
  if (module.isSilent) return []
  const nrc = { ...module.refusals, ...context.refusals }[service]
  if (nrc) return [{ bytes: [0x7f, service, nrc], delayMs: 0 }]

  const delayMs = module.busyDelaysMs[service] ?? 0
  const messages = answerService(module, requestBytes, context).map(payload => ({
    bytes: [service + 0x40, ...payload],
    delayMs
  }))
  return delayMs > 0 ? [{ bytes: [0x7f, service, 0x78], delayMs: 0 }, ...messages] : messages
}
