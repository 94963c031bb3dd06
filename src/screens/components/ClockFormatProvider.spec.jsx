import { screen } from '@testing-library/react-native'

import { renderHud } from '../../../test/support/renderHud'

it('follows a change to the 12-hour clock made while the app was in the background', async () => {
  const { device, runAndSettle } = await renderHud()

  await runAndSettle(() => device.appState.controls.setForeground(false))
  jest.spyOn(device.system, 'uses24HourClock').mockReturnValue(false)
  await runAndSettle(() => device.appState.controls.setForeground(true))

  expect(screen.getByLabelText(/^Time: .* [AP]M$/)).toBeOnTheScreen()
})
