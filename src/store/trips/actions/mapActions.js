import { selectSettings, updateSettings } from '../../settings'

/** Loads the map SDK if the build has a token and the user has agreed. Resolves to whether it did. */
export const loadMapSdk =
  () =>
  async (dispatch, getState, { device, services }) => {
    if (!device.map.isAvailable || selectSettings(getState()).mapConsent !== 'granted') return false
    // Stored first, so that Delete all data can never miss a tile cache.
    dispatch(updateSettings({ hasMapCache: true }))
    await services.settingsStorage.flush()
    await device.map.load()
    return true
  }
