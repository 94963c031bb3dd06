import { useCallback, useSyncExternalStore } from 'react'

import { createTimer } from '../../tools/timer'
import { useDevice } from '../../ui'

export const MINUTE_MS = 60000

/**
 * Returns `getValue(getTimeMs())`, checked at each whole minute of the memoised `getTimeMs`.
 * It renders again only when the value changes, so a parked display stays idle.
 */
export function useMinuteValue(getTimeMs, getValue) {
  const { clock, appState } = useDevice()

  const subscribe = useCallback(
    listener => {
      const timer = createTimer(clock, checkValue)
      function checkValue() {
        timer.restart(Math.ceil(MINUTE_MS - (getTimeMs() % MINUTE_MS)))
        listener()
      }
      checkValue()
      // Timers are suspended in the background, where the time of day can also be changed.
      const unsubscribe = appState.subscribe(checkValue)
      return () => {
        unsubscribe()
        timer.stop()
      }
    },
    [clock, appState, getTimeMs]
  )

  return useSyncExternalStore(subscribe, () => getValue(getTimeMs()))
}
