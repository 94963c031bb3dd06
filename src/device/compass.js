import { Platform } from 'react-native'
import { SensorTypes } from 'react-native-sensors'

import { watchSensor } from './watchSensor'

const SAMPLE_INTERVAL_MS = 200

/** The rows of the quaternion's device-to-world rotation matrix: the world's axes in device axes. */
function getWorldAxes({ qw, qx, qy, qz }) {
  return {
    x: [1 - 2 * (qy * qy + qz * qz), 2 * (qx * qy - qw * qz), 2 * (qx * qz + qw * qy)],
    y: [2 * (qx * qy + qw * qz), 1 - 2 * (qx * qx + qz * qz), 2 * (qy * qz - qw * qx)],
    z: [2 * (qx * qz - qw * qy), 2 * (qy * qz + qw * qx), 1 - 2 * (qx * qx + qy * qy)]
  }
}

/** On iOS the library reports a Core Motion error as a sample of zeros. */
const isZeroQuaternion = ({ qw, qx, qy, qz }) => Math.hypot(qw, qx, qy, qz) === 0

export function createCompass() {
  return {
    watch: onAttitude =>
      watchSensor({
        sensorType: SensorTypes.orientation,
        intervalMs: SAMPLE_INTERVAL_MS,
        onSample(quaternion) {
          if (isZeroQuaternion(quaternion)) return
          const worldAxes = getWorldAxes(quaternion)
          const north = Platform.OS === 'android' ? worldAxes.y : worldAxes.x
          onAttitude({ up: worldAxes.z, north })
        }
      })
  }
}
