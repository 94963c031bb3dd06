import { combineReducers, configureStore } from '@reduxjs/toolkit'

import { i18n } from '../i18n'
import { createSerialQueue } from '../tools/serialQueue'
import { appSlice, resetFeatureState, showToast } from './app'
import { dashcamModule } from './dashcam'
import { createDatabase } from './db/database'
import { driveModule } from './drive'
import { garageModule } from './garage'
import { obdModule } from './obd'
import { createBackgroundTasks } from './services/backgroundTasks'
import { createKeepAwake } from './services/keepAwake'
import { createSettingsReducer, createSettingsStorage } from './settings/settingsPersistence'
import { tripsModule } from './trips'

/**
 * A feature module is `{ reducers, initialize, createRepositories?, createServices?, shutDown? }`.
 * `initialize` and `shutDown` create thunks. `initialize` runs at launch, when a failed launch is
 * retried, and after Delete all data, in this order of modules.
 */
const MODULES = [garageModule, driveModule, tripsModule, obdModule, dashcamModule]

function createRootReducer(settingsReducer) {
  const reduceSlices = combineReducers({
    app: appSlice.reducer,
    settings: settingsReducer,
    ...Object.assign({}, ...MODULES.map(({ reducers }) => reducers))
  })
  return (state, action) =>
    resetFeatureState.match(action)
      ? reduceSlices({ app: state.app, settings: state.settings }, action)
      : reduceSlices(state, action)
}

/** Thunks receive `{ device, database, repositories, services }` as their third argument. */
export function createAppStore(device) {
  const database = createDatabase(device.sql)
  const context = { device, database, modules: MODULES, repositories: {}, services: {} }

  const settingsReducer = createSettingsReducer(device, () =>
    store.dispatch(showToast(i18n.t('common.settingsNotSaved')))
  )
  const store = configureStore({
    reducer: createRootReducer(settingsReducer),
    middleware: getDefaultMiddleware =>
      // These development checks walk the whole state on every action, which is every GPS fix.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false
      })
  })

  Object.assign(context.services, {
    enqueueLifecycleStep: createSerialQueue(),
    settingsStorage: createSettingsStorage(store, device),
    keepAwake: createKeepAwake(device.screen),
    backgroundTasks: createBackgroundTasks(device.backgroundService)
  })
  const { dispatch, getState, subscribe } = store
  for (const { createRepositories } of MODULES) {
    Object.assign(context.repositories, createRepositories?.(database))
  }
  for (const { createServices } of MODULES) {
    Object.assign(context.services, createServices?.({ ...context, dispatch, getState, subscribe }))
  }
  return store
}
