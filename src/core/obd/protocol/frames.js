import { formatHexByte, parseHexBytes } from './bytes'
import {
  computeJ1850Crc,
  computeKLineChecksum,
  FRAME_DATA_BYTE_COUNT,
  mayBeJ1850,
  mayBeKLine
} from './protocols'

/**
 * @typedef {object} ReplyFormat
 * @property {import('..').Protocol} protocol
 * @property {boolean} hasHeaders
 * @property {boolean} [isCanUnconfirmed] Only ATDPN, which clones misreport, says that it is CAN.
 *
 * @typedef {object} Frame
 * @property {'single'|'first'|'consecutive'} type
 * @property {string|null} moduleId
 * @property {number[]} data
 * @property {number} [messageLength] Of a first frame.
 * @property {number} [sequenceNumber] Of a consecutive frame.
 */

export const FIRST_FRAME_DATA_BYTE_COUNT = 6

const CAN11_LINE = /^([0-7][0-9A-F]{2})((?: *[0-9A-F]{2})+)$/
const CAN29_LINE = /^[01][0-9A-F] *DA *[0-9A-F]{2} *([0-9A-F]{2})((?: *[0-9A-F]{2})+)$/
const BYTES_LINE = /^(?: *[0-9A-F]{2})+$/
const LENGTH_LINE = /^[0-9A-F]{3}$/
const NUMBERED_LINE = /^([0-9A-F]) *:((?: *[0-9A-F]{2})+)$/

function parseSpacedBytes(text) {
  return parseHexBytes(text.replaceAll(' ', ''))
}

/** Reads the ISO 15765-2 control information that starts each CAN frame. */
function parseCanFrame(line, linePattern) {
  const match = linePattern.exec(line)
  if (!match) return null
  const moduleId = match[1]
  const [controlByte, ...data] = parseSpacedBytes(match[2])
  const frameType = controlByte >> 4
  const lowNibble = controlByte & 0x0f
  if (data.length > FRAME_DATA_BYTE_COUNT) return null

  if (frameType === 0 && lowNibble > 0 && lowNibble <= data.length) {
    return { type: 'single', moduleId, data: data.slice(0, lowNibble) }
  }
  if (frameType === 1 && data.length === FRAME_DATA_BYTE_COUNT) {
    return {
      type: 'first',
      moduleId,
      messageLength: lowNibble * 256 + data[0],
      data: data.slice(1)
    }
  }
  if (frameType === 2) return { type: 'consecutive', moduleId, sequenceNumber: lowNibble, data }
  return null
}

/** A K-line or J1850 frame is format or priority, target, source, data and a check byte. */
function parseLegacyFrame(line, protocol) {
  if (!BYTES_LINE.test(line)) return null
  const bytes = parseSpacedBytes(line)
  const checkByte = bytes.pop()
  const isIntact =
    (mayBeKLine(protocol) && checkByte === computeKLineChecksum(bytes)) ||
    (mayBeJ1850(protocol) && checkByte === computeJ1850Crc(bytes))
  if (!isIntact) return null

  const [formatByte, , sourceAddress, ...data] = bytes
  // KWP has the length in the format byte or, if that holds zero, in a byte of its own.
  const dataLength = formatByte & 0x80 ? formatByte & 0x3f || data.shift() : data.length
  if (data.length === 0 || data.length !== dataLength) return null
  return { type: 'single', moduleId: formatHexByte(sourceAddress), data }
}

/** Without headers, a long CAN message is a line with its length, then lines `0:`, `1:` and on. */
function parseHeaderlessFrame(line, previousLine = '') {
  if (BYTES_LINE.test(line)) return { type: 'single', moduleId: null, data: parseSpacedBytes(line) }
  const match = NUMBERED_LINE.exec(line)
  if (!match) return null
  const sequenceNumber = parseInt(match[1], 16)
  const data = parseSpacedBytes(match[2])

  if (sequenceNumber === 0 && LENGTH_LINE.test(previousLine)) {
    if (data.length !== FIRST_FRAME_DATA_BYTE_COUNT) return null
    return { type: 'first', moduleId: null, messageLength: parseInt(previousLine, 16), data }
  }
  if (data.length > FRAME_DATA_BYTE_COUNT) return null
  return { type: 'consecutive', moduleId: null, sequenceNumber, data }
}

function parseHeaderlessFrames(lines) {
  return lines.flatMap((line, index) => {
    const isPartOfFirstFrame = LENGTH_LINE.test(line) && /^0 *:/.test(lines[index + 1] ?? '')
    return isPartOfFirstFrame ? [] : [parseHeaderlessFrame(line, lines[index - 1])]
  })
}

/**
 * @param {string[]} frameLines
 * @param {ReplyFormat} format
 * @returns {(Frame|null)[]} Null stands for a damaged line.
 */
export function parseFrames(frameLines, { protocol, hasHeaders }) {
  const lines = frameLines.map(line => line.toUpperCase())
  if (!hasHeaders) return parseHeaderlessFrames(lines)
  if (protocol === 'can11') return lines.map(line => parseCanFrame(line, CAN11_LINE))
  if (protocol === 'can29') return lines.map(line => parseCanFrame(line, CAN29_LINE))
  return lines.map(line => parseLegacyFrame(line, protocol))
}
