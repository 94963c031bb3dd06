import { ELECTRIC_DRIVE_CATEGORIES } from './electricDriveCategories'
import { ELECTRICAL_CATEGORIES } from './electricalCategories'
import { ENGINE_CATEGORIES } from './engineCategories'
import { FUEL_AND_EXHAUST_CATEGORIES } from './fuelAndExhaustCategories'
import { SAFETY_CATEGORIES } from './safetyCategories'
import { TRANSMISSION_CATEGORIES } from './transmissionCategories'

export { FAULT_CLASSES } from './faultClasses'

/**
 * What holds for every part of a category: `{meaning, symptoms, urgency, causes?,
 * stopNowFaultClasses?}`. `causes` lie in the system around the part, cheapest check first.
 * `stopNowFaultClasses` raise `urgency` to stopNow.
 */
export const PART_CATEGORIES = {
  ...ENGINE_CATEGORIES,
  ...FUEL_AND_EXHAUST_CATEGORIES,
  ...TRANSMISSION_CATEGORIES,
  ...SAFETY_CATEGORIES,
  ...ELECTRICAL_CATEGORIES,
  ...ELECTRIC_DRIVE_CATEGORIES
}
