import { formatHexByte, isAllZero } from '../protocol/bytes'
import { FRAME_DATA_BYTE_COUNT, isCanProtocol } from '../protocol/protocols'

const SYSTEM_LETTERS = 'PCBU'

/** Returns null for 0000, which is padding. */
export function decodeTroubleCode([highByte, lowByte]) {
  if (highByte === 0 && lowByte === 0) return null
  return SYSTEM_LETTERS[highByte >> 6] + formatHexByte(highByte & 0x3f) + formatHexByte(lowByte)
}

function decodeCodePairs(data) {
  const codes = []
  for (let offset = 0; offset + 1 < data.length; offset += 2) {
    codes.push(decodeTroubleCode(data.slice(offset, offset + 2)))
  }
  return codes.filter(Boolean)
}

/** CAN sends a count, then that many codes. */
function decodeCanCodeList(bytes) {
  const [, codeCount, ...data] = bytes
  if (codeCount === undefined || data.length < codeCount * 2) return null
  const surplus = data.slice(codeCount * 2)
  // Some clones print the padding that fills a single frame.
  const isFramePadding =
    bytes.length === FRAME_DATA_BYTE_COUNT && surplus.every(byte => byte === surplus[0])
  return isFramePadding || isAllZero(surplus) ? decodeCodePairs(data.slice(0, codeCount * 2)) : null
}

/** K-line and J1850 send three codes a frame, padded with 0000, and no count. */
function decodeLegacyCodeList({ moduleId, bytes }) {
  const data = bytes.slice(1)
  // A frame with a header has passed its check byte, so its length may differ from the standard.
  const isWhole = moduleId === null ? bytes.length === FRAME_DATA_BYTE_COUNT : data.length % 2 === 0
  if (isWhole) return decodeCodePairs(data)
  return data.length > 0 && isAllZero(data) ? [] : null
}

/** Only CAN segments messages, and its count byte keeps a single frame from having 7 bytes. */
export function inferCodeListProtocol(frames) {
  if (frames.some(frame => frame && frame.type !== 'single')) return 'can'
  return frames.some(frame => frame?.data.length === FRAME_DATA_BYTE_COUNT) ? 'legacy' : 'can'
}

/** Decodes a message of service 03, 07 or 0A, keeping duplicates. Returns null if it is malformed. */
export function decodeCodeList(message, protocol) {
  return isCanProtocol(protocol) ? decodeCanCodeList(message.bytes) : decodeLegacyCodeList(message)
}

/** Returns the whole codes at the start of a CAN message that lost its later frames. */
export function decodeTruncatedCodeList({ bytes }) {
  const [, codeCount, ...data] = bytes
  return decodeCodePairs(data.slice(0, codeCount * 2))
}
