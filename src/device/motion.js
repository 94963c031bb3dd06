import { Platform } from 'react-native'
import { SensorTypes } from 'react-native-sensors'

import { CodedError } from '../tools/codedError'
import { watchSensor } from './watchSensor'

const STANDARD_GRAVITY_MPS2 = 9.80665
// 100 Hz catches a collision's peak. It is the most that iOS gives, and needs no Android permission.
const SAMPLE_INTERVAL_MS = 10

export function createMotion() {
  return {
    watchAcceleration({ onSample, onError }) {
      // Android reports m/s², and iOS reports g.
      const unitsPerG = Platform.OS === 'android' ? STANDARD_GRAVITY_MPS2 : 1
      return watchSensor({
        sensorType: SensorTypes.accelerometer,
        intervalMs: SAMPLE_INTERVAL_MS,
        onSample: ({ x, y, z }) => onSample(Math.hypot(x, y, z) / unitsPerG),
        onUnavailable: () =>
          onError(new CodedError('SENSOR_UNAVAILABLE', 'The accelerometer is not available'))
      })
    }
  }
}
