import { createSlice } from '@reduxjs/toolkit'

import { parseSettings } from '../../core/settings/settingsSchema'
import { convertSpeedLimit, getSteppedSpeedLimit } from '../../core/settings/speedLimit'

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => parseSettings({}, null),
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes)
    },
    changeSpeedUnit(state, { payload: speedUnit }) {
      state.speedLimit = convertSpeedLimit(state.speedLimit, state.speedUnit, speedUnit)
      state.speedUnit = speedUnit
    },
    stepSpeedLimit(state, { payload: direction }) {
      state.speedLimit = getSteppedSpeedLimit(state.speedLimit, state.speedUnit, direction)
    }
  }
})

export const { updateSettings, changeSpeedUnit, stepSpeedLimit } = settingsSlice.actions

export const selectSettings = state => state.settings
export const selectSpeedUnit = state => state.settings.speedUnit
export const selectGlowColor = state => state.settings.glowColor
