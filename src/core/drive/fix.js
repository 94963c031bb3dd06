import { getBearingDeg, getDestination, getDistanceM } from '../../tools/geo'
import { MAX_CAR_SPEED_MPS } from './thresholds'

const MAX_ACCURACY_M = 30
// A phone under open sky. Receivers that claim less than the minimum still drift by that much.
const DEFAULT_ACCURACY_M = 5
const MIN_ACCURACY_M = 3

const isInRange = (value, min, max) => Number.isFinite(value) && value >= min && value <= max

/** Returns the fix with null for each unknown or impossible value, or null if it is no fix at all. */
export function validateFix({ timeMs, lat, lon, altitudeM, speedMps, courseDeg, accuracyM }) {
  const hasPosition =
    isInRange(lat, -90, 90) && isInRange(lon, -180, 180) && (lat !== 0 || lon !== 0)
  if (!hasPosition || !Number.isFinite(timeMs) || accuracyM < 0) return null
  return {
    timeMs,
    lat,
    lon,
    altitudeM: Number.isFinite(altitudeM) ? altitudeM : null,
    speedMps: isInRange(speedMps, 0, MAX_CAR_SPEED_MPS) ? speedMps : null,
    courseDeg: isInRange(courseDeg, 0, 360) ? courseDeg : null,
    accuracyM: accuracyM > 0 ? accuracyM : null
  }
}

export function getAccuracyM(fix) {
  return Math.max(fix.accuracyM ?? DEFAULT_ACCURACY_M, MIN_ACCURACY_M)
}

export function isAccurate(fix) {
  return getAccuracyM(fix) <= MAX_ACCURACY_M
}

export function isSamePosition(first, second) {
  return first.lat === second.lat && first.lon === second.lon
}

export function getIntervalS(from, to) {
  return (to.elapsedMs - from.elapsedMs) / 1000
}

export function getSegmentSpeedMps(from, to) {
  return getDistanceM(from, to) / getIntervalS(from, to)
}

/** Moves `position` by the displacement from `from` to `to`. */
export function shiftPosition(position, from, to) {
  const offsetM = getDistanceM(from, position)
  return { ...position, ...getDestination(to, getBearingDeg(from, position), offsetM) }
}
