import { nanoid } from '@reduxjs/toolkit'

import { createTripTracker } from '../../core/drive/tripTracker'
import { createTimer } from '../../tools/timer'
import { selectActiveVehicle } from '../garage'
import { beginTrip, publishChanges } from './driveSlice'
import { createLiveDisplay } from './liveDisplay'
import { createLocationFeed } from './locationFeed'
import { createTripWriter } from './tripWriter'

// A kill may lose 5 s at most, the write itself included.
const SAVE_INTERVAL_MS = 4000
const PARKED_TIMEOUT_MS = 30 * 60 * 1000

/** Records one trip from now until `finish`. It calls `onStopRequest` when the trip should end. */
export function startTripSession(context, onStopRequest) {
  const { device, dispatch, getState, repositories } = context
  const { clock, appState } = device
  const tripId = nanoid()
  const vehicleId = selectActiveVehicle(getState())?.id ?? null
  const startedAt = clock.getWallTimeMs()
  const startedAtMonotonicMs = clock.getMonotonicTimeMs()
  const getElapsedMs = () => clock.getMonotonicTimeMs() - startedAtMonotonicMs

  let lastSaveMs = -Infinity
  let backgroundSinceMs = appState.isForeground() ? null : 0
  let finalDurationMs = null

  const tracker = createTripTracker()
  const writer = createTripWriter(repositories.tripRecording)
  const display = createLiveDisplay(context, tracker)
  const periodicTimer = createTimer(clock, runPeriodicWork)
  const locationFeed = createLocationFeed(context, {
    onFix: handleFix,
    onAccessChange: access => dispatch(publishChanges({ access })),
    onStopRequest
  })
  const unsubscribeFromAppState = appState.subscribe(isForeground => {
    // iOS may have suspended the app, and the timer with it.
    stopIfParked()
    backgroundSinceMs = isForeground ? null : getElapsedMs()
  })

  function saveTrip(state) {
    const totals = tracker.getTotals()
    // Fix timestamps can run slightly ahead of the monotonic clock.
    const durationMs = Math.max(finalDurationMs ?? getElapsedMs(), totals.movingS * 1000)
    const timing = {
      startedAt,
      endedAt: startedAt + Math.round(durationMs),
      durationS: durationMs / 1000
    }
    return writer.saveTrip(
      { id: tripId, vehicleId, state, ...timing, ...totals },
      tracker.takePoints()
    )
  }

  async function saveProgress() {
    lastSaveMs = getElapsedMs()
    const isSaved = await saveTrip('recording')
    const recordingTripId = writer.hasRow() ? tripId : null
    dispatch(publishChanges({ hasWriteError: !isSaved, recordingTripId }))
  }

  function stopIfParked() {
    if (backgroundSinceMs === null) return
    const lastMovementMs = tracker.getLastMovementMs()
    if (getElapsedMs() - Math.max(backgroundSinceMs, lastMovementMs) < PARKED_TIMEOUT_MS) return
    finalDurationMs = lastMovementMs
    onStopRequest()
  }

  function runPeriodicWork() {
    periodicTimer.restart(SAVE_INTERVAL_MS)
    if (tracker.hasFix()) saveProgress()
    stopIfParked()
  }

  function handleFix(fix) {
    const arrivalMs = getElapsedMs()
    display.showReading(tracker.addFix(fix, { arrivalMs, wallTimeMs: clock.getWallTimeMs() }))
    // Background timers are unreliable, so a fix also does whatever is due.
    if (arrivalMs - lastSaveMs >= SAVE_INTERVAL_MS) runPeriodicWork()
  }

  periodicTimer.restart(SAVE_INTERVAL_MS)
  dispatch(beginTrip({ startedAtMonotonicMs }))

  return {
    requestAccess: locationFeed.requestAccess,

    /** Releases every watch and timer. The background task outlasts the final write. */
    finish() {
      finalDurationMs ??= getElapsedMs()
      locationFeed.close()
      display.close()
      periodicTimer.stop()
      unsubscribeFromAppState()
      tracker.finish()
    },

    /** Resolves to false if the write failed, and can then be called again. */
    saveFinishedTrip: async () => !tracker.hasFix() || saveTrip('finished'),

    stopBackgroundTask: locationFeed.stopBackgroundTask,

    getSavedTripId: () => (writer.hasRow() ? tripId : null)
  }
}
