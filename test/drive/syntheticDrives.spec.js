import { BUILT_IN_LEGS } from '../../dev/drives/builtInDrive'
import { getDestination } from '../../src/tools/geo'
import { convertSpeed } from '../../src/tools/units'
import { RECEIVERS, recordDrive, SPEED_REPORTS } from './support/syntheticDrives'
import { trackFixes } from './support/trackFixes'

const CRUISE = { durationS: 60, speedKmh: 72 }
const STOP = { durationS: 20, speedKmh: 0 }
const HOUR_MS = 3600 * 1000

const getDistanceError = fixes => Math.abs(trackFixes(fixes).distanceM / fixes.at(-1).odometerM - 1)

const changeFixesFrom = (fixes, firstIndex, getChanges) =>
  fixes.map((fix, index) => (index >= firstIndex ? { ...fix, ...getChanges(fix) } : fix))

describe.each(Object.entries(SPEED_REPORTS))('when speed is %s', (name, reportSpeed) => {
  const recordFixes = (legs, options) => recordDrive(legs, options).map(reportSpeed)

  it.each([100, 1000, 5000, 10000])('measures a drive with a fix every %d ms', intervalMs => {
    const fixes = recordFixes(BUILT_IN_LEGS, { receiver: RECEIVERS.openSky, intervalMs })
    // Sparse fixes cut corners.
    expect(getDistanceError(fixes)).toBeLessThan(intervalMs > 5000 ? 0.025 : 0.01)
  })

  it('measures a drive through an urban canyon', () => {
    const fixes = recordFixes(BUILT_IN_LEGS, { receiver: RECEIVERS.urbanCanyon })
    expect(getDistanceError(fixes)).toBeLessThan(0.03)
  })

  it.each(['openSky', 'unfiltered'])(
    'counts nothing for an hour parked with the %s receiver',
    receiverName => {
      const fixes = recordFixes([{ durationS: 3600, speedKmh: 0 }], {
        receiver: RECEIVERS[receiverName]
      })
      expect(trackFixes(fixes)).toMatchObject({ distanceM: 0, movingS: 0, maxSpeedMps: 0 })
    }
  )

  it('measures walking pace', () => {
    const fixes = recordFixes([{ durationS: 300, speedKmh: 3, turnDeg: 120 }])
    expect(getDistanceError(fixes)).toBeLessThan(0.01)
  })

  it('measures traffic that creeps a car length at a time', () => {
    const creepLegs = Array(20)
      .fill([{ durationS: 5, speedKmh: 5 }, STOP])
      .flat()
    const legs = [{ durationS: 20, speedKmh: 30 }, ...creepLegs, { durationS: 20, speedKmh: 30 }]
    expect(getDistanceError(recordFixes(legs))).toBeLessThan(0.03)
  })

  it('accepts 250 km/h', () => {
    const fixes = recordFixes([{ durationS: 30, speedKmh: 250, accelerationMps2: 7 }])
    expect(convertSpeed(trackFixes(fixes).maxSpeedMps, 'kmh')).toBeCloseTo(250, 0)
  })

  it('crosses the date line', () => {
    const fixes = recordFixes([CRUISE], { start: { lat: -16.8, lon: 179.995, courseDeg: 90 } })
    expect(getDistanceError(fixes)).toBeLessThan(0.001)
  })

  it('counts a 20-minute tunnel as distance and moving time', () => {
    const fixes = recordFixes([{ durationS: 1300, speedKmh: 80 }])
    const trip = trackFixes([...fixes.slice(0, 50), ...fixes.slice(1250)])
    expect(trip.distanceM).toBeCloseTo(fixes.at(-1).odometerM, -1)
    expect(trip.movingS).toBeCloseTo(1300, -1)
  })

  it.each([4, 40])('counts nothing for a parked gap that ends %d m away', offsetM => {
    const fixes = recordFixes([CRUISE, STOP, STOP])
    const gapFixes = changeFixesFrom(fixes, 80, fix => ({
      ...getDestination(fix, 0, offsetM),
      timeMs: fix.timeMs + HOUR_MS
    }))
    const { distanceM, movingS } = trackFixes(fixes)
    expect(trackFixes(gapFixes)).toMatchObject({ distanceM, movingS })
  })
})

it('counts the distance but not the time of a gap that was mostly parked', () => {
  const fixes = changeFixesFrom(recordDrive([STOP, STOP]), 20, fix => ({
    ...getDestination(fix, 0, 500),
    timeMs: fix.timeMs + HOUR_MS
  }))
  expect(trackFixes(fixes)).toMatchObject({
    distanceM: expect.closeTo(500),
    movingS: expect.closeTo(60)
  })
})

it('does not count the stray speeds of a long stop as moving time on departure', () => {
  const fixes = recordDrive([CRUISE, { durationS: 280, speedKmh: 0 }, CRUISE])
  const strayFixes = fixes.map((fix, index) =>
    fix.speedMps === 0 && index % 3 === 0 ? { ...fix, speedMps: 1 } : fix
  )
  expect(trackFixes(strayFixes).movingS).toBeCloseTo(trackFixes(fixes).movingS, -1)
})

it('measures a log with one fix a minute and no speeds from its second fix', () => {
  const fixes = recordDrive([{ durationS: 600, speedKmh: 72 }], { intervalMs: 60000 })
  expect(trackFixes(fixes.map(SPEED_REPORTS['always -1'])).distanceM).toBeCloseTo(540 * 20, 0)
})

it('measures a recording of two fixes', () => {
  const fixes = recordDrive([{ durationS: 30, speedKmh: 36 }]).slice(-2)
  expect(trackFixes(fixes)).toMatchObject({ distanceM: expect.closeTo(10), movingS: 1 })
})

it('measures a spiral ramp, which has no straight stretch', () => {
  const legs = [{ durationS: 120, speedKmh: 18, turnDeg: 3600 }]
  // The chords of 60° arcs are 4.5% shorter than the arcs.
  expect(getDistanceError(recordDrive(legs, { intervalMs: 2000 }))).toBeLessThan(0.05)
})

it('shows every speed of an emergency stop unchanged', () => {
  const fixes = recordDrive([
    { durationS: 20, speedKmh: 180, accelerationMps2: 8 },
    { durationS: 8, speedKmh: 0, accelerationMps2: 11 }
  ])
  const shownSpeeds = trackFixes(fixes).readings.map(reading => reading.speedMps)
  expect(shownSpeeds).toEqual(fixes.map(fix => fix.speedMps))
})

it('neither shows nor replaces one speed of 0 while driving', () => {
  const fixes = recordDrive([{ durationS: 30, speedKmh: 30 }])
  fixes[20].speedMps = 0
  expect(trackFixes(fixes).readings[20]).toBeNull()
})

it('derives the course when the receiver reports none', () => {
  const fixes = recordDrive([CRUISE], { start: { courseDeg: 215 } }).map(SPEED_REPORTS['always -1'])
  expect(trackFixes(fixes).readings.at(-1).courseDeg).toBeCloseTo(215, 0)
})

describe('with accuracy worse than 30 m', () => {
  const fixes = recordDrive([CRUISE], { receiver: { ...RECEIVERS.exact, accuracyM: 31 } })

  it('records no route and no distance', () => {
    expect(trackFixes(fixes)).toMatchObject({ distanceM: 0, points: [] })
  })

  it('shows the reported speed', () => {
    expect(trackFixes(fixes).readings.at(-1).speedMps).toBe(20)
  })
})
