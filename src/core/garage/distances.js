import { METRES_PER_KILOMETRE, METRES_PER_MILE } from '../../tools/units'

// The distances of a vehicle and its reminders are all in the vehicle's `odoUnit`. They are typed
// and shown to a tenth, but converted without rounding, so a change of unit moves no boundary.
const METRES_BY_UNIT = { km: METRES_PER_KILOMETRE, mi: METRES_PER_MILE }

// Above the floating-point error of the largest distance, and below the smallest true difference
// between tenths of a kilometre and tenths of a mile (6.4 mm).
const TOLERANCE = 1e-6

export const ODOMETER_UNITS = Object.keys(METRES_BY_UNIT)

export function convertDistanceUnit(distance, fromUnit, toUnit) {
  if (fromUnit === toUnit) return distance
  return (distance * METRES_BY_UNIT[fromUnit]) / METRES_BY_UNIT[toUnit]
}

/** Returns `minuend - subtrahend`, and exactly 0 if they differ only by floating-point error. */
export function subtractDistances(minuend, subtrahend) {
  const difference = minuend - subtrahend
  return Math.abs(difference) < TOLERANCE ? 0 : difference
}

export function roundToTenth(distance) {
  return Math.round(distance * 10) / 10
}
