/** Adapters send Latin-1: one byte is one character. */
export function decodeLatin1(bytes) {
  return Array.from(bytes, byte => String.fromCharCode(byte)).join('')
}

export function encodeLatin1(text) {
  return Uint8Array.from(text, character => character.charCodeAt(0))
}

/** `hexDigits` has an even length and no spaces. */
export function parseHexBytes(hexDigits) {
  return (hexDigits.match(/../g) ?? []).map(pair => parseInt(pair, 16))
}

export function formatHexByte(byte) {
  return byte.toString(16).toUpperCase().padStart(2, '0')
}

export function isAllZero(bytes) {
  return bytes.every(byte => byte === 0)
}
