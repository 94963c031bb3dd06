import { assessReminders } from '../../core/garage/reminderStatus'
import { i18n } from '../../i18n'
import { describeStatus, describeVehicle } from './garageText'

const REMINDER = {
  intervalDistance: 10000,
  intervalDays: 365,
  lastOdometer: 20000,
  lastDate: '2025-06-15'
}

it.each([
  [25000, '2025-06-15', 'Due in 5,000 km or 365 days'],
  [25000, '2026-06-03', 'Due in 12 days'],
  [29999.97, '2025-06-15', 'Due in 0.1 km'],
  [30000, '2025-06-15', 'Due now'],
  [25000, '2026-06-15', 'Due today'],
  [30500, '2026-06-15', 'Overdue by 500 km'],
  [30500.5, '2026-06-16', 'Overdue by 500.5 km and 1 day'],
  [25000, '2030-06-15', 'Overdue by 1,461 days']
])('describes the status at %d km on %s as "%s"', (odometer, today, expectedText) => {
  const [reminder] = assessReminders([REMINDER], { odometer, today })
  expect(describeStatus(i18n.t, reminder, 'km').replaceAll('\u00a0', ' ')).toBe(expectedText)
})

it.each([
  [
    { name: 'Van', year: 2018, make: 'Ford', model: 'Transit', plate: 'AB1' },
    '2018 Ford Transit · AB1'
  ],
  [{ name: 'Ford Transit', year: 2018, make: 'Ford', model: 'Transit', plate: '' }, '2018'],
  [{ name: 'Van', year: null, make: '', model: '', plate: '' }, '']
])('describes the vehicle %j as "%s"', (vehicle, expectedText) => {
  expect(describeVehicle(vehicle)).toBe(expectedText)
})
