import { describeInEachTimeZone, describeInTimeZone } from '../../test/support/timeZones'
import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDay,
  getCalendarDay,
  getLocalNoon
} from './calendarDay'

const DAYS_OF_2026 = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2026, 0, 1 + index)).toISOString().slice(0, 10)
)

describeInEachTimeZone('calendar days', () => {
  it('changes day at local midnight', () => {
    const midnightMs = new Date(2026, 5, 15).getTime()
    expect([midnightMs - 1, midnightMs].map(getCalendarDay)).toEqual(['2026-06-14', '2026-06-15'])
  })

  it('converts every day of a year to local noon and back', () => {
    expect(DAYS_OF_2026.map(getLocalNoon).map(getCalendarDay)).toEqual(DAYS_OF_2026)
  })

  it('adds days across both clock changes', () => {
    const days = DAYS_OF_2026.map((_, index) => addCalendarDays('2026-01-01', index))
    expect(days).toEqual(DAYS_OF_2026)
  })

  it('counts whole days across both clock changes', () => {
    const dayCounts = DAYS_OF_2026.map(day => countDaysBetween('2026-01-01', day))
    expect(dayCounts).toEqual([...DAYS_OF_2026.keys()])
  })

  it('formats a day without shifting it', () => {
    expect(formatCalendarDay('2026-09-06')).toBe('6 Sep 2026')
  })
})

describe.each([
  ['Pacific/Pago_Pago', '2026-06-14'],
  ['Europe/London', '2026-06-15'],
  ['Pacific/Kiritimati', '2026-06-16']
])('getCalendarDay', (timeZone, expectedDay) => {
  describeInTimeZone(timeZone, '2026-06-15 10:30 UTC', () => {
    it(`is ${expectedDay}`, () => {
      expect(getCalendarDay(Date.parse('2026-06-15T10:30Z'))).toBe(expectedDay)
    })
  })
})

it('counts a leap day', () => {
  expect(addCalendarDays('2027-03-01', 365)).toBe('2028-02-29')
})

it('counts backwards as negative', () => {
  expect(countDaysBetween('2026-01-02', '2025-12-31')).toBe(-2)
})
