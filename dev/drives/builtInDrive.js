import { simulateDrive } from './simulateDrive'

export const BUILT_IN_START = { lat: 47.9981, lon: 11.3402, altitudeM: 588, courseDeg: 38 }

/** About six minutes: side streets, traffic lights, a roundabout and a winding country road. */
export const BUILT_IN_LEGS = [
  { durationS: 9, speedKmh: 46 },
  { durationS: 3, speedKmh: 24 },
  { durationS: 4, speedKmh: 24, turnDeg: 82 },
  { durationS: 11, speedKmh: 52, turnDeg: -14, gradient: 0.02 },
  { durationS: 3, speedKmh: 27 },
  { durationS: 4, speedKmh: 27, turnDeg: -88 },
  { durationS: 12, speedKmh: 49, turnDeg: 18, gradient: 0.03 },
  { durationS: 13, speedKmh: 0 },
  { durationS: 3, speedKmh: 22 },
  { durationS: 4, speedKmh: 25, turnDeg: 70 },
  { durationS: 16, speedKmh: 58, turnDeg: -10 },
  { durationS: 5, speedKmh: 26 },
  { durationS: 2, speedKmh: 26, turnDeg: 40 },
  { durationS: 8, speedKmh: 26, turnDeg: -165 },
  { durationS: 2, speedKmh: 30, turnDeg: 40 },
  { durationS: 20, speedKmh: 78, turnDeg: 35, gradient: 0.04, accelerationMps2: 1.5 },
  { durationS: 14, speedKmh: 68, turnDeg: 75, gradient: 0.05, accelerationMps2: 0.5 },
  { durationS: 22, speedKmh: 87, turnDeg: -60, gradient: 0.03, accelerationMps2: 0.5 },
  { durationS: 30, speedKmh: 102, turnDeg: -25, accelerationMps2: 0.3 },
  { durationS: 18, speedKmh: 72, turnDeg: -85, gradient: -0.03, accelerationMps2: 1 },
  { durationS: 24, speedKmh: 84, turnDeg: 30, gradient: -0.04, accelerationMps2: 0.4 },
  { durationS: 16, speedKmh: 51, turnDeg: -55, gradient: -0.04, accelerationMps2: 1 },
  { durationS: 20, speedKmh: 0, accelerationMps2: 1.8 },
  { durationS: 3, speedKmh: 20 },
  { durationS: 5, speedKmh: 22, turnDeg: 95 },
  { durationS: 28, speedKmh: 48, turnDeg: 22, gradient: -0.02 },
  { durationS: 4, speedKmh: 21 },
  { durationS: 4, speedKmh: 21, turnDeg: 78 },
  { durationS: 22, speedKmh: 31, turnDeg: -12 },
  { durationS: 14, speedKmh: 0, accelerationMps2: 1.5 }
]

function* repeatLegs() {
  while (true) yield* BUILT_IN_LEGS
}

/** An endless drive from `start`. */
export function createBuiltInDrive(start) {
  return simulateDrive(repeatLegs(), { start })
}
