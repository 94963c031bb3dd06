import { getBearingDeg, getDistanceM } from '../../tools/geo'
import { getAccuracyM, getIntervalS, getSegmentSpeedMps, shiftPosition } from './fix'
import { MIN_DRIVING_SPEED_MPS, MIN_MOVING_SPEED_MPS } from './thresholds'

// Displacement over path length. A quarter circle has 0.9, and drift has far less.
const MIN_STRAIGHTNESS = 0.8
const INITIAL_SCATTER_M = 2
const MAX_SCATTER_M = 20
const SCATTER_SMOOTHING = 0.1
const SPEED_WINDOW_S = 4.5

export const SPEED_WINDOW_SEGMENT_COUNT = 3

const startRun = origin => ({ origin, pathM: 0, longestSegmentM: 0, isSustained: false })

/** How far the position of a stationary receiver may wander. */
export function getDriftRadiusM({ position, scatterM }) {
  return Math.max(2 * getAccuracyM(position), 5 * scatterM)
}

/**
 * What positions alone say about the car's motion.
 *
 * - `run` is the current stretch of uninterrupted progress. It `isSustained` once drift cannot
 *   explain it.
 * - `scatterM` is the mean detour per position: near 0 along a road, and large for noise.
 * - `speedMps` and `courseDeg` are derived from the latest segments.
 */
export function createMovement(position) {
  return {
    position,
    earlierPositions: [],
    run: startRun(position),
    scatterM: INITIAL_SCATTER_M,
    speedMps: null,
    courseDeg: null
  }
}

/** Continues from `position` without treating the jump to it as a segment. */
export function reanchorMovement(movement, position) {
  const origin = shiftPosition(movement.run.origin, movement.position, position)
  const run = { ...movement.run, origin }
  return { ...movement, position, earlierPositions: [], run }
}

/** A stationary receiver drifts and reports stray speeds, but not both at a driving speed. */
function isDrivenSegment(from, to) {
  const speedsMps = [from.speedMps, to.speedMps, getSegmentSpeedMps(from, to)]
  return speedsMps.every(speedMps => speedMps >= MIN_DRIVING_SPEED_MPS)
}

function advanceRun(movement, position) {
  const { run, position: previous, earlierPositions } = movement
  if (getSegmentSpeedMps(previous, position) < MIN_MOVING_SPEED_MPS) return startRun(position)

  const segmentM = getDistanceM(previous, position)
  const pathM = run.pathM + segmentM
  if (isDrivenSegment(previous, position)) return { ...run, pathM, isSustained: true }

  const driftRadiusM = getDriftRadiusM(movement)
  if (run.isSustained) {
    const beforePrevious = earlierPositions.at(-1) ?? previous
    const longerSegmentM = Math.max(segmentM, getDistanceM(beforePrevious, previous))
    const hasReversed = getDistanceM(beforePrevious, position) < longerSegmentM
    return hasReversed && segmentM < driftRadiusM ? startRun(position) : { ...run, pathM }
  }

  const displacementM = getDistanceM(run.origin, position)
  if (displacementM < MIN_STRAIGHTNESS * pathM) return startRun(position)
  // The longest segment is left out, so that one position step is never sustained movement.
  const longestSegmentM = Math.max(run.longestSegmentM, segmentM)
  const isSustained = displacementM - longestSegmentM > driftRadiusM
  return { origin: run.origin, pathM, longestSegmentM, isSustained }
}

/** The median segment speed, which one misplaced or mistimed position cannot raise. */
function deriveSpeedMps(positions) {
  const speeds = positions.slice(1).map((to, index) => getSegmentSpeedMps(positions[index], to))
  return speeds.sort((first, second) => first - second)[Math.floor((speeds.length - 1) / 2)]
}

export function advanceMovement(movement, position) {
  const previous = movement.position
  const beforePrevious = movement.earlierPositions.at(-1) ?? previous
  const detourM =
    getDistanceM(beforePrevious, previous) +
    getDistanceM(previous, position) -
    getDistanceM(beforePrevious, position)
  const scatterM =
    movement.scatterM + SCATTER_SMOOTHING * (Math.min(detourM, MAX_SCATTER_M) - movement.scatterM)
  const earlierPositions = [
    ...movement.earlierPositions.filter(from => getIntervalS(from, position) <= SPEED_WINDOW_S),
    previous
  ].slice(-SPEED_WINDOW_SEGMENT_COUNT)
  return {
    position,
    earlierPositions,
    run: advanceRun(movement, position),
    scatterM,
    speedMps: deriveSpeedMps([...earlierPositions, position]),
    courseDeg: getBearingDeg(previous, position)
  }
}
