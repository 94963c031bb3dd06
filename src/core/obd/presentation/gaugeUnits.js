import { formatNumber } from '../../../tools/formatting'
import { convertDistance, METRES_PER_KILOMETRE, UNIT_SYSTEMS } from '../../../tools/units'
import { GAUGES } from '../live/gauges'

const KPA_PER_PSI = 6.894757
const LITRES_PER_US_GALLON = 3.785412
const SECONDS_PER_MINUTE = 60
// Tenths of a psi matter for boost, but not for the thousands in a fuel rail.
const MAX_FINE_PRESSURE_KPA = 1000

// Britain and most other regions with mph signs use Celsius and litres.
const US_CUSTOMARY_REGION_CODES = 'US AS BS BZ GU KY LR MH MP PR VI'.split(' ')

export const GAUGE_BY_KEY = Object.fromEntries(GAUGES.map(gauge => [gauge.key, gauge]))

const convertKilometres = (distanceKm, speedUnit) =>
  convertDistance(distanceKm * METRES_PER_KILOMETRE, speedUnit)

function convertReading(gauge, value, { speedUnit, regionCode }) {
  const isImperial = speedUnit === 'mph'
  const isUsCustomary = isImperial && US_CUSTOMARY_REGION_CODES.includes(regionCode)

  if (gauge.unit === 'kmh') return { amount: convertKilometres(value, speedUnit), unit: speedUnit }
  if (gauge.unit === 'second') {
    return { amount: value / SECONDS_PER_MINUTE, unit: 'minute', decimalCount: 1 }
  }
  if (gauge.unit === 'kpa' && isImperial) {
    const decimalCount = gauge.max <= MAX_FINE_PRESSURE_KPA ? 1 : 0
    return { amount: value / KPA_PER_PSI, unit: 'psi', decimalCount }
  }
  if (gauge.unit === 'celsius' && isUsCustomary) {
    return { amount: value * 1.8 + 32, unit: 'fahrenheit' }
  }
  if (gauge.unit === 'litresPerHour' && isUsCustomary) {
    return { amount: value / LITRES_PER_US_GALLON, unit: 'gallonsPerHour' }
  }
  return { amount: value, unit: gauge.unit }
}

/** Returns functions that give `{ value, unit }` texts for `locale`, `{ speedUnit, regionCode }`. */
export function createReadingFormatters(t, locale) {
  return {
    formatReading(key, value) {
      const gauge = GAUGE_BY_KEY[key]
      const {
        amount,
        unit,
        decimalCount = gauge.decimalCount
      } = convertReading(gauge, value, locale)
      // A tachometer has no thousands separator.
      const text = unit === 'rpm' ? amount.toFixed(0) : formatNumber(amount, decimalCount)
      return { value: text, unit: t([`obd.units.${unit}`, `common.units.${unit}`]) }
    },

    formatDistanceKm: distanceKm => ({
      value: formatNumber(convertKilometres(distanceKm, locale.speedUnit)),
      unit: t(`common.units.${UNIT_SYSTEMS[locale.speedUnit].distanceUnit}`)
    })
  }
}

/** Returns the gauge keys that `freezeFrame` has values for, in the default order. */
export function listFreezeFrameKeys(freezeFrame) {
  return Object.keys(GAUGE_BY_KEY).filter(key => key in freezeFrame.values)
}
