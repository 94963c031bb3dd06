import fc from 'fast-check'

import { convertToRadians, getAngleDifferenceDeg } from '../../tools/geo'
import { chooseHeadingDeg, getCompassHeadingDeg } from './heading'

/**
 * The attitude of a phone in a car heading `headingDeg`. It starts flat with its top forward, is
 * turned `turnDeg` anticlockwise on the dashboard, and is then tilted `tiltDeg` towards the driver.
 */
function createAttitude({ headingDeg, turnDeg, tiltDeg }) {
  const [heading, turn, tilt] = [headingDeg, turnDeg, tiltDeg].map(convertToRadians)
  function convertToDeviceAxes([right, forward, up]) {
    const alongScreen = forward * Math.cos(tilt) + up * Math.sin(tilt)
    return [
      right * Math.cos(turn) + alongScreen * Math.sin(turn),
      alongScreen * Math.cos(turn) - right * Math.sin(turn),
      up * Math.cos(tilt) - forward * Math.sin(tilt)
    ]
  }
  return {
    up: convertToDeviceAxes([0, 0, 1]),
    north: convertToDeviceAxes([-Math.sin(heading), Math.cos(heading), 0])
  }
}

function expectHeadingForAnyPose({ turnDeg, tiltRange, ...mounting }) {
  const property = fc.property(fc.nat(359), fc.integer(tiltRange), (headingDeg, tiltDeg) => {
    const attitude = createAttitude({ headingDeg, turnDeg, tiltDeg })
    const compassDeg = getCompassHeadingDeg(attitude, {
      mirror: false,
      rotate180: false,
      ...mounting
    })
    expect(getAngleDifferenceDeg(headingDeg, compassDeg)).toBeCloseTo(0)
  })
  fc.assert(property, { seed: 1 })
}

describe('getCompassHeadingDeg', () => {
  it.each([
    ['portrait', 0],
    ['landscapeTopLeft', 90],
    ['landscapeTopRight', -90]
  ])('is right in %s, from flat to upright', (orientation, turnDeg) => {
    expectHeadingForAnyPose({ orientation, turnDeg, tiltRange: { min: 0, max: 100 } })
  })

  it.each([
    { mirror: true, turnDeg: -90 },
    { rotate180: true, turnDeg: -90 },
    { mirror: true, rotate180: true, turnDeg: 90 }
  ])('is right for a flat phone laid to be readable with %o', pose => {
    expectHeadingForAnyPose({
      ...pose,
      orientation: 'landscapeTopLeft',
      tiltRange: { min: -20, max: 20 }
    })
  })

  it('ignores Mirror on an upright phone', () => {
    expectHeadingForAnyPose({
      mirror: true,
      orientation: 'landscapeTopLeft',
      turnDeg: 90,
      tiltRange: { min: 60, max: 100 }
    })
  })
})

describe('chooseHeadingDeg', () => {
  it('shows a course of 359.7° as 0°', () => {
    expect(
      chooseHeadingDeg({ shownDeg: 5, speedMps: 10, courseDeg: 359.7, compassDeg: null })
    ).toBe(0)
  })

  it('holds the heading through a fix without a course', () => {
    expect(chooseHeadingDeg({ shownDeg: 5, speedMps: 10, courseDeg: null, compassDeg: 80 })).toBe(5)
  })
})
