import { CodedError } from '../../../tools/codedError'
import { decodeAdapterReply } from '../decoders/decodeAdapterReply'
import { decodeReply, isBusDown } from '../decoders/decodeReply'
import { detectFormat } from '../decoders/detectFormat'
import { PROMPT, splitLines } from '../protocol/lines'
import { getProtocolByNumber, isCanProtocol } from '../protocol/protocols'
import { TIMEOUT_MS } from './timeouts'
import { sendAllowingTimeout } from './transport'

const SUPPORT_COMMAND = '0100'
const MAX_RESET_ATTEMPTS = 2
const MAX_COMMAND_ATTEMPTS = 3
const MAX_SUPPORT_ATTEMPTS = 5
const MAX_UNANSWERED_SUPPORT_ATTEMPTS = 2
const FORMAT_AFTER_RESET = { protocol: 'unknown', hasHeaders: false }

// A six-byte message printed with a seventh byte, which is the padding of a CAN frame.
const PADDED_SUPPORT_LINE = /^41 ?00( ?[0-9A-F]{2}){5}$/i

/** Returns the adapter's version. The first ATZ is often lost while notifications are enabled. */
export async function resetAdapter(transport) {
  let hasPrompted = false
  for (let attempt = 0; attempt < MAX_RESET_ATTEMPTS; attempt++) {
    const replyText = await sendAllowingTimeout(transport, 'ATZ')
    const { value } = decodeAdapterReply(replyText, 'ATZ')
    if (value !== null) return value
    hasPrompted ||= replyText.includes(PROMPT)
  }
  if (hasPrompted) return null
  throw new CodedError('adapterNotFound', 'The device did not answer ATZ')
}

/** Returns the adapter's answer to an AT command, or null if it refuses, as clones do. */
export async function sendAdapterCommand(transport, command) {
  for (let attempt = 0; attempt < MAX_COMMAND_ATTEMPTS; attempt++) {
    const replyText = await sendAllowingTimeout(transport, command)
    const { value, error } = decodeAdapterReply(replyText, command)
    if (error === null || error === 'UNKNOWN_COMMAND') return value
  }
  return null
}

/** Sends 0100 until a module answers intact. Returns `{ format, replyText }`, or null. */
async function probeVehicle(transport, expectedFormat, timeoutMs) {
  let unansweredCount = 0
  for (let attempt = 0; attempt < MAX_SUPPORT_ATTEMPTS; attempt++) {
    const replyText = await sendAllowingTimeout(transport, SUPPORT_COMMAND, timeoutMs)
    const format = detectFormat(replyText, SUPPORT_COMMAND, expectedFormat)
    if (format) return { format, replyText }

    const reply = decodeReply(replyText, SUPPORT_COMMAND, expectedFormat)
    const isSilent = !replyText.includes(PROMPT) && reply.answers.length === 0
    if (isSilent || reply.error === 'NO_DATA' || isBusDown(reply)) unansweredCount++
    if (unansweredCount === MAX_UNANSWERED_SUPPORT_ATTEMPTS) break
  }
  return null
}

function assertAnswered(probe) {
  if (!probe) throw new CodedError('noEcuResponse', `No module answered ${SUPPORT_COMMAND}`)
}

/**
 * Without headers nothing confirms ATDPN, so lists of codes are told apart by their length, and
 * padding would make CAN look like K-line. An adapter that prints padding does so for 0100 too.
 */
function refineFormat(format, replyText) {
  if (format.hasHeaders) return format
  const printsPadding = splitLines(replyText).some(line => PADDED_SUPPORT_LINE.test(line))
  if (!printsPadding) return { ...format, isCanUnconfirmed: isCanProtocol(format.protocol) }
  return format.protocol === 'unknown' ? { ...format, protocol: 'can' } : format
}

/**
 * Searches for the vehicle's protocol, then turns headers on where the adapter can print them.
 * Returns the format of later replies and every decoded reply to 0100.
 */
export async function findVehicle(transport) {
  const searchProbe = await probeVehicle(transport, FORMAT_AFTER_RESET, TIMEOUT_MS.protocolSearch)
  assertAnswered(searchProbe)

  await sendAdapterCommand(transport, 'ATH1')
  const protocol = getProtocolByNumber(await sendAdapterCommand(transport, 'ATDPN'))
  let formatProbe = await probeVehicle(transport, { protocol, hasHeaders: true })
  if (!formatProbe) {
    await sendAdapterCommand(transport, 'ATH0')
    formatProbe = await probeVehicle(transport, { protocol, hasHeaders: false })
  }
  assertAnswered(formatProbe)

  return {
    format: refineFormat(formatProbe.format, searchProbe.replyText + formatProbe.replyText),
    supportReplies: [searchProbe, formatProbe].map(({ replyText, format }) =>
      decodeReply(replyText, SUPPORT_COMMAND, format)
    )
  }
}
