import { AppState } from 'react-native'

// iOS is `inactive` under a permission prompt or Control Centre, where the app is still on screen.
const isForegroundState = state => state !== 'background'

export function createAppState() {
  return {
    isForeground: () => isForegroundState(AppState.currentState),

    subscribe(listener) {
      let isForeground = isForegroundState(AppState.currentState)
      const subscription = AppState.addEventListener('change', state => {
        if (isForegroundState(state) === isForeground) return
        isForeground = isForegroundState(state)
        listener(isForeground)
      })
      return () => subscription.remove()
    }
  }
}
