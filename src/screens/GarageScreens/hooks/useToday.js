import { useCallback, useSyncExternalStore } from 'react'

import { getCalendarDay } from '../../../tools/calendarDay'
import { useDevice } from '../../../ui'

const MS_PER_MINUTE = 60000

// A single timer for midnight would be wrong after a change of time zone or of the clock.
function subscribeToMinutes(clock, listener) {
  let timerId
  function scheduleNextMinute() {
    const delayMs = MS_PER_MINUTE - (clock.getWallTimeMs() % MS_PER_MINUTE)
    timerId = clock.setTimeout(() => {
      scheduleNextMinute()
      listener()
    }, delayMs)
  }
  scheduleNextMinute()
  return () => clock.clearTimeout(timerId)
}

/** Returns the local calendar day, and renders again when it changes. */
export function useToday() {
  const { clock, appState } = useDevice()
  const subscribe = useCallback(
    listener => {
      const unsubscribeFromMinutes = subscribeToMinutes(clock, listener)
      // Timers do not run while the app is suspended.
      const unsubscribeFromAppState = appState.subscribe(listener)
      return () => {
        unsubscribeFromMinutes()
        unsubscribeFromAppState()
      }
    },
    [clock, appState]
  )
  return useSyncExternalStore(subscribe, () => getCalendarDay(clock.getWallTimeMs()))
}
