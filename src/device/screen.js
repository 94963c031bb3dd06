import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { Dimensions } from 'react-native'
import { SystemBars } from 'react-native-edge-to-edge'
import Orientation from 'react-native-orientation-locker'

const LANDSCAPE_ORIENTATIONS = {
  'LANDSCAPE-LEFT': 'landscapeTopLeft',
  'LANDSCAPE-RIGHT': 'landscapeTopRight'
}

// From iOS 16 the interface rotates after the library has checked it, so a half turn emits only the
// device's event. The rotation takes less than this.
const ROTATION_DELAY_MS = 1000

// The library's events are only a signal to read the orientation: after lockToLandscape, Android
// emits LANDSCAPE-LEFT whichever side it turns to, and iOS emits nothing.
function subscribeToOrientation(listener) {
  let isSubscribed = true
  let lastOrientation = null
  let timerId

  function readOrientation() {
    Orientation.getOrientation(libraryOrientation => {
      const orientation = LANDSCAPE_ORIENTATIONS[libraryOrientation] ?? 'portrait'
      if (!isSubscribed || orientation === lastOrientation) return
      lastOrientation = orientation
      listener(orientation)
    })
  }

  function readOrientationAfterRotation() {
    clearTimeout(timerId)
    timerId = setTimeout(readOrientation, ROTATION_DELAY_MS)
  }

  Orientation.addOrientationListener(readOrientation)
  Orientation.addDeviceOrientationListener(readOrientationAfterRotation)
  const dimensionsSubscription = Dimensions.addEventListener('change', readOrientation)
  readOrientation()

  return () => {
    isSubscribed = false
    clearTimeout(timerId)
    Orientation.removeOrientationListener(readOrientation)
    Orientation.removeDeviceOrientationListener(readOrientationAfterRotation)
    dimensionsSubscription.remove()
  }
}

export function createScreen() {
  // On iOS the library starts with every orientation allowed.
  Orientation.lockToPortrait()

  return {
    setKeepAwake: isOn => (isOn ? activateKeepAwake() : deactivateKeepAwake()),
    lockLandscape: () => Orientation.lockToLandscape(),
    lockPortrait: () => Orientation.lockToPortrait(),
    setSystemBarsHidden: isHidden => SystemBars.setHidden(isHidden),
    subscribeToOrientation
  }
}
