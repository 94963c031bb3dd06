import { moveGaugeKey } from '../../../core/obd/presentation'
import { selectSettings, updateSettings } from '../../settings'
import { selectLinkStatus, selectSupportedGaugeKeys } from '../linkSlice'

export const startAdapterSearch =
  () =>
  async (dispatch, getState, { services }) => {
    if (selectLinkStatus(getState()) === 'disconnected') await services.adapterSearch.start()
  }

export const stopAdapterSearch =
  () =>
  (dispatch, getState, { services }) =>
    services.adapterSearch.stop()

/** Resolves to true if this call made the link. */
export const connectToAdapter =
  ({ id, name }) =>
  async (dispatch, getState, { services }) => {
    services.adapterSearch.stop()
    if (selectLinkStatus(getState()) !== 'disconnected') return false

    const isConnected = await services.adapterLink.connect({ id, name })
    if (isConnected) dispatch(updateSettings({ lastAdapterId: id, lastAdapterName: name }))
    return isConnected
  }

export const disconnectAdapter =
  () =>
  (dispatch, getState, { services }) =>
    services.adapterLink.disconnect()

export const setLiveDataVisible =
  isVisible =>
  (dispatch, getState, { services }) =>
    services.adapterLink.setLiveDataVisible(isVisible)

export const moveGauge = (key, index) => (dispatch, getState) => {
  const supportedKeys = selectSupportedGaugeKeys(getState())
  const savedOrder = selectSettings(getState()).gaugeOrder
  dispatch(updateSettings({ gaugeOrder: moveGaugeKey({ supportedKeys, savedOrder, key, index }) }))
}
