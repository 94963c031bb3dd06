import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../../test/support/renderApp'

describe('impact sensitivity in Settings', () => {
  async function lowerThreshold() {
    const app = await renderApp()
    await app.openTab('Settings')
    await app.pressButton('Decrease impact threshold')
    return app
  }

  it('offers nothing below 2 g', async () => {
    await lowerThreshold()
    expect(screen.getByText('2.0 g')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Decrease impact threshold' })).toBeDisabled()
  })

  it('applies to the recording', async () => {
    const app = await lowerThreshold()
    await app.openTab('Dashcam')
    await app.pressButton('Start recording')
    await app.runAndSettle(() => app.device.motion.controls.emitSample(2.2))
    expect(screen.getByText('Locked (impact)')).toBeOnTheScreen()
  })
})
