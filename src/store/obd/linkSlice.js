import { createSelector, createSlice } from '@reduxjs/toolkit'

import { rankAdapters } from '../../core/obd'
import { orderGaugeKeys } from '../../core/obd/presentation'
import { selectSettings } from '../settings'

export const linkSlice = createSlice({
  name: 'obdLink',
  initialState: {
    /** @type {'disconnected' | 'searching' | 'connecting' | 'connected'} */
    status: 'disconnected',
    errorCode: null,
    devicesById: {},
    /** The `{ id, name }` of the link, or of the last attempt at one. */
    adapter: null,
    connectStep: null,
    protocol: null,
    supportedGaugeKeys: [],
    gaugeValues: {},
    staleGaugeKeys: []
  },
  reducers: {
    setSearching(state) {
      Object.assign(state, { status: 'searching', errorCode: null, adapter: null, devicesById: {} })
    },
    setDevice(state, { payload: device }) {
      state.devicesById[device.id] = device
    },
    setConnecting(state, { payload: { adapter, step } }) {
      Object.assign(state, { status: 'connecting', errorCode: null, adapter, connectStep: step })
    },
    setConnected(state, { payload: { protocol, supportedGaugeKeys } }) {
      Object.assign(state, { status: 'connected', protocol, supportedGaugeKeys })
      Object.assign(state, { devicesById: {}, gaugeValues: {}, staleGaugeKeys: [] })
    },
    setDisconnected(state, { payload: errorCode }) {
      Object.assign(state, { status: 'disconnected', errorCode })
    },
    addReadings(state, { payload: readings }) {
      for (const [key, { value }] of Object.entries(readings)) state.gaugeValues[key] = value
    },
    setStaleGaugeKeys(state, { payload: keys }) {
      state.staleGaugeKeys = keys
    }
  }
})

export const linkActions = linkSlice.actions

export const selectLinkStatus = state => state.obdLink.status
export const selectIsConnected = state => state.obdLink.status === 'connected'
export const selectLinkErrorCode = state => state.obdLink.errorCode
export const selectAdapter = state => state.obdLink.adapter
export const selectConnectStep = state => state.obdLink.connectStep
export const selectProtocol = state => state.obdLink.protocol
export const selectSupportedGaugeKeys = state => state.obdLink.supportedGaugeKeys
export const selectGaugeValue = (state, key) => state.obdLink.gaugeValues[key] ?? null
export const selectIsGaugeStale = (state, key) =>
  !selectIsConnected(state) || state.obdLink.staleGaugeKeys.includes(key)

export const selectLastAdapter = createSelector([selectSettings], settings =>
  settings.lastAdapterId ? { id: settings.lastAdapterId, name: settings.lastAdapterName } : null
)

export const selectRankedDevices = createSelector(
  [state => state.obdLink.devicesById, state => selectSettings(state).lastAdapterId],
  (devicesById, lastAdapterId) => rankAdapters(Object.values(devicesById), lastAdapterId)
)

export const selectHasFoundAdapter = state =>
  selectRankedDevices(state).some(device => device.isLikelyAdapter)

export const selectGaugeKeys = createSelector(
  [selectSupportedGaugeKeys, state => selectSettings(state).gaugeOrder],
  orderGaugeKeys
)
