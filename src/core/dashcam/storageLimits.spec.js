import { estimateDurationS, getExcessBytes, getSteppedLoopBudget } from './storageLimits'

describe('getExcessBytes', () => {
  it.each([
    [0, 0],
    [500e6, 0],
    [500e6 + 1, 1]
  ])('of %p bytes in a 500 MB loop is %p', (loopBytes, expectedBytes) => {
    expect(getExcessBytes(loopBytes, 500)).toBe(expectedBytes)
  })
})

describe('getSteppedLoopBudget', () => {
  it.each([
    [2000, 1, 4000],
    [2000, -1, 1000],
    [3000, -1, 2000],
    [500, -1, 500],
    [64000, 1, 64000]
  ])('from %p MB in direction %p is %p MB', (loopBudgetMB, direction, expectedMB) => {
    expect(getSteppedLoopBudget(loopBudgetMB, direction)).toBe(expectedMB)
  })
})

describe('estimateDurationS', () => {
  it('converts bytes to seconds at a bit rate', () => {
    expect(estimateDurationS(37.5e6, 5e6)).toBe(60)
  })
})
