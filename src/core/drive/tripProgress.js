import { getIntervalS, getSegmentSpeedMps, isAccurate } from './fix'
import { advanceMovement, createMovement, reanchorMovement } from './movement'
import { advanceOdometer, createOdometer } from './odometer'
import { EMPTY_SPEED_INTEGRAL, extendSpeedIntegral, measureSegmentTravel } from './segmentTravel'
import { advanceSpeedFilter, INITIAL_SPEED_FILTER, isUnsupported } from './speedFilter'
import { MIN_DRIVING_SPEED_MPS, MIN_MOVING_SPEED_MPS } from './thresholds'
import { advanceTopSpeed, getTopSpeedMps, INITIAL_TOP_SPEED } from './topSpeed'

// Shorter segments add more position noise than detail.
const MIN_SEGMENT_INTERVAL_S = 0.8

/**
 * Everything that follows from a series of samples. It is immutable, so that pending samples can be
 * applied provisionally. `reading` and `newPoints` are the output of the latest sample alone.
 */
export const INITIAL_PROGRESS = {
  movement: null,
  odometer: null,
  speedFilter: INITIAL_SPEED_FILTER,
  topSpeed: INITIAL_TOP_SPEED,
  speedIntegral: EMPTY_SPEED_INTEGRAL,
  lastIntegratedSpeed: null,
  lastAcceptedSample: null,
  lastMovementMs: 0,
  reading: null,
  newPoints: []
}

function isTooSoon(movement, sample) {
  return getIntervalS(movement.position, sample) < MIN_SEGMENT_INTERVAL_S
}

function getNextMovement(movement, sample) {
  if (sample.positionStatus === 'rejected') return movement
  if (!movement) return createMovement(sample)
  if (sample.positionStatus === 'reanchored') return reanchorMovement(movement, sample)
  return isTooSoon(movement, sample) ? movement : advanceMovement(movement, sample)
}

function getSegment(movement, sample) {
  if (sample.positionStatus !== 'accepted' || isTooSoon(movement, sample)) return null
  return {
    speedMps: getSegmentSpeedMps(movement.position, sample),
    intervalS: getIntervalS(movement.position, sample)
  }
}

function createReading(sample, speedMps, movement) {
  const isJump = sample.positionStatus === 'rejected' && isAccurate(sample)
  const isSustained = sample.positionStatus !== 'rejected' && movement.run.isSustained
  const derivedCourseDeg = isSustained ? movement.courseDeg : null
  return {
    speedMps: speedMps < MIN_MOVING_SPEED_MPS ? 0 : speedMps,
    courseDeg: isJump ? null : (sample.courseDeg ?? derivedCourseDeg),
    altitudeM: isJump ? null : sample.altitudeM,
    ageMs: sample.ageMs
  }
}

function applySpeed(progress, sample, movement) {
  const { elapsedMs } = sample
  const segment = getSegment(progress.movement, sample)
  const speedFilter = advanceSpeedFilter(progress.speedFilter, sample, {
    previousSample: progress.lastAcceptedSample,
    segment,
    movement
  })
  if (speedFilter.accepted === progress.speedFilter.accepted) {
    return { ...progress, speedFilter, reading: null }
  }
  const { speedMps } = speedFilter.accepted
  const isWithheld = isUnsupported(speedFilter.accepted, progress.speedFilter.accepted, segment)
  const isDrivingWithoutPosition = !isAccurate(sample) && speedMps >= MIN_DRIVING_SPEED_MPS
  return {
    ...progress,
    speedFilter,
    topSpeed: advanceTopSpeed(progress.topSpeed, { speedMps, segment }),
    lastMovementMs: isDrivingWithoutPosition ? elapsedMs : progress.lastMovementMs,
    reading: { ...createReading(sample, speedMps, movement), isWithheld }
  }
}

function integrateSpeed(progress, sample, movement) {
  const { speedIntegral, lastIntegratedSpeed } = progress
  const { accepted } = progress.speedFilter
  const isReported = accepted?.elapsedMs === sample.elapsedMs && !accepted.isDerived
  if (!isReported && movement?.position !== sample) return progress

  // The segment's speed counts even before it is sustained: the odometer confirms travel itself.
  const segment = getSegment(progress.movement, sample)
  const speedMps = isReported ? sample.speedMps : (segment?.speedMps ?? movement.speedMps)
  const speed = { speedMps, elapsedMs: sample.elapsedMs, isDerived: !isReported }
  return {
    ...progress,
    lastIntegratedSpeed: speed,
    speedIntegral: progress.movement
      ? extendSpeedIntegral(speedIntegral, lastIntegratedSpeed, speed)
      : speedIntegral
  }
}

function createPoint({ elapsedMs, lat, lon, altitudeM, courseDeg, accuracyM }, speedMps) {
  return { elapsedMs, lat, lon, altitudeM, speedMps, courseDeg, accuracyM }
}

function applyMovement(progress, movement) {
  const { position } = movement
  if (!progress.movement) return { ...progress, movement, odometer: createOdometer(position) }

  const from = progress.movement.position
  const travel = measureSegmentTravel(from, position, progress.speedIntegral)
  const odometer = advanceOdometer(progress.odometer, { from, travel, movement })
  const next = { ...progress, movement, odometer, speedIntegral: EMPTY_SPEED_INTEGRAL }
  if (odometer.distanceM === progress.odometer.distanceM) return next

  const point = createPoint(position, progress.speedFilter.accepted?.speedMps ?? null)
  const newPoints = progress.odometer.distanceM > 0 ? [point] : [getStartPoint(progress), point]
  return { ...next, newPoints, lastMovementMs: position.elapsedMs }
}

/** The only point of a trip that has not moved yet. It is final once the car has moved. */
export function getStartPoint({ odometer }) {
  return createPoint(odometer.countedPosition, null)
}

export function advanceProgress(progress, sample) {
  const movement = getNextMovement(progress.movement, sample)
  let next = applySpeed({ ...progress, newPoints: [] }, sample, movement)
  next = integrateSpeed(next, sample, movement)
  if (movement !== progress.movement) next = applyMovement(next, movement)
  return sample.positionStatus === 'rejected' ? next : { ...next, lastAcceptedSample: sample }
}

/** Counts the last segment of a trip, which may be shorter than MIN_SEGMENT_INTERVAL_S. */
export function finishProgress(progress) {
  const { movement, lastAcceptedSample } = progress
  const next = { ...progress, newPoints: [] }
  if (!movement || movement.position === lastAcceptedSample) return next
  return applyMovement(next, advanceMovement(movement, lastAcceptedSample))
}

export function getTotals({ odometer, topSpeed }) {
  const { distanceM, movingS } = odometer ?? { distanceM: 0, movingS: 0 }
  const topSpeedMps = getTopSpeedMps(topSpeed)
  const isStraySpeed = distanceM === 0 && topSpeedMps < MIN_DRIVING_SPEED_MPS
  return {
    distanceM,
    movingS,
    avgSpeedMps: movingS > 0 ? distanceM / movingS : 0,
    maxSpeedMps: isStraySpeed ? 0 : topSpeedMps
  }
}
