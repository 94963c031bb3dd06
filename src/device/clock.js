import { NativeModules } from 'react-native'

export function createClock() {
  return {
    getWallTimeMs: () => Date.now(),
    // The app's own native module: performance.now() stops while the phone sleeps.
    getMonotonicTimeMs: () => NativeModules.MonotonicClock.getTimeMs(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: timerId => clearTimeout(timerId)
  }
}
