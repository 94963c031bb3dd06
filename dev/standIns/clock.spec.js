import { createClockStandIn } from './clock'

describe('createClockStandIn', () => {
  it('runs timers in order of due time, each at its own time', async () => {
    const clock = createClockStandIn()
    const firedAtMs = []
    for (const delayMs of [300, 100, 900]) {
      clock.setTimeout(() => firedAtMs.push(clock.getMonotonicTimeMs()), delayMs)
    }

    await clock.controls.advance(500)

    expect(firedAtMs).toEqual([100, 300])
  })

  it('runs a timer that a promise callback schedules during the advance', async () => {
    const clock = createClockStandIn()
    const callback = jest.fn()
    new Promise(resolve => clock.setTimeout(resolve, 10)).then(() => clock.setTimeout(callback, 10))

    await clock.controls.advance(20)

    expect(callback).toHaveBeenCalledTimes(1)
  })

  it('keeps monotonic time when the wall time changes', () => {
    const clock = createClockStandIn({ wallTimeMs: 5000 })

    clock.controls.setWallTime(1000)

    expect([clock.getWallTimeMs(), clock.getMonotonicTimeMs()]).toEqual([1000, 0])
  })
})
