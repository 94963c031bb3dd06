import { VisionCamera } from 'react-native-vision-camera'

// The orientation comes from the accelerometer, so a bump can change it for a moment.
const DEBOUNCE_MS = 2000

/** Follows how the phone is held, whatever the interface shows. `onSettle` follows each change. */
export function watchCameraOrientation(onSettle) {
  const manager = VisionCamera.createOrientationManager('device')
  let settledOrientation = null
  let timerId

  manager.startOrientationUpdates(orientation => {
    clearTimeout(timerId)
    timerId = setTimeout(() => {
      settledOrientation = orientation
      onSettle(orientation)
    }, DEBOUNCE_MS)
  })

  return {
    // A phone that lies flat reports no orientation.
    getOrientation: () => settledOrientation ?? manager.currentOrientation ?? 'up',
    stop() {
      clearTimeout(timerId)
      manager.stopOrientationUpdates()
    }
  }
}
