import { convertSpeedToMps } from '../../tools/units'

/** Below this speed the car is stopped. */
export const MIN_MOVING_SPEED_MPS = convertSpeedToMps(1.5, 'kmh')

/** Above the stray speeds of a stationary receiver. */
export const MIN_DRIVING_SPEED_MPS = convertSpeedToMps(10, 'kmh')

export const MAX_CAR_SPEED_MPS = convertSpeedToMps(360, 'kmh')
export const MAX_BRAKING_MPS2 = 12

/** Within this interval, a car's momentum determines its next position to a few metres. */
export const MAX_CONTINUOUS_INTERVAL_S = 3

/** A longer interval is a gap: the speeds at its ends say nothing about the time between them. */
export const MAX_REGULAR_INTERVAL_S = 12
