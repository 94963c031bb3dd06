import { screen } from '@testing-library/react-native'

import { countCanvasPixels } from '../support/canvasPixels'
import { GLOW_COLOR, renderHud } from '../support/renderHud'

const GRID_COLOR = '#24303B'

it('check 5: a finished trip shows distance, average speed, top speed and the route', async () => {
  const hud = await renderHud()
  await hud.driveAt(72, 60000)
  await hud.stopTrip()
  const app = await hud.relaunchApp()

  await app.openTab('Trips')
  await app.pressButton(/1\.2 km/)

  expect(screen.getByLabelText('Distance: 1.2 km')).toBeVisible()
  expect(screen.getByLabelText('Average speed: 72 km/h')).toBeVisible()
  expect(screen.getByLabelText('Top speed: 72 km/h')).toBeVisible()
  expect(
    await countCanvasPixels(screen.getByLabelText('Route on a grid'), GLOW_COLOR)
  ).toBeGreaterThan(500)
})

it('check 12: with no network, Trip Detail draws the route on a blank grid', async () => {
  const hud = await renderHud({ hasMapToken: true, settings: { mapConsent: 'granted' } })
  await hud.runAndSettle(() => hud.device.network.controls.setOnline(false))
  await hud.driveAt(50, 30000)

  await hud.stopTrip()

  const grid = screen.getByLabelText('Route on a grid')
  expect(await countCanvasPixels(grid, GLOW_COLOR)).toBeGreaterThan(500)
  expect(await countCanvasPixels(grid, GRID_COLOR)).toBeGreaterThan(500)
  expect(screen.queryByText(/could not|wrong|error/i)).toBeNull()
  expect(hud.device.map.controls.getLoadCount()).toBe(0)
})
