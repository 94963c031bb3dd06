import sensors, { setUpdateIntervalForType } from 'react-native-sensors'

/** Reports raw samples of `sensorType`, a `SensorTypes` value. Returns the function that stops. */
export function watchSensor({ sensorType, intervalMs, onSample, onUnavailable }) {
  let hasStarted = false
  let isStopped = false

  // Android reads the interval only when the sensor starts.
  setUpdateIntervalForType(sensorType, intervalMs)
  const subscription = sensors[sensorType].subscribe({
    next(sample) {
      hasStarted = true
      if (isStopped) subscription.unsubscribe()
      else onSample(sample)
    },
    error() {
      if (!isStopped) onUnavailable?.()
    }
  })

  return function stopWatching() {
    isStopped = true
    // The library starts the sensor asynchronously and never stops it if the subscription has ended
    // by then, so an early stop takes effect at the first sample.
    if (hasStarted) subscription.unsubscribe()
  }
}
