import { isBelowOdometer, suggestMakes } from './vehicles'

it.each([
  [16093.3, 'km', true],
  [16093.44, 'km', false],
  [9999.9, 'mi', true],
  [10000, 'mi', false]
])('%d %s is below an odometer of 10,000 mi: %s', (reading, odoUnit, expectedResult) => {
  expect(isBelowOdometer({ odometer: 10000, odoUnit: 'mi' }, reading, odoUnit)).toBe(expectedResult)
})

it.each([
  ['', []],
  ['toy', ['Toyota']],
  ['sko', ['Škoda']],
  ['vw', ['Volkswagen']],
  ['merc', ['Mercedes-Benz', 'Mercury']],
  ['Ford', []],
  ['Trabant', []]
])('suggests for %j the makes %j', (makeText, expectedNames) => {
  expect(suggestMakes(makeText)).toEqual(expectedNames)
})
