import { decodeAdapterReply } from '../../../src/core/obd/decoders/decodeAdapterReply'
import {
  decodeReply,
  isCodeRequest,
  isPidRequest,
  isUnsupportedRefusal
} from '../../../src/core/obd/decoders/decodeReply'
import { detectFormat } from '../../../src/core/obd/decoders/detectFormat'
import { combineMonitorStatuses } from '../../../src/core/obd/decoders/monitorStatus'
import { isSupportMaskPid, PID } from '../../../src/core/obd/decoders/pids'
import { MAX_REPLY_LENGTH } from '../../../src/core/obd/link/transport'
import { formatHexByte } from '../../../src/core/obd/protocol/bytes'
import { parseRequest, SERVICE } from '../../../src/core/obd/protocol/requests'
import { listModuleIds } from '../../../src/core/obd/scan/completeness'

function listDistinctCodes(answers) {
  return [...new Set(answers.flatMap(answer => answer.value))]
}

function summariseCodes(answers) {
  const codes = listDistinctCodes(answers)
  const moduleIds = listModuleIds(answers)
  if (moduleIds.includes(null)) return { codes }
  const entries = moduleIds.map(moduleId => [
    moduleId,
    listDistinctCodes(answers.filter(answer => answer.moduleId === moduleId))
  ])
  return { codes, byEcu: Object.fromEntries(entries) }
}

/** Combines the values that several modules gave for `pid`. */
function combinePidValues(pid, values) {
  if (isSupportMaskPid(pid)) return [...new Set(values.flat())].map(formatHexByte).sort()
  if (pid !== PID.monitorStatus) return values.find(value => value !== null) ?? null
  const { isLampOn, storedCodeCount } = combineMonitorStatuses(values)
  return { mil: isLampOn, count: storedCodeCount }
}

function summarisePids(answers, requestedPids) {
  const entries = requestedPids.flatMap(pid => {
    const values = answers.filter(({ value }) => value.has(pid)).map(({ value }) => value.get(pid))
    return values.length > 0 ? [[formatHexByte(pid), combinePidValues(pid, values)]] : []
  })
  return { value: requestedPids.length === 1 ? entries[0][1] : Object.fromEntries(entries) }
}

/** Returns the refusal that makes the reply an error even if another module answered. */
function findDecisiveRefusal({ error, refusals }, request) {
  if (error === 'NEGATIVE_RESPONSE' || request.service === SERVICE.clearCodes) return refusals[0]
  return refusals.find(refusal => isCodeRequest(request) && !isUnsupportedRefusal(refusal))
}

function chooseFormat(replyText, command, statedFormat) {
  const format = detectFormat(replyText, command, statedFormat) ?? statedFormat
  if (!statedFormat.hasHeaders) return format
  // With headers on, a line that has none, or another protocol's, is damaged.
  return format.hasHeaders && ['can', 'unknown'].includes(statedFormat.protocol)
    ? format
    : statedFormat
}

/** Decodes one recorded exchange into `{ codes, byEcu? }`, `{ value }` or `{ error, nrc? }`. */
export function decodeCase({ command, raw, chunks, protocol = 'unknown', headers = false }) {
  const replyText = chunks?.join('') ?? raw
  if (replyText.length > MAX_REPLY_LENGTH) return { error: 'BUFFER_FULL' }
  const request = parseRequest(command)
  if (!request) {
    const { value, error } = decodeAdapterReply(replyText, command)
    return error ? { error } : { value }
  }

  const format = chooseFormat(replyText, command, { protocol, hasHeaders: headers })
  const reply = decodeReply(replyText, command, format)
  const refusal = findDecisiveRefusal(reply, request)
  if (refusal) return { error: 'NEGATIVE_RESPONSE', nrc: refusal.nrc }
  if (reply.error) return { error: reply.error }
  if (isCodeRequest(request)) return summariseCodes(reply.answers)
  if (isPidRequest(request)) return summarisePids(reply.answers, request.pids)
  return { value: reply.answers.find(answer => answer.value !== '')?.value ?? null }
}
