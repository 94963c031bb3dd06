import { createSlice } from '@reduxjs/toolkit'

export const dashcamSlice = createSlice({
  name: 'dashcam',
  initialState: {
    /**
     * `paused` resumes by itself; `stopped` waits for the user.
     * @type {'stopped' | 'starting' | 'recording' | 'paused' | 'stopping'}
     */
    status: 'stopped',
    /** The monotonic time at which `status` last changed. */
    statusTimeMs: 0,
    /** Why the recorder is paused or has stopped: a key of `dashcam.problems`, or null. */
    problem: null,
    hasCameraAccess: false,
    wasPausedInBackground: false,
    isImpactSensorMissing: false,
    hasFailedWrites: false,
    /** Increases whenever stored clips change, so that screens load them again. */
    clipsRevision: 0
  },
  reducers: {
    setRecorderStatus(state, { payload: { status, problem = null, timeMs } }) {
      if (status !== state.status) state.statusTimeMs = timeMs
      state.status = status
      state.problem = problem
      if (problem === 'background') state.wasPausedInBackground = true
      if (status === 'stopped') {
        state.wasPausedInBackground = false
        state.isImpactSensorMissing = false
      }
    },
    setCameraAccess(state, { payload: hasCameraAccess }) {
      state.hasCameraAccess = hasCameraAccess
      if (hasCameraAccess && state.problem === 'permissionDenied') state.problem = null
    },
    markImpactSensorMissing(state) {
      state.isImpactSensorMissing = true
    },
    setHasFailedWrites(state, { payload: hasFailedWrites }) {
      state.hasFailedWrites = hasFailedWrites
    },
    markClipsChanged(state) {
      state.clipsRevision++
    }
  }
})

export const {
  setRecorderStatus,
  setCameraAccess,
  markImpactSensorMissing,
  setHasFailedWrites,
  markClipsChanged
} = dashcamSlice.actions

export const selectDashcam = state => state.dashcam
export const selectRecorderStatus = state => state.dashcam.status
export const selectIsRecording = state => state.dashcam.status === 'recording'
export const selectRecorderProblem = state => state.dashcam.problem
export const selectHasCameraAccess = state => state.dashcam.hasCameraAccess
export const selectClipsRevision = state => state.dashcam.clipsRevision
