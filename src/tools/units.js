export const METRES_PER_KILOMETRE = 1000
export const METRES_PER_MILE = 1609.344
const METRES_PER_FOOT = 0.3048
const SECONDS_PER_HOUR = 3600

/** The units that go with each value of the `speedUnit` setting. */
export const UNIT_SYSTEMS = {
  kmh: {
    distanceUnit: 'km',
    metresPerDistanceUnit: METRES_PER_KILOMETRE,
    altitudeUnit: 'm',
    metresPerAltitudeUnit: 1
  },
  mph: {
    distanceUnit: 'mi',
    metresPerDistanceUnit: METRES_PER_MILE,
    altitudeUnit: 'ft',
    metresPerAltitudeUnit: METRES_PER_FOOT
  }
}

export function convertDistance(distanceM, speedUnit) {
  return distanceM / UNIT_SYSTEMS[speedUnit].metresPerDistanceUnit
}

export function convertAltitude(altitudeM, speedUnit) {
  return altitudeM / UNIT_SYSTEMS[speedUnit].metresPerAltitudeUnit
}

export function convertSpeed(speedMps, speedUnit) {
  return convertDistance(speedMps * SECONDS_PER_HOUR, speedUnit)
}

export function convertSpeedToMps(speed, speedUnit) {
  return (speed * UNIT_SYSTEMS[speedUnit].metresPerDistanceUnit) / SECONDS_PER_HOUR
}
