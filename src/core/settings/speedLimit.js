import { clamp } from '../../tools/clamp'
import { convertSpeed, convertSpeedToMps } from '../../tools/units'
import { SPEED_LIMIT_RANGE } from './settingsSchema'

const SPEED_LIMIT_STEPS = { kmh: 10, mph: 5 }

export function convertSpeedLimit(speedLimit, fromUnit, toUnit) {
  const converted = convertSpeed(convertSpeedToMps(speedLimit, fromUnit), toUnit)
  return clamp(Math.round(converted), SPEED_LIMIT_RANGE)
}

/**
 * Moves to the next multiple of the unit's step in `direction` (1 or -1), so that a converted limit
 * such as 113 km/h returns to the values on road signs.
 */
export function getSteppedSpeedLimit(speedLimit, speedUnit, direction) {
  const step = SPEED_LIMIT_STEPS[speedUnit]
  const stepIndex = direction > 0 ? Math.floor(speedLimit / step) : Math.ceil(speedLimit / step)
  return clamp((stepIndex + direction) * step, SPEED_LIMIT_RANGE)
}
