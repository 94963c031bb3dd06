import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  /** @type {'idle' | 'recording' | 'stopping'} */
  status: 'idle',
  /** @type {null | 'granted' | 'approximate' | 'denied' | 'off'} */
  access: null,
  /** @type {'waiting' | 'live' | 'stale' | 'lost'} */
  signal: 'waiting',
  speedMps: null,
  headingDeg: null,
  altitudeM: null,
  distanceM: 0,
  route: [],
  isOverLimit: false,
  hasWriteError: false,
  startedAtMonotonicMs: null,
  recordingTripId: null,
  lastEndedTripId: null
}

export const driveSlice = createSlice({
  name: 'drive',
  initialState,
  reducers: {
    beginTrip: (state, { payload: { startedAtMonotonicMs } }) => ({
      ...initialState,
      status: 'recording',
      startedAtMonotonicMs
    }),
    updateDrive(state, { payload: changes }) {
      Object.assign(state, changes)
    },
    /** Follows the last write of every trip. `tripId` is null if the trip was not kept. */
    endTrip: (state, { payload: { tripId } }) => ({
      ...initialState,
      hasWriteError: state.hasWriteError,
      lastEndedTripId: tripId
    })
  }
})

export const { beginTrip, endTrip } = driveSlice.actions

export const selectDrive = state => state.drive

/** The id of the trip being recorded once its row exists, else null. */
export const selectRecordingTripId = state => state.drive.recordingTripId

/** Dispatches `values` only if one of them differs, so that no subscriber runs needlessly. */
export const publishChanges = values => (dispatch, getState) => {
  const drive = selectDrive(getState())
  const hasChanged = Object.keys(values).some(key => values[key] !== drive[key])
  if (hasChanged) dispatch(driveSlice.actions.updateDrive(values))
}
