import { createFixTimeline } from './fixTimeline'

/** Takes `[timeMs, arrivalMs]` pairs, and returns each fix's `elapsedMs`, or null if it is dropped. */
function getElapsedTimes(receipts) {
  const timeline = createFixTimeline()
  return receipts.map(([timeMs, arrivalMs], index) => {
    const fix = { timeMs, lat: 48 + index / 1e4, lon: 11, speedMps: 10 }
    return timeline.addFix(fix, { arrivalMs, wallTimeMs: arrivalMs })?.elapsedMs ?? null
  })
}

it('drops a cached first fix', () => {
  expect(
    getElapsedTimes([
      [-60000, 0],
      [1000, 1000]
    ])
  ).toEqual([null, 1000])
})

it('drops cached fixes that arrive together', () => {
  expect(
    getElapsedTimes([
      [-60000, 0],
      [-59000, 5],
      [1000, 1000]
    ])
  ).toEqual([null, null, 1000])
})

it('anchors to the fixes when the wall clock is wrong', () => {
  expect(
    getElapsedTimes([
      [300000, 0],
      [301000, 1000],
      [302000, 2000]
    ])
  ).toEqual([null, 1000, 2000])
})

it('keeps the spacing of fixes that were queued during a stall', () => {
  expect(
    getElapsedTimes([
      [0, 0],
      [1000, 9000],
      [2000, 9000]
    ])
  ).toEqual([0, 1000, 2000])
})

it('re-anchors after the timestamps step backwards', () => {
  expect(
    getElapsedTimes([
      [0, 0],
      [-9000, 1000],
      [-8000, 2000]
    ])
  ).toEqual([0, null, 2000])
})
