import fc from 'fast-check'

import { getCloseDelayMs, getLockableSegments, getSteppedImpactG, isImpact } from './impact'

describe('getSteppedImpactG', () => {
  it('never reaches a threshold that ordinary driving, at 1.7 g, exceeds', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(-1, 1)), directions => {
        const impactG = directions.reduce(
          (value, direction) => getSteppedImpactG(value, direction),
          2.5
        )
        expect(isImpact(1.7, impactG)).toBe(false)
      }),
      { seed: 1 }
    )
  })
})

describe('getLockableSegments', () => {
  const createSegments = endTimesMs => endTimesMs.map(endTimeMs => ({ endTimeMs }))

  it('includes the last segment however long ago it ended', () => {
    expect(getLockableSegments(createSegments([0, 1000]), 600000)).toEqual(createSegments([1000]))
  })

  it('includes every segment that ended in the last 30 s', () => {
    const segments = createSegments([9999, 10000, 39000])
    expect(getLockableSegments(segments, 40000)).toEqual(createSegments([10000, 39000]))
  })
})

describe('getCloseDelayMs', () => {
  it('is the rest of the 10 s after the impact', () => {
    expect(getCloseDelayMs(1000, 4000)).toBe(7000)
  })

  it('leaves a segment that starts late enough time for a key frame', () => {
    expect(getCloseDelayMs(1000, 10900)).toBe(2000)
  })
})
