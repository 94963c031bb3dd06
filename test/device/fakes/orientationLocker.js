// Fake of react-native-orientation-locker.
import { Dimensions, Platform } from 'react-native'

const PORTRAIT_WINDOW = { width: 412, height: 915, scale: 2, fontScale: 1 }
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 915, height: 412 }

const listeners = new Set()
const deviceListeners = new Set()
let orientation = 'PORTRAIT'
let heldLandscape = 'LANDSCAPE-LEFT'

function emitOrientation(value) {
  for (const listener of [...listeners]) listener(value)
}

async function lockOrientation(newOrientation, announcedOrientation) {
  // Android announces an assumed orientation before it rotates; iOS announces nothing.
  if (Platform.OS === 'android') emitOrientation(announcedOrientation)
  await Promise.resolve()
  if (orientation === newOrientation) return
  orientation = newOrientation
  const window = orientation === 'PORTRAIT' ? PORTRAIT_WINDOW : LANDSCAPE_WINDOW
  Dimensions.set({ window, screen: window })
}

export default {
  lockToPortrait: () => lockOrientation('PORTRAIT', 'PORTRAIT'),
  lockToLandscape: () => lockOrientation(heldLandscape, 'LANDSCAPE-LEFT'),
  getOrientation: callback => Promise.resolve(orientation).then(callback),
  addOrientationListener: listener => listeners.add(listener),
  removeOrientationListener: listener => listeners.delete(listener),
  addDeviceOrientationListener: listener => deviceListeners.add(listener),
  removeDeviceOrientationListener: listener => deviceListeners.delete(listener)
}

export const orientationFake = {
  reset(initialOrientation = 'PORTRAIT') {
    listeners.clear()
    deviceListeners.clear()
    orientation = initialOrientation
    heldLandscape = 'LANDSCAPE-LEFT'
  },
  /** Turns the phone. A half turn leaves the window's size as it is. */
  holdLandscape(landscape) {
    heldLandscape = landscape
    for (const listener of [...deviceListeners]) listener(landscape)
    if (orientation === 'PORTRAIT') return
    orientation = landscape
    // On iOS the library checks the interface at the device's event, before it has rotated.
    if (Platform.OS === 'android') emitOrientation(landscape)
  },
  getOrientation: () => orientation,
  getListenerCount: () => listeners.size + deviceListeners.size
}
