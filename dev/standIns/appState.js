import { createObservable } from './observable'

export function createAppStateStandIn() {
  const isForeground = createObservable(true)
  return {
    isForeground: isForeground.getValue,
    subscribe: isForeground.subscribe,
    controls: {
      setForeground: isForeground.setValue,
      getListenerCount: isForeground.getListenerCount
    }
  }
}
