import { decodeLatin1 } from '../protocol/bytes'
import { FRAME_DATA_BYTE_COUNT } from '../protocol/protocols'

export const VIN_PID = 0x02

const VIN_LENGTH = 17
const LEGACY_LINE_COUNT = 5

/**
 * K-line and J1850 send the VIN as five numbered messages of four bytes. Joins each run of those
 * into one message shaped as on CAN; a line out of sequence starts another, which is then too short.
 */
export function joinVinMessages(messages) {
  const runs = []
  const lastRunByModuleId = new Map()
  for (const message of messages) {
    const [, , lineNumber, ...data] = message.bytes
    const run = lastRunByModuleId.get(message.moduleId)
    const isNextLine =
      message.bytes.length === FRAME_DATA_BYTE_COUNT &&
      lineNumber <= LEGACY_LINE_COUNT &&
      lineNumber === run?.nextLineNumber
    if (isNextLine) {
      run.bytes.push(...data)
      run.nextLineNumber++
    } else {
      runs.push({ ...message, bytes: [...message.bytes], nextLineNumber: lineNumber + 1 })
      lastRunByModuleId.set(message.moduleId, runs[runs.length - 1])
    }
  }
  return runs
}

/** Returns the VIN, an empty string if the module has none programmed, or null if it is malformed. */
export function decodeVin({ bytes }) {
  const data = bytes.slice(2)
  if (data.length < VIN_LENGTH) return null
  // The item count and the padding are not alphanumeric.
  const vin = decodeLatin1(data).replace(/[^0-9A-Za-z]/g, '')
  if (/^0*$/.test(vin)) return ''
  return vin.length === VIN_LENGTH ? vin.toUpperCase() : null
}
