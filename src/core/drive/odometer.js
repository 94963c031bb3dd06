import { getDistanceM, projectToPlane } from '../../tools/geo'
import { getIntervalS, shiftPosition } from './fix'
import { getDriftRadiusM } from './movement'
import { MIN_MOVING_SPEED_MPS } from './thresholds'

const MAX_ROLLING_DISTANCE_M = 10
const MIN_CREEP_RADIUS_M = 20
const DEFAULT_CREEP_RADIUS_M = 50
const CREEP_RADIUS_PER_ACCURACY = 5
// Stray speeds would otherwise add up without bound while the car is parked.
const UNCONFIRMED_TIMEOUT_S = 300

/**
 * Counts distance and moving time, and leaves out drift.
 *
 * Travel counts up to `countedPosition`. Later travel is `unconfirmed` until the movement is
 * sustained or the car has crept clear of that position, and then counts retroactively.
 */
export function createOdometer(position) {
  return { distanceM: 0, movingS: 0, countedPosition: position, unconfirmed: null }
}

function countTravel(odometer, { distanceM, movingS }, position) {
  return {
    distanceM: odometer.distanceM + distanceM,
    movingS: odometer.movingS + movingS,
    countedPosition: position,
    unconfirmed: null
  }
}

function addUnconfirmedTravel(unconfirmed, travel, from, to) {
  const sum = unconfirmed ?? {
    origin: from,
    distanceM: 0,
    movingS: 0,
    speedDistanceM: 0,
    x: 0,
    y: 0
  }
  const { x, y } = projectToPlane(from, to)
  return {
    origin: sum.origin,
    distanceM: sum.distanceM + travel.distanceM,
    movingS: sum.movingS + travel.movingS,
    speedDistanceM: sum.speedDistanceM + travel.speedDistanceM,
    x: sum.x + x,
    y: sum.y + y
  }
}

/** Over minutes, a stationary receiver can wander by several times its accuracy. */
function getCreepRadiusM({ accuracyM }) {
  if (accuracyM === null) return DEFAULT_CREEP_RADIUS_M
  return Math.max(MIN_CREEP_RADIUS_M, CREEP_RADIUS_PER_ACCURACY * accuracyM)
}

/** Drift, noise and stray speeds each inflate some of these three measures, but not all of them. */
function hasCreptAway(unconfirmed, displacementM, movement) {
  const displacementWhileMovingM = Math.hypot(unconfirmed.x, unconfirmed.y)
  const radiusM = Math.max(
    getCreepRadiusM(unconfirmed.origin),
    getCreepRadiusM(movement.position),
    getDriftRadiusM(movement)
  )
  return Math.min(displacementM, displacementWhileMovingM, unconfirmed.speedDistanceM) > radiusM
}

/** The unconfirmed segments include noise and stray speeds; the displacement bounds both. */
function limitTravel({ distanceM, movingS }, displacementM) {
  const limitedM = Math.min(distanceM, displacementM)
  return { distanceM: limitedM, movingS: Math.min(movingS, limitedM / MIN_MOVING_SPEED_MPS) }
}

/** The travel since `countedPosition`, once the current run has proved to be sustained. */
function measureDeparture(countedPosition, unconfirmed, { run, position }) {
  const displacementM = getDistanceM(countedPosition, position)
  if (getIntervalS(countedPosition, run.origin) < 0) {
    const distanceM = Math.max(unconfirmed.distanceM, displacementM)
    return { distanceM, movingS: getIntervalS(countedPosition, position) }
  }
  // The run counts in full, even if the receiver reported 0 for part of it.
  const runS = getIntervalS(run.origin, position)
  // A car also rolls a few metres below the speed threshold as it stops and pulls away.
  const beforeRun = limitTravel(
    {
      distanceM: Math.max(unconfirmed.distanceM - run.pathM, MAX_ROLLING_DISTANCE_M),
      movingS: Math.max(unconfirmed.movingS - runS, 0)
    },
    getDistanceM(countedPosition, run.origin)
  )
  return { distanceM: beforeRun.distanceM + run.pathM, movingS: beforeRun.movingS + runS }
}

/** Adds the `travel` of the segment from the position `from` to `movement.position`. */
export function advanceOdometer(odometer, { from, travel, movement }) {
  const { position, run } = movement
  const { countedPosition } = odometer

  if (position.positionStatus === 'reanchored') {
    if (run.isSustained) return countTravel(odometer, travel, position)
    return { ...odometer, countedPosition: shiftPosition(countedPosition, from, position) }
  }
  if (travel.movingS === 0) {
    const ageS = odometer.unconfirmed ? getIntervalS(odometer.unconfirmed.origin, position) : 0
    return ageS > UNCONFIRMED_TIMEOUT_S ? { ...odometer, unconfirmed: null } : odometer
  }
  if (run.isSustained && from === countedPosition) return countTravel(odometer, travel, position)

  const unconfirmed = addUnconfirmedTravel(odometer.unconfirmed, travel, from, position)
  if (run.isSustained) {
    return countTravel(odometer, measureDeparture(countedPosition, unconfirmed, movement), position)
  }
  const displacementM = getDistanceM(countedPosition, position)
  if (hasCreptAway(unconfirmed, displacementM, movement)) {
    return countTravel(odometer, limitTravel(unconfirmed, displacementM), position)
  }
  return { ...odometer, unconfirmed }
}
