import { formatHexByte } from '../../../src/core/obd/protocol/bytes'
import {
  computeJ1850Crc,
  computeKLineChecksum,
  isCanProtocol,
  mayBeJ1850
} from '../../../src/core/obd/protocol/protocols'
import { splitIntoChunks } from './splitIntoChunks'

const CAN_PADDING = Array(7).fill(0xaa)

function formatBytes(bytes) {
  return bytes.map(byte => `${formatHexByte(byte)} `).join('')
}

function formatHexDigits(value, digitCount) {
  return value.toString(16).toUpperCase().padStart(digitCount, '0')
}

function padFrameData(data) {
  return [...data, ...CAN_PADDING].slice(0, CAN_PADDING.length)
}

function getSourceAddress(moduleIndex) {
  return 0x10 + 8 * moduleIndex
}

function formatCanFrames(bytes, { protocol, moduleIndex, hasHeaders, printsPadding }) {
  const header =
    protocol === 'can11'
      ? `${formatHexDigits(0x7e8 + moduleIndex, 3)} `
      : formatBytes([0x18, 0xda, 0xf1, getSourceAddress(moduleIndex)])

  if (bytes.length <= 7) {
    const data = printsPadding ? padFrameData(bytes) : bytes
    return [hasHeaders ? header + formatBytes([bytes.length, ...data]) : formatBytes(data)]
  }

  const firstData = bytes.slice(0, 6)
  const firstFrame = hasHeaders
    ? header + formatBytes([0x10 + (bytes.length >> 8), bytes.length & 0xff, ...firstData])
    : `${formatHexDigits(bytes.length, 3)} \r0: ${formatBytes(firstData)}`
  const consecutiveFrames = splitIntoChunks(bytes.slice(6), 7).map((data, index) => {
    const sequenceNumber = (index + 1) % 16
    return hasHeaders
      ? header + formatBytes([0x20 + sequenceNumber, ...padFrameData(data)])
      : `${formatHexDigits(sequenceNumber, 1)}: ${formatBytes(padFrameData(data))}`
  })
  return [firstFrame, ...consecutiveFrames]
}

function formatLegacyFrame(bytes, { protocol, moduleIndex, hasHeaders }) {
  if (!hasHeaders) return formatBytes(bytes)
  const addressing = {
    iso9141: [0x48, 0x6b],
    kwp: [0x80 + bytes.length, 0xf1],
    j1850vpw: [0x48, 0x6b],
    j1850pwm: [0x41, 0x6b]
  }[protocol]
  const frame = [...addressing, getSourceAddress(moduleIndex), ...bytes]
  const checkByte = mayBeJ1850(protocol) ? computeJ1850Crc(frame) : computeKLineChecksum(frame)
  return formatBytes([...frame, checkByte])
}

/** Returns the text that an ELM327 prints for each frame of the message `bytes`. */
export function formatFrames(bytes, options) {
  return isCanProtocol(options.protocol)
    ? formatCanFrames(bytes, options)
    : [formatLegacyFrame(bytes, options)]
}
