import { CodedError } from '../../../tools/codedError'
import { createEmitter } from '../../../tools/emitter'
import { createSerialQueue } from '../../../tools/serialQueue'
import { decodeLatin1, encodeLatin1 } from '../protocol/bytes'
import { findAdapterVersion, isVersionCommand, PROMPT, splitLines } from '../protocol/lines'
import { getDefaultTimeoutMs, getTimeoutExtensionMs, TIMEOUT_MS } from './timeouts'

/**
 * @typedef {object} Channel A byte stream to an adapter.
 * @property {(bytes: Uint8Array) => Promise<void>} write
 * @property {(listener: (bytes: Uint8Array) => void) => () => void} subscribe
 * @property {(listener: () => void) => () => void} subscribeToDisconnect
 * @property {() => Promise<void>} close
 */

export const MAX_REPLY_LENGTH = 16384

const MAX_CONSECUTIVE_TIMEOUTS = 3
const MAX_EXCHANGE_DURATION_MS = 60000
const SYNC_COMMAND = 'ATI'
const SYNC_IDLE_MS = 500

function hasAdapterVersion(replyText) {
  return findAdapterVersion(splitLines(replyText)) !== null
}

/**
 * Creates an ObdTransport: one command at a time over `channel`, which stays the caller's to close.
 *
 * @param {{ channel: Channel, clock: object }} options
 */
export function createObdTransport({ channel, clock }) {
  const enqueue = createSerialQueue()
  const lossEmitter = createEmitter()
  const unsubscribeFromBytes = channel.subscribe(receiveBytes)
  const unsubscribeFromDisconnect = channel.subscribeToDisconnect(reportLoss)
  let buffer = ''
  let pendingRead = null
  let consecutiveTimeoutCount = 0
  let isInSync = true
  let isClosed = false

  /** Resolves with the next reply that `isExpected` accepts, or with null on timeout or close. */
  function readReply(timeoutMs, isExpected) {
    if (isClosed) return Promise.resolve(null)
    return new Promise(resolve => {
      const startTimeMs = clock.getMonotonicTimeMs()
      pendingRead = { resolve, isExpected, startTimeMs, deadlineMs: startTimeMs, timerId: null }
      extendDeadline(timeoutMs)
    })
  }

  function extendDeadline(timeoutMs) {
    const nowMs = clock.getMonotonicTimeMs()
    const latestDeadlineMs = pendingRead.startTimeMs + MAX_EXCHANGE_DURATION_MS
    const deadlineMs = Math.min(nowMs + timeoutMs, latestDeadlineMs)
    if (deadlineMs <= pendingRead.deadlineMs) return
    clock.clearTimeout(pendingRead.timerId)
    pendingRead.deadlineMs = deadlineMs
    pendingRead.timerId = clock.setTimeout(() => finishRead(null), deadlineMs - nowMs)
  }

  function finishRead(replyText) {
    if (!pendingRead) return
    clock.clearTimeout(pendingRead.timerId)
    pendingRead.resolve(replyText)
    pendingRead = null
  }

  function receiveBytes(bytes) {
    if (!pendingRead) return
    const parts = (buffer + decodeLatin1(bytes)).split(PROMPT)
    buffer = parts.pop()
    const replyBody = parts.find(pendingRead.isExpected)
    if ((replyBody ?? buffer).length > MAX_REPLY_LENGTH) finishRead(null)
    else if (replyBody !== undefined) finishRead(replyBody + PROMPT)
    else extendDeadline(getTimeoutExtensionMs(buffer))
  }

  function assertOpen(command) {
    if (isClosed) throw new CodedError('connectionLost', `The link closed; command ${command}`)
  }

  async function exchange(command, timeoutMs, isExpected) {
    assertOpen(command)
    buffer = ''
    const replyPromise = readReply(timeoutMs, isExpected)
    channel.write(encodeLatin1(`${command}\r`)).catch(reportLoss)
    const replyText = await replyPromise
    if (replyText !== null) return replyText

    isInSync = false
    consecutiveTimeoutCount++
    if (consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUTS) reportLoss()
    assertOpen(command)
    const error = new CodedError('timeout', `No reply to ${command} within timeoutMs ${timeoutMs}`)
    // What arrived for SYNC_COMMAND is the late reply to an earlier command.
    error.partialReplyText = command === SYNC_COMMAND ? '' : buffer.slice(0, MAX_REPLY_LENGTH)
    throw error
  }

  /**
   * The adapter answers in order, so once it has printed its version no earlier reply can follow.
   * A busy adapter drops the first characters of a command, which is harmless in SYNC_COMMAND but
   * could turn 0104 into 04.
   */
  async function restoreSync() {
    const replyText = await exchange(SYNC_COMMAND, TIMEOUT_MS.adapterCommand, () => true)
    if (!hasAdapterVersion(replyText)) await readReply(SYNC_IDLE_MS, hasAdapterVersion)
    isInSync = true
  }

  function close() {
    isClosed = true
    unsubscribeFromBytes()
    unsubscribeFromDisconnect()
    finishRead(null)
  }

  function reportLoss() {
    if (isClosed) return
    close()
    lossEmitter.emit()
  }

  return {
    /** Resolves with the reply and its prompt. Rejects with `timeout` or `connectionLost`. */
    send(command, timeoutMs = getDefaultTimeoutMs(command)) {
      return enqueue(async () => {
        if (!isInSync) await restoreSync()
        // For any other command, a version is a late reply to SYNC_COMMAND or to a reset.
        const isExpected = text => isVersionCommand(command) || !hasAdapterVersion(text)
        const replyText = await exchange(command, timeoutMs, isExpected)
        consecutiveTimeoutCount = 0
        // A bare prompt may be a stray one, with the reply still to come.
        if (splitLines(replyText).length === 0) isInSync = false
        return replyText
      })
    },

    /** Tells the transport that the last reply belonged to another command. */
    markOutOfSync() {
      isInSync = false
    },

    isOpen: () => !isClosed,
    subscribeToLoss: lossEmitter.subscribe,
    close
  }
}

/** As `transport.send`, but a timeout gives the text so far, which decodes as INCOMPLETE. */
export async function sendAllowingTimeout(transport, command, timeoutMs) {
  try {
    return await transport.send(command, timeoutMs)
  } catch (error) {
    if (error.code === 'timeout') return error.partialReplyText
    throw error
  }
}
