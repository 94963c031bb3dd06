const PROTOCOL_BY_NUMBER = {
  1: 'j1850pwm',
  2: 'j1850vpw',
  3: 'iso9141',
  4: 'kwp',
  5: 'kwp',
  6: 'can11',
  7: 'can29',
  8: 'can11',
  9: 'can29'
}

const J1850_CRC_POLYNOMIAL = 0x1d

/** `can` stands for either CAN protocol, and `legacy` for any other. */
export const PROTOCOLS = [...new Set(Object.values(PROTOCOL_BY_NUMBER)), 'can', 'legacy', 'unknown']

/** The most data that one frame carries, on every protocol. */
export const FRAME_DATA_BYTE_COUNT = 7

/** `protocolNumber` is the digit that ATDPN reports. */
export function getProtocolByNumber(protocolNumber) {
  return PROTOCOL_BY_NUMBER[protocolNumber] ?? 'unknown'
}

export function isCanProtocol(protocol) {
  return ['can11', 'can29', 'can'].includes(protocol)
}

export function mayBeJ1850(protocol) {
  return ['j1850pwm', 'j1850vpw', 'legacy'].includes(protocol)
}

export function mayBeKLine(protocol) {
  return ['iso9141', 'kwp', 'legacy'].includes(protocol)
}

export function computeKLineChecksum(bytes) {
  return bytes.reduce((sum, byte) => sum + byte, 0) & 0xff
}

export function computeJ1850Crc(bytes) {
  let crc = 0xff
  for (const byte of bytes) {
    crc ^= byte
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc & 0x80 ? (crc << 1) ^ J1850_CRC_POLYNOMIAL : crc << 1) & 0xff
    }
  }
  return crc ^ 0xff
}
