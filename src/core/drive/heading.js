import { convertToDegrees, getAngleDifferenceDeg, normalizeDegrees } from '../../tools/geo'
import { convertSpeedToMps } from '../../tools/units'

const MIN_COURSE_SPEED_MPS = convertSpeedToMps(5, 'kmh')
const COMPASS_DEADBAND_DEG = 5
const MAX_UPRIGHT_COMPONENT = Math.SQRT1_2

const getDotProduct = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2]

const getCrossProduct = (first, second) => [
  first[1] * second[2] - first[2] * second[1],
  first[2] * second[0] - first[0] * second[2],
  first[0] * second[1] - first[1] * second[0]
]

const SCREEN_RIGHT_AXES = {
  portrait: [1, 0, 0],
  landscapeTopLeft: [0, -1, 0],
  landscapeTopRight: [0, 1, 0]
}
const BACK_AXIS = [0, 0, -1]

function getForwardAxis(up, { orientation, mirror, rotate180 }) {
  // An upright phone faces the driver, whichever way its picture is turned.
  if (Math.abs(up[2]) < MAX_UPRIGHT_COMPONENT) return BACK_AXIS

  // A flat phone lies with its text running to the car's right, seen directly or in the windshield.
  const sign = mirror === rotate180 ? 1 : -1
  const textAxis = SCREEN_RIGHT_AXES[orientation].map(component => sign * component)
  return getCrossProduct(up, textAxis)
}

/** The car's heading from the phone's attitude. `mounting` is `{ orientation, mirror, rotate180 }`. */
export function getCompassHeadingDeg({ up, north }, mounting) {
  const forward = getForwardAxis(up, mounting)
  const east = getCrossProduct(north, up)
  const heading = Math.atan2(getDotProduct(forward, east), getDotProduct(forward, north))
  return normalizeDegrees(convertToDegrees(heading))
}

/**
 * The whole degrees to show: the GPS course above 5 km/h, otherwise the compass. `shownDeg` is held
 * while neither is known, and through compass jitter.
 */
export function chooseHeadingDeg({ shownDeg, speedMps, courseDeg, compassDeg }) {
  if (speedMps > MIN_COURSE_SPEED_MPS) {
    return courseDeg === null ? shownDeg : Math.round(courseDeg) % 360
  }
  if (compassDeg === null) return shownDeg
  const isJitter =
    shownDeg !== null &&
    Math.abs(getAngleDifferenceDeg(shownDeg, compassDeg)) < COMPASS_DEADBAND_DEG
  return isJitter ? shownDeg : Math.round(compassDeg) % 360
}
