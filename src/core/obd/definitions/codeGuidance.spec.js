import { getCodeGuidance } from './codeGuidance'
import { getDerivedGuidance, getGuidanceForFault } from './derivedGuidance'

describe('getCodeGuidance', () => {
  it('returns the written guidance for a common code', async () => {
    expect(await getCodeGuidance('P0420', 'Ford')).toEqual({
      meaning: expect.stringContaining('catalytic converter is not cleaning'),
      symptoms: expect.arrayContaining(['Failed emissions test']),
      causes: expect.arrayContaining(['Worn oxygen sensor']),
      urgency: 'nextService',
      isSpecific: true
    })
  })

  it('starts with the fuel cap for a large vapour leak', async () => {
    const { causes } = await getCodeGuidance('P0455', null)
    expect(causes[0]).toMatch(/^Fuel cap loose/)
  })

  it.each(['P0300', 'P0304', 'P0316', 'P0351', 'P0201'])(
    'says to stop for a flashing light with %s',
    async code => {
      const { meaning } = await getCodeGuidance(code, null)
      expect(meaning).toMatch(/light is flashing.*stop/)
    }
  )

  it.each([
    ['P0093', null],
    ['P0217', null],
    ['P0524', null],
    ['P1299', 'Ford'],
    ['P1258', 'Chevrolet'],
    ['P1217', 'Nissan']
  ])('rates %s for the make %j as stopNow', async (code, makeText) => {
    const { urgency } = await getCodeGuidance(code, makeText)
    expect(urgency).toBe('stopNow')
  })

  it('returns derived guidance for a less common generic code', async () => {
    const derivedGuidance = await getDerivedGuidance('P0183')
    expect(await getCodeGuidance('P0183', null)).toEqual({ ...derivedGuidance, isSpecific: false })
  })

  it.each([
    ['Ford', { category: 'fuelSupply', faultClass: 'openCircuit' }],
    ['Chevrolet', { category: 'injector', faultClass: 'intermittent' }]
  ])("follows %s's own meaning of P1234", async (makeText, traits) => {
    const expectedGuidance = { ...(await getGuidanceForFault(traits)), isSpecific: false }
    expect(await getCodeGuidance('P1234', makeText)).toEqual(expectedGuidance)
  })

  it('returns null for a code that only other makes define', async () => {
    expect(await getCodeGuidance('P1234', 'Toyota')).toBeNull()
  })

  it('returns null for a status report that is not a fault', async () => {
    expect(await getCodeGuidance('P1000', 'Ford')).toBeNull()
  })

  it('returns null for a code whose meaning depends on the model', async () => {
    expect(await getCodeGuidance('P1605', 'Toyota')).toBeNull()
  })
})
