import { AppState, Platform } from 'react-native'

import { createEmitter } from '../../../src/tools/emitter'

/** Replaces the members of `AppState` and returns the controls. Call it in `beforeEach`. */
export function installAppStateFake() {
  const changes = createEmitter()

  function setState(state) {
    if (state === AppState.currentState) return
    AppState.currentState = state
    changes.emit(state)
  }

  AppState.currentState = 'active'
  AppState.addEventListener = (eventName, listener) => ({
    remove: eventName === 'change' ? changes.subscribe(listener) : () => {}
  })

  return {
    setState,
    /** iOS passes through `inactive` on its way to the background. */
    setForeground(isForeground) {
      const isLeaving = !isForeground && AppState.currentState === 'active'
      if (isLeaving && Platform.OS === 'ios') setState('inactive')
      setState(isForeground ? 'active' : 'background')
    },
    getListenerCount: changes.getListenerCount
  }
}
