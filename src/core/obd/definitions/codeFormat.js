const SYSTEMS_BY_LETTER = { P: 'powertrain', C: 'chassis', B: 'body', U: 'network' }
const CODE_LENGTH = 5

// Whitespace, zero-width characters, punctuation, dashes and quotes, as typed or pasted.
const SEPARATOR_PATTERN = /[\s\u200b-\u200f.,:;_#()'"\u2018-\u201d\u2010-\u2015-]/g

export function getCodeSystem(code) {
  return SYSTEMS_BY_LETTER[code[0]]
}

/** Tells whether SAE J2012 leaves the meaning of `code` to each manufacturer. */
export function isManufacturerCode(code) {
  return /^(P1|P3[0-3]|[BCU][12])/.test(code)
}

/** Tells whether a make may define `code`. GM also gives codes in C0 meanings of its own. */
export function mayHaveMakeDefinition(code) {
  return isManufacturerCode(code) || code.startsWith('C0')
}

/**
 * Parses a typed fault code into `{code}` or `{error}`, where `error` is one of 'empty',
 * 'missingLetter', 'unknownLetter', 'tooShort', 'tooLong' and 'invalidCharacter'.
 */
export function parseTypedCode(text) {
  const characters = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase()
  if (characters === '') return { error: 'empty' }
  // "0420" could be P0420, C0420, B0420 or U0420.
  if (/^\d/.test(characters)) return { error: 'missingLetter' }
  if (!getCodeSystem(characters)) return { error: 'unknownLetter' }
  if (characters.length < CODE_LENGTH) return { error: 'tooShort' }
  if (characters.length > CODE_LENGTH) return { error: 'tooLong' }

  // O, I and L are not hexadecimal digits, so they can only stand for 0 and 1.
  const code = characters.replace(/O/g, '0').replace(/[IL]/g, '1')
  return /^[PCBU][0-3][0-9A-F]{3}$/.test(code) ? { code } : { error: 'invalidCharacter' }
}
