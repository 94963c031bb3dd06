import { NativeModules } from 'react-native'

/** Installs the app's own MonotonicClock native module and returns the controls. */
export function installMonotonicClockFake() {
  let sleepTimeMs = 0
  NativeModules.MonotonicClock = { getTimeMs: () => performance.now() + sleepTimeMs }
  return {
    /** Sleep advances neither performance.now() nor timers. */
    addSleepTime(durationMs) {
      sleepTimeMs += durationMs
    }
  }
}
