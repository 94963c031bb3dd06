import simplify from 'simplify-js'

import { convertToRadians, getBearingDeg, getDistanceM } from '../../tools/geo'

// A route shorter than this is not enlarged further, so a few metres never fill the canvas.
const MIN_EXTENT_M = 150
const SIMPLIFY_TOLERANCE_PX = 0.35

/** Azimuthal equidistant projection: true proportions at any latitude and across the date line. */
function projectPosition(origin, position) {
  const distanceM = getDistanceM(origin, position)
  const bearing = convertToRadians(getBearingDeg(origin, position))
  return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) }
}

function getExtent(values) {
  const min = values.reduce((smallest, value) => Math.min(smallest, value))
  const max = values.reduce((largest, value) => Math.max(largest, value))
  return { centerM: (min + max) / 2, sizeM: Math.max(max - min, MIN_EXTENT_M) }
}

/**
 * Fits a non-empty `route` of `{ lat, lon }` into a canvas, centred and north up.
 * Returns the `{ x, y }` points that are visible at that size, and the scale.
 */
export function fitRoute(route, { width, height, padding }) {
  const positions = route.map(position => projectPosition(route[0], position))
  const east = getExtent(positions.map(position => position.eastM))
  const north = getExtent(positions.map(position => position.northM))
  const pixelsPerMetre = Math.min(
    (width - 2 * padding) / east.sizeM,
    (height - 2 * padding) / north.sizeM
  )
  const points = positions.map(({ eastM, northM }) => ({
    x: width / 2 + (eastM - east.centerM) * pixelsPerMetre,
    y: height / 2 - (northM - north.centerM) * pixelsPerMetre
  }))
  return { points: simplify(points, SIMPLIFY_TOLERANCE_PX), pixelsPerMetre }
}

/** Returns `[lon, lat]` pairs whose longitude runs on past ±180°, as a tile map needs. */
export function getContinuousCoordinates(route) {
  let previousLon = route[0].lon
  return route.map(({ lat, lon }) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360)
    return [previousLon, lat]
  })
}
