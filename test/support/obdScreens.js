import { killProcess } from '../../dev/launchStore'
import { ADAPTER } from '../../dev/standIns/bluetooth'
import { saveVehicle } from '../../src/store/garage'
import { launchObdStore } from './obdStore'
import { renderApp } from './renderApp'

// Simulated durations that are long enough for each operation to end.
const DISCOVERY_MS = 500
const CONNECTION_MS = 5000
const SCAN_MS = 60000

const FOCUS = { name: 'Focus', make: 'Ford', model: 'Focus', year: 2014, plate: 'AB14 CDE' }

export async function openObdTab(app) {
  const { controls } = app.device.bluetooth
  const pressRow = title => app.pressButton(new RegExp(`^${title}`))

  async function pressAndWait(name, durationMs = SCAN_MS) {
    await app.pressButton(name)
    await app.advanceClock(durationMs)
    // The screen that this rendered now loads its own data.
    await app.advanceClock(0)
  }

  await app.openTab('OBD')
  return {
    ...app,
    controls,
    pressRow,
    pressAndWait,
    chooseOption: title => app.pressByRole('radio', new RegExp(`^${title}`)),
    relaunchApp: async () => openObdTab(await app.relaunchApp()),

    async connectAdapter() {
      await pressAndWait('Find adapters', DISCOVERY_MS)
      await pressAndWait(new RegExp(`^${ADAPTER.name}`), CONNECTION_MS)
    },

    async confirmClear() {
      await app.pressButton('Clear')
      await pressAndWait('Clear codes')
    },

    async moveAdapterToCar(car) {
      await app.runAndSettle(controls.dropLink)
      controls.setCar(car)
      await pressAndWait('Retry')
    }
  }
}

/** Renders the app on its OBD tab, with `vehicles` in the garage and the adapter in `car`. */
export async function renderObdTab({ vehicles = [FOCUS], car = 'faulty', regionCode } = {}) {
  const { device, store } = await launchObdStore({ regionCode })
  for (const vehicle of vehicles) await store.dispatch(saveVehicle(vehicle))
  const app = await openObdTab(await renderApp(killProcess(device)))
  app.controls.setCar(car)
  return app
}

export async function renderFaultCodes(options) {
  const app = await renderObdTab(options)
  await app.connectAdapter()
  await app.pressButton('Read fault codes')
  return app
}

export async function renderFinishedScan(options) {
  const app = await renderFaultCodes(options)
  await app.pressAndWait('Scan')
  return app
}
