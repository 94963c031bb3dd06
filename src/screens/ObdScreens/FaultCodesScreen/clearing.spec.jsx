import { screen } from '@testing-library/react-native'

import { renderFinishedScan } from '../../../../test/support/obdScreens'

it('sends nothing when the confirmation is cancelled', async () => {
  const app = await renderFinishedScan()
  await app.pressButton('Clear')
  await app.pressAndWait('Cancel')

  expect(app.controls.getCommands()).not.toContain('04')
})

it('shows and explains the permanent code that remains', async () => {
  const app = await renderFinishedScan()
  await app.confirmClear()

  expect(screen.getByText('Codes cleared')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^P\d/ })).toHaveTextContent(/^P0420/)
  expect(screen.getByText(/only when the car’s own test passes/)).toBeOnTheScreen()
})

it('names the module that refused a partial clear', async () => {
  const app = await renderFinishedScan()
  app.controls.updateModule(1, { refusals: { 0x04: 0x22 } })
  await app.confirmClear()

  expect(screen.getByText('Only partly cleared')).toBeOnTheScreen()
  expect(screen.getByText(/Transmission: Refused/)).toBeOnTheScreen()
})

it('advises ignition on and engine off after a refusal', async () => {
  const app = await renderFinishedScan()
  app.controls.setAdapterFault('refusesToClear')
  await app.confirmClear()

  expect(screen.getByText('The car refused to clear')).toBeOnTheScreen()
  expect(screen.getByText(/ignition on and the engine off/)).toBeOnTheScreen()
})

it('refuses while the car is moving', async () => {
  const app = await renderFinishedScan()
  app.controls.setVehicleSpeedKmh(20)
  await app.confirmClear()

  expect(screen.getByText(/The car is moving/)).toBeOnTheScreen()
  expect(app.controls.getCommands()).not.toContain('04')
})

it('says what would be lost on a full disk, and clears if the user agrees', async () => {
  const app = await renderFinishedScan()
  app.device.controls.setDiskFull(true)
  await app.confirmClear()
  expect(screen.getByText(/^The freeze frame, which/)).toBeOnTheScreen()
  await app.pressAndWait('Clear anyway')

  expect(screen.getByText('Codes cleared')).toBeOnTheScreen()
})

describe('once 04 is sent', () => {
  async function renderSentClear() {
    const app = await renderFinishedScan()
    await app.pressButton('Clear')
    await app.pressButton('Clear codes')
    while (!app.controls.getCommands().includes('04')) await app.advanceClock(10)
    return app
  }

  it('keeps the scan on screen if the link drops', async () => {
    const app = await renderSentClear()
    await app.runAndSettle(app.controls.dropLink)
    await app.advanceClock(10000)

    expect(screen.getByText('Not known whether codes were cleared')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /^P0301/ })).toBeOnTheScreen()
  })

  it('reports a code that comes straight back', async () => {
    const app = await renderSentClear()
    await app.advanceClock(800)
    app.controls.updateModule(0, { storedCodes: ['P0301'] })
    await app.advanceClock(10000)

    expect(screen.getByText(/P0301 came straight back/)).toBeOnTheScreen()
  })

  it('shows the outcome as unknown after a kill', async () => {
    const app = await (await renderSentClear()).relaunchApp()
    await app.pressRow('Scan history')

    expect(screen.getByText('Clear outcome unknown')).toBeOnTheScreen()
  })
})
