import { createObservable } from './observable'

export function createNetworkStandIn() {
  const isOnline = createObservable(true)
  return {
    subscribe(listener) {
      listener(isOnline.getValue())
      return isOnline.subscribe(listener)
    },
    controls: { setOnline: isOnline.setValue, getListenerCount: isOnline.getListenerCount }
  }
}
