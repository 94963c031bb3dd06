import { convertAltitude, convertSpeed } from '../../tools/units'

// The altitude of a stationary receiver drifts by about twice its horizontal accuracy.
const STOPPED_ALTITUDE_DEADBAND_M = 15

/** Returns `shownMps` if it displays the same digits as `speedMps`. */
export function chooseSpeedMps({ shownMps, speedMps, speedUnit }) {
  if (shownMps === null || speedMps === null) return speedMps
  const getDigits = value => Math.round(convertSpeed(value, speedUnit))
  return getDigits(shownMps) === getDigits(speedMps) ? shownMps : speedMps
}

/** Returns `shownM` if `altitudeM` is unknown, displays the same digits or is drift at a stop. */
export function chooseAltitudeM({ shownM, altitudeM, speedMps, speedUnit }) {
  if (shownM === null || altitudeM === null) return altitudeM ?? shownM
  const getDigits = value => Math.round(convertAltitude(value, speedUnit))
  const isDrift = !speedMps && Math.abs(altitudeM - shownM) < STOPPED_ALTITUDE_DEADBAND_M
  return isDrift || getDigits(shownM) === getDigits(altitudeM) ? shownM : altitudeM
}
