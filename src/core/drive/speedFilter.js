import { getDistanceM } from '../../tools/geo'
import { getIntervalS, getSegmentSpeedMps } from './fix'
import { getDriftRadiusM, SPEED_WINDOW_SEGMENT_COUNT } from './movement'
import { MAX_BRAKING_MPS2, MAX_REGULAR_INTERVAL_S, MIN_DRIVING_SPEED_MPS } from './thresholds'

// Harder acceleration is accepted when the positions show it too.
const ORDINARY_ACCELERATION_MPS2 = 4
const SPEED_NOISE_MPS = 1
const CONTRADICTION_RATIO = 1.25
const CONTRADICTION_MARGIN_MPS = 6
const CREEP_RADIUS_FACTOR = 4

/** Under constant acceleration the share is one half. Receivers' positions lag, hence the margin. */
export const MIN_CORROBORATING_SHARE = 0.35

/**
 * - `accepted` is the latest accepted speed: `{ speedMps, elapsedMs, isDerived }`.
 * - `wasReported` is whether the previous fix reported a credible speed.
 * - `firstZero` is the first position of the current series of fixes that report 0.
 * - `isZeroUnknown` is set once the receiver has kept reporting 0 while it moved away.
 */
export const INITIAL_SPEED_FILTER = {
  accepted: null,
  wasReported: false,
  firstZero: null,
  isZeroUnknown: false
}

/** The share of a change from `baseMps` to `speedMps` that the mean speed of `segment` shows. */
export function getCorroboratingShare(speedMps, baseMps, segment) {
  return segment ? (segment.speedMps - baseMps) / (speedMps - baseMps) : 0
}

/** Whether the sample's speed is the one of its displacement, however short the interval. */
function matchesDisplacement(previousSample, sample) {
  if (sample.positionStatus !== 'accepted') return false
  return Math.abs(getSegmentSpeedMps(previousSample, sample) - sample.speedMps) <= SPEED_NOISE_MPS
}

/** Whether `segment` is too short for a car that ends it at `speedMps`. */
function isContradicted(speedMps, segment) {
  const accelerationGainMps = (ORDINARY_ACCELERATION_MPS2 * segment.intervalS) / 2
  const marginMps = Math.max(CONTRADICTION_MARGIN_MPS, accelerationGainMps)
  return speedMps > CONTRADICTION_RATIO * segment.speedMps + marginMps
}

function isOrdinaryChange(changeMps, intervalS) {
  const limitMps2 = changeMps > 0 ? ORDINARY_ACCELERATION_MPS2 : MAX_BRAKING_MPS2
  return Math.abs(changeMps) <= limitMps2 * intervalS + SPEED_NOISE_MPS
}

function isReportedSpeedCredible(accepted, sample, { previousSample, segment }) {
  const { speedMps } = sample
  if (matchesDisplacement(previousSample, sample)) return true
  if (segment && isContradicted(speedMps, segment)) return false
  if (!accepted || speedMps === accepted.speedMps) return true
  const share = getCorroboratingShare(speedMps, accepted.speedMps, segment)
  if (share >= MIN_CORROBORATING_SHARE) return true

  // Android reports an unknown speed as 0, so a sudden stop needs positions that show it.
  const wasDriving =
    Math.min(accepted.speedMps, segment?.speedMps ?? Infinity) >= MIN_DRIVING_SPEED_MPS
  if (speedMps === 0 && wasDriving) return false

  // While positions show no change of speed, the passing of time makes none more credible.
  const intervalS = Math.min(getIntervalS(accepted, sample), segment?.intervalS ?? Infinity)
  return isOrdinaryChange(speedMps - accepted.speedMps, intervalS)
}

/** Returns null while the positions give no credible speed. */
function getDerivedSpeedMps(accepted, movement) {
  const { speedMps, position, earlierPositions, run } = movement
  if (speedMps === null) return null
  if (!accepted) {
    if (run.isSustained) return speedMps
    return speedMps < MIN_DRIVING_SPEED_MPS || run.pathM === 0 ? 0 : null
  }
  const intervalS = getIntervalS(accepted, position)
  if (!run.isSustained) return 0
  // The median of three segments already excludes a spike.
  const isCredible =
    earlierPositions.length === SPEED_WINDOW_SEGMENT_COUNT ||
    accepted.speedMps === 0 ||
    isOrdinaryChange(speedMps - accepted.speedMps, intervalS)
  return isCredible ? speedMps : null
}

function trackZeroReports({ firstZero, isZeroUnknown }, sample, movement) {
  if (sample.speedMps > 0) return { firstZero: null, isZeroUnknown: false }
  if (sample.speedMps === null || movement?.position !== sample) return { firstZero, isZeroUnknown }
  if (!firstZero || sample.positionStatus === 'reanchored') {
    return { firstZero: sample, isZeroUnknown }
  }
  const radiusFactor = movement.run.isSustained ? 1 : CREEP_RADIUS_FACTOR
  const hasMovedOn = getDistanceM(firstZero, sample) > radiusFactor * getDriftRadiusM(movement)
  return { firstZero, isZeroUnknown: isZeroUnknown || hasMovedOn }
}

/**
 * Accepts the sample's reported speed if it is credible, or else the speed derived from positions.
 * If neither is, `accepted` keeps its identity.
 *
 * `previousSample` is the latest one whose position was accepted. `segment` is the
 * `{ speedMps, intervalS }` that the sample adds to `movement`, or null if it adds none.
 */
export function advanceSpeedFilter(filter, sample, { previousSample, segment, movement }) {
  const zeroReports = trackZeroReports(filter, sample, movement)
  const acceptSpeed = (speedMps, isDerived) => ({
    ...zeroReports,
    wasReported: !isDerived,
    accepted: { speedMps, elapsedMs: sample.elapsedMs, isDerived }
  })

  const isReported = sample.speedMps !== null && !zeroReports.isZeroUnknown
  if (isReported && isReportedSpeedCredible(filter.accepted, sample, { previousSample, segment })) {
    return acceptSpeed(sample.speedMps, false)
  }
  // One missing speed is bridged by the previous one, which is more precise than a derived speed.
  const canDerive = !filter.wasReported && movement?.position === sample
  const derivedSpeedMps = canDerive ? getDerivedSpeedMps(filter.accepted, movement) : null
  if (derivedSpeedMps !== null) return acceptSpeed(derivedSpeedMps, true)
  return { ...zeroReports, wasReported: false, accepted: filter.accepted }
}

/**
 * Whether nothing recent supports `speed`, as at the start or after a gap. It could be a spike,
 * so the display waits for the next fix.
 */
export function isUnsupported(speed, previous, segment) {
  const hasRecentPrevious = previous && getIntervalS(previous, speed) <= MAX_REGULAR_INTERVAL_S
  if (speed.isDerived || hasRecentPrevious) return false
  const supportedMps = Math.max(previous?.speedMps ?? 0, segment?.speedMps ?? 0)
  return speed.speedMps >= supportedMps + MIN_DRIVING_SPEED_MPS
}
