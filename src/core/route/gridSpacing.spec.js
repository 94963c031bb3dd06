import { getGridSpacing } from './gridSpacing'

it.each([
  [23, 'kmh', 50, 'm'],
  [500, 'kmh', 500, 'm'],
  [501, 'kmh', 1, 'km'],
  [12000, 'kmh', 20, 'km'],
  [23, 'mph', 100, 'ft'],
  [200, 'mph', 0.2, 'mi'],
  [5000, 'mph', 5, 'mi']
])('rounds %d m up, for %s, to %d %s', (minSpacingM, speedUnit, amount, unit) => {
  expect(getGridSpacing(minSpacingM, speedUnit)).toMatchObject({ amount, unit })
})
