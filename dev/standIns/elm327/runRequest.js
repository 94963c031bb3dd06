import { parseHexBytes } from '../../../src/core/obd/protocol/bytes'
import { isCanProtocol } from '../../../src/core/obd/protocol/protocols'
import { SERVICE } from '../../../src/core/obd/protocol/requests'
import { BUSES } from './buses'
import { answerRequest } from './controlModule'
import { formatFrames } from './formatFrames'

// The adapter waits this long for a first answer. Adaptive timing shortens the wait for others.
const NO_DATA_WAIT_MS = 205
const FURTHER_MODULE_WAIT_MS = 50

function parseRequestBytes(command, maxPidCount) {
  const [service, ...parameters] = parseHexBytes(command.slice(0, command.length & ~1))
  const bytesPerPid = service === SERVICE.freezeFrame ? 2 : 1
  return [service, ...parameters.slice(0, maxPidCount * bytesPerPid)]
}

/** Returns `{ timeMs, text }` for each frame, in bus order. Long CAN messages interleave. */
function collectFrames(command, { car, fault, hasHeaders, state, fixedSensors }) {
  const { protocol, modules } = car
  const { responseMs, frameMs } = BUSES[protocol]
  const isCan = isCanProtocol(protocol)
  const requestBytes = parseRequestBytes(command, isCan ? fault.maxPidsPerRequest : 1)
  const refusals = fault.refusesToClear ? { [SERVICE.clearCodes]: 0x22 } : {}

  const frames = modules.flatMap((module, moduleIndex) => {
    const context = { isCan, state, refusals, fixedSensors: moduleIndex === 0 ? fixedSensors : {} }
    const options = { protocol, moduleIndex, hasHeaders, printsPadding: fault.printsPadding }
    return answerRequest(module, requestBytes, context).flatMap(({ bytes, delayMs }) =>
      formatFrames(bytes, options).map((text, frameIndex) => ({ delayMs, frameIndex, text }))
    )
  })
  return frames
    .sort((first, second) => first.delayMs - second.delayMs || first.frameIndex - second.frameIndex)
    .map(({ delayMs, text }, index) => ({
      timeMs: delayMs + responseMs + (index + 1) * frameMs,
      text: `${text}\r`
    }))
}

/**
 * Runs the OBD request `command` on a car whose protocol has been found. Returns the adapter's
 * output as `{ timeMs, text }`, timed from the request, with the prompt last.
 */
export function runRequest(command, options) {
  const replyCount = command.length % 2 === 1 ? parseInt(command.slice(-1), 16) : Infinity
  const frames = collectFrames(command, options)
    .filter(() => options.getRandomNumber() >= options.fault.frameLossRate)
    .slice(0, replyCount)
  if (frames.length === 0) return [{ timeMs: NO_DATA_WAIT_MS, text: 'NO DATA\r\r>' }]

  const waitMs = frames.length === replyCount ? 0 : FURTHER_MODULE_WAIT_MS
  return [...frames, { timeMs: frames.at(-1).timeMs + waitMs, text: '\r>' }]
}
