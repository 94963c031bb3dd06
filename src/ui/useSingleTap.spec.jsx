import { fireEvent, screen } from '@testing-library/react-native'

import { renderApp } from '../../test/support/renderApp'
import { renderHud } from '../../test/support/renderHud'

// It never resets, like the time stamps of a phone's touch events.
let eventTimeMs = 0

/** Touches `element` at `pageY`, `delayMs` after the previous touch. */
function touchElement(app, element, { delayMs = 5000, pageY = 300 } = {}) {
  eventTimeMs += delayMs
  const event = { timeStamp: eventTimeMs, nativeEvent: { pageX: 100, pageY } }
  return app.runAndSettle(() => fireEvent.press(element, event))
}

const getButton = name => screen.getByRole('button', { name })
const getMirrorSwitch = () => screen.getByRole('switch', { name: 'Mirror' })

async function renderTab(name) {
  const app = await renderApp()
  await app.openTab(name)
  return app
}

describe('a double tap', () => {
  it('turns a switch on once', async () => {
    const app = await renderTab('Settings')

    await touchElement(app, getMirrorSwitch())
    await touchElement(app, getMirrorSwitch(), { delayMs: 299 })

    expect(getMirrorSwitch()).toBeChecked()
  })

  it('leaves the dashcam recording', async () => {
    const app = await renderTab('Dashcam')

    await touchElement(app, getButton('Start recording'))
    await touchElement(app, getButton('Stop recording'), { delayMs: 200 })

    expect(screen.getByText('REC')).toBeOnTheScreen()
  })

  it('does not dismiss the dialog that it opened', async () => {
    const app = await renderTab('Settings')

    await touchElement(app, getButton('Delete all data'))
    await touchElement(app, screen.getByLabelText('Close dialog'), { delayMs: 200 })

    expect(screen.getByText('Delete all data?')).toBeOnTheScreen()
  })

  it('steps a stepper twice', async () => {
    const app = await renderTab('Settings')

    await touchElement(app, getButton('Increase speed limit'))
    await touchElement(app, getButton('Increase speed limit'), { delayMs: 200 })

    expect(screen.getByText('140')).toBeOnTheScreen()
  })

  it('does not step a stepper that its first tap revealed', async () => {
    const hud = await renderHud()

    await touchElement(hud, getButton('Show controls'))
    await touchElement(hud, getButton('Raise limit'), { delayMs: 200 })

    expect(screen.getByLabelText('Speed limit: 120')).toBeOnTheScreen()
  })
})

it.each([
  ['300 ms later', { delayMs: 300 }],
  ['24 dp away', { delayMs: 100, pageY: 324 }]
])('counts a second tap that is %s', async (description, secondTap) => {
  const app = await renderTab('Settings')

  await touchElement(app, getMirrorSwitch())
  await touchElement(app, getMirrorSwitch(), secondTap)

  expect(getMirrorSwitch()).not.toBeChecked()
})
