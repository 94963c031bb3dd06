import { describeCode } from './describeCode'

describe('describeCode', () => {
  it("returns the make's definition of a manufacturer code", async () => {
    expect(await describeCode('P1234', 'Ford')).toEqual({
      code: 'P1234',
      description: 'Fuel pump driver module: switched off or not responding',
      source: 'make',
      system: 'powertrain',
      isManufacturerCode: true,
      makeName: 'Ford'
    })
  })

  it("returns another make's own meaning for the same code", async () => {
    const { description } = await describeCode('P1234', ' Chevy')
    expect(description).toBe('Cylinder 5 fuel injector: circuit fault that comes and goes')
  })

  it("prefers a make's own meaning of a standard code", async () => {
    expect(await describeCode('C0035', 'Chevrolet')).toMatchObject({
      description: 'Front left wheel speed sensor: circuit fault',
      source: 'make'
    })
  })

  it('shares definitions between sister makes', async () => {
    const fordResult = await describeCode('P1234', 'Ford')
    expect(await describeCode('P1234', 'lincoln')).toEqual({ ...fordResult, makeName: 'Lincoln' })
  })

  it.each(['Ford', 'Volvo', '', null, undefined])(
    'returns the generic definition of P0301 for the make %j',
    async makeText => {
      expect(await describeCode('P0301', makeText)).toMatchObject({
        description: 'Cylinder 1 misfire detected',
        source: 'generic',
        isManufacturerCode: false
      })
    }
  )

  it.each(['Toyota', 'Volvo', 'generic', 'constructor', null])(
    "does not give another maker's P1234 to the make %j",
    async makeText => {
      expect(await describeCode('P1234', makeText)).toMatchObject({
        description: 'Unknown code',
        source: 'unknown'
      })
    }
  )

  it('names the system of an unknown code', async () => {
    expect(await describeCode('C1FFF', null)).toEqual({
      code: 'C1FFF',
      description: 'Unknown code',
      source: 'unknown',
      system: 'chassis',
      isManufacturerCode: true,
      makeName: null
    })
  })
})
