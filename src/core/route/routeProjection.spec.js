import fc from 'fast-check'

import { getDestination } from '../../tools/geo'
import { fitRoute, getContinuousCoordinates } from './routeProjection'

const CANVAS = { width: 300, height: 200, padding: 10 }
const SEEDED = { seed: 20260612 }

const anyPosition = fc.record({
  lat: fc.double({ min: -89, max: 89, noNaN: true }),
  lon: fc.oneof(fc.constant(179.999), fc.double({ min: -180, max: 180, noNaN: true }))
})

const getLengthPx = (from, to) => Math.hypot(to.x - from.x, to.y - from.y)

describe('fitRoute', () => {
  it('draws equal legs east and north equally long, anywhere on Earth', () => {
    fc.assert(
      fc.property(anyPosition, start => {
        const corner = getDestination(start, 90, 2000)
        const { points } = fitRoute([start, corner, getDestination(corner, 0, 2000)], CANVAS)

        expect(getLengthPx(points[0], points[1])).toBeCloseTo(getLengthPx(points[1], points[2]), 1)
      }),
      SEEDED
    )
  })

  it('keeps every point inside the padding', () => {
    fc.assert(
      fc.property(fc.array(anyPosition, { minLength: 1 }), route => {
        for (const { x, y } of fitRoute(route, CANVAS).points) {
          expect(Math.abs(x - 150)).toBeLessThan(140.01)
          expect(Math.abs(y - 100)).toBeLessThan(90.01)
        }
      }),
      SEEDED
    )
  })

  it('puts north up and east right', () => {
    const start = { lat: 48, lon: 11 }

    const [first, last] = fitRoute([start, getDestination(start, 45, 1000)], CANVAS).points

    expect([Math.sign(last.x - first.x), Math.sign(last.y - first.y)]).toEqual([1, -1])
  })

  it('centres a single point', () => {
    expect(fitRoute([{ lat: 60, lon: 10 }], CANVAS).points).toEqual([{ x: 150, y: 100 }])
  })
})

describe('getContinuousCoordinates', () => {
  it('runs on past 180° at the date line', () => {
    const route = [179.5, -179.5, 179].map(lon => ({ lat: -16, lon }))

    expect(getContinuousCoordinates(route).map(([lon]) => lon)).toEqual([179.5, 180.5, 179])
  })
})
