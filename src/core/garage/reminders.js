import { convertDistanceUnit, subtractDistances } from './distances'

// Starting values for the form, as round figures in each unit. A vehicle's handbook overrides them.
const TYPICAL_INTERVALS = {
  oil: { km: 10000, mi: 6000, days: 365 },
  tires: { km: 10000, mi: 6000, days: null },
  brakes: { km: 30000, mi: 20000, days: 730 },
  inspection: { km: null, mi: null, days: 365 },
  other: { km: null, mi: null, days: null }
}

export const REMINDER_TYPES = Object.keys(TYPICAL_INTERVALS)

export function getTypicalIntervals(type, odoUnit) {
  const intervals = TYPICAL_INTERVALS[type]
  return { intervalDistance: intervals[odoUnit], intervalDays: intervals.days }
}

/** Returns the defaults of a new reminder, of the first type that `existingReminders` lacks. */
export function createReminderDraft({ vehicle, existingReminders, today }) {
  const isUnused = type => existingReminders.every(reminder => reminder.type !== type)
  const type = REMINDER_TYPES.find(isUnused) ?? 'other'
  return {
    vehicleId: vehicle.id,
    type,
    label: '',
    ...getTypicalIntervals(type, vehicle.odoUnit),
    lastOdometer: vehicle.odometer,
    lastDate: today
  }
}

/** True after the odometer was lowered past the last service, so one of the two is wrong. */
export function isServiceAboveOdometer(reminder, vehicle) {
  return (
    reminder.intervalDistance !== null &&
    subtractDistances(reminder.lastOdometer, vehicle.odometer) > 0
  )
}

export function convertReminderUnit(reminder, fromUnit, toUnit) {
  const { intervalDistance, lastOdometer } = reminder
  return {
    ...reminder,
    intervalDistance:
      intervalDistance === null ? null : convertDistanceUnit(intervalDistance, fromUnit, toUnit),
    lastOdometer: convertDistanceUnit(lastOdometer, fromUnit, toUnit)
  }
}
