const MAX_TEXT_LENGTH = 40

// Digits and separators that the keypads of other scripts produce: Arabic, Persian, full-width.
// The low four bits of each of these digits' code points are its value.
const OTHER_SCRIPT_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g
const OTHER_POINT = /[\u066b\uff0e]/g
const OTHER_COMMA = /\uff0c/g
// Whitespace, apostrophes and the Arabic thousands separator can only separate groups.
const GROUP_ONLY_SEPARATOR = /\s+|['`\u00b4\u2018\u2019\u066c]/g

const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234,567.5
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234.567,5
  /^(\d{1,3}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 234 567,5
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/ // 12,34,567.5
]
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/

function normalizeCharacters(text) {
  return text
    .replace(OTHER_SCRIPT_DIGIT, digit => digit.charCodeAt(0) % 16)
    .replace(OTHER_POINT, '.')
    .replace(OTHER_COMMA, ',')
    .replace(GROUP_ONLY_SEPARATOR, ' ')
}

function getMatchedValue([, integerText, fractionDigits = '']) {
  return Number(`${integerText.replace(/\D/g, '')}.${fractionDigits}`)
}

/** Whether a decimal separator could be a misplaced group separator, as in 30,50 or 1234.567. */
function isAmbiguous([, integerDigits, fractionDigits = '']) {
  if (Number(integerDigits) === 0) return false
  return fractionDigits.length === 3 || (integerDigits.length <= 3 && fractionDigits.length > 1)
}

/**
 * Parses a non-negative number in any common notation, whatever the phone's locale. It is for
 * quantities that are never given in thousandths: 30,500 and 30.500 are both 30500.
 * Returns `{ value }`, or `{ errorCode }`: empty, negative, ambiguous or notNumber.
 */
export function parseTypedNumber(typedText) {
  const trimmedText = typedText.trim()
  if (trimmedText === '') return { errorCode: 'empty' }
  if (trimmedText.length > MAX_TEXT_LENGTH) return { errorCode: 'notNumber' }

  const text = normalizeCharacters(trimmedText)
  if (/^[-\u2212] ?\d/.test(text)) return { errorCode: 'negative' }
  if (/[^\d., ]/.test(text) || !/\d/.test(text)) return { errorCode: 'notNumber' }

  const groupedMatch = GROUPED_PATTERNS.map(pattern => text.match(pattern)).find(Boolean)
  if (groupedMatch) return { value: getMatchedValue(groupedMatch) }

  const ungroupedMatch = text.match(UNGROUPED_PATTERN)
  if (!ungroupedMatch || isAmbiguous(ungroupedMatch)) return { errorCode: 'ambiguous' }
  return { value: getMatchedValue(ungroupedMatch) }
}
