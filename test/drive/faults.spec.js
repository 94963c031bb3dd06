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

it('rejects a wrong first fix whose own speed would explain the jump', () => {
  const fixes = recordDrive([{ durationS: 60, speedKmh: 20 }], { intervalMs: 5000 }).slice(1)
  const wrongFix = { ...fixes[0], ...getDestination(fixes[0], 70, 150), timeMs: 0, speedMps: 30 }
  const { distanceM, maxSpeedMps } = trackFixes(fixes)
  expect(trackFixes([wrongFix, ...fixes])).toMatchObject({ distanceM, maxSpeedMps })
})

describe('the top speed', () => {
  const fixes = recordDrive([{ durationS: 60, speedKmh: 36 }], { start: { courseDeg: 0 } })

  it('ignores a spike on a fix that lies a few metres ahead', () => {
    const spikeFix = { ...fixes[30], ...getDestination(fixes[30], 0, 4), speedMps: 18 }
    expect(trackFixes(fixes.with(30, spikeFix)).maxSpeedMps).toBe(10)
  })

  it('stays 0 when a stationary receiver reports one driving speed', () => {
    const parkedFixes = recordDrive([{ durationS: 60, speedKmh: 0 }])
    parkedFixes[30].speedMps = 2.9
    expect(trackFixes(parkedFixes).maxSpeedMps).toBe(0)
  })

  it('keeps a brief peak between fixes that are 10 s apart', () => {
    const sparseFixes = fixes.filter((fix, index) => index % 10 === 0)
    const peakFix = { ...sparseFixes[3], speedMps: 14 }
    expect(trackFixes(sparseFixes.with(3, peakFix)).maxSpeedMps).toBe(14)
  })
})

it('shows no spike that only position noise over 100 ms supports', () => {
  const fixes = recordDrive([{ durationS: 30, speedKmh: 36 }], { start: { courseDeg: 0 } })
  const lastFix = fixes.at(-1)
  const spikeFix = {
    ...lastFix,
    ...getDestination(lastFix, 0, 3),
    timeMs: lastFix.timeMs + 100,
    speedMps: 40
  }
  expect(trackFixes([...fixes, spikeFix]).readings.at(-1)).toBeNull()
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
