import { persistReducer, persistStore } from 'redux-persist'

import { parseSettings } from '../../core/settings/settingsSchema'
import { settingsSlice, updateSettings } from './settingsSlice'

// redux-persist parses each value separately and would discard all of them if one threw.
function parseStoredValue(text) {
  try {
    return JSON.parse(text)
  } catch {
    return {}
  }
}

export function createSettingsReducer(device, onWriteError) {
  return persistReducer(
    {
      key: 'settings',
      version: 1,
      storage: device.keyValue,
      // After its default timeout, redux-persist would overwrite slow storage with the defaults.
      timeout: 0,
      deserialize: parseStoredValue,
      migrate: async stored => parseSettings({ ...stored }, device.system.getRegionCode()),
      writeFailHandler: onWriteError
    },
    settingsSlice.reducer
  )
}

export function createSettingsStorage(store, device) {
  let persistor = null
  return {
    async load() {
      if (persistor) return
      await new Promise(resolve => {
        persistor = persistStore(store, null, resolve)
      })
      // Stores the first launch's regional defaults now, and not from redux-persist's own timer.
      persistor.flush()
    },

    /** Resolves once every change so far has been written. */
    flush: () => persistor.flush(),

    async erase() {
      store.dispatch(updateSettings(parseSettings({}, device.system.getRegionCode())))
      await persistor.flush()
      await persistor.purge()
    }
  }
}
