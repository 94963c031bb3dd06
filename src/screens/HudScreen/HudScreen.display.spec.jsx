import { screen } from '@testing-library/react-native'

import { createClockStandIn } from '../../../dev/standIns/clock'
import { countCanvasPixels } from '../../../test/support/canvasPixels'
import { getSpeedText, GLOW_COLOR, renderHud } from '../../../test/support/renderHud'

async function cutSignalFor(durationMs) {
  const hud = await renderHud()
  await hud.driveAt(50, 3000)
  hud.gps.setSignalCut(true)
  await hud.advanceClock(durationMs)
}

describe('HUD display', () => {
  it('shows dashes while it waits for GPS', async () => {
    await renderHud()

    expect(screen.getByText('Waiting for GPS…')).toBeVisible()
    expect(getSpeedText()).toHaveTextContent('– –')
  })

  it('dims the speed after 3 s without a fix', async () => {
    await cutSignalFor(3100)

    expect(screen.getByLabelText('Speed: 50 km/h')).toHaveStyle({ opacity: 0.4 })
  })

  it('shows dashes and "GPS lost" after 5 s without a fix', async () => {
    await cutSignalFor(5100)

    expect(screen.getByText('GPS lost')).toBeVisible()
    expect(getSpeedText()).toHaveTextContent('– –')
  })

  it('draws the route so far', async () => {
    const hud = await renderHud()

    await hud.driveAt(50, 30000)

    expect(
      await countCanvasPixels(screen.getByLabelText('Route so far'), GLOW_COLOR)
    ).toBeGreaterThan(50)
  })

  it('uses mph and feet in the United States', async () => {
    const hud = await renderHud({ regionCode: 'US' })

    await hud.driveAt(80, 2000)

    expect(screen.getByLabelText('Speed: 50 mph')).toBeVisible()
    expect(screen.getByLabelText(/^Altitude: [\d,]+ ft$/)).toBeVisible()
  })

  it('advances the clock and the trip time', async () => {
    const wallTimeMs = new Date(2026, 5, 12, 8, 0, 30).getTime()
    const hud = await renderHud({ clock: createClockStandIn({ wallTimeMs }) })

    await hud.advanceClock(65 * 60000)

    expect(screen.getByLabelText('Time: 09:05')).toBeVisible()
    expect(screen.getByLabelText('Trip time: 1:05 h')).toBeVisible()
  })

  it.each([
    [0.8, 0.3],
    [0.2, 0.2]
  ])('shows intensity %d as %d under night dim', async (intensity, opacity) => {
    await renderHud({ settings: { intensity, nightDim: true } })

    expect(screen.getByTestId('hud-display')).toHaveStyle({ opacity })
  })

  it('shows the alert by a frame and another colour when the glow is red', async () => {
    const hud = await renderHud({ settings: { glowColor: '#FF4B4B', speedLimit: 60 } })

    await hud.driveAt(65, 4000)

    expect(screen.getByTestId('hud-alert-frame')).toBeVisible()
    expect(getSpeedText()).toHaveStyle({ color: '#FFFFFF' })
  })

  it('clears the alert colour at the limit', async () => {
    const hud = await renderHud({ settings: { speedLimit: 60 } })
    await hud.driveAt(65, 4500)

    await hud.driveAt(60, 2000)

    expect(getSpeedText()).toHaveStyle({ color: GLOW_COLOR })
  })

  it('warns of a failed write while the speed keeps running', async () => {
    const hud = await renderHud()
    await hud.driveAt(50, 2500)
    hud.device.controls.setDiskFull(true)

    await hud.driveAt(55, 6000)

    expect(screen.getByText('Trip is not being saved')).toBeVisible()
    expect(getSpeedText()).toHaveTextContent('55')
  })
})

describe.each([
  ['denied', 'Glowline needs your location', 'app'],
  ['approximate', 'Turn on precise location', 'app'],
  ['off', 'Location is turned off', 'location']
])('HUD with location access %s', (access, title, settingsPage) => {
  it('explains it and links to the system settings', async () => {
    const hud = await renderHud({ access })

    await hud.pressButton('Open settings')

    expect(screen.getByText(title)).toBeVisible()
    expect(hud.device.system.controls.openedSettings.getValue()).toEqual([settingsPage])
  })

  it('recovers on return from the system settings', async () => {
    const hud = await renderHud({ access })
    const { setForeground } = hud.device.appState.controls

    await hud.runAndSettle(() => setForeground(false))
    await hud.runAndSettle(() => hud.gps.setAccess('granted'))
    await hud.runAndSettle(() => setForeground(true))
    await hud.driveAt(50, 2000)

    expect(getSpeedText()).toHaveTextContent('50')
  })
})
