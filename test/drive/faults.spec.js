import fc from 'fast-check'

import { BUILT_IN_LEGS } from '../../dev/drives/builtInDrive'
import { getDestination } from '../../src/tools/geo'
import { FAULTS, LASTING_JUMPS } from './support/faults'
import { runFaultTrials } from './support/faultTrials'
import { RECEIVERS, recordDrive, SPEED_REPORTS } from './support/syntheticDrives'
import { trackFixes } from './support/trackFixes'

const LEGS = [{ durationS: 5, speedKmh: 0 }, ...BUILT_IN_LEGS]
const FIXES = recordDrive(LEGS, { receiver: { ...RECEIVERS.openSky, driftM: 0.5 } })

describe.each(Object.entries(FAULTS))('%s', (name, injectFault) => {
  let worst
  beforeAll(() => {
    worst = runFaultTrials(FIXES, injectFault, 10)
  })

  it('does not change the distance', () => {
    expect(worst.distanceError).toBeLessThan(0.005)
  })

  it('does not change the top speed', () => {
    expect(worst.topSpeedErrorKmh).toBeLessThan(1)
  })

  it('does not reach the displayed speed', () => {
    expect(worst.shownExcessKmh).toBeLessThan(1)
  })

  it('does not reach the route', () => {
    expect(worst.hasLeftRoute).toBe(false)
  })
})

it.each(Object.entries(LASTING_JUMPS))(
  're-anchors after %s, adding no distance',
  (name, injectFault) => {
    expect(runFaultTrials(FIXES, injectFault, 10).distanceError).toBeLessThan(0.005)
  }
)

it('keeps the distance with every fault in one drive', () => {
  const faults = Object.values(FAULTS)
  const spacing = Math.floor(FIXES.length / faults.length)
  const injectAllFaults = (fixes, firstIndex, random) =>
    faults.reduce((faultyFixes, injectFault, faultIndex) => {
      const index = (firstIndex + (faults.length - faultIndex) * spacing) % fixes.length
      return injectFault(faultyFixes, index, random)
    }, fixes)
  expect(runFaultTrials(FIXES, injectAllFaults, 10).distanceError).toBeLessThan(0.005)
})

it('rejects a jump that comes with a matching speed', () => {
  const injectFault = (fixes, index) =>
    fixes.with(index, { ...fixes[index], ...getDestination(fixes[index], 0, 90), speedMps: 90 })
  const { distanceM, maxSpeedMps } = trackFixes(FIXES)
  expect(trackFixes(injectFault(FIXES, 150))).toMatchObject({
    distanceM: expect.closeTo(distanceM, 0),
    maxSpeedMps
  })
})

it('adds no distance for a reflection that moves one fix by 25 m', () => {
  const fixes = recordDrive([{ durationS: 60, speedKmh: 20 }], { start: { courseDeg: 0 } })
  const reflectedFix = { ...fixes[30], ...getDestination(fixes[30], 90, 25) }
  expect(trackFixes(fixes.with(30, reflectedFix)).distanceM).toBeCloseTo(fixes.at(-1).odometerM, 0)
})

it.each(Object.entries(SPEED_REPORTS))('rejects a jump when speed is %s', (name, reportSpeed) => {
  const worst = runFaultTrials(FIXES.map(reportSpeed), FAULTS['a jump of five fixes'], 10)
  expect(worst.hasLeftRoute).toBe(false)
})

it.each([100, 2000, 5000])('rejects a jump with a fix every %d ms', intervalMs => {
  const fixes = recordDrive(LEGS.slice(0, 8), { receiver: RECEIVERS.openSky, intervalMs })
  expect(runFaultTrials(fixes, FAULTS['a jump of one fix'], 10).hasLeftRoute).toBe(false)
})

it('rejects wrong fixes at the exit of a tunnel', () => {
  const fixes = FIXES.filter((fix, index) => index < 150 || index >= 190)
  const injectJump = (cleanFixes, index, random) =>
    FAULTS['a jump of five fixes'](cleanFixes, 150, random)
  expect(runFaultTrials(fixes, injectJump, 10).hasLeftRoute).toBe(false)
})

it('gives finite, non-negative totals for arbitrary fixes', () => {
  const createValue = (min, max) =>
    fc.oneof(
      {
        weight: 12,
        arbitrary: fc.integer({ min: 0, max: 20 }).map(step => min + ((max - min) * step) / 20)
      },
      fc.constantFrom(null, 0, -1, NaN, 1e9)
    )
  const arbitraryFix = fc.record({
    offsetMs: fc.constantFrom(0, 0, 0, 0, -950, -1000, 20000),
    lat: createValue(48, 48.0005),
    lon: createValue(11, 11.0005),
    speedMps: createValue(0, 40),
    accuracyM: createValue(1, 35)
  })
  const property = fc.property(
    fc.array(arbitraryFix, { minLength: 1, maxLength: 60, size: 'max' }),
    fixes => {
      const { distanceM, movingS, avgSpeedMps, maxSpeedMps } = trackFixes(
        fixes.map((fix, index) => ({ ...fix, timeMs: 1000 * index + fix.offsetMs }))
      )
      for (const total of [distanceM, movingS, avgSpeedMps, maxSpeedMps]) {
        expect(total >= 0 && total < Infinity).toBe(true)
      }
    }
  )
  fc.assert(property, { seed: 1, numRuns: 200 })
})
