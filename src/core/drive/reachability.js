import { getDistanceM } from '../../tools/geo'
import { getAccuracyM, getIntervalS, getSegmentSpeedMps } from './fix'
import { MAX_BRAKING_MPS2, MAX_CAR_SPEED_MPS, MAX_CONTINUOUS_INTERVAL_S } from './thresholds'

// Accuracy is a 68% radius, so honest fixes often lie somewhat outside it.
const POSITION_MARGIN_M = 10
const TIMESTAMP_MARGIN_S = 0.5
// Averaged over many seconds. Harder acceleration is brief and fits in the margins.
const SUSTAINED_ACCELERATION_MPS2 = 5
// The equivalent for a car that must also brake again, to end at a known speed.
const NET_ACCELERATION_MPS2 = 1.5
const MAX_FIRST_INTERVAL_S = 30
// The mean speed of braking, turning round and returning.
const MAX_U_TURN_SPEED_MPS = 12
const MIN_JUMP_DETOUR_M = 100

const getErrorM = (from, to) => getAccuracyM(from) + getAccuracyM(to) + POSITION_MARGIN_M

function getMaxTravelM({ fix: origin, previousFix, isFirstPosition }, fix) {
  const intervalS = getIntervalS(origin, fix)
  const isOriginSupported = previousFix !== null
  const arrivalSpeedMps = isOriginSupported ? getSegmentSpeedMps(previousFix, origin) : 0
  // A cached first fix also has the speed of an earlier drive, which must not extend its reach.
  const originSpeedMps = isFirstPosition && fix.speedMps > 0 ? 0 : origin.speedMps
  const speedMps = Math.max(originSpeedMps ?? 0, fix.speedMps ?? 0, arrivalSpeedMps)

  const isPossiblyCached = isFirstPosition && intervalS > MAX_FIRST_INTERVAL_S
  // Android reports an unknown speed as 0, so the car may be travelling at any speed.
  if (!isOriginSupported && speedMps === 0 && !isPossiblyCached) {
    return MAX_CAR_SPEED_MPS * intervalS
  }

  // An origin that no earlier fix supports is more likely wrong than followed by an unseen drive.
  const accelerationS = isOriginSupported
    ? intervalS
    : Math.min(intervalS, MAX_CONTINUOUS_INTERVAL_S)
  const accelerationMps2 = fix.speedMps ? NET_ACCELERATION_MPS2 : SUSTAINED_ACCELERATION_MPS2
  const accelerationM = (accelerationMps2 * accelerationS ** 2) / 2
  return Math.min(
    speedMps * (intervalS + TIMESTAMP_MARGIN_S) + accelerationM,
    MAX_CAR_SPEED_MPS * (intervalS + TIMESTAMP_MARGIN_S)
  )
}

/** Over long intervals a jump is within reach both ways, but the return is too fast for a U-turn. */
function isOutAndBack(start, apex, end) {
  const outM = getDistanceM(start, apex)
  const backM = getDistanceM(apex, end)
  const directM = getDistanceM(start, end)
  const isReversal = directM < Math.hypot(outM, backM)
  const maxDetourM = Math.max(MIN_JUMP_DETOUR_M, MAX_U_TURN_SPEED_MPS * getIntervalS(start, end))
  return isReversal && outM + backM - directM > maxDetourM
}

/** Whether a car that drove from `node.previousFix` (or null) to `node.fix` could go on to `fix`. */
export function isReachable(node, fix) {
  if (node.previousFix && isOutAndBack(node.previousFix, node.fix, fix)) return false
  return getDistanceM(node.fix, fix) <= getMaxTravelM(node, fix) + getErrorM(node.fix, fix)
}

/** Whether `fix` is too close for the speed of the segment before `node`, which was then a jump. */
export function isImpossibleBraking(node, fix) {
  const arrivalIntervalS = getIntervalS(node.previousFix, node.fix) + TIMESTAMP_MARGIN_S
  const speedMps = getDistanceM(node.previousFix, node.fix) / arrivalIntervalS
  const brakingS = Math.min(getIntervalS(node.fix, fix), speedMps / MAX_BRAKING_MPS2)
  const minTravelM = speedMps * brakingS - (MAX_BRAKING_MPS2 * brakingS ** 2) / 2
  return getDistanceM(node.fix, fix) < minTravelM - POSITION_MARGIN_M
}
