import { scheduleFixes } from './scheduleFixes'

it.each([
  ['a tunnel', [0, 1, 2, 60, 61], [0, 1, 2, 60, 61]],
  ['a cached first fix', [-900, 0, 1, 2], [0, 0, 1, 2]],
  ['a first fix cached for 10 s', [-10, 0, 1, 2], [0, 0, 1, 2]],
  ['a first fix cached for days', [-200000, 0, 1, 2], [0, 0, 1, 2]],
  ['irregular intervals', [0, 10, 11, 12, 20], [0, 10, 11, 12, 20]],
  ['only the two ends of a tunnel', [0, 60], [0, 60]],
  ['a timestamp in the past', [0, 1, -500, 3, 4], [0, 1, 2, 3, 4]],
  ['a timestamp in the future', [0, 1, 500, 3, 4], [0, 1, 2, 3, 4]],
  ['a clock set back', [0, 1, -500, -499], [0, 1, 2, 3]],
  ['a clock set forward by years', [0, 1, 2, 3, 4, 5, 1e8, 1e8 + 1], [0, 1, 2, 3, 4, 5, 6, 7]],
  ['repeated fixes before a tunnel', [0, 1, 2, 1, 2, 20], [0, 1, 2, 2, 2, 20]]
])('estimates the arrivals of a recording with %s', (name, timestampsS, expectedArrivalsS) => {
  const fixes = timestampsS.map(timeS => ({ timeMs: 1.7e12 + timeS * 1000, lat: 48, lon: 11 }))
  expect(scheduleFixes(fixes).map(fix => fix.arrivalMs / 1000)).toEqual(expectedArrivalsS)
})

it('keeps a gap after the first fix if the car is moving at its end', () => {
  const fixes = [0, 10000, 11000].map(timeMs => ({ timeMs, lat: 48, lon: 11, speedMps: 20 }))
  expect(scheduleFixes(fixes).map(fix => fix.arrivalMs)).toEqual([0, 10000, 11000])
})
