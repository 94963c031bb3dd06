import { addCalendarDays, countDaysBetween } from '../../tools/calendarDay'
import { subtractDistances } from './distances'

const STATUSES_WORST_FIRST = ['overdue', 'due', 'dueSoon', 'ok']

// A service is due soon in the last tenth of its interval.
const DUE_SOON_DIVISOR = 10

function getStatus(remaining, isInLastTenth) {
  if (remaining < 0) return 'overdue'
  if (remaining === 0) return 'due'
  return isInLastTenth ? 'dueSoon' : 'ok'
}

function getDistanceCountdown({ lastOdometer, intervalDistance }, odometer) {
  const dueAt = lastOdometer + intervalDistance
  const remaining = subtractDistances(dueAt, odometer)
  const isInLastTenth = subtractDistances(remaining * DUE_SOON_DIVISOR, intervalDistance) <= 0
  return {
    kind: 'distance',
    status: getStatus(remaining, isInLastTenth),
    dueAt,
    remaining,
    remainingFraction: remaining / intervalDistance
  }
}

function getTimeCountdown({ lastDate, intervalDays }, today) {
  const dueAt = addCalendarDays(lastDate, intervalDays)
  const remaining = countDaysBetween(today, dueAt)
  return {
    kind: 'time',
    status: getStatus(remaining, remaining * DUE_SOON_DIVISOR <= intervalDays),
    dueAt,
    remaining,
    remainingFraction: remaining / intervalDays
  }
}

function compareCountdowns(first, second) {
  return (
    STATUSES_WORST_FIRST.indexOf(first.status) - STATUSES_WORST_FIRST.indexOf(second.status) ||
    first.remainingFraction - second.remainingFraction
  )
}

/**
 * Returns `reminder` with its `status` and its `countdowns`, one for each interval and worst first.
 * A countdown's `dueAt` is an odometer reading or a calendar day. Its `remaining` is in the
 * vehicle's unit or in days, and is negative when overdue.
 */
function assessReminder(reminder, { odometer, today }) {
  const countdowns = []
  if (reminder.intervalDistance !== null) countdowns.push(getDistanceCountdown(reminder, odometer))
  if (reminder.intervalDays !== null) countdowns.push(getTimeCountdown(reminder, today))
  countdowns.sort(compareCountdowns)
  return { ...reminder, status: countdowns[0].status, countdowns }
}

/** Assesses the reminders of one vehicle and sorts them worst first. */
export function assessReminders(reminders, { odometer, today }) {
  return reminders
    .map(reminder => assessReminder(reminder, { odometer, today }))
    .sort((first, second) => compareCountdowns(first.countdowns[0], second.countdowns[0]))
}
