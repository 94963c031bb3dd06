import { convertSpeed } from '../../tools/units'

// The speed must be over the limit for more than 2 s.
const ALERT_DELAY_MS = 2001
const MIN_FIX_COUNT = 2
const REARM_MARGIN = 3

/** The state machine of the speed-limit alert. It compares the speed as it is displayed. */
export function createLimitAlert() {
  let limitKey = null
  let overLimit = null
  let isAlerting = false
  let isToneArmed = true

  return {
    /**
     * Call it on every fix, signal change and settings change, and at the returned `dueMs`.
     * Returns `{ isOverLimit, shouldPlayTone, dueMs }`; `dueMs` is Infinity if nothing is pending.
     */
    update({ speedMps, isLive, isNewFix, settings, nowMs }) {
      const { speedLimit, speedUnit, alertOn } = settings
      const newLimitKey = `${alertOn} ${speedLimit} ${speedUnit}`
      if (newLimitKey !== limitKey) {
        limitKey = newLimitKey
        overLimit = null
        isToneArmed = true
      }

      const speed = speedMps === null ? null : Math.round(convertSpeed(speedMps, speedUnit))
      if (!alertOn || speed === null || speed <= speedLimit) {
        overLimit = null
        isAlerting = false
        isToneArmed ||= speed !== null && speed <= speedLimit - REARM_MARGIN
        return { isOverLimit: false, shouldPlayTone: false, dueMs: Infinity }
      }

      if (!overLimit) overLimit = { dueMs: nowMs + ALERT_DELAY_MS, fixCount: 1 }
      else if (isNewFix) overLimit.fixCount++

      const isDue = nowMs >= overLimit.dueMs
      const isTriggered = isDue && isLive && overLimit.fixCount >= MIN_FIX_COUNT
      const shouldPlayTone = isTriggered && isToneArmed
      if (isTriggered) {
        isAlerting = true
        isToneArmed = false
      }
      return {
        isOverLimit: isAlerting && isLive,
        shouldPlayTone,
        dueMs: isDue ? Infinity : overLimit.dueMs
      }
    }
  }
}
