const STALE_AGE_MS = 3000
const LOST_AGE_MS = 5000

/**
 * Returns the `signal` for a speed measured at `measuredAtMs` (null before the first one), and
 * `dueMs`, the time of its next change.
 */
export function getSignalState(measuredAtMs, nowMs) {
  if (measuredAtMs === null) return { signal: 'waiting', dueMs: Infinity }
  const staleAtMs = measuredAtMs + STALE_AGE_MS
  const lostAtMs = measuredAtMs + LOST_AGE_MS
  if (nowMs < staleAtMs) return { signal: 'live', dueMs: staleAtMs }
  if (nowMs < lostAtMs) return { signal: 'stale', dueMs: lostAtMs }
  return { signal: 'lost', dueMs: Infinity }
}
