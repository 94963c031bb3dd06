import { getCalendarDay } from '../../../tools/calendarDay'
import { useDevice } from '../../../ui'
import { useMinuteValue } from '../../hooks/useMinuteValue'

/** Returns the local calendar day, and renders again when it changes. */
export function useToday() {
  const { clock } = useDevice()
  // A single timer for midnight would be wrong after a change of time zone or of the clock.
  return useMinuteValue(clock.getWallTimeMs, getCalendarDay)
}
