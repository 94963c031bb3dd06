import { createAction, createSlice, nanoid } from '@reduxjs/toolkit'

export const appSlice = createSlice({
  name: 'app',
  initialState: {
    /** @type {'launching' | 'ready' | 'erasing' | 'failed'} */
    status: 'launching',
    error: null,
    isOnline: false,
    toast: null
  },
  reducers: {
    setAppStatus(state, { payload: status }) {
      state.status = status
      state.error = null
    },
    setAppError(state, { payload: error }) {
      state.status = 'failed'
      state.error = error
    },
    setOnline(state, { payload: isOnline }) {
      state.isOnline = isOnline
    },
    showToast: {
      prepare: text => ({ payload: { id: nanoid(), text } }),
      reducer(state, { payload: toast }) {
        state.toast = toast
      }
    },
    dismissToast(state) {
      state.toast = null
    }
  }
})

export const { setAppStatus, setAppError, setOnline, showToast, dismissToast } = appSlice.actions

/** Returns the slices of every feature module to their initial state. */
export const resetFeatureState = createAction('app/resetFeatureState')

export const selectAppStatus = state => state.app.status
export const selectAppError = state => state.app.error
export const selectIsOnline = state => state.app.isOnline
export const selectToast = state => state.app.toast
