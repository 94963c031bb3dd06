import { clamp } from '../../tools/clamp'
import { INTENSITY_RANGE } from './settingsSchema'

const NIGHT_DIM_MAX_INTENSITY = 0.3
const STEP_COUNT = 10

export function getEffectiveIntensity({ intensity, nightDim }) {
  return nightDim ? Math.min(intensity, NIGHT_DIM_MAX_INTENSITY) : intensity
}

/** `direction` is 1 or -1. */
export function getSteppedIntensity(intensity, direction) {
  return clamp((Math.round(intensity * STEP_COUNT) + direction) / STEP_COUNT, INTENSITY_RANGE)
}
