import fc from 'fast-check'

import { parseTypedNumber } from './typedNumber'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 }

const NUMBER_FORMATS = [
  'en-GB',
  'de-DE',
  'fr-FR',
  'de-CH',
  'sv-SE',
  'en-IN',
  'ar-EG',
  'fa-IR'
].flatMap(locale =>
  [true, false].map(useGrouping => new Intl.NumberFormat(locale, { useGrouping }))
)

it.each([
  ['30500', 30500],
  ['30,500', 30500],
  ['30.500', 30500],
  ['30 500', 30500],
  ["30'500", 30500],
  ['30’500', 30500],
  ['30\u00a0500', 30500],
  [' 30500\n', 30500],
  ['030500', 30500],
  ['030 500', 30500],
  ['30500.', 30500],
  ['30500.00', 30500],
  ['30,500.00', 30500],
  ['３０，５００', 30500],
  ['30500,5', 30500.5],
  ['30500.5', 30500.5],
  ['30,500.5', 30500.5],
  ['30.500,5', 30500.5],
  ['30 500,5', 30500.5],
  ['٣٠٥٠٠٫٥', 30500.5],
  ['1,20,500', 120500],
  ['1.234.567', 1234567],
  ['30,5', 30.5],
  ['0', 0],
  ['.5', 0.5],
  ['0.500', 0.5]
])('parses %j as %d', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ value })
})

describe.each([
  ['empty', ['', '  ']],
  ['negative', ['-5', '\u221230 500']],
  [
    'ambiguous',
    ['30,50', '30,5000', '1234.567', '030,500', '30,500,5', '1.234.56', '30 50', '3,,500']
  ],
  ['notNumber', ['abc', '.', '3O500', '1e5', '0x10', '30²', 'Infinity', '10-20', '9'.repeat(41)]]
])('error code %s', (errorCode, texts) => {
  it.each(texts)('is returned for %j', text => {
    expect(parseTypedNumber(text)).toEqual({ errorCode })
  })
})

it('parses any reading as each locale formats it', () => {
  const readings = fc.nat(99999999).map(tenths => tenths / 10)
  fc.assert(
    fc.property(readings, fc.constantFrom(...NUMBER_FORMATS), (value, numberFormat) => {
      expect(parseTypedNumber(numberFormat.format(value))).toEqual({ value })
    }),
    PROPERTY_OPTIONS
  )
})

it('returns either a finite value or an error code for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const { value, errorCode } = parseTypedNumber(text)
      expect(Number.isFinite(value)).toBe(errorCode === undefined)
    }),
    PROPERTY_OPTIONS
  )
})

it('keeps every significant digit of the text that it accepts', () => {
  const keypadTexts = fc.string({ unit: fc.constantFrom(..."00123456789.,' "), maxLength: 12 })
  const getSignificantDigits = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '')
  fc.assert(
    fc.property(keypadTexts, text => {
      const { value } = parseTypedNumber(text)
      fc.pre(value !== undefined)
      const [mantissa] = value.toExponential().split('e')
      expect(getSignificantDigits(mantissa)).toBe(getSignificantDigits(text))
    }),
    PROPERTY_OPTIONS
  )
})
