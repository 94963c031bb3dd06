import { roundToTenth } from '../../core/garage/distances'
import { formatCalendarDay } from '../../tools/calendarDay'
import { formatNumber } from '../../tools/formatting'

// After a change of unit, a distance that is not 0 can be under a tenth, and must not read as 0.
const MIN_SHOWN_DISTANCE = 0.1

/** Returns "30,500" or "30,500.5", or an empty string for null. */
export function formatDistanceValue(distance) {
  if (distance === null) return ''
  const roundedDistance = roundToTenth(distance)
  return formatNumber(roundedDistance, Number.isInteger(roundedDistance) ? 0 : 1)
}

export function describeDistance(t, distance, odoUnit) {
  return t('garage.distance', {
    value: formatDistanceValue(distance),
    unit: t(`common.units.${odoUnit}`)
  })
}

/** Returns "2018 Ford Focus · AB18 CDE", without the parts that are unknown or repeat the name. */
export function describeVehicle({ name, year, make, model, plate }) {
  const makeAndModel = `${make} ${model}`.trim()
  const modelText = [year, makeAndModel !== name && makeAndModel].filter(Boolean).join(' ')
  return [modelText, plate].filter(Boolean).join(' · ')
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
  return t('garage.lastService', {
    date: formatCalendarDay(lastDate),
    distance: describeDistance(t, lastOdometer, odoUnit)
  })
}
