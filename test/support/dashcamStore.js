import { killProcess, launchStore } from '../../dev/launchStore'
import { selectDashcam, startRecording } from '../../src/store/dashcam'

export const SEGMENT_MS = 60000
export const RECONCILIATION_DELAY_MS = 1000

/** Launches the real store, waits for its reconciliation and adds the dashcam tests' helpers. */
export async function launchDashcam(deviceOptions) {
  const app = await launchStore(deviceOptions)
  const { device, store, database } = app
  const advanceClock = device.clock.controls.advance
  // Settings are written on a real timer, which would make the order of writes unpredictable.
  const flushSettings = () =>
    store.dispatch((dispatch, getState, { services }) => services.settingsStorage.flush())
  await advanceClock(RECONCILIATION_DELAY_MS)
  await flushSettings()

  /** In recording order. */
  const listClips = () => database.execute('SELECT * FROM clips ORDER BY sequence')

  return {
    ...app,
    advanceClock,
    flushSettings,
    listClips,
    dispatch: store.dispatch,
    getDashcamState: () => selectDashcam(store.getState()),
    listColumn: async name => (await listClips()).map(clip => clip[name]),
    listFileNames: async () => (await device.files.listFiles('clips')).map(file => file.name),
    emitAcceleration(magnitudeG) {
      device.motion.controls.emitSample(magnitudeG)
      return advanceClock(0)
    },
    killAndRelaunch: () => launchDashcam(killProcess(device))
  }
}

/** Launches the store and records for `durationMs`. The recording goes on. */
export async function launchAndRecord(durationMs = 0) {
  const app = await launchDashcam()
  await app.dispatch(startRecording())
  await app.advanceClock(durationMs)
  return app
}
