import * as v from 'valibot'

import { ODOMETER_UNITS } from './distances'
import {
  createDistanceSchema,
  createIntegerSchema,
  createOdometerSchema,
  createServiceDateSchema,
  FIELD_LIMITS,
  textSchema
} from './fieldSchemas'
import { REMINDER_TYPES } from './reminders'
import { getMakeAndModel, getOdometerInUnit } from './vehicles'

export function getMaxYear(today) {
  return Number(today.slice(0, 4)) + 1
}

/** Returns the reading that `text` gives for `vehicle` in `odoUnit`, or null if it is invalid. */
export function parseOdometerText(text, vehicle, odoUnit) {
  const schema = createOdometerSchema(odoUnit, [getOdometerInUnit(vehicle, odoUnit)])
  const { success, output } = v.safeParse(schema, text)
  return success ? output : null
}

/** `vehicle` is the vehicle being edited, or null for a new one. */
export function createVehicleFormSchema({ vehicle, today }) {
  const createSchemaForUnit = odoUnit =>
    v.object({
      name: textSchema,
      make: textSchema,
      model: textSchema,
      year: createIntegerSchema({ min: FIELD_LIMITS.minYear, max: getMaxYear(today) }, 'yearRange'),
      plate: textSchema,
      odoUnit: v.literal(odoUnit),
      odometer: createOdometerSchema(odoUnit, vehicle ? [getOdometerInUnit(vehicle, odoUnit)] : [])
    })
  const getName = fields => fields.name || getMakeAndModel(fields)

  return v.pipe(
    v.variant('odoUnit', ODOMETER_UNITS.map(createSchemaForUnit)),
    v.forward(
      v.partialCheck(
        [['name'], ['make'], ['model']],
        fields => getName(fields) !== '',
        'nameRequired'
      ),
      ['name']
    ),
    v.transform(fields => ({ ...fields, name: getName(fields) }))
  )
}

export function createOdometerFormSchema({ vehicle }) {
  return v.object({ odometer: createOdometerSchema(vehicle.odoUnit, [vehicle.odometer]) })
}

/** `reminder` is the reminder being edited, or the draft of a new one. */
export function createReminderFormSchema({ vehicle, reminder, today }) {
  const { odoUnit, odometer } = vehicle
  const hasInterval = fields => fields.intervalDistance !== null || fields.intervalDays !== null

  return v.pipe(
    v.object({
      type: v.picklist(REMINDER_TYPES),
      label: textSchema,
      intervalDistance: v.pipe(
        createDistanceSchema(odoUnit, [reminder.intervalDistance]),
        v.check(distance => distance !== 0, 'zeroInterval')
      ),
      intervalDays: createIntegerSchema({ min: 1, max: FIELD_LIMITS.maxIntervalDays }, 'daysRange'),
      // After travel to the west, a stored date can be later than today and is still valid.
      lastDate: createServiceDateSchema(reminder.lastDate > today ? reminder.lastDate : today),
      lastOdometer: createOdometerSchema(odoUnit, [reminder.lastOdometer, odometer])
    }),
    v.forward(
      v.partialCheck([['intervalDistance'], ['intervalDays']], hasInterval, 'intervalRequired'),
      ['intervalDistance']
    )
  )
}

export function createMarkDoneFormSchema({ vehicle, today }) {
  return v.object({
    lastDate: createServiceDateSchema(today),
    lastOdometer: createOdometerSchema(vehicle.odoUnit, [vehicle.odometer])
  })
}
