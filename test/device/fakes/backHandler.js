import { BackHandler } from 'react-native'

/** Gives `BackHandler` Android's behaviour and returns the controls. */
export function installBackHandlerFake() {
  const handlers = new Set()
  BackHandler.addEventListener = (eventName, handler) => {
    handlers.add(handler)
    return { remove: () => handlers.delete(handler) }
  }
  return {
    /** Returns whether a handler consumed the press. The newest handler runs first. */
    pressBackButton: () => [...handlers].reverse().some(handler => handler())
  }
}
