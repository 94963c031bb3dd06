import { createClockStandIn } from '../../dev/standIns/clock'
import { declareClockContract } from '../../test/device/contracts/clock'
import { installMonotonicClockFake } from '../../test/device/fakes/monotonicClock'
import { createClock } from './clock'

describe('clock stand-in', () => {
  declareClockContract(() => {
    const clock = createClockStandIn()
    return { clock, controls: clock.controls }
  })
})

describe('clock adapter', () => {
  let nativeClock

  beforeEach(() => {
    jest.useFakeTimers()
    nativeClock = installMonotonicClockFake()
  })
  afterEach(() => jest.useRealTimers())

  declareClockContract(() => ({
    clock: createClock(),
    controls: { advance: jest.advanceTimersByTimeAsync, setWallTime: jest.setSystemTime }
  }))

  it('counts device sleep in monotonic time', () => {
    const clock = createClock()
    const startTimeMs = clock.getMonotonicTimeMs()
    nativeClock.addSleepTime(60000)
    expect(clock.getMonotonicTimeMs() - startTimeMs).toBe(60000)
  })
})
