import { formatHexByte } from '../protocol/bytes'
import { FRAME_DATA_BYTE_COUNT } from '../protocol/protocols'
import { SERVICE } from '../protocol/requests'
import { decodeMonitorStatus } from './monitorStatus'
import { decodeSupportMask, isSupportMaskPid, PID, PID_BY_ID } from './pids'
import { decodeTroubleCode } from './troubleCodes'

function findPidDecoder(pid) {
  if (isSupportMaskPid(pid)) return { byteCount: 4, decode: data => decodeSupportMask(pid, data) }
  if (pid === PID.monitorStatus) return { byteCount: 4, decode: decodeMonitorStatus }
  if (pid === PID.freezeFrameCode) return { byteCount: 2, decode: decodeTroubleCode }
  return PID_BY_ID.get(pid)
}

/** Data that has no decoder is given as hex digits. */
export function decodeAsHex(data) {
  return data.map(formatHexByte).join('')
}

/**
 * Decodes a message of service 01 or 02, which holds the requested PIDs in any order.
 * Returns a Map of values by PID, or null if the message is malformed.
 */
export function decodePidValues({ bytes }, { service, pids }) {
  // Service 02 has a frame number between each PID and its data.
  const prefixByteCount = service === SERVICE.freezeFrame ? 2 : 1
  const values = new Map()
  let offset = 1

  while (pids.includes(bytes[offset]) && !values.has(bytes[offset])) {
    const pid = bytes[offset]
    const data = bytes.slice(offset + prefixByteCount)
    const { byteCount, decode } = findPidDecoder(pid) ?? {
      byteCount: Math.max(data.length, 1),
      decode: decodeAsHex
    }
    if (data.length < byteCount) return null
    values.set(pid, decode(data.slice(0, byteCount)))
    offset += prefixByteCount + byteCount
  }

  // Surplus bytes can only be the padding of a single frame, which some clones print.
  return offset === bytes.length || bytes.length <= FRAME_DATA_BYTE_COUNT ? values : null
}
