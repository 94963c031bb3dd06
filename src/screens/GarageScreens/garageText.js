import { roundToTenth } from '../../core/garage/distances'
import { getMakeAndModel, getOdometerInUnit, isBelowOdometer } from '../../core/garage/vehicles'
import { formatCalendarDay } from '../../tools/calendarDay'
import { formatNumber } from '../../tools/formatting'

const SEPARATOR = ' · '

// After a change of unit, a distance that is not 0 can be under a tenth, and must not read as 0.
const MIN_SHOWN_DISTANCE = 0.1

/** Returns a field's text. It has no group separator, which an edit could turn into a decimal one. */
export function formatDistanceInput(distance) {
  return distance === null ? '' : String(roundToTenth(distance))
}

/** Returns "30,500" or "30,500.5". */
export function formatDistanceValue(distance) {
  const roundedDistance = roundToTenth(distance)
  return formatNumber(roundedDistance, Number.isInteger(roundedDistance) ? 0 : 1)
}

export function describeDistance(t, distance, odoUnit) {
  return t('common.quantity', {
    value: formatDistanceValue(distance),
    unit: t(`common.units.${odoUnit}`)
  })
}

/** Returns "2018 Ford Focus · AB18 CDE", without the parts that are unknown or repeat the name. */
export function describeVehicle({ name, year, make, model, plate }) {
  const makeAndModel = getMakeAndModel({ make, model })
  const modelText = [year, makeAndModel !== name && makeAndModel].filter(Boolean).join(' ')
  return [modelText, plate].filter(Boolean).join(SEPARATOR)
}

export function getReminderTitle(t, { label, type }) {
  return label || t(`garage.reminderTitles.${type}`)
}

/** Returns the reason for an assessed reminder's status, such as "Overdue by 500 km". */
export function describeStatus(t, { status, countdowns }, odoUnit) {
  if (status === 'due') return t(`garage.reason.due.${countdowns[0].kind}`)

  const amounts = countdowns
    .filter(countdown => countdown.status === status)
    .map(({ kind, remaining }) =>
      kind === 'time'
        ? t('garage.days', { count: Math.abs(remaining) })
        : describeDistance(t, Math.max(Math.abs(remaining), MIN_SHOWN_DISTANCE), odoUnit)
    )
  const [first, second] = amounts
  const reasonKey = status === 'overdue' ? 'overdue' : 'upcoming'
  return t(`garage.reason.${reasonKey}`, { count: amounts.length, first, second })
}

export function describeLastService(t, { lastDate, lastOdometer }, odoUnit) {
  const parts = [describeDistance(t, lastOdometer, odoUnit), formatCalendarDay(lastDate)]
  return t('garage.lastService', { details: parts.join(SEPARATOR) })
}

export function describeNextService(t, { countdowns }, odoUnit) {
  const distance = countdowns.find(({ kind }) => kind === 'distance')
  const time = countdowns.find(({ kind }) => kind === 'time')
  const parts = [
    distance && describeDistance(t, distance.dueAt, odoUnit),
    time && formatCalendarDay(time.dueAt)
  ]
  return t('garage.nextService', { details: parts.filter(Boolean).join(SEPARATOR) })
}

/** Returns the question to ask before the odometer of `vehicle` decreases, or null if it does not. */
export function getDecreaseConfirmation(t, vehicle, { odometer, odoUnit = vehicle.odoUnit }) {
  if (!isBelowOdometer(vehicle, odometer, odoUnit)) return null
  return {
    title: t('garage.lowerOdometer.title'),
    message: t('garage.lowerOdometer.message', {
      reading: describeDistance(t, odometer, odoUnit),
      odometer: describeDistance(t, getOdometerInUnit(vehicle, odoUnit), odoUnit)
    }),
    confirmLabel: t('garage.lowerOdometer.confirm')
  }
}
