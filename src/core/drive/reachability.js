import { getDistanceM } from '../../tools/geo'
import { getAccuracyM, getIntervalS } from './fix'
import { MAX_CAR_SPEED_MPS, MAX_CONTINUOUS_INTERVAL_S } from './thresholds'

// Accuracy is a 68% radius, so honest fixes often lie somewhat outside it.
const POSITION_MARGIN_M = 10
const TIMESTAMP_MARGIN_S = 0.5
// Averaged over many seconds. Harder acceleration is brief and fits in the margins.
const SUSTAINED_ACCELERATION_MPS2 = 5
const MAX_UNSUPPORTED_INTERVAL_S = 30

function getMaxTravelM({ fix: origin, segmentSpeedMps }, fix) {
  const intervalS = getIntervalS(origin, fix)
  const speedMps = Math.max(origin.speedMps ?? 0, fix.speedMps ?? 0, segmentSpeedMps ?? 0)
  const isOriginSupported = segmentSpeedMps !== null

  // Android reports an unknown speed as 0, so the car may be travelling at any speed.
  if (!isOriginSupported && speedMps === 0 && intervalS <= MAX_UNSUPPORTED_INTERVAL_S) {
    return MAX_CAR_SPEED_MPS * intervalS
  }

  // An origin that no earlier fix supports is more likely wrong than followed by an unseen drive.
  const accelerationS = isOriginSupported
    ? intervalS
    : Math.min(intervalS, MAX_CONTINUOUS_INTERVAL_S)
  // To end at a known speed, the car must brake for as long as it accelerated: half the distance.
  const accelerationM = (SUSTAINED_ACCELERATION_MPS2 * accelerationS ** 2) / (fix.speedMps ? 4 : 2)
  return Math.min(
    speedMps * (intervalS + TIMESTAMP_MARGIN_S) + accelerationM,
    MAX_CAR_SPEED_MPS * (intervalS + TIMESTAMP_MARGIN_S)
  )
}

/**
 * Whether a car at `node.fix` could be at `fix` by its time. `node.segmentSpeedMps` is the speed of
 * the segment that led to the node, or null if none did.
 */
export function isReachable(node, fix) {
  const errorM = getAccuracyM(node.fix) + getAccuracyM(fix) + POSITION_MARGIN_M
  return getDistanceM(node.fix, fix) <= getMaxTravelM(node, fix) + errorM
}
