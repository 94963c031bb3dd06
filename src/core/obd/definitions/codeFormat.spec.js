import fc from 'fast-check'

import { getCodeSystem, isManufacturerCode, parseTypedCode } from './codeFormat'

const CODE_PATTERN = /^[PCBU][0-3][0-9A-F]{3}$/

describe('parseTypedCode', () => {
  it.each([
    'P0420',
    ' p0420',
    'PO420',
    'po42o',
    'p 0420',
    'P-0420',
    'P\u20130420',
    'P0420.',
    '“P0420”',
    'P0420\n',
    'Ｐ０４２０'
  ])('reads %j as P0420', text => {
    expect(parseTypedCode(text)).toEqual({ code: 'P0420' })
  })

  it.each(['P0I7I', 'p0l71'])('reads the letters in %j as the digit 1', text => {
    expect(parseTypedCode(text)).toEqual({ code: 'P0171' })
  })

  it.each([
    ['', 'empty'],
    [' - ', 'empty'],
    ['0420', 'missingLetter'],
    ['X0420', 'unknownLetter'],
    ['P420', 'tooShort'],
    ['P04200', 'tooLong'],
    ['P0420, P0430', 'tooLong'],
    ['P04G0', 'invalidCharacter'],
    ['P4420', 'invalidCharacter']
  ])('rejects %j as %s', (text, error) => {
    expect(parseTypedCode(text)).toEqual({ error })
  })

  it('accepts every well-formed code in lower case', () => {
    const property = fc.property(fc.stringMatching(CODE_PATTERN), code => {
      expect(parseTypedCode(code.toLowerCase())).toEqual({ code })
    })
    fc.assert(property, { seed: 1 })
  })

  it('returns an error or a well-formed code for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), text => {
      const { code, error } = parseTypedCode(text)
      expect(CODE_PATTERN.test(code)).toBe(error === undefined)
    })
    fc.assert(property, { seed: 1 })
  })
})

describe('getCodeSystem', () => {
  it.each([
    ['P0420', 'powertrain'],
    ['C0035', 'chassis'],
    ['B1234', 'body'],
    ['U0100', 'network']
  ])('assigns %s to %s', (code, expectedSystem) => {
    expect(getCodeSystem(code)).toBe(expectedSystem)
  })
})

describe('isManufacturerCode', () => {
  it.each(['P1000', 'P3000', 'P33FF', 'B1000', 'C2000', 'U2FFF'])('is true for %s', code => {
    expect(isManufacturerCode(code)).toBe(true)
  })

  it.each(['P0420', 'P2000', 'P3400', 'B0001', 'C0035', 'U3000'])('is false for %s', code => {
    expect(isManufacturerCode(code)).toBe(false)
  })
})
