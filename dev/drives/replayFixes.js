import { shutDownApp } from '../../src/store/app'
import { startTrip, stopTrip } from '../../src/store/drive'
import { launchStore } from '../launchStore'

/** Records `fixes` through the app's store. Returns the totals in SQLite, or null if it has none. */
export async function replayFixes(fixes) {
  const { device, store, database } = await launchStore()
  const durationMs = device.location.controls.playDrive(fixes)
  await store.dispatch(startTrip())
  await device.clock.controls.advance(durationMs)
  await store.dispatch(stopTrip())

  const [totals = null] = await database.execute(
    'SELECT distanceM, durationS, movingS, avgSpeedMps, maxSpeedMps FROM trips'
  )
  await store.dispatch(shutDownApp())
  return totals
}
