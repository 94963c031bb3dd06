const NIGHT_DIM_MAX_INTENSITY = 0.3

export function getEffectiveIntensity({ intensity, nightDim }) {
  return nightDim ? Math.min(intensity, NIGHT_DIM_MAX_INTENSITY) : intensity
}
