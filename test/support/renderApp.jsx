import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { killProcess } from '../../dev/launchStore'
import { createNodeDevice } from '../../dev/standIns/nodeDevice'
import { STAND_IN_VIEWS } from '../../dev/standIns/views'
import { App } from '../../src/App'

/** Renders the real app over stand-ins and waits for its launch. Takes the device's options. */
export async function renderApp(deviceOptions) {
  const device = await createNodeDevice({ views: STAND_IN_VIEWS, ...deviceOptions })

  /** Runs `action`, such as a change to a stand-in, and settles the work that it starts. */
  async function runAndSettle(action) {
    await act(async () => {
      action()
    })
    await advanceClock(0)
  }
  const advanceClock = durationMs => act(() => device.clock.controls.advance(durationMs))
  // A dialog's button follows the button of the same name that opened it.
  const pressByRole = (role, name) =>
    runAndSettle(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)))

  render(<App device={device} />)
  await advanceClock(0)
  await advanceClock(0)

  return {
    device,
    advanceClock,
    runAndSettle,
    pressByRole,
    pressButton: name => pressByRole('button', name),
    openTab: name => pressByRole('tab', name),
    typeText: (label, text) =>
      runAndSettle(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text)),
    /** Kills the process and launches the app again on the same disk. */
    relaunchApp() {
      const nextOptions = killProcess(device)
      screen.unmount()
      return renderApp(nextOptions)
    }
  }
}
