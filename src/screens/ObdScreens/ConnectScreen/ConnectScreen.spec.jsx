import { screen } from '@testing-library/react-native'

import { renderObdTab } from '../../../../test/support/obdScreens'

it('lists an adapter by name and signal', async () => {
  const app = await renderObdTab()
  await app.pressAndWait('Find adapters')

  expect(screen.getByRole('button', { name: /^OBDII/ })).toHaveTextContent(
    /Strong signal · -58 dBm/
  )
})

it.each([
  ['Bluetooth off', 'setBluetoothOn', /Switch Bluetooth on/],
  ['Permission denied', 'setPermissionGranted', /allow Bluetooth/],
  [
    'Adapter not found',
    'setAdaptersInRange',
    /Classic Bluetooth and Wi-Fi adapters will not appear/
  ]
])('says what to do about "%s"', async (title, controlName, advice) => {
  const app = await renderObdTab()
  app.controls[controlName](false)
  await app.pressAndWait('Find adapters')

  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(screen.getByText(advice)).toBeOnTheScreen()
})

it('says what to do about "No response from ECU"', async () => {
  const app = await renderObdTab()
  app.controls.setIgnitionOn(false)
  await app.connectAdapter()
  await app.advanceClock(120000)

  expect(screen.getByText('No response from ECU')).toBeOnTheScreen()
  expect(screen.getByText(/Switch the ignition on/)).toBeOnTheScreen()
})

it('opens the settings of the app after a denied permission', async () => {
  const app = await renderObdTab()
  app.controls.setPermissionGranted(false)
  await app.pressButton('Find adapters')
  await app.pressButton('Open settings')

  expect(app.device.system.controls.openedSettings.getValue()).toEqual(['app'])
})

it('connects to the last adapter with one tap after a relaunch', async () => {
  const firstApp = await renderObdTab()
  await firstApp.connectAdapter()
  const app = await firstApp.relaunchApp()
  await app.pressAndWait('Connect', 5000)

  expect(screen.getByRole('heading', { name: 'Live Data' })).toBeOnTheScreen()
})
