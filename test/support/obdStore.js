import { killProcess, launchStore } from '../../dev/launchStore'
import { advanceUntilSettled } from '../../dev/standIns/advanceUntilSettled'
import { ADAPTER } from '../../dev/standIns/bluetooth'
import { resolveCar } from '../../dev/standIns/elm327/cars'
import { saveVehicle } from '../../src/store/garage'
import { connectToAdapter, scanFaultCodes } from '../../src/store/obd'

export const getCarVin = carName => resolveCar(carName).modules[0].vin

/** Launches the real store, with helpers that run its OBD2 thunks on the simulated clock. */
export async function launchObdStore(deviceOptions) {
  const { device, store, database, repositories } = await launchStore(deviceOptions)
  const { controls } = device.bluetooth
  const runThunk = thunk => advanceUntilSettled(device.clock, store.dispatch(thunk))

  return {
    device,
    store,
    database,
    controls,
    runThunk,
    select: (selector, ...args) => selector(store.getState(), ...args),
    advanceClock: device.clock.controls.advance,
    countClearRequests: () => controls.getCommands().filter(command => command === '04').length,
    relaunchStore: () => launchObdStore(killProcess(device)),

    async readStoredScans() {
      const rows = await database.execute('SELECT id FROM scans ORDER BY sequence')
      return Promise.all(rows.map(({ id }) => repositories.scans.findScan(id)))
    },

    async moveAdapterToCar(car) {
      controls.dropLink()
      controls.setCar(car)
      await runThunk(connectToAdapter(ADAPTER))
      // The last adapter is written on a real timer, which would race with a test's own writes.
      await store.dispatch((dispatch, getState, { services }) => services.settingsStorage.flush())
    }
  }
}

/** Adds a Ford named Focus, whose id is `vehicleId`, and connects to `car`. */
export async function launchConnectedStore(car = 'faulty') {
  const app = await launchObdStore()
  const vehicleId = await app.store.dispatch(saveVehicle({ name: 'Focus', make: 'Ford' }))
  await app.moveAdapterToCar(car)
  return { ...app, vehicleId }
}

export async function launchScannedStore(car) {
  const app = await launchConnectedStore(car)
  await app.runThunk(scanFaultCodes())
  return app
}
