import { createTimer } from '../../../tools/timer'

const MIN_STALE_AFTER_MS = 2000
const CHECK_INTERVAL_MS = 500

/**
 * Calls `onStaleKeys(keys)` whenever the set of gauges with an outdated value changes. A value is
 * outdated after 2 s or, on a slow bus, after two of the rounds that `getRoundDurationMs` reports.
 */
export function createStalenessMonitor({ clock, getRoundDurationMs, onStaleKeys }) {
  const readTimeMsByKey = new Map()
  let staleKeys = []
  const checkTimer = createTimer(clock, start)

  function updateStaleKeys() {
    const staleAfterMs = Math.max(MIN_STALE_AFTER_MS, 2 * getRoundDurationMs())
    const nowMs = clock.getMonotonicTimeMs()
    const keys = [...readTimeMsByKey]
      .filter(([, timeMs]) => nowMs - timeMs > staleAfterMs)
      .map(([key]) => key)
    if (keys.join() === staleKeys.join()) return
    staleKeys = keys
    onStaleKeys?.(keys)
  }

  function start() {
    checkTimer.restart(CHECK_INTERVAL_MS)
    updateStaleKeys()
  }

  return {
    start,

    stop: checkTimer.stop,

    recordReadings(readings) {
      for (const [key, { timeMs }] of Object.entries(readings)) readTimeMsByKey.set(key, timeMs)
      updateStaleKeys()
    },

    markAllStale() {
      for (const key of readTimeMsByKey.keys()) readTimeMsByKey.set(key, -Infinity)
      updateStaleKeys()
    }
  }
}
