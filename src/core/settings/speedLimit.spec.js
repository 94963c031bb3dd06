import { convertSpeedLimit, getSteppedSpeedLimit } from './speedLimit'

it.each([
  [120, 'kmh', 75, 'mph'],
  [70, 'mph', 113, 'kmh'],
  [10, 'kmh', 10, 'mph'],
  [200, 'mph', 200, 'kmh'],
  [113, 'kmh', 113, 'kmh']
])('converts a limit of %d %s to %d %s', (speedLimit, fromUnit, expected, toUnit) => {
  expect(convertSpeedLimit(speedLimit, fromUnit, toUnit)).toBe(expected)
})

it.each([
  [120, 'kmh', 1, 130],
  [70, 'mph', -1, 65],
  [113, 'kmh', 1, 120],
  [113, 'kmh', -1, 110],
  [200, 'kmh', 1, 200],
  [10, 'mph', -1, 10]
])('steps %d %s in direction %d to %d', (speedLimit, speedUnit, direction, expected) => {
  expect(getSteppedSpeedLimit(speedLimit, speedUnit, direction)).toBe(expected)
})
