import { validateFix } from './fix'
import { createFixTimeline } from './fixTimeline'
import { createLiveRoute } from './liveRoute'
import { createPositionFilter } from './positionFilter'
import {
  advanceProgress,
  finishProgress,
  getStartPoint,
  getTotals,
  INITIAL_PROGRESS
} from './tripProgress'

function applySamples(initialProgress, samples) {
  let progress = initialProgress
  const points = []
  for (const sample of samples) {
    progress = advanceProgress(progress, sample)
    points.push(...progress.newPoints)
  }
  return { progress, points }
}

/**
 * Turns raw fixes into a trip. The totals and the route always include the best interpretation of
 * the fixes that are still pending, and are corrected if later fixes contradict it.
 */
export function createTripTracker() {
  const timeline = createFixTimeline()
  const positionFilter = createPositionFilter()
  const route = createLiveRoute()
  const settledPoints = []
  let provisionalPoints = []
  let settledProgress = INITIAL_PROGRESS
  let progress = INITIAL_PROGRESS
  let hasFix = false

  return {
    /**
     * `arrival` is `{ arrivalMs, wallTimeMs }`. Returns null if the fix gave no accepted speed, or
     * else `{ speedMps, courseDeg, altitudeM, ageMs, isWithheld }`, to display unless `isWithheld`.
     */
    addFix(rawFix, arrival) {
      const validFix = validateFix(rawFix)
      const fix = validFix && timeline.addFix(validFix, arrival)
      if (!fix) return null
      hasFix = true

      const samples = positionFilter.addFix(fix)
      const settled = applySamples(settledProgress, samples.settled)
      const provisional = applySamples(settled.progress, samples.pending)
      settledProgress = settled.progress
      settledPoints.push(...settled.points)
      progress = provisional.progress
      const isAtStart = progress.odometer?.distanceM === 0
      provisionalPoints = isAtStart ? [getStartPoint(progress)] : provisional.points
      route.update(settled.points, provisionalPoints)
      return progress.reading
    },

    finish() {
      progress = finishProgress(progress)
      provisionalPoints = [...provisionalPoints, ...progress.newPoints.slice(-1)]
    },

    /** Returns the points settled since the last call, and the provisional ones that follow them. */
    takePoints: () => ({ settled: settledPoints.splice(0), provisional: provisionalPoints }),

    hasFix: () => hasFix,
    getTotals: () => getTotals(progress),
    getRoute: route.getPositions,
    getLastMovementMs: () => progress.lastMovementMs
  }
}
