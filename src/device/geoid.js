import { toByteArray } from 'base64-js'

// Written by dev/geoid/build.js. Rows run from 90° S to 90° N. Each is the base64 of its heights in
// metres, as signed bytes from 180° W to 180° E, so that a look-up decodes only two rows.
import grid from './geoidGrid.json'

function interpolateAtIndex(fractionalIndex, getValue) {
  const lowerValue = getValue(Math.floor(fractionalIndex))
  const upperValue = getValue(Math.ceil(fractionalIndex))
  return lowerValue + (upperValue - lowerValue) * (fractionalIndex % 1)
}

/** Returns the height of sea level (the EGM96 geoid) above the WGS84 ellipsoid. */
export function getGeoidHeightM({ lat, lon }) {
  return interpolateAtIndex((lat + 90) / grid.stepDeg, rowIndex => {
    const heightsM = new Int8Array(toByteArray(grid.rows[rowIndex]).buffer)
    return interpolateAtIndex((lon + 180) / grid.stepDeg, columnIndex => heightsM[columnIndex])
  })
}
