import { clamp } from '../../src/tools/clamp'
import { getDestination, normalizeDegrees } from '../../src/tools/geo'
import { convertSpeedToMps } from '../../src/tools/units'

const STEP_MS = 50

/**
 * Yields the exact state of a car every `intervalMs` (a multiple of 50), as fixes that also carry
 * the distance driven so far, `odometerM`.
 *
 * A leg is `{ durationS, speedKmh, turnDeg?, gradient?, accelerationMps2? }`: the car accelerates
 * or brakes towards `speedKmh`, and turns through `turnDeg` at a constant rate.
 */
export function* simulateDrive(legs, { start, intervalMs = 1000 }) {
  const stepS = STEP_MS / 1000
  let car = { altitudeM: 0, speedMps: 0, courseDeg: 0, accuracyM: 5, ...start }
  car = { ...car, timeMs: 0, odometerM: 0 }
  yield car

  for (const { durationS, speedKmh, turnDeg = 0, gradient = 0, accelerationMps2 = 2.5 } of legs) {
    const targetSpeedMps = convertSpeedToMps(speedKmh, 'kmh')
    const maxChangeMps = accelerationMps2 * stepS
    const legEndMs = car.timeMs + durationS * 1000
    while (car.timeMs < legEndMs) {
      const speedRange = { min: car.speedMps - maxChangeMps, max: car.speedMps + maxChangeMps }
      const speedMps = clamp(targetSpeedMps, speedRange)
      const stepM = ((car.speedMps + speedMps) / 2) * stepS
      const courseDeg = normalizeDegrees(car.courseDeg + (turnDeg * stepS) / durationS)
      car = {
        ...car,
        ...getDestination(car, courseDeg, stepM),
        speedMps,
        courseDeg,
        timeMs: car.timeMs + STEP_MS,
        altitudeM: car.altitudeM + gradient * stepM,
        odometerM: car.odometerM + stepM
      }
      if (car.timeMs % intervalMs === 0) yield car
    }
  }
}
