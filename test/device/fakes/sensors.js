// Fake of react-native-sensors. Samples pass through unconverted, as they do in the library.
import { Platform } from 'react-native'
import { Observable, share } from 'rxjs'

export const SensorTypes = {
  accelerometer: 'accelerometer',
  gravity: 'gravity',
  magnetometer: 'magnetometer',
  orientation: 'orientation'
}

let sensors

function createSensor(sensorType) {
  const sensor = { isAvailable: true, intervalMs: 0, activeIntervalMs: null, observer: null }

  sensor.observable = new Observable(observer => {
    let hasStarted = false
    // The library starts the sensor after an asynchronous availability check, even if the observer
    // has unsubscribed meanwhile. Nothing stops the sensor in that case.
    Promise.resolve().then(() => {
      if (!sensor.isAvailable) return observer.error(`Sensor ${sensorType} is not available`)
      hasStarted = true
      sensor.observer = observer
      sensor.activeIntervalMs = sensor.intervalMs
    })
    return () => {
      if (hasStarted) sensor.observer = null
    }
  }).pipe(share())

  return sensor
}

const createSensorObservable = sensorType =>
  new Observable(observer => sensors[sensorType].observable.subscribe(observer))

export const accelerometer = createSensorObservable('accelerometer')
export const gravity = createSensorObservable('gravity')
export const magnetometer = createSensorObservable('magnetometer')
export const orientation = createSensorObservable('orientation')

export default { accelerometer, gravity, magnetometer, orientation }

export function setUpdateIntervalForType(sensorType, intervalMs) {
  sensors[sensorType].intervalMs = intervalMs
  // Android reads the interval only when the sensor starts.
  if (Platform.OS === 'ios') sensors[sensorType].activeIntervalMs = intervalMs
}

export const sensorsFake = {
  reset() {
    sensors = Object.fromEntries(Object.keys(SensorTypes).map(type => [type, createSensor(type)]))
  },
  setAvailable(sensorType, isAvailable) {
    sensors[sensorType].isAvailable = isAvailable
  },
  /** Android: m/s², z = +9.81 face up. iOS: g, z = -1 face up. Orientation: `{ qw, qx, qy, qz }`. */
  emitSample: (sensorType, sample) =>
    sensors[sensorType].observer?.next({ timestamp: Date.now(), ...sample }),
  /** The iOS handler ignores its error, and reads every value of the missing sample as 0. */
  emitOrientationError: () => sensorsFake.emitSample('orientation', { qw: 0, qx: 0, qy: 0, qz: 0 }),
  isRunning: sensorType => sensors[sensorType].observer !== null,
  getIntervalMs: sensorType => sensors[sensorType].activeIntervalMs
}

sensorsFake.reset()
