import { screen } from '@testing-library/react-native'

import { renderObdTab } from '../../../../test/support/obdScreens'

async function renderLiveData(options) {
  const app = await renderObdTab(options)
  app.controls.setVehicleSpeedKmh(100)
  app.controls.setPidReply('05', '41 05 82')
  await app.connectAdapter()
  await app.advanceClock(1000)
  return app
}

it('shows mph with Celsius in Britain', async () => {
  await renderLiveData({ regionCode: 'GB' })

  expect(screen.getByLabelText('Speed: 62 mph')).toBeOnTheScreen()
  expect(screen.getByLabelText('Coolant: 90 °C')).toBeOnTheScreen()
})

it('hides a gauge that the car does not support', async () => {
  await renderLiveData()

  expect(screen.getByText('Airflow')).toBeOnTheScreen()
  expect(screen.queryByText('Fuel rail pressure')).toBeNull()
})

it('marks values as stale when the connection is lost', async () => {
  const app = await renderLiveData()
  await app.runAndSettle(app.controls.dropLink)

  expect(screen.getByText('Connection lost')).toBeOnTheScreen()
  expect(screen.getByLabelText('Speed: 100 km/h, not live')).toBeOnTheScreen()
})

it('shows new values after Retry', async () => {
  const app = await renderLiveData()
  await app.runAndSettle(app.controls.dropLink)
  app.controls.setVehicleSpeedKmh(30)
  await app.pressAndWait('Retry', 5000)

  expect(screen.getByLabelText('Speed: 30 km/h')).toBeOnTheScreen()
})

it('stops polling while another tab is open', async () => {
  const app = await renderLiveData()
  await app.openTab('Garage')
  await app.advanceClock(500)
  const commandCount = app.controls.getCommands().length
  await app.advanceClock(2000)

  expect(app.controls.getCommands()).toHaveLength(commandCount)
})

it('remembers the order of the gauges', async () => {
  const firstApp = await renderLiveData()
  await firstApp.pressButton('Reorder gauges')
  await firstApp.pressAndWait('Move Boost to the top')
  const app = await firstApp.relaunchApp()
  await app.connectAdapter()

  expect(screen.getAllByText(/^(RPM|Boost)$/)[0]).toHaveTextContent('Boost')
})
