import fc from 'fast-check'

import { formatNumber } from './formatting'

describe('formatNumber', () => {
  it('agrees with Intl for English', () => {
    fc.assert(
      fc.property(fc.integer(), fc.integer({ min: 0, max: 4 }), (integer, fractionDigits) => {
        const value = integer / 10 ** fractionDigits
        const expected = value.toLocaleString('en', { minimumFractionDigits: fractionDigits })

        expect(formatNumber(value, fractionDigits)).toBe(expected)
      }),
      { seed: 5 }
    )
  })

  it('groups a value that rounds up to a thousand', () => {
    expect(formatNumber(999.96, 1)).toBe('1,000.0')
  })

  it('gives no sign to a negative value that rounds to zero', () => {
    expect(formatNumber(-0.4)).toBe('0')
  })
})
