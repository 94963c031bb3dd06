import { FAULT_CLASSES, PART_CATEGORIES } from '../../../data/derivedGuidance'
import traitGroups from '../../../data/genericTraits.json'
import { getDerivedGuidance, getGuidanceForFault } from './derivedGuidance'

describe('getDerivedGuidance', () => {
  it('returns null for a code without a generic definition', async () => {
    expect(await getDerivedGuidance('P1234')).toBeNull()
  })

  it('explains the part, then the kind of fault', async () => {
    const { meaning } = await getDerivedGuidance('P0973')
    expect(meaning).toBe(
      'Solenoids are electric valves that direct fluid to change gear. ' +
        'The voltage or signal in the circuit is below its normal range.'
    )
  })

  it('suggests checking the fluid first for a stuck shift solenoid', async () => {
    const { causes } = await getDerivedGuidance('P0752')
    expect(causes[0]).toBe('Wrong fluid level or old fluid')
  })

  it('does not blame the fluid for a shift solenoid circuit fault', async () => {
    const { causes } = await getDerivedGuidance('P0973')
    expect(causes.join()).not.toContain('fluid')
  })

  it.each([
    ['P0093', 'a large fuel leak'],
    ['P0217', 'an overheating engine'],
    ['P0218', 'an overheating transmission'],
    ['P0524', 'low oil pressure'],
    ['P250F', 'a low oil level'],
    ['P2560', 'a low coolant level'],
    ['P0A7E', 'an overheating drive battery'],
    ['P0AA6', 'failed high-voltage insulation'],
    ['C0049', 'a brake fluid level fault']
  ])('says to stop now for %s, %s', async code => {
    expect(await getDerivedGuidance(code)).toMatchObject({ urgency: 'stopNow' })
  })

  it.each([
    ['B0001', 'an airbag'],
    ['B0070', 'a seat belt tensioner'],
    ['C0031', 'a wheel speed sensor'],
    ['P0571', 'the brake pedal switch'],
    ['P0635', 'the power steering'],
    ['P07E4', 'the park lock'],
    ['U0121', 'a silent anti-lock brake module']
  ])('does not leave %s, %s, until the next service', async code => {
    expect(await getDerivedGuidance(code)).toMatchObject({ urgency: 'soon' })
  })

  it('leaves a silent radio until the next service', async () => {
    expect(await getDerivedGuidance('U0184')).toMatchObject({ urgency: 'nextService' })
  })

  it('gives no urgency for a record of speeding', async () => {
    expect(await getDerivedGuidance('P0297')).toMatchObject({ urgency: null })
  })

  it('warns against working on high-voltage parts', async () => {
    const { meaning } = await getDerivedGuidance('P0AC1')
    expect(meaning).toContain('lethal voltage')
  })
})

describe('getGuidanceForFault', () => {
  it('gives a meaning, symptoms and causes for every generic category and fault class', async () => {
    for (const traits of traitGroups) {
      expect(await getGuidanceForFault(traits)).toMatchObject({
        meaning: expect.stringMatching(/^[A-Z].+\.$/),
        symptoms: expect.arrayContaining([expect.any(String)]),
        causes: expect.arrayContaining([expect.any(String)])
      })
    }
  })
})

describe('PART_CATEGORIES', () => {
  it('raises urgency only for fault classes that exist', () => {
    const faultClasses = Object.values(PART_CATEGORIES).flatMap(
      part => part.stopNowFaultClasses ?? []
    )
    expect(faultClasses.filter(faultClass => !(faultClass in FAULT_CLASSES))).toEqual([])
  })
})
