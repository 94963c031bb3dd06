import { createEmitter } from '../../src/tools/emitter'
import { createObservable } from './observable'

export function createBackgroundServiceStandIn() {
  const notification = createObservable(null)
  const actions = createEmitter()
  return {
    show: async request => notification.setValue(request),
    stop: async () => notification.setValue(null),
    subscribeToActions: actions.subscribe,
    controls: {
      notification,
      pressAction: actions.emit,
      getListenerCount: actions.getListenerCount
    }
  }
}
