import { screen } from '@testing-library/react-native'

import { killProcess } from '../../../../dev/launchStore'
import { openObdTab } from '../../../../test/support/obdScreens'
import {
  launchConnectedStore,
  launchObdStore,
  launchScannedStore
} from '../../../../test/support/obdStore'
import { renderApp } from '../../../../test/support/renderApp'
import { deleteVehicle, saveVehicle } from '../../../store/garage'
import { scanFaultCodes } from '../../../store/obd'

/** Launches the app on the disk of `device`, with no adapter connected, and opens the history. */
async function renderHistory({ device }) {
  const app = await openObdTab(await renderApp(killProcess(device)))
  await app.pressRow('Scan history')
  return app
}

it('says how to make the first scan', async () => {
  await renderHistory(await launchObdStore())

  expect(screen.getByText('No scans yet')).toBeOnTheScreen()
})

it('marks codes as new, back again and gone', async () => {
  const earlierApp = await launchConnectedStore('healthy')
  for (const storedCodes of [['P0301'], ['P0420'], ['P0301', 'P0171']]) {
    earlierApp.controls.updateModule(0, { storedCodes })
    await earlierApp.runThunk(scanFaultCodes())
  }
  await renderHistory(earlierApp)

  const [latestRow] = screen.getAllByRole('button', { name: /fault code/ })
  expect(latestRow).toHaveTextContent(/New\s*P0171\s*Back again\s*P0301\s*Gone\s*P0420/)
})

it("reaches another car's scans", async () => {
  const earlierApp = await launchScannedStore()
  await earlierApp.moveAdapterToCar('healthy')
  await earlierApp.runThunk(scanFaultCodes())
  const app = await renderHistory(earlierApp)
  expect(screen.queryByText('No fault codes')).toBeNull()
  await app.pressButton('Change')
  await app.chooseOption('Unnamed car')

  expect(screen.getByText('No fault codes')).toBeOnTheScreen()
})

it("describes a deleted vehicle's scan by its last name and make", async () => {
  const earlierApp = await launchScannedStore()
  const { store, vehicleId } = earlierApp
  await store.dispatch(saveVehicle({ id: vehicleId, name: 'Navigator', make: 'Lincoln' }))
  await store.dispatch(deleteVehicle(vehicleId))
  await store.dispatch(saveVehicle({ name: 'Golf', make: 'Volkswagen' }))
  const app = await renderHistory(earlierApp)
  await app.pressAndWait(/5 fault codes/, 0)

  expect(screen.getByText('Navigator (deleted)')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^P1234/ })).toHaveTextContent(/Lincoln definition/)
})

it('drops a scan that is deleted', async () => {
  const app = await renderHistory(await launchScannedStore())
  await app.pressAndWait(/5 fault codes/, 0)
  await app.pressButton('Delete scan')
  await app.pressAndWait('Delete', 0)

  expect(screen.getByText('No scans yet')).toBeOnTheScreen()
})
