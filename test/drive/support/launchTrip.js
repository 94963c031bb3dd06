import { launchStore } from '../../../dev/launchStore'
import { selectDrive, startTrip } from '../../../src/store/drive'
import { updateSettings } from '../../../src/store/settings'
import { convertSpeedToMps } from '../../../src/tools/units'

/** Launches the real store with a GPS that is silent until the test drives it. */
export async function launchDrive(deviceOptions) {
  const app = await launchStore(deviceOptions)
  const { device, store, database } = app
  const gps = device.location.controls
  const advanceClock = device.clock.controls.advance
  gps.stopAutomaticFixes()

  return {
    ...app,
    gps,
    advanceClock,
    dispatch: store.dispatch,
    getDrive: () => selectDrive(store.getState()),
    getToneCount: device.tone.controls.playCount.getValue,
    readTrips: () => database.execute('SELECT * FROM trips ORDER BY startedAt'),
    readPoints: () => database.execute('SELECT * FROM tripPoints ORDER BY pointIndex'),
    async driveAt(speedKmh, durationMs) {
      gps.setSpeedMps(convertSpeedToMps(speedKmh, 'kmh'))
      await advanceClock(durationMs)
    }
  }
}

/** `launchDrive`, with a trip started. */
export async function launchTrip({ settings = {}, access = 'granted' } = {}) {
  const app = await launchDrive()
  app.dispatch(updateSettings(settings))
  app.gps.setAccess(access)
  await app.dispatch(startTrip())
  return app
}
