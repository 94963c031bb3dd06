import { BUILT_IN_START } from '../../../dev/drives/builtInDrive'
import { simulateDrive } from '../../../dev/drives/simulateDrive'
import { createRandom } from '../../../dev/random'
import { getDestination } from '../../../src/tools/geo'

/** Standard deviations per axis: `driftM` is correlated over a minute, and `noiseM` is white. */
export const RECEIVERS = {
  exact: { driftM: 0, noiseM: 0, speedNoiseMps: 0, accuracyM: 5 },
  openSky: { driftM: 1.5, noiseM: 0.05, speedNoiseMps: 0.1, accuracyM: 4 },
  urbanCanyon: { driftM: 8, noiseM: 0.5, speedNoiseMps: 0.4, accuracyM: 15 },
  unfiltered: { driftM: 1, noiseM: 3, speedNoiseMps: 0.3, accuracyM: 5 }
}

/** The ways in which phones and loggers report speed. */
export const SPEED_REPORTS = {
  measured: fix => fix,
  'always 0': fix => ({ ...fix, speedMps: 0 }),
  'always -1': fix => ({ ...fix, speedMps: -1, courseDeg: -1 }),
  'absent, like accuracy': fix => ({ ...fix, speedMps: null, courseDeg: null, accuracyM: null })
}

const DRIFT_CORRELATION_MS = 60000

/** The fixes that `receiver` reports along `legs`. Each also has the true `odometerM`. */
export function recordDrive(legs, options = {}) {
  const { receiver = RECEIVERS.exact, seed = 1, intervalMs = 1000, start } = options
  const random = createRandom(seed)
  const getGaussian = () =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random())
  const persistence = Math.exp(-intervalMs / DRIFT_CORRELATION_MS)
  const innovation = Math.sqrt(1 - persistence ** 2)
  let drift = [getGaussian(), getGaussian()]

  const states = simulateDrive(legs, { start: { ...BUILT_IN_START, ...start }, intervalMs })
  return Array.from(states, car => {
    drift = drift.map(value => persistence * value + innovation * getGaussian())
    const [northM, eastM] = drift.map(
      value => receiver.driftM * value + receiver.noiseM * getGaussian()
    )
    const speedMps = Math.hypot(
      car.speedMps + receiver.speedNoiseMps * getGaussian(),
      receiver.speedNoiseMps * getGaussian()
    )
    const position = getDestination(getDestination(car, 0, northM), 90, eastM)
    return { ...car, ...position, speedMps, accuracyM: receiver.accuracyM }
  })
}
