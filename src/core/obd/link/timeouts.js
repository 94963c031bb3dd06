import { parseRequest, SERVICE } from '../protocol/requests'

export const TIMEOUT_MS = {
  liveRequest: 2000,
  adapterCommand: 3000,
  // The adapter waits up to 5 s for a busy module, and may print nothing meanwhile.
  request: 6000,
  clearRequest: 15000,
  protocolSearch: 30000
}

const SEARCH_IN_PROGRESS = /(SEARCHING|BUS ?INIT:?)[.\s]*$/i
const MODULE_BUSY = /7F ?[0-9A-F]{2} ?78[0-9A-F ]*[\r\n]+$/i
const INSPECTED_TAIL_LENGTH = 64

export function getDefaultTimeoutMs(command) {
  const request = parseRequest(command)
  if (!request) return TIMEOUT_MS.adapterCommand
  return request.service === SERVICE.clearCodes ? TIMEOUT_MS.clearRequest : TIMEOUT_MS.request
}

/** Returns how long to wait from now if `partialReply` ends in a sign of progress, otherwise 0. */
export function getTimeoutExtensionMs(partialReply) {
  const tail = partialReply.slice(-INSPECTED_TAIL_LENGTH)
  if (SEARCH_IN_PROGRESS.test(tail)) return TIMEOUT_MS.protocolSearch
  return MODULE_BUSY.test(tail) ? TIMEOUT_MS.request : 0
}
