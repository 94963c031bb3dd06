import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

import { formatDate } from './formatting'

// A calendar day is a `yyyy-MM-dd` string. Date.parse reads one as midnight UTC, where every day
// has the same length, so the arithmetic here is independent of the local time zone.
const MS_PER_DAY = 86400000

/** Returns the calendar day that `time` (a Date or epoch milliseconds) falls on locally. */
export function getCalendarDay(time) {
  return lightFormat(time, 'yyyy-MM-dd')
}

/** Returns noon of `day` in local time. Midnight does not exist on some days of a clock change. */
export function getLocalNoon(day) {
  return parseISO(`${day}T12:00`)
}

export function addCalendarDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * MS_PER_DAY).toISOString().slice(0, 10)
}

/** The result is negative if `endDay` is before `startDay`. */
export function countDaysBetween(startDay, endDay) {
  return (Date.parse(endDay) - Date.parse(startDay)) / MS_PER_DAY
}

export function formatCalendarDay(day) {
  return formatDate(getLocalNoon(day))
}
