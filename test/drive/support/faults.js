import { getDestination } from '../../../src/tools/geo'

const HOUR_MS = 3600 * 1000

const getNumberBetween = (random, min, max) => min + (max - min) * random()

function changeFixes(fixes, index, count, getChanges) {
  const isAffected = fixIndex => fixIndex >= index && fixIndex < index + count
  return fixes.map((fix, fixIndex) => (isAffected(fixIndex) ? { ...fix, ...getChanges(fix) } : fix))
}

function createJump(random) {
  const bearingDeg = getNumberBetween(random, 0, 360)
  const distanceM = getNumberBetween(random, 150, 600)
  return fix => getDestination(fix, bearingDeg, distanceM)
}

const createFault = (count, createChanges) => (fixes, index, random) =>
  changeFixes(fixes, index, count, createChanges(random))

const createValueFault = (count, values) => createFault(count, () => () => values)

const createTimeFault = (count, shiftMs) =>
  createFault(count, () => fix => ({ timeMs: fix.timeMs + shiftMs }))

const createSpeedSpike = random => fix => ({
  speedMps: fix.speedMps + getNumberBetween(random, 8, 70)
})

const createRepeatFault = count => (fixes, index) => [
  ...fixes.slice(0, index + 1),
  ...fixes.slice(Math.max(0, index + 1 - count))
]

/** Each fault is `(fixes, index, random) => faultyFixes`. */
export const FAULTS = {
  'a fix at 0,0': createValueFault(1, { lat: 0, lon: 0 }),
  'three fixes at 0,0': createValueFault(3, { lat: 0, lon: 0 }),
  'negative accuracy': createFault(2, random => fix => ({
    ...createJump(random)(fix),
    speedMps: 60,
    accuracyM: -1
  })),
  'a repeated fix': createRepeatFault(1),
  'ten repeated fixes': createRepeatFault(10),
  'a frozen fix with new timestamps': (fixes, index) =>
    changeFixes(fixes, index, 4, ({ timeMs }) => ({ ...fixes[index], timeMs })),
  'a timestamp 10 s in the past': createTimeFault(1, -10000),
  'five timestamps an hour in the past': createTimeFault(5, -HOUR_MS),
  'a timestamp an hour in the future': createTimeFault(1, HOUR_MS),
  'a clock set back by an hour': createTimeFault(Infinity, -HOUR_MS),
  'a jump of one fix': createFault(1, createJump),
  'a jump of five fixes': createFault(5, createJump),
  'five scattered jumps': createFault(5, random => fix => createJump(random)(fix)),
  'a speed spike': createFault(1, createSpeedSpike),
  'three speed spikes': createFault(3, createSpeedSpike),
  'one speed of 0': createValueFault(1, { speedMps: 0 }),
  'twenty speeds of 0': createValueFault(20, { speedMps: 0 }),
  'twenty speeds of -1': createValueFault(20, { speedMps: -1 }),
  'five inaccurate fixes': createFault(5, random => fix => ({
    ...getDestination(fix, getNumberBetween(random, 0, 360), 60),
    accuracyM: 65
  })),
  'a cached first fix': (fixes, index, random) => {
    const timeMs = fixes[0].timeMs - 1000 * Math.round(10 ** getNumberBetween(random, 0, 5))
    return [{ ...fixes[0], ...getDestination(fixes[0], 70, 4000), timeMs, speedMps: 30 }, ...fixes]
  }
}

/** Jumps that last long enough to become the track, and so also move the route. */
export const LASTING_JUMPS = {
  'a jump of forty fixes': createFault(40, createJump),
  'a permanent jump': createFault(Infinity, createJump)
}
