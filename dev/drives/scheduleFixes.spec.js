import { scheduleFixes } from './scheduleFixes'

it.each([
  ['a tunnel', [0, 1, 2, 60, 61], [0, 1, 2, 60, 61]],
  ['a cached first fix', [-900, 0, 1, 2], [0, 0, 1, 2]],
  ['a timestamp in the past', [0, 1, -500, 3, 4], [0, 1, 2, 3, 4]],
  ['a timestamp in the future', [0, 1, 500, 3, 4], [0, 1, 2, 3, 4]],
  ['a clock set back', [0, 1, -500, -499], [0, 1, 2, 3]],
  ['a clock set forward by years', [0, 1, 1e8, 1e8 + 1], [0, 1, 2, 3]],
  ['repeated fixes before a tunnel', [0, 1, 2, 1, 2, 20], [0, 1, 2, 2, 2, 20]]
])('estimates the arrivals of a recording with %s', (name, timestampsS, expectedArrivalsS) => {
  const fixes = timestampsS.map(timeS => ({ timeMs: 1.7e12 + timeS * 1000, lat: 48, lon: 11 }))
  expect(scheduleFixes(fixes).map(fix => fix.arrivalMs / 1000)).toEqual(expectedArrivalsS)
})
