import { isSamePosition } from './fix'
import { MIN_DRIVING_SPEED_MPS } from './thresholds'

// Delivery latency varies by less than this, so a larger discrepancy means that a clock changed.
const CLOCK_TOLERANCE_MS = 2000
const MAX_DELIVERY_JITTER_MS = 500
const REPEAT_HISTORY_LENGTH = 64

/** The interval between two timestamps, less any wall-clock change that the timestamps followed. */
function getTimestampIntervalMs(previous, receipt) {
  const intervalMs = receipt.timeMs - previous.timeMs
  const arrivalIntervalMs = receipt.arrivalMs - previous.arrivalMs
  const clockChangeMs = receipt.wallTimeMs - previous.wallTimeMs - arrivalIntervalMs
  if (Math.abs(clockChangeMs) <= CLOCK_TOLERANCE_MS) return intervalMs

  // iOS stamps fixes with the wall clock; Android's GPS provider may use satellite time.
  const discrepancyMs = intervalMs - arrivalIntervalMs
  const hasFollowedClock = Math.abs(discrepancyMs - clockChangeMs) < Math.abs(discrepancyMs)
  return hasFollowedClock ? intervalMs - clockChangeMs : intervalMs
}

/** Whether two fixes arrived as far apart as their timestamps say, as live fixes do. */
function isDeliveredLive(previous, receipt) {
  const intervalMs = receipt.timeMs - previous.timeMs
  const jitterMs = Math.abs(receipt.arrivalMs - previous.arrivalMs - intervalMs)
  return jitterMs < Math.min(intervalMs / 2, MAX_DELIVERY_JITTER_MS)
}

/** Returns `{ elapsedMs, ageMs }`, or null if the timestamp does not continue the timeline. */
function getContinuedTiming(previous, receipt) {
  if (!previous) {
    const isCurrent = Math.abs(receipt.wallTimeMs - receipt.timeMs) <= CLOCK_TOLERANCE_MS
    return isCurrent ? { elapsedMs: receipt.arrivalMs, ageMs: 0 } : null
  }
  const intervalMs = getTimestampIntervalMs(previous, receipt)
  const ageMs = previous.ageMs + receipt.arrivalMs - previous.arrivalMs - intervalMs
  if (intervalMs <= 0 || ageMs < -CLOCK_TOLERANCE_MS) return null
  return {
    elapsedMs: previous.elapsedMs + intervalMs,
    ageMs: isDeliveredLive(previous, receipt) ? 0 : Math.max(0, ageMs)
  }
}

function getReanchoredTiming(previous, receipt) {
  const offsetMs = previous ? previous.elapsedMs + previous.ageMs - previous.arrivalMs : 0
  return { elapsedMs: receipt.arrivalMs + offsetMs, ageMs: 0 }
}

/**
 * Puts fixes on the trip's monotonic time axis. It drops repeats, cached fixes and timestamps that
 * run backwards or ahead, and re-anchors when two fixes in a row agree on a new clock.
 */
export function createFixTimeline() {
  const recentFixes = []
  let lastAccepted = null
  let lastRejected = null

  function isRepeat(fix) {
    // A receiver that has lost the signal may resend its last solution with new timestamps.
    const isDriving = fix.speedMps >= MIN_DRIVING_SPEED_MPS
    const lastFix = recentFixes.at(-1)
    if (isDriving && fix.speedMps === lastFix?.speedMps && isSamePosition(lastFix, fix)) return true
    return recentFixes.some(recent => recent.timeMs === fix.timeMs && isSamePosition(recent, fix))
  }

  return {
    /**
     * `arrivalMs` is monotonic time since the trip started. Returns the fix with `elapsedMs`, which
     * strictly increases, and `ageMs`, its delivery delay; or null if it is dropped.
     */
    addFix(fix, { arrivalMs, wallTimeMs }) {
      if (isRepeat(fix)) return null
      recentFixes.push(fix)
      if (recentFixes.length > REPEAT_HISTORY_LENGTH) recentFixes.shift()

      const receipt = { timeMs: fix.timeMs, arrivalMs, wallTimeMs }
      let timing = getContinuedTiming(lastAccepted, receipt)
      if (!timing && lastRejected && isDeliveredLive(lastRejected, receipt)) {
        timing = getReanchoredTiming(lastAccepted, receipt)
      }
      if (!timing) {
        lastRejected = receipt
        return null
      }
      lastRejected = null
      lastAccepted = { ...receipt, ...timing }
      return { ...fix, ...timing }
    }
  }
}
