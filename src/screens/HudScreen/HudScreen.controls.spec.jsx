import { fireEvent, render, screen } from '@testing-library/react-native'

import { getSpeedText, renderHud } from '../../../test/support/renderHud'
import { App } from '../../App'

async function renderDrivingHud(options) {
  const hud = await renderHud(options)
  await hud.driveAt(72, 10000)
  return hud
}

describe('HUD controls', () => {
  it('hides the controls by themselves', async () => {
    const hud = await renderHud()
    await hud.showControls()

    await hud.advanceClock(6000)

    expect(screen.queryByTestId('hud-controls')).toBeNull()
  })

  it('keeps the controls while they are being used', async () => {
    const hud = await renderHud()
    await hud.showControls()
    await hud.advanceClock(4000)

    await hud.pressButton('Raise limit')
    await hud.advanceClock(4000)

    expect(screen.getByTestId('hud-controls')).toBeVisible()
  })

  it('leaves the controls out of the mirrored display', async () => {
    const hud = await renderHud({ settings: { mirror: true } })

    await hud.showControls()

    expect(screen.getByTestId('hud-display')).not.toContainElement(
      screen.getByTestId('hud-controls')
    )
  })

  it('ignores Stop in the second half of a double tap', async () => {
    const hud = await renderDrivingHud()

    await hud.pressButton('Show controls')
    await hud.advanceClock(200)
    await hud.pressButton('Stop')

    expect(getSpeedText()).toHaveTextContent('72')
  })

  it('shows the controls on Android Back, and keeps the trip', async () => {
    const hud = await renderDrivingHud()

    await hud.runAndSettle(hud.device.system.controls.pressBackButton)

    expect(screen.getByTestId('hud-controls')).toBeVisible()
    expect(getSpeedText()).toHaveTextContent('72')
  })

  it('rotates the display by 180°', async () => {
    const hud = await renderHud()
    await hud.showControls()

    await hud.pressByRole('switch', 'Rotate 180°')

    expect(screen.getByTestId('hud-display')).toHaveStyle({
      transform: [{ scaleX: 1 }, { rotate: '180deg' }]
    })
  })

  it('keeps recording under the settings that a long press opens', async () => {
    const hud = await renderDrivingHud()

    await hud.runAndSettle(() => fireEvent(screen.getByLabelText('Show controls'), 'longPress'))
    await hud.advanceClock(40000)
    await hud.pressButton('Back')

    expect(screen.getByLabelText('Trip distance: 1.0 km')).toBeVisible()
  })

  it('starts the dashcam from REC', async () => {
    const hud = await renderDrivingHud()
    await hud.showControls()

    await hud.pressByRole('switch', 'REC')
    await hud.advanceClock(2000)

    expect(screen.getByLabelText('Dashcam is recording')).toBeVisible()
  })
})

describe('HUD lifetime', () => {
  it('keeps the screen awake with the system bars hidden', async () => {
    const { device } = await renderHud()

    expect(device.screen.controls.state.getValue()).toMatchObject({
      isKeptAwake: true,
      areSystemBarsHidden: true
    })
  })

  it('restores the screen after Stop', async () => {
    const hud = await renderDrivingHud()

    await hud.stopTrip()

    expect(hud.device.screen.controls.state.getValue()).toEqual({
      orientation: 'portrait',
      isKeptAwake: false,
      areSystemBarsHidden: false
    })
  })

  it('keeps the screen awake after Stop while the dashcam records', async () => {
    const hud = await renderDrivingHud()
    await hud.showControls()
    await hud.pressByRole('switch', 'REC')

    await hud.stopTrip()

    expect(hud.device.screen.controls.state.getValue().isKeptAwake).toBe(true)
  })

  it('opens Trip Detail when the trip is stopped from its notification', async () => {
    const hud = await renderDrivingHud()

    await hud.runAndSettle(() => hud.device.backgroundService.controls.pressAction('location'))

    expect(await screen.findByLabelText('Route on a grid')).toBeVisible()
  })

  it('opens the second trip, not the first, after the second Stop', async () => {
    const hud = await renderDrivingHud()
    await hud.stopTrip()
    await hud.openTab('Drive')
    await hud.pressButton('Start HUD')
    await hud.advanceClock(50000)

    await hud.stopTrip()

    expect(screen.getByLabelText('Distance: 1.0 km')).toBeVisible()
  })

  it('says that a trip with no fix was not saved', async () => {
    const hud = await renderHud()

    await hud.stopTrip()

    expect(screen.getByText('Nothing was recorded, so no trip was saved.')).toBeOnTheScreen()
  })

  it('returns to the running trip when the screens are mounted again', async () => {
    const hud = await renderDrivingHud()
    screen.unmount()
    await hud.advanceClock(40000)

    render(<App device={hud.device} />)
    await hud.advanceClock(0)

    expect(screen.getByLabelText('Trip distance: 1.0 km')).toBeVisible()
  })
})
