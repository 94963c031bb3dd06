import { getCompassHeadingDeg } from '../../core/drive/heading'

/** Watches the compass while the app is visible, and calls `onChange` for every new attitude. */
export function createCompassFeed(device, onChange) {
  let attitude = null
  let orientation = 'portrait'
  let stopWatch = null

  function setWatching(isWatching) {
    stopWatch?.()
    stopWatch = null
    attitude = null
    if (!isWatching) return
    stopWatch = device.compass.watch(newAttitude => {
      attitude = newAttitude
      onChange()
    })
  }

  const unsubscribeFromOrientation = device.screen.subscribeToOrientation(newOrientation => {
    orientation = newOrientation
  })
  const unsubscribeFromAppState = device.appState.subscribe(setWatching)
  setWatching(device.appState.isForeground())

  return {
    getHeadingDeg: ({ mirror, rotate180 }) =>
      attitude && getCompassHeadingDeg(attitude, { orientation, mirror, rotate180 }),

    close() {
      setWatching(false)
      unsubscribeFromOrientation()
      unsubscribeFromAppState()
    }
  }
}
