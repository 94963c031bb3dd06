import { createObservable } from './observable'

export function createScreenStandIn() {
  const state = createObservable({
    orientation: 'portrait',
    isKeptAwake: false,
    areSystemBarsHidden: false
  })
  const updateState = changes => state.setValue({ ...state.getValue(), ...changes })

  return {
    setKeepAwake: isKeptAwake => updateState({ isKeptAwake }),
    lockLandscape: () => updateState({ orientation: 'landscapeTopLeft' }),
    lockPortrait: () => updateState({ orientation: 'portrait' }),
    setSystemBarsHidden: areSystemBarsHidden => updateState({ areSystemBarsHidden }),

    subscribeToOrientation(listener) {
      const reportOrientation = ({ orientation }) => listener(orientation)
      reportOrientation(state.getValue())
      return state.subscribe(reportOrientation)
    },

    controls: {
      state,
      /** Turns the interface, as turning the phone to the other landscape would. */
      setOrientation: orientation => updateState({ orientation }),
      getListenerCount: state.getListenerCount
    }
  }
}
