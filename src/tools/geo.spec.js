import fc from 'fast-check'

import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDestination,
  getDistanceM,
  projectToPlane
} from './geo'

it('measures a quarter meridian', () => {
  expect(getDistanceM({ lat: 0, lon: 20 }, { lat: 90, lon: 20 })).toBeCloseTo(10007557, 0)
})

it('turns the short way through north', () => {
  expect([getAngleDifferenceDeg(350, 10), getAngleDifferenceDeg(10, 350)]).toEqual([20, -20])
})

it('projects across the date line', () => {
  const point = projectToPlane({ lat: 60, lon: 179.999 }, { lat: 60.001, lon: -179.999 })
  expect(point).toEqual({ x: expect.closeTo(111.2, 1), y: expect.closeTo(111.2, 1) })
})

it('finds a destination at the given distance and bearing', () => {
  const arbitraryOrigin = fc.record({
    lat: fc.integer({ min: -85, max: 85 }),
    lon: fc.integer({ min: -180, max: 180 })
  })
  const property = fc.property(
    arbitraryOrigin,
    fc.nat(359),
    fc.integer({ min: 1, max: 500000 }),
    (origin, bearingDeg, distanceM) => {
      const destination = getDestination(origin, bearingDeg, distanceM)
      expect(getDistanceM(origin, destination)).toBeCloseTo(distanceM)
      expect(getAngleDifferenceDeg(bearingDeg, getBearingDeg(origin, destination))).toBeCloseTo(0)
    }
  )
  fc.assert(property, { seed: 1 })
})
