import { formatHexByte } from '../protocol/bytes'
import { parseFrames } from '../protocol/frames'
import {
  findAdapterError,
  PROMPT,
  removeEcho,
  selectFrameLines,
  splitLines
} from '../protocol/lines'
import { assembleMessages } from '../protocol/messages'
import { parseRequest, SERVICE } from '../protocol/requests'
import { decodeAsHex, decodePidValues } from './pidValues'
import { decodeCodeList, decodeTruncatedCodeList, inferCodeListProtocol } from './troubleCodes'
import { decodeVin, joinVinMessages, VIN_PID } from './vin'

/**
 * @typedef {object} Reply
 * @property {{moduleId: string|null, value: *}[]} answers One for each intact message. The value
 *   is a list of codes (03, 07, 0A), a Map by PID (01, 02), true (04), the VIN, or hex digits.
 * @property {{moduleId: string|null, value: string[]}[]} truncatedAnswers The start of each list
 *   of codes that lost frames.
 * @property {{moduleId: string|null, nrc: string}[]} refusals Negative responses, except "busy"
 *   from a module that then answered.
 * @property {boolean} isDamaged Part of the reply was lost or corrupted.
 * @property {string|null} error Null if there are answers and no damage. Otherwise the adapter's
 *   error, NEGATIVE_RESPONSE, INCOMPLETE or WRONG_RESPONSE.
 */

const POSITIVE_RESPONSE_OFFSET = 0x40
const NEGATIVE_RESPONSE_SERVICE = 0x7f
const BUSY_NRCS = ['21', '78']
// 7E and 7F (ISO 14229) and 80 (KWP) mean "not supported in the active session".
const UNSUPPORTED_NRCS = ['11', '12', '31', '7E', '7F', '80']
const CODE_SERVICES = [SERVICE.storedCodes, SERVICE.pendingCodes, SERVICE.permanentCodes]

// Alone, these say that there was nothing to print. Any other adapter error loses data.
const NO_ANSWER_ERRORS = ['NO_DATA', 'UNKNOWN_COMMAND']
const BUS_DOWN_ERRORS = ['UNABLE_TO_CONNECT', 'BUS_INIT_ERROR', 'CAN_ERROR', 'BUS_ERROR']

export const isBusyRefusal = ({ nrc }) => BUSY_NRCS.includes(nrc)
export const isUnsupportedRefusal = ({ nrc }) => UNSUPPORTED_NRCS.includes(nrc)
export const isBusDown = reply => BUS_DOWN_ERRORS.includes(reply.error)
export const isCodeRequest = ({ service }) => CODE_SERVICES.includes(service)

export function isPidRequest({ service }) {
  return service === SERVICE.currentData || service === SERVICE.freezeFrame
}

function isVinRequest({ service, pids }) {
  return service === SERVICE.vehicleInformation && pids[0] === VIN_PID
}

function isResponseTo({ service, pids }, { bytes }) {
  const hasOtherPid = pids.length > 0 && bytes.length > 1 && !pids.includes(bytes[1])
  return bytes[0] === service + POSITIVE_RESPONSE_OFFSET && !hasOtherPid
}

function isRefusalOf({ service }, { bytes }) {
  return bytes[0] === NEGATIVE_RESPONSE_SERVICE && bytes[1] === service && bytes.length > 2
}

function collectRefusals(messages, request) {
  let refusals = []
  for (const message of messages) {
    const { moduleId, bytes } = message
    const isRefusal = isRefusalOf(request, message)
    if (!isRefusal && !isResponseTo(request, message)) continue
    refusals = refusals.filter(refusal => refusal.moduleId !== moduleId || !isBusyRefusal(refusal))
    if (isRefusal) refusals.push({ moduleId, nrc: formatHexByte(bytes[2]) })
  }
  return refusals
}

/** Returns null if `message` is malformed. */
function decodeMessage(message, request, protocol) {
  if (request.pids.length > 0 && message.bytes.length === 1) return null
  if (isCodeRequest(request)) return decodeCodeList(message, protocol)
  if (isPidRequest(request)) return decodePidValues(message, request)
  if (isVinRequest(request)) return decodeVin(message)
  if (request.service === SERVICE.clearCodes) return true
  return decodeAsHex(message.bytes.slice(1 + request.pids.length))
}

/** Some clones answer a request that they do not implement with OK instead of `?`. */
function findRequestError(lines) {
  return lines.length === 1 && lines[0] === 'OK' ? 'UNKNOWN_COMMAND' : findAdapterError(lines)
}

function chooseError({ adapterError, isMalformed, answers, refusals, messages }) {
  if (adapterError && !NO_ANSWER_ERRORS.includes(adapterError)) return adapterError
  if (answers.length === 0 && refusals.length > 0) return 'NEGATIVE_RESPONSE'
  if (isMalformed) return 'INCOMPLETE'
  if (answers.length > 0) return null
  if (messages.length > 0) return 'WRONG_RESPONSE'
  return adapterError ?? 'INCOMPLETE'
}

/**
 * Decodes the adapter's reply to the OBD request `command`. Never throws, whatever `replyText` is.
 *
 * @param {string} replyText Everything up to and including the prompt.
 * @param {string} command
 * @param {import('../protocol/frames').ReplyFormat} format
 * @returns {Reply}
 */
export function decodeReply(replyText, command, format) {
  const request = parseRequest(command)
  const lines = removeEcho(splitLines(replyText), command)
  const frames = parseFrames(selectFrameLines(lines), format)
  const isProtocolUncertain = format.protocol === 'unknown' || format.isCanUnconfirmed
  const protocol = isProtocolUncertain ? inferCodeListProtocol(frames) : format.protocol
  const { messages, isDamaged } = assembleMessages(frames)

  const responses = messages.filter(message => isResponseTo(request, message))
  const wholeResponses = responses.filter(message => !message.isTruncated)
  const results = (isVinRequest(request) ? joinVinMessages(wholeResponses) : wholeResponses).map(
    message => ({
      moduleId: message.moduleId,
      value: decodeMessage(message, request, protocol)
    })
  )
  const answers = results.filter(result => result.value !== null)
  const truncatedAnswers = responses
    .filter(message => message.isTruncated && isCodeRequest(request))
    .map(message => ({ moduleId: message.moduleId, value: decodeTruncatedCodeList(message) }))
  const refusals = collectRefusals(messages, request)

  const isMalformed = isDamaged || answers.length < results.length || !replyText.includes(PROMPT)
  const adapterError = findRequestError(lines)
  const error = chooseError({ adapterError, isMalformed, answers, refusals, messages })
  const isIntact = !isMalformed && [null, 'NEGATIVE_RESPONSE', ...NO_ANSWER_ERRORS].includes(error)
  return { answers, truncatedAnswers, refusals, isDamaged: !isIntact, error }
}
