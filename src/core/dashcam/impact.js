import { clamp } from '../../tools/clamp'
import { IMPACT_G_RANGE } from '../settings/settingsSchema'

const IMPACT_G_STEP = 0.5
const PRE_IMPACT_WINDOW_MS = 30000
const POST_IMPACT_WINDOW_MS = 10000
// A segment that is closed before its first key frame has no playable file.
const MIN_CLOSE_DELAY_MS = 2000

export function isImpact(magnitudeG, impactG) {
  return magnitudeG > impactG
}

export function getSteppedImpactG(impactG, direction) {
  return clamp(impactG + direction * IMPACT_G_STEP, IMPACT_G_RANGE)
}

/**
 * Returns those of `closedSegments` (oldest first) that an impact at `timeMs` locks: the last one,
 * and, since that one may be very short, any other that ended in the pre-impact window.
 */
export function getLockableSegments(closedSegments, timeMs) {
  return closedSegments.filter(
    (segment, index) =>
      index === closedSegments.length - 1 || timeMs - segment.endTimeMs <= PRE_IMPACT_WINDOW_MS
  )
}

export function isInPostImpactWindow(impactTimeMs, timeMs) {
  return timeMs - impactTimeMs < POST_IMPACT_WINDOW_MS
}

/** A kill leaves an open file unplayable, so a locked segment is closed when the window ends. */
export function getCloseDelayMs(impactTimeMs, timeMs) {
  return Math.max(MIN_CLOSE_DELAY_MS, impactTimeMs + POST_IMPACT_WINDOW_MS - timeMs)
}
