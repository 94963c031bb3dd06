import * as v from 'valibot'

import {
  createMarkDoneFormSchema,
  createReminderFormSchema,
  createVehicleFormSchema
} from './formSchemas'

const TODAY = '2026-06-15'
const VEHICLE = { odometer: 30500, odoUnit: 'km' }

/** Returns the parsed `values`, and `errors`: the first message of each invalid field. */
function parseForm(schema, fields) {
  const { output, issues = [] } = v.safeParse(schema, fields)
  const errors = {}
  for (const issue of issues) errors[v.getDotPath(issue)] ??= issue.message
  return { values: output, errors }
}

describe('vehicle form', () => {
  const VALID_FIELDS = {
    name: 'Van',
    make: '',
    model: '',
    year: '',
    plate: '',
    odoUnit: 'km',
    odometer: '0'
  }
  const parseVehicle = (fields, vehicle = null) =>
    parseForm(createVehicleFormSchema({ vehicle, today: TODAY }), { ...VALID_FIELDS, ...fields })

  it('needs only a name and an odometer', () => {
    expect(parseVehicle({})).toEqual({
      values: { ...VALID_FIELDS, year: null, odometer: 0 },
      errors: {}
    })
  })

  it.each([
    [{ name: '', make: 'Ford', model: 'Focus' }, { name: 'Ford Focus' }],
    [{ name: '  Blue \n van ' }, { name: 'Blue van' }],
    [{ year: '1950' }, { year: 1950 }],
    [{ year: '2027' }, { year: 2027 }],
    [{ odometer: '30.500,5' }, { odometer: 30500.5 }],
    [{ odometer: '30,500 KM' }, { odometer: 30500 }],
    [{ odometer: '30500miles', odoUnit: 'mi' }, { odometer: 30500 }],
    [{ odometer: '9,999,999' }, { odometer: 9999999 }]
  ])('parses %j as %j', (fields, expectedValues) => {
    expect(parseVehicle(fields)).toEqual({
      values: expect.objectContaining(expectedValues),
      errors: {}
    })
  })

  it.each([
    ['name', ' ', 'nameRequired'],
    ['plate', 'x'.repeat(61), 'tooLong'],
    ['year', '1949', 'yearRange'],
    ['year', '2028', 'yearRange'],
    ['year', '2018.5', 'yearRange'],
    ['odometer', '', 'odometerRequired'],
    ['odometer', 'unknown', 'notNumber'],
    ['odometer', '-1', 'negative'],
    ['odometer', '30,50', 'ambiguous'],
    ['odometer', '30500.25', 'tooManyDecimals'],
    ['odometer', '1,234.567', 'tooManyDecimals'],
    ['odometer', '10000000', 'distanceTooLarge'],
    ['odometer', '30500 mi', 'unitMismatch.km']
  ])('rejects the %s %j as %s', (fieldName, text, expectedError) => {
    expect(parseVehicle({ [fieldName]: text }).errors).toEqual({ [fieldName]: expectedError })
  })

  it('gives the exact converted odometer for its rounded text', () => {
    const { values } = parseVehicle({ odoUnit: 'mi', odometer: '18951.8' }, VEHICLE)
    expect(values.odometer).toBeCloseTo(18951.821363, 6)
  })
})

describe('reminder form', () => {
  const REMINDER = { intervalDistance: 10000, lastOdometer: 20000, lastDate: '2026-01-01' }
  const VALID_FIELDS = {
    type: 'oil',
    label: '',
    intervalDistance: '10000',
    intervalDays: '365',
    lastOdometer: '20000',
    lastDate: TODAY
  }
  const parseReminder = (fields, reminder = REMINDER) =>
    parseForm(createReminderFormSchema({ vehicle: VEHICLE, reminder, today: TODAY }), {
      ...VALID_FIELDS,
      ...fields
    })

  it.each(['intervalDistance', 'intervalDays'])('accepts an empty %s as null', fieldName => {
    expect(parseReminder({ [fieldName]: '' })).toEqual({
      values: expect.objectContaining({ [fieldName]: null }),
      errors: {}
    })
  })

  it.each([
    [{ intervalDistance: '', intervalDays: '' }, { intervalDistance: 'intervalRequired' }],
    [{ intervalDistance: '0' }, { intervalDistance: 'zeroInterval' }],
    [{ intervalDays: '0' }, { intervalDays: 'daysRange' }],
    [{ intervalDays: '1.5' }, { intervalDays: 'daysRange' }],
    [{ intervalDays: '36501' }, { intervalDays: 'daysRange' }],
    [{ intervalDistance: '', intervalDays: 'yearly' }, { intervalDays: 'notNumber' }],
    [{ lastDate: '2026-06-16' }, { lastDate: 'futureDate' }]
  ])('rejects %j with %j', (fields, expectedErrors) => {
    expect(parseReminder(fields).errors).toEqual(expectedErrors)
  })

  it('accepts a stored date that a change of time zone has put after today', () => {
    const lastDate = '2026-06-16'
    expect(parseReminder({ lastDate }, { ...REMINDER, lastDate }).errors).toEqual({})
  })

  it('keeps converted distances exact when their text is unchanged', () => {
    const distances = { intervalDistance: 6213.711922, lastOdometer: 12427.423845 }
    const fields = { intervalDistance: '6213.7', lastOdometer: '12427.4' }
    expect(parseReminder(fields, { ...REMINDER, ...distances }).values).toMatchObject(distances)
  })
})

describe('mark-done form', () => {
  it('rejects a date after today', () => {
    const schema = createMarkDoneFormSchema({ vehicle: VEHICLE, today: TODAY })
    const { errors } = parseForm(schema, { lastDate: '2026-06-16', lastOdometer: '30500' })
    expect(errors).toEqual({ lastDate: 'futureDate' })
  })
})
