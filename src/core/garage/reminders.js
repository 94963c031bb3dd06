import { convertDistanceUnit } from './distances'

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

export function convertReminderUnit(reminder, fromUnit, toUnit) {
  const { intervalDistance, lastOdometer } = reminder
  return {
    ...reminder,
    intervalDistance:
      intervalDistance === null ? null : convertDistanceUnit(intervalDistance, fromUnit, toUnit),
    lastOdometer: convertDistanceUnit(lastOdometer, fromUnit, toUnit)
  }
}
