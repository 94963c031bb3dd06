import { screen } from '@testing-library/react-native'

import { createSettingsDisk } from '../../dev/sampleData/settings'
import { convertSpeedToMps } from '../../src/tools/units'
import { renderApp } from './renderApp'

export const GLOW_COLOR = '#22E4FF'
export const ALERT_COLOR = '#FF3B30'

export const getSpeedText = () => screen.getByTestId('hud-speed')

/** Launches the app with `settings` stored and taps Start HUD. No fix arrives until `driveAt`. */
export async function renderHud({ settings = {}, access = 'granted', ...deviceOptions } = {}) {
  const app = await renderApp({ disk: createSettingsDisk(settings), ...deviceOptions })
  const gps = app.device.location.controls
  gps.stopAutomaticFixes()
  gps.setAccess(access)
  await app.pressButton('Start HUD')

  async function showControls() {
    await app.pressButton('Show controls')
    await app.advanceClock(500)
  }

  return {
    ...app,
    gps,
    showControls,
    getToneCount: app.device.tone.controls.playCount.getValue,
    async driveAt(speedKmh, durationMs) {
      gps.setSpeedMps(convertSpeedToMps(speedKmh, 'kmh'))
      await app.advanceClock(durationMs)
    },
    async stopTrip() {
      await showControls()
      await app.pressButton('Stop')
      await app.advanceClock(0)
    }
  }
}
