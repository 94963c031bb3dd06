import { clamp } from '../../tools/clamp'
import { getDistanceM } from '../../tools/geo'
import { convertSpeedToMps } from '../../tools/units'
import { getAccuracyM, getIntervalS } from './fix'
import {
  MAX_CONTINUOUS_INTERVAL_S,
  MAX_REGULAR_INTERVAL_S,
  MIN_MOVING_SPEED_MPS
} from './thresholds'

const MAX_DETOUR_RATIO = 2
const MULTIPATH_RATIO = 2
const MULTIPATH_MARGIN_M = 8
const MAX_PARKED_DISPLACEMENT_M = 100
const TOWN_SPEED_MPS = convertSpeedToMps(30, 'kmh')

const NO_TRAVEL = { distanceM: 0, movingS: 0, speedDistanceM: 0 }

/** The integral of the speeds since the last accepted position. `gapS` is the time without any. */
export const EMPTY_SPEED_INTEGRAL = { distanceM: 0, movingS: 0, gapS: 0, speedCount: 0 }

/** Adds the trapezoid between two `{ speedMps, elapsedMs, isDerived }`. */
export function extendSpeedIntegral(integral, from, to) {
  const intervalS = getIntervalS(from, to)
  if (intervalS > MAX_REGULAR_INTERVAL_S) return { ...integral, gapS: integral.gapS + intervalS }

  const extended = { ...integral, speedCount: integral.speedCount + 1 }
  // A derived speed is already the mean over the interval.
  const startSpeedMps = to.isDerived ? to.speedMps : (from.speedMps ?? to.speedMps)
  for (const speedMps of [startSpeedMps, to.speedMps]) {
    if (speedMps < MIN_MOVING_SPEED_MPS) continue
    extended.distanceM += (speedMps * intervalS) / 2
    extended.movingS += intervalS / 2
  }
  return extended
}

function measureGap(from, to, { movingS, gapS }) {
  const distanceM = getDistanceM(from, to)
  if (distanceM <= getAccuracyM(from) + getAccuracyM(to)) return NO_TRAVEL
  if (distanceM / gapS >= MIN_MOVING_SPEED_MPS) {
    return { distanceM, movingS: movingS + gapS, speedDistanceM: distanceM }
  }
  if (distanceM <= MAX_PARKED_DISPLACEMENT_M) return NO_TRAVEL
  // The car was parked for most of the gap and driven for an unknown part of it.
  const estimatedMovingS = Math.max(movingS, distanceM / TOWN_SPEED_MPS)
  return { distanceM, movingS: estimatedMovingS, speedDistanceM: distanceM }
}

/**
 * The `distanceM` and `movingS` between two consecutive accepted positions. `speedDistanceM` is the
 * distance that the speeds account for.
 */
export function measureSegmentTravel(from, to, integral) {
  const travel = { movingS: integral.movingS, speedDistanceM: integral.distanceM }
  if (to.positionStatus === 'reanchored') return { ...travel, distanceM: integral.distanceM }
  if (integral.gapS > 0) return measureGap(from, to, integral)

  const intervalS = getIntervalS(from, to)
  const isLong = intervalS > MAX_CONTINUOUS_INTERVAL_S
  if (integral.movingS === 0) {
    return isLong ? measureGap(from, to, { movingS: 0, gapS: intervalS }) : NO_TRAVEL
  }

  const chordM = getDistanceM(from, to)
  if (!isLong) {
    // A reflected signal moves the position by too little for the position filter to reject it.
    const isMultipath = chordM > MULTIPATH_RATIO * integral.distanceM + MULTIPATH_MARGIN_M
    return { ...travel, distanceM: isMultipath ? integral.distanceM : chordM }
  }
  if (integral.speedCount === 1) return { ...travel, distanceM: chordM }
  // The positions in between were rejected, so the chord cuts the corners that the speeds include.
  const range = { min: chordM, max: MAX_DETOUR_RATIO * chordM }
  return { ...travel, distanceM: clamp(integral.distanceM, range) }
}
