import { waitForDelay } from '../../../tools/delay'
import { decodeReply, isBusDown, isBusyRefusal } from '../decoders/decodeReply'
import { detectFormat } from '../decoders/detectFormat'
import { mayBeJ1850 } from '../protocol/protocols'
import { sendAdapterCommand } from './initialiseAdapter'
import { sendAllowingTimeout } from './transport'

export const MAX_READ_ATTEMPTS = 6

// Each NO DATA costs the adapter's whole timeout.
const MAX_NO_DATA_ATTEMPTS = 3
// J1850 modules built before 2002 need this long between requests.
const J1850_REQUEST_GAP_MS = 100
const BUSY_REQUEST_GAP_MS = 1500
const OUT_OF_SYNC_ERRORS = ['WRONG_RESPONSE', 'STOPPED']

/**
 * Returns `request(command, timeoutMs)`, which sends an OBD request once and resolves with the
 * decoded Reply. A timeout gives a damaged reply; only `connectionLost` rejects.
 */
export function createRequester({ transport, clock, format }) {
  const needsGap = mayBeJ1850(format.protocol) || format.protocol === 'unknown'
  const requestGapMs = needsGap ? J1850_REQUEST_GAP_MS : 0
  let earliestRequestTimeMs = clock.getMonotonicTimeMs() + requestGapMs

  /** The voltage drop of an engine start restarts some adapters, which turns their headers off. */
  async function restoreLostSettings(replyText, command) {
    if (!format.hasHeaders || detectFormat(replyText, command, format)?.hasHeaders !== false) return
    for (const setting of ['ATE0', 'ATL0', 'ATH1']) await sendAdapterCommand(transport, setting)
  }

  return async function request(command, timeoutMs) {
    const delayMs = earliestRequestTimeMs - clock.getMonotonicTimeMs()
    if (delayMs > 0) await waitForDelay(clock, delayMs)

    const replyText = await sendAllowingTimeout(transport, command, timeoutMs)
    const reply = decodeReply(replyText, command, format)
    const gapMs = reply.refusals.some(isBusyRefusal) ? BUSY_REQUEST_GAP_MS : requestGapMs
    earliestRequestTimeMs = clock.getMonotonicTimeMs() + gapMs

    if (OUT_OF_SYNC_ERRORS.includes(reply.error)) transport.markOutOfSync()
    if (reply.isDamaged) await restoreLostSettings(replyText, command)
    return reply
  }
}

/** True if sending the request again may give a better reply. */
export function isRetryable(reply) {
  return reply.isDamaged || reply.refusals.some(isBusyRefusal)
}

/**
 * Repeats a read until it is intact and has `expectedAnswerCount` answers. Otherwise returns the
 * intact reply with the most answers. If none has any, a damaged or busy reply takes precedence:
 * it may have held an answer, so the request cannot be called unsupported.
 */
export async function requestWithRetry(session, command, expectedAnswerCount = 0) {
  let bestReply = null
  let retryableReply = null
  let reply = null
  for (let attempt = 0; attempt < MAX_READ_ATTEMPTS; attempt++) {
    reply = await session.request(command)
    // Each attempt on a K-line bus that is down takes seconds.
    if (attempt > 0 && isBusDown(reply)) break
    if (isRetryable(reply)) retryableReply = reply
    else if (reply.answers.length >= expectedAnswerCount) return reply
    else if (reply.answers.length > (bestReply?.answers.length ?? 0)) bestReply = reply
  }
  return bestReply ?? retryableReply ?? reply
}

/** As `requestWithRetry`, for a PID that a module should answer: NO DATA may be a lost line. */
export async function requestSupportedPid(session, command) {
  let reply = null
  for (let attempt = 0; attempt < MAX_NO_DATA_ATTEMPTS; attempt++) {
    reply = await requestWithRetry(session, command)
    if (reply.error !== 'NO_DATA') break
  }
  return reply
}
