import { launchTrip } from '../../../test/drive/support/launchTrip'
import { RECEIVERS, recordDrive } from '../../../test/drive/support/syntheticDrives'
import { getDistanceM } from '../../tools/geo'

describe('speed and signal', () => {
  it('has no speed before the first fix', async () => {
    const app = await launchTrip()
    await app.advanceClock(60000)
    expect(app.getDrive()).toMatchObject({ signal: 'waiting', speedMps: null })
  })

  it('shows 0 below 1.5 km/h', async () => {
    const app = await launchTrip()
    await app.driveAt(1.4, 3000)
    expect(app.getDrive().speedMps).toBe(0)
  })

  it.each([
    [2999, 'live', 10],
    [3000, 'stale', 10],
    [4999, 'stale', 10],
    [5000, 'lost', null]
  ])('%d ms after the last fix is %s', async (delayMs, signal, speedMps) => {
    const app = await launchTrip()
    await app.driveAt(36, 5000)
    app.gps.setSignalCut(true)
    await app.advanceClock(delayMs)
    expect(app.getDrive()).toMatchObject({ signal, speedMps })
  })

  it('recovers with the first fix after a tunnel', async () => {
    const app = await launchTrip()
    await app.driveAt(36, 5000)
    app.gps.setSignalCut(true)
    await app.advanceClock(60000)
    app.gps.setSignalCut(false)
    await app.advanceClock(1000)
    expect(app.getDrive()).toMatchObject({ signal: 'live', speedMps: 10 })
  })

  it('loses the signal while only bad fixes arrive', async () => {
    const app = await launchTrip()
    const fixes = recordDrive([{ durationS: 20, speedKmh: 50 }])
    await app.advanceClock(
      app.gps.playDrive(fixes.map((fix, index) => (index > 10 ? { ...fix, lat: 0, lon: 0 } : fix)))
    )
    expect(app.getDrive().signal).toBe('lost')
  })

  it('does not show a fix that is delivered late', async () => {
    const app = await launchTrip()
    const fixes = recordDrive([{ durationS: 10, speedKmh: 50 }])
    await app.advanceClock(app.gps.playDrive(fixes.slice(0, -1)))
    const timeMs = app.device.clock.getWallTimeMs() + 1000
    await app.advanceClock(20000)
    app.gps.emitFix({ ...fixes.at(-1), timeMs })
    expect(app.getDrive().speedMps).toBeNull()
  })
})

describe('heading', () => {
  async function launchEastboundTrip() {
    const app = await launchTrip()
    app.gps.setCourseDeg(90)
    await app.driveAt(20, 5000)
    return app
  }

  it.each([
    [6, 90],
    [4, 200]
  ])('at %d km/h with course 90° and compass 200° is %d°', async (speedKmh, headingDeg) => {
    const app = await launchEastboundTrip()
    app.device.compass.controls.setHeadingDeg(200)
    await app.driveAt(speedKmh, 3000)
    expect(app.getDrive().headingDeg).toBe(headingDeg)
  })

  it('holds the last course at a stop on a phone without a compass', async () => {
    const app = await launchEastboundTrip()
    await app.driveAt(0, 2000)
    app.gps.setCourseDeg(10)
    await app.advanceClock(3000)
    expect(app.getDrive().headingDeg).toBe(90)
  })

  it('stops the compass in the background', async () => {
    const { device } = await launchEastboundTrip()
    device.appState.controls.setForeground(false)
    expect(device.compass.controls.getListenerCount()).toBe(0)
  })
})

describe('store updates', () => {
  it('dispatches once per fix while driving', async () => {
    const app = await launchTrip()
    await app.driveAt(50, 10000)
    const listener = jest.fn()
    app.store.subscribe(listener)
    await app.advanceClock(30000)
    expect(listener).toHaveBeenCalledTimes(30)
  })

  it('dispatches nothing while parked with drift and compass jitter', async () => {
    const app = await launchTrip()
    const fixes = recordDrive([{ durationS: 120, speedKmh: 0 }], { receiver: RECEIVERS.openSky })
    app.gps.playDrive(fixes.map((fix, index) => ({ ...fix, altitudeM: 500 + (index % 9) })))
    app.device.compass.controls.setHeadingDeg(0)
    await app.advanceClock(2000)
    const listener = jest.fn()
    app.store.subscribe(listener)
    for (const headingDeg of [2, 357, 3, 359]) {
      app.device.compass.controls.setHeadingDeg(headingDeg)
      await app.advanceClock(25000)
    }
    expect(listener).not.toHaveBeenCalled()
  })
})

describe('route of a long drive', () => {
  const legs = Array.from({ length: 100 }, (value, index) => ({
    durationS: 20,
    speedKmh: 60,
    turnDeg: 120 * Math.sin(index * index)
  }))
  const fixes = recordDrive(legs)
  let route
  beforeAll(async () => {
    const app = await launchTrip()
    await app.advanceClock(app.gps.playDrive(fixes))
    route = app.getDrive().route
  })

  it('has at most 200 points', () => {
    expect(route.length).toBeLessThanOrEqual(200)
  })

  it('runs from the start to the current position', () => {
    expect([fixes[0], fixes.at(-1)]).toMatchObject([route[0], route.at(-1)])
  })

  it('keeps the shape of the drive', () => {
    const lengthM = route
      .slice(1)
      .reduce((sum, to, index) => sum + getDistanceM(route[index], to), 0)
    expect(lengthM / fixes.at(-1).odometerM).toBeGreaterThan(0.95)
  })
})

it('follows a speed that changes every 100 ms, as when the dev panel slider is dragged', async () => {
  const { driveAt, getDrive } = await launchTrip()
  await driveAt(180, 12500)
  for (const speedKmh of [144, 108, 72, 36, 0]) {
    await driveAt(speedKmh, 100)
    expect(getDrive().speedMps).toBeCloseTo(speedKmh / 3.6)
  }
})
