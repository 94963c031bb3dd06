import { findMake, getMakeKey, MAKE_NAMES } from '../obd/definitions/makes'
import { convertDistanceUnit, subtractDistances } from './distances'

const MAX_SUGGESTION_COUNT = 3

export function getMakeAndModel({ make, model }) {
  return `${make} ${model}`.trim()
}

export function getOdometerInUnit(vehicle, odoUnit) {
  return convertDistanceUnit(vehicle.odometer, vehicle.odoUnit, odoUnit)
}

/** Whether `reading`, in `odoUnit`, is lower than the odometer of `vehicle`. */
export function isBelowOdometer(vehicle, reading, odoUnit = vehicle.odoUnit) {
  return subtractDistances(reading, getOdometerInUnit(vehicle, odoUnit)) < 0
}

/** Returns the makes with their own fault-code definitions that complete or spell `makeText`. */
export function suggestMakes(makeText) {
  const typedKey = getMakeKey(makeText)
  if (typedKey === '' || MAKE_NAMES.includes(makeText.trim())) return []

  const recognizedName = findMake(makeText)?.name
  const isMatch = name => name === recognizedName || getMakeKey(name).startsWith(typedKey)
  return MAKE_NAMES.filter(isMatch).slice(0, MAX_SUGGESTION_COUNT)
}
