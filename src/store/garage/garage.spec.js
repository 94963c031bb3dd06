import { killProcess, launchStore } from '../../../dev/launchStore'
import { writeSampleScans } from '../../../dev/sampleData/scans'
import { writeSampleTrips } from '../../../dev/sampleData/trips'
import { deleteAllData } from '../app'
import {
  deleteReminder,
  deleteVehicle,
  saveReminder,
  saveVehicle,
  saveVehicleVin,
  selectActiveVehicle,
  selectAssessedReminders,
  selectReminderById,
  selectVehicleById,
  selectVehicles,
  setActiveVehicle
} from '.'

const OIL_REMINDER = {
  id: 'oil',
  vehicleId: 'car',
  type: 'oil',
  label: '',
  intervalDistance: 10000,
  intervalDays: null,
  lastOdometer: 20000,
  lastDate: '2026-01-01'
}

/** Launches with the vehicles "car" (active, at 30,000 km, with OIL_REMINDER) and "van". */
async function launchGarage() {
  const { store, device, database, repositories } = await launchStore()
  const { dispatch } = store
  await dispatch(saveVehicle({ id: 'car', name: 'Car', odometer: 30000 }))
  await dispatch(saveVehicle({ id: 'van', name: 'Van' }))
  await dispatch(saveReminder(OIL_REMINDER))
  const readState = (selector, ...args) => selector(store.getState(), ...args)
  return { device, database, repositories, dispatch, readState }
}

const selectGarage = state => state.garage

async function readGarageAfterRelaunch(device) {
  const { store } = await launchStore(killProcess(device))
  return selectGarage(store.getState())
}

describe('vehicles', () => {
  it('resolves to the id of a new vehicle', async () => {
    const { dispatch, readState } = await launchGarage()
    const id = await dispatch(saveVehicle({ name: 'Truck' }))
    expect(readState(selectVehicleById, id).name).toBe('Truck')
  })

  it('activates only the first vehicle', async () => {
    const { readState } = await launchGarage()
    expect(readState(selectVehicles).map(vehicle => vehicle.isActive)).toEqual([true, false])
  })

  it('activates only the chosen vehicle', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(setActiveVehicle('van'))
    expect(readState(selectVehicles).map(vehicle => vehicle.isActive)).toEqual([false, true])
  })

  it('keeps the active vehicle if the chosen id is unknown', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(setActiveVehicle('unknown'))
    expect(readState(selectActiveVehicle).id).toBe('car')
  })

  it('keeps the VIN through an edit', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(saveVehicleVin({ vehicleId: 'car', vin: 'WF0AXXGCDA1234567' }))
    await dispatch(saveVehicle({ id: 'car', name: 'Renamed' }))
    expect(readState(selectVehicleById, 'car').vin).toBe('WF0AXXGCDA1234567')
  })

  it('applies both of two concurrent edits', async () => {
    const { dispatch, readState } = await launchGarage()
    await Promise.all([
      dispatch(saveVehicle({ id: 'car', name: 'Renamed' })),
      dispatch(saveVehicle({ id: 'car', odometer: 31000 }))
    ])
    expect(readState(selectVehicleById, 'car')).toMatchObject({ name: 'Renamed', odometer: 31000 })
  })

  it('stores quotes, SQL and emoji in a name as text', async () => {
    const { device, dispatch } = await launchGarage()
    const name = `Mum's "car"); DROP TABLE vehicles; -- 🚗`
    await dispatch(saveVehicle({ id: 'car', name }))
    expect((await readGarageAfterRelaunch(device)).vehicles[0].name).toBe(name)
  })

  it('is empty after Delete all data, even with a save in progress', async () => {
    const { dispatch, readState } = await launchGarage()
    await Promise.all([dispatch(saveVehicle({ name: 'Truck' })), dispatch(deleteAllData())])
    expect(readState(selectGarage)).toEqual({ vehicles: [], reminders: [] })
  })
})

describe('changing the unit', () => {
  it('converts the reminders', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(saveVehicle({ id: 'car', odoUnit: 'mi' }))
    expect(readState(selectReminderById, 'oil')).toMatchObject({
      intervalDistance: expect.closeTo(6213.711922, 6),
      lastOdometer: expect.closeTo(12427.423845, 6)
    })
  })

  it('keeps a due reminder due', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(saveVehicle({ id: 'car', odoUnit: 'mi' }))
    expect(readState(selectAssessedReminders, 'car', '2026-06-15')[0].status).toBe('due')
  })

  it('leaves the reminders of other vehicles unchanged', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(saveVehicle({ id: 'van', odoUnit: 'mi' }))
    expect(readState(selectReminderById, 'oil')).toEqual(OIL_REMINDER)
  })
})

describe('deleting a vehicle', () => {
  it('activates another vehicle', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(deleteVehicle('car'))
    expect(readState(selectActiveVehicle).id).toBe('van')
  })

  it('deletes its reminders', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(deleteVehicle('car'))
    expect(readState(selectReminderById, 'oil')).toBeNull()
  })

  it('keeps its trips', async () => {
    const { database, dispatch } = await launchGarage()
    await writeSampleTrips(database, { seed: 1, tripCount: 1 })
    await database.execute("UPDATE trips SET vehicleId = 'car'")
    await dispatch(deleteVehicle('car'))
    expect(await database.execute('SELECT vehicleId FROM trips')).toEqual([{ vehicleId: null }])
  })

  it('keeps its scans', async () => {
    const { database, repositories, dispatch, readState } = await launchGarage()
    const vehicle = readState(selectVehicleById, 'car')
    await writeSampleScans(repositories, {
      seed: 1,
      scanCount: 1,
      vehicle,
      nowMs: vehicle.createdAt
    })
    await dispatch(deleteVehicle('car'))
    expect(await database.execute('SELECT vehicleId FROM scans')).toEqual([{ vehicleId: null }])
  })
})

describe('saving a reminder', () => {
  it('raises the odometer to a higher service reading', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(saveReminder({ id: 'oil', lastOdometer: 30600 }))
    expect(readState(selectVehicleById, 'car').odometer).toBe(30600)
  })

  it('keeps the odometer for a lower service reading', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(saveReminder({ id: 'oil', lastOdometer: 29000 }))
    expect(readState(selectVehicleById, 'car').odometer).toBe(30000)
  })

  it('keeps a lowered odometer if the service reading is unchanged', async () => {
    const { dispatch, readState } = await launchGarage()
    await dispatch(saveVehicle({ id: 'car', odometer: 500 }))
    await dispatch(saveReminder({ ...OIL_REMINDER, label: 'Oil and filter' }))
    expect(readState(selectVehicleById, 'car').odometer).toBe(500)
  })
})

describe.each([
  ['adding a vehicle', saveVehicle({ id: 'truck', name: 'Truck' })],
  ['changing the unit', saveVehicle({ id: 'car', odoUnit: 'mi' })],
  ['choosing the active vehicle', setActiveVehicle('van')],
  ['deleting the active vehicle', deleteVehicle('car')],
  ['marking a service done', saveReminder({ id: 'oil', lastOdometer: 30600 })],
  ['deleting a reminder', deleteReminder('oil')]
])('durability of %s', (title, change) => {
  it('survives a relaunch', async () => {
    const { device, dispatch, readState } = await launchGarage()
    const initialGarage = readState(selectGarage)
    await dispatch(change)

    expect(readState(selectGarage)).not.toEqual(initialGarage)
    expect(await readGarageAfterRelaunch(device)).toEqual(readState(selectGarage))
  })

  it('rejects and changes nothing on a full disk', async () => {
    const { device, dispatch, readState } = await launchGarage()
    const initialGarage = readState(selectGarage)
    device.controls.setDiskFull(true)

    await expect(dispatch(change)).rejects.toThrow('disk is full')
    expect(readState(selectGarage)).toEqual(initialGarage)
    expect(await readGarageAfterRelaunch(device)).toEqual(initialGarage)
  })

  it('changes nothing if the process is killed at any of its writes', async () => {
    const reference = await launchGarage()
    const initialWriteCount = reference.device.controls.getWriteCount()
    await reference.dispatch(change)
    const writeCount = reference.device.controls.getWriteCount() - initialWriteCount
    expect(writeCount).toBeGreaterThan(0)

    for (let allowedWriteCount = 0; allowedWriteCount < writeCount; allowedWriteCount++) {
      const { device, dispatch, readState } = await launchGarage()
      const initialGarage = readState(selectGarage)
      device.controls.killAfterWrites(allowedWriteCount)
      dispatch(change)
      await device.clock.controls.advance(0)

      expect(await readGarageAfterRelaunch(device)).toEqual(initialGarage)
    }
  })
})
