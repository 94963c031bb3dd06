import { endTrip, publishChanges } from './driveSlice'
import { startTripSession } from './tripSession'

/** Runs one trip at a time, and retries the final write of a trip that ended on a full disk. */
export function createTripRecorder(context) {
  const { device, dispatch } = context
  const unsavedSessions = new Set()
  let session = null
  let stopPromise = null
  let unsubscribeFromAppState = null

  function stopRetrying() {
    unsavedSessions.clear()
    unsubscribeFromAppState?.()
    unsubscribeFromAppState = null
  }

  async function retryUnsavedSessions() {
    for (const unsavedSession of unsavedSessions) {
      if (!(await unsavedSession.saveFinishedTrip())) return
      unsavedSessions.delete(unsavedSession)
    }
    stopRetrying()
    if (!session) dispatch(publishChanges({ hasWriteError: false }))
  }

  async function finishSession() {
    session.finish()
    dispatch(publishChanges({ status: 'stopping' }))
    const isSaved = await session.saveFinishedTrip()
    dispatch(publishChanges({ hasWriteError: !isSaved }))
    if (!isSaved) {
      unsavedSessions.add(session)
      // Space is freed either in another app or in this one before leaving it.
      unsubscribeFromAppState ??= device.appState.subscribe(retryUnsavedSessions)
    }
    await session.stopBackgroundTask()

    const tripId = session.getSavedTripId()
    session = null
    stopPromise = null
    dispatch(endTrip({ tripId }))
  }

  async function stop() {
    if (!session) return
    stopPromise ??= finishSession()
    await stopPromise
  }

  return {
    stop,

    async start() {
      if (session) return
      session = startTripSession(context, stop)
      await session.requestAccess()
    },

    async requestAccess() {
      await session?.requestAccess()
    },

    async shutDown() {
      await stop()
      await retryUnsavedSessions()
      stopRetrying()
    }
  }
}
