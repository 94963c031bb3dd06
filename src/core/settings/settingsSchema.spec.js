import fc from 'fast-check'

import { parseSettings } from './settingsSchema'

const DEFAULTS = parseSettings({}, 'DE')

describe('parseSettings', () => {
  it.each([
    ['DE', 'kmh', 120],
    ['CA', 'kmh', 120],
    [null, 'kmh', 120],
    ['US', 'mph', 70],
    ['GB', 'mph', 70]
  ])('starts region %s in %s with the alert on at %d', (regionCode, speedUnit, speedLimit) => {
    expect(parseSettings({}, regionCode)).toMatchObject({ speedUnit, speedLimit, alertOn: true })
  })

  it.each([
    ['speedLimit', 9],
    ['speedLimit', 201],
    ['speedLimit', 55.5],
    ['intensity', 1.1],
    ['glowColor', 'blue'],
    ['loopBudgetMB', 499],
    ['impactG', 1.7],
    ['mapConsent', true]
  ])('replaces %s = %p by its default and keeps the rest', (name, value) => {
    expect(parseSettings({ mirror: true, [name]: value }, 'DE')).toEqual({
      ...DEFAULTS,
      mirror: true
    })
  })

  it('takes the default limit of the stored unit, not of the region', () => {
    expect(parseSettings({ speedUnit: 'mph', speedLimit: 'x' }, 'DE').speedLimit).toBe(70)
  })

  it('turns any stored values into settings that parse unchanged', () => {
    const anyStored = fc.dictionary(fc.constantFrom(...Object.keys(DEFAULTS)), fc.jsonValue())
    fc.assert(
      fc.property(anyStored, stored => {
        const settings = parseSettings(stored, 'DE')

        expect(parseSettings(settings, 'US')).toEqual(settings)
      }),
      { seed: 11 }
    )
  })
})
