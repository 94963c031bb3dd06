import { createTripRecordingRepository } from '../db/repositories/tripRecordingRepository'
import { driveSlice } from './driveSlice'
import { createTripRecorder } from './tripRecorder'

export { endTrip, selectDrive, selectRecordingTripId } from './driveSlice'

/** Sets `status` synchronously. Does nothing unless the status is `idle`. */
export const startTrip =
  () =>
  (dispatch, getState, { services }) =>
    services.tripRecorder.start()

/** Resolves after `endTrip` has been dispatched. */
export const stopTrip =
  () =>
  (dispatch, getState, { services }) =>
    services.tripRecorder.stop()

/** Asks for location access again, which may show the system's prompt. */
export const retryLocationAccess =
  () =>
  (dispatch, getState, { services }) =>
    services.tripRecorder.requestAccess()

const recoverInterruptedTrips =
  () =>
  (dispatch, getState, { repositories }) =>
    // A full disk must not fail the launch. The next trip or launch repeats the recovery.
    repositories.tripRecording.markInterruptedTrips().catch(() => {})

const shutDownRecorder =
  () =>
  (dispatch, getState, { services }) =>
    services.tripRecorder.shutDown()

export const driveModule = {
  reducers: { drive: driveSlice.reducer },
  createRepositories: database => ({ tripRecording: createTripRecordingRepository(database) }),
  createServices: context => ({ tripRecorder: createTripRecorder(context) }),
  initialize: recoverInterruptedTrips,
  shutDown: shutDownRecorder
}
