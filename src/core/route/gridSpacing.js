import { UNIT_SYSTEMS } from '../../tools/units'

// Up to this many metres or feet; longer spacings are in kilometres or miles.
const MAX_SHORT_UNIT_COUNT = 500

function roundUpToPreferredNumber(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value))
  return [1, 2, 5, 10].map(factor => factor * magnitude).find(candidate => candidate >= value)
}

/** The smallest round distance of at least `minSpacingM`, in the units that go with `speedUnit`. */
export function getGridSpacing(minSpacingM, speedUnit) {
  const units = UNIT_SYSTEMS[speedUnit]
  const getSpacingIn = (unit, metresPerUnit) => {
    const amount = roundUpToPreferredNumber(minSpacingM / metresPerUnit)
    return { amount, unit, spacingM: amount * metresPerUnit }
  }
  const shortSpacing = getSpacingIn(units.altitudeUnit, units.metresPerAltitudeUnit)
  return shortSpacing.amount <= MAX_SHORT_UNIT_COUNT
    ? shortSpacing
    : getSpacingIn(units.distanceUnit, units.metresPerDistanceUnit)
}
