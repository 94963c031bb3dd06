import { screen } from '@testing-library/react-native'

import { ALERT_COLOR, getSpeedText, renderHud } from '../support/renderHud'

it('check 2: the landscape display shows 50 and the heading at 50 km/h', async () => {
  const hud = await renderHud()

  hud.gps.setCourseDeg(90)
  await hud.driveAt(50, 2000)

  expect(hud.device.screen.controls.state.getValue().orientation).toMatch(/^landscape/)
  expect(getSpeedText()).toHaveTextContent('50')
  expect(screen.getByLabelText('Heading: E 90°')).toBeVisible()
})

it('check 3: 65 km/h for 3 s with a limit of 60 turns the speed red and sounds once', async () => {
  const hud = await renderHud()
  await hud.showControls()
  for (let limit = 120; limit > 60; limit -= 10) await hud.pressButton('Lower limit')

  await hud.driveAt(65, 3000)

  expect(getSpeedText()).toHaveStyle({ color: ALERT_COLOR })
  expect(hud.getToneCount()).toBe(1)
})

it('check 4: Mirror flips the display horizontally', async () => {
  const hud = await renderHud()
  await hud.showControls()

  await hud.pressByRole('switch', 'Mirror')

  const display = screen.getByTestId('hud-display')
  expect(display).toContainElement(getSpeedText())
  expect(display).toHaveStyle({ transform: [{ scaleX: -1 }, { rotate: '0deg' }] })
})
