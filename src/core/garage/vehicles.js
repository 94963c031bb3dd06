import { findMake, MAKE_NAMES } from '../obd/definitions'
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

/** Keeps only the letters of `text`, unaccented and in lower case. */
function getSearchKey(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '')
}

/** Returns the makes with their own fault-code definitions that complete or spell `makeText`. */
export function suggestMakes(makeText) {
  const typedKey = getSearchKey(makeText)
  if (typedKey === '' || MAKE_NAMES.includes(makeText.trim())) return []

  const recognizedName = findMake(makeText)?.name
  const isMatch = name => name === recognizedName || getSearchKey(name).startsWith(typedKey)
  return MAKE_NAMES.filter(isMatch).slice(0, MAX_SUGGESTION_COUNT)
}
