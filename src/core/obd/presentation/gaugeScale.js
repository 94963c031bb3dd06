import { clamp } from '../../../tools/clamp'
import { GAUGE_BY_KEY } from './gaugeUnits'

/**
 * Returns which of `segmentCount` segments `value` lights, as `{startIndex, endIndex}`. A signed
 * quantity, such as boost or a fuel trim, grows in either direction from zero.
 */
export function getLitRange(key, value, segmentCount) {
  if (value === null) return { startIndex: 0, endIndex: 0 }

  const gauge = GAUGE_BY_KEY[key]
  const getIndex = amount =>
    Math.round(((clamp(amount, gauge) - gauge.min) / (gauge.max - gauge.min)) * segmentCount)
  const originIndex = gauge.unit === 'celsius' ? 0 : getIndex(0)
  const valueIndex = getIndex(value)
  return {
    startIndex: Math.min(originIndex, valueIndex),
    endIndex: Math.max(originIndex, valueIndex)
  }
}
