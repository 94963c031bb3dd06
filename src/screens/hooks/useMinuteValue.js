import { useCallback, useSyncExternalStore } from 'react'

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
      let timerId = null
      function checkValue() {
        clock.clearTimeout(timerId)
        timerId = clock.setTimeout(checkValue, Math.ceil(MINUTE_MS - (getTimeMs() % MINUTE_MS)))
        listener()
      }
      checkValue()
      // Timers are suspended in the background, where the time of day can also be changed.
      const unsubscribe = appState.subscribe(checkValue)
      return () => {
        unsubscribe()
        clock.clearTimeout(timerId)
      }
    },
    [clock, appState, getTimeMs]
  )

  return useSyncExternalStore(subscribe, () => getValue(getTimeMs()))
}
