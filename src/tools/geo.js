const EARTH_RADIUS_M = 6371008.8

export const convertToRadians = degrees => (degrees * Math.PI) / 180
export const convertToDegrees = radians => (radians * 180) / Math.PI

/** Returns the same angle in [0, 360). */
export function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function getAngleDifferenceDeg(fromDeg, toDeg) {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180
}

/** Great-circle distance between two `{ lat, lon }` positions. */
export function getDistanceM(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Initial great-circle bearing, clockwise from true north. */
export function getBearingDeg(from, to) {
  const fromLat = convertToRadians(from.lat)
  const toLat = convertToRadians(to.lat)
  const lonDifference = convertToRadians(to.lon - from.lon)
  const east = Math.sin(lonDifference) * Math.cos(toLat)
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference)
  return normalizeDegrees(convertToDegrees(Math.atan2(east, north)))
}

/** The position `distanceM` from `origin` along the great circle that starts at `bearingDeg`. */
export function getDestination(origin, bearingDeg, distanceM) {
  const originLat = convertToRadians(origin.lat)
  const bearing = convertToRadians(bearingDeg)
  const arc = distanceM / EARTH_RADIUS_M
  const sinLat =
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing)
  const lonDifference = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * sinLat
  )
  return {
    lat: convertToDegrees(Math.asin(sinLat)),
    lon: getAngleDifferenceDeg(0, origin.lon + convertToDegrees(lonDifference))
  }
}

/**
 * Equirectangular projection: `x` metres east and `y` metres north of `origin`. It is continuous
 * across the date line.
 */
export function projectToPlane(origin, position) {
  const lonDifference = convertToRadians(getAngleDifferenceDeg(origin.lon, position.lon))
  return {
    x: EARTH_RADIUS_M * lonDifference * Math.cos(convertToRadians(origin.lat)),
    y: EARTH_RADIUS_M * convertToRadians(position.lat - origin.lat)
  }
}
