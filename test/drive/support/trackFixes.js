import { scheduleFixes } from '../../../dev/drives/scheduleFixes'
import { createTripTracker } from '../../../src/core/drive/tripTracker'

/** Runs `fixes` through the tracker alone, which is fast enough for thousands of variations. */
export function trackFixes(fixes) {
  const tracker = createTripTracker()
  const readings = scheduleFixes(fixes).map(fix =>
    tracker.addFix(fix, { arrivalMs: fix.arrivalMs, wallTimeMs: fix.arrivalMs })
  )
  tracker.finish()
  const { settled, provisional } = tracker.takePoints()
  return { ...tracker.getTotals(), readings, points: [...settled, ...provisional] }
}
