import fc from 'fast-check'

import { addCalendarDays } from '../../tools/calendarDay'
import { convertDistanceUnit } from './distances'
import { convertReminderUnit } from './reminders'
import { assessReminders } from './reminderStatus'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 }
const LAST_DATE = '2026-01-01'
const BASE_REMINDER = {
  intervalDistance: null,
  intervalDays: null,
  lastOdometer: 20000,
  lastDate: LAST_DATE
}

function assessFields(fieldSets, { odometer = 20000, elapsedDays = 0 }) {
  const reminders = fieldSets.map(fields => ({ ...BASE_REMINDER, ...fields }))
  return assessReminders(reminders, { odometer, today: addCalendarDays(LAST_DATE, elapsedDays) })
}

const getStatus = (fields, usage) => assessFields([fields], usage)[0].status

/** The rule in integer arithmetic, which has no rounding error. */
function getExpectedStatus({ interval, remaining }) {
  if (remaining < 0) return 'overdue'
  if (remaining === 0) return 'due'
  return remaining <= Math.floor(interval / 10) ? 'dueSoon' : 'ok'
}

/** Integer intervals whose remainder is on a status boundary or one step from it. */
const createBoundaryCases = maxInterval =>
  fc
    .tuple(fc.integer({ min: 1, max: maxInterval }), fc.boolean(), fc.integer({ min: -1, max: 1 }))
    .map(([interval, isDueBoundary, offset]) => ({
      interval,
      remaining: (isDueBoundary ? 0 : Math.floor(interval / 10)) + offset
    }))

const distanceCases = fc
  .tuple(createBoundaryCases(5000000), fc.integer({ min: 1, max: 94000000 }))
  .map(([tenths, lastOdometerTenths]) => ({
    reminder: { intervalDistance: tenths.interval / 10, lastOdometer: lastOdometerTenths / 10 },
    odometer: (lastOdometerTenths + tenths.interval - tenths.remaining) / 10,
    expectedStatus: getExpectedStatus(tenths)
  }))

const timeCases = createBoundaryCases(36500).map(days => ({
  reminder: { intervalDays: days.interval },
  elapsedDays: days.interval - days.remaining,
  expectedStatus: getExpectedStatus(days)
}))

describe('by distance', () => {
  it.each([
    [28999.9, 'ok'],
    [29000, 'dueSoon'],
    [29999.9, 'dueSoon'],
    [30000, 'due'],
    [30000.1, 'overdue']
  ])('at %d, 10,000 after 20,000 is %s', (odometer, expectedStatus) => {
    expect(getStatus({ intervalDistance: 10000 }, { odometer })).toBe(expectedStatus)
  })

  it('is due where the floating-point sum is inexact', () => {
    expect(getStatus({ lastOdometer: 0.1, intervalDistance: 0.2 }, { odometer: 0.3 })).toBe('due')
  })

  it('matches integer arithmetic at every boundary', () => {
    fc.assert(
      fc.property(distanceCases, ({ reminder, odometer, expectedStatus }) => {
        expect(getStatus(reminder, { odometer })).toBe(expectedStatus)
      }),
      PROPERTY_OPTIONS
    )
  })

  it('keeps its status at every boundary through up to 100 changes of unit', () => {
    fc.assert(
      fc.property(distanceCases, fc.integer({ min: 1, max: 100 }), (testCase, changeCount) => {
        let { reminder, odometer } = testCase
        for (let index = 0; index < changeCount; index++) {
          const units = index % 2 === 0 ? ['mi', 'km'] : ['km', 'mi']
          reminder = convertReminderUnit(reminder, ...units)
          odometer = convertDistanceUnit(odometer, ...units)
        }
        expect(getStatus(reminder, { odometer })).toBe(testCase.expectedStatus)
      }),
      PROPERTY_OPTIONS
    )
  })
})

describe('by time', () => {
  it.each([
    [328, 'ok'],
    [329, 'dueSoon'],
    [364, 'dueSoon'],
    [365, 'due'],
    [366, 'overdue']
  ])('after %d of 365 days is %s', (elapsedDays, expectedStatus) => {
    expect(getStatus({ intervalDays: 365 }, { elapsedDays })).toBe(expectedStatus)
  })

  it('matches integer arithmetic at every boundary', () => {
    fc.assert(
      fc.property(timeCases, ({ reminder, elapsedDays, expectedStatus }) => {
        expect(getStatus(reminder, { elapsedDays })).toBe(expectedStatus)
      }),
      PROPERTY_OPTIONS
    )
  })
})

it('takes the worse status of two intervals', () => {
  fc.assert(
    fc.property(distanceCases, timeCases, (distance, time) => {
      const worstStatus = ['overdue', 'due', 'dueSoon', 'ok'].find(status =>
        [distance.expectedStatus, time.expectedStatus].includes(status)
      )
      const usage = { odometer: distance.odometer, elapsedDays: time.elapsedDays }
      expect(getStatus({ ...distance.reminder, ...time.reminder }, usage)).toBe(worstStatus)
    }),
    PROPERTY_OPTIONS
  )
})

it('sorts by status, then by the fraction of the interval that remains', () => {
  const reminders = assessFields(
    [
      { id: 'mostlyUnused', intervalDays: 1000 },
      { id: 'due', intervalDays: 100 },
      { id: 'slightlyOverdue', intervalDistance: 4900 },
      { id: 'halfUsed', intervalDistance: 10000 },
      { id: 'dueSoon', intervalDays: 105 },
      { id: 'longOverdue', intervalDays: 50 }
    ],
    { odometer: 25000, elapsedDays: 100 }
  )
  expect(reminders.map(({ id }) => id)).toEqual([
    'longOverdue',
    'slightlyOverdue',
    'due',
    'dueSoon',
    'halfUsed',
    'mostlyUnused'
  ])
})
