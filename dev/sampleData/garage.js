import { addCalendarDays, getCalendarDay } from '../../src/tools/calendarDay'

// The first vehicle is the active one, and has a reminder in each status on any day.
const SAMPLE_VEHICLES = [
  {
    name: 'Family car',
    make: 'Ford',
    model: 'Focus',
    year: 2018,
    plate: 'AB18 CDE',
    odometer: 84250,
    odoUnit: 'km',
    reminders: [
      {
        type: 'oil',
        intervalDistance: 10000,
        intervalDays: 365,
        lastOdometer: 73750,
        ageDays: 240
      },
      { type: 'tires', intervalDistance: 10000, lastOdometer: 80500, ageDays: 95 },
      {
        type: 'brakes',
        intervalDistance: 30000,
        intervalDays: 730,
        lastOdometer: 61000,
        ageDays: 730
      },
      { type: 'inspection', intervalDays: 365, lastOdometer: 69900, ageDays: 353 }
    ]
  },
  {
    name: 'Weekend car',
    make: 'Mazda',
    model: 'MX-5',
    year: 2006,
    plate: '',
    odometer: 61320,
    odoUnit: 'mi',
    reminders: [
      { type: 'oil', intervalDistance: 6000, intervalDays: 365, lastOdometer: 60100, ageDays: 120 }
    ]
  }
]

/** Writes two vehicles and their reminders, dated back from `nowMs`. The next launch loads them. */
export async function writeSampleGarage(repositories, { nowMs }) {
  for (const [index, { reminders, ...vehicle }] of SAMPLE_VEHICLES.entries()) {
    const vehicleId = `vehicle-${index}`
    await repositories.vehicles.saveVehicle({ ...vehicle, id: vehicleId, createdAt: nowMs })

    for (const { ageDays, ...fields } of reminders) {
      const reminder = {
        id: `${vehicleId}-${fields.type}`,
        vehicleId,
        label: '',
        intervalDistance: null,
        intervalDays: null,
        lastDate: addCalendarDays(getCalendarDay(nowMs), -ageDays),
        ...fields
      }
      await repositories.reminders.saveReminder(reminder, vehicle.odometer)
    }
  }
}
