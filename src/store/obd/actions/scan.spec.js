import {
  getCarVin,
  launchConnectedStore,
  launchScannedStore
} from '../../../../test/support/obdStore'
import { createOtherCarChoice, createVehicleChoice } from '../../../core/obd/history'
import { deleteAllData } from '../../app'
import {
  deleteVehicle,
  saveVehicle,
  selectActiveVehicle,
  selectVehicleById,
  setActiveVehicle
} from '../../garage'
import {
  chooseVehicle,
  refileCurrentScan,
  retryScanWrites,
  scanFaultCodes,
  selectCurrentScan,
  selectHasScanWriteFailed,
  selectLinkStatus,
  selectVehicleChoice,
  selectVinConflictChoice
} from '..'

describe('scanFaultCodes', () => {
  it('stores exactly the scan that it shows', async () => {
    const app = await launchScannedStore()

    expect(await app.readStoredScans()).toEqual([app.select(selectCurrentScan)])
  })

  it('scans once when dispatched twice', async () => {
    const app = await launchConnectedStore()
    app.store.dispatch(scanFaultCodes())
    app.store.dispatch(scanFaultCodes())
    await app.advanceClock(20000)

    expect(await app.readStoredScans()).toHaveLength(1)
  })

  it('stores a scan that Bluetooth going off interrupts as incomplete', async () => {
    const app = await launchConnectedStore()
    app.store.dispatch(scanFaultCodes())
    await app.advanceClock(100)
    app.controls.setBluetoothOn(false)
    await app.advanceClock(1000)

    expect(await app.readStoredScans()).toMatchObject([{ result: { isComplete: false } }])
  })

  it('stores a scan whose vehicle is deleted while it runs', async () => {
    const app = await launchConnectedStore()
    app.store.dispatch(scanFaultCodes())
    await app.store.dispatch(deleteVehicle(app.vehicleId))
    await app.advanceClock(20000)

    expect(await app.readStoredScans()).toMatchObject([{ vehicleId: null, make: 'Ford' }])
  })

  it('leaves no scan or link when all data is deleted while it runs', async () => {
    const app = await launchConnectedStore()
    app.store.dispatch(scanFaultCodes())
    await app.advanceClock(400)
    await app.runThunk(deleteAllData())
    await app.advanceClock(20000)

    expect(await app.readStoredScans()).toEqual([])
    expect(app.select(selectCurrentScan)).toBeNull()
    expect(app.select(selectLinkStatus)).toBe('disconnected')
  })
})

describe('on a full disk', () => {
  async function scanOnFullDisk() {
    const app = await launchConnectedStore()
    app.device.controls.setDiskFull(true)
    await app.runThunk(scanFaultCodes())
    app.device.controls.setDiskFull(false)
    return app
  }

  it('shows the scan and reports the failed write', async () => {
    const app = await scanOnFullDisk()

    expect(app.select(selectCurrentScan).result.isComplete).toBe(true)
    expect(app.select(selectHasScanWriteFailed)).toBe(true)
  })

  it('writes the scan on a retry', async () => {
    const app = await scanOnFullDisk()
    await app.store.dispatch(retryScanWrites())

    expect(await app.readStoredScans()).toHaveLength(1)
    expect(app.select(selectHasScanWriteFailed)).toBe(false)
  })

  it('writes the scan before the next one', async () => {
    const app = await scanOnFullDisk()
    const firstScan = app.select(selectCurrentScan)
    await app.runThunk(scanFaultCodes())

    expect(await app.readStoredScans()).toEqual([firstScan, app.select(selectCurrentScan)])
  })
})

describe('the VIN', () => {
  async function scanSecondCar(car = 'diesel') {
    const app = await launchScannedStore()
    await app.moveAdapterToCar(car)
    await app.runThunk(scanFaultCodes())
    return app
  }

  it('is remembered for the vehicle at its first scan', async () => {
    const app = await launchScannedStore()

    expect(app.select(selectActiveVehicle).vin).toBe(getCarVin('faulty'))
  })

  it('raises a question when it differs', async () => {
    const app = await scanSecondCar()

    expect(app.select(selectVinConflictChoice)).toMatchObject({ vehicleName: 'Focus' })
  })

  it('raises no question when the car gives none', async () => {
    const app = await scanSecondCar('kLine')

    expect(app.select(selectVinConflictChoice)).toBeNull()
  })

  it('raises a question when it belongs to another vehicle', async () => {
    const app = await launchScannedStore()
    const golfId = await app.store.dispatch(saveVehicle({ name: 'Golf' }))
    await app.store.dispatch(setActiveVehicle(golfId))
    await app.runThunk(scanFaultCodes())

    expect(app.select(selectVinConflictChoice)).toMatchObject({ vehicleName: 'Golf' })
  })

  it('raises a question before the make of one other car is used for a second', async () => {
    const app = await launchConnectedStore()
    await app.store.dispatch(chooseVehicle(createOtherCarChoice('Toyota')))
    await app.runThunk(scanFaultCodes())
    await app.moveAdapterToCar('diesel')
    await app.runThunk(scanFaultCodes())

    expect(app.select(selectVinConflictChoice)).toMatchObject({ make: 'Toyota' })
  })

  it('keeps the scan, with no vehicle or make, if the app is killed at the question', async () => {
    const app = await (await scanSecondCar()).relaunchStore()

    const [, secondScan] = await app.readStoredScans()
    expect(secondScan).toMatchObject({ vehicleId: null, make: '', vin: getCarVin('diesel') })
  })

  it('is replaced when the user confirms the vehicle', async () => {
    const app = await scanSecondCar()
    await app.store.dispatch(refileCurrentScan(app.select(selectVinConflictChoice)))

    expect(app.select(selectActiveVehicle).vin).toBe(getCarVin('diesel'))
  })

  it('is not questioned again after the answer "Another car"', async () => {
    const app = await scanSecondCar()
    await app.store.dispatch(refileCurrentScan(createOtherCarChoice('Audi')))
    await app.runThunk(scanFaultCodes())

    expect(app.select(selectVinConflictChoice)).toBeNull()
    expect(app.select(selectCurrentScan).make).toBe('Audi')
  })

  it('moves with a scan that was filed under the wrong vehicle', async () => {
    const app = await launchScannedStore()
    const golfId = await app.store.dispatch(saveVehicle({ name: 'Golf' }))
    await app.store.dispatch(
      refileCurrentScan(createVehicleChoice(app.select(selectVehicleById, golfId)))
    )

    expect(app.select(selectVehicleById, golfId).vin).toBe(getCarVin('faulty'))
    expect(app.select(selectVehicleById, app.vehicleId).vin).toBeNull()
  })
})

describe('selectVehicleChoice', () => {
  it('leaves "Another car" when a vehicle is activated', async () => {
    const app = await launchConnectedStore()
    const golfId = await app.store.dispatch(saveVehicle({ name: 'Golf' }))
    await app.store.dispatch(chooseVehicle(createOtherCarChoice('Toyota')))
    await app.store.dispatch(setActiveVehicle(golfId))

    expect(app.select(selectVehicleChoice).vehicleId).toBe(golfId)
  })
})
