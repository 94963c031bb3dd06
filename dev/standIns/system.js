import { version } from '../../package.json'
import { createEmitter } from '../../src/tools/emitter'
import { createObservable } from './observable'

export function createSystemStandIn({ regionCode }) {
  const backPresses = createEmitter()
  const openedSettings = createObservable([])
  const openSettings = async page => openedSettings.setValue([...openedSettings.getValue(), page])

  return {
    appVersion: version,
    getRegionCode: () => regionCode,
    uses24HourClock: () => regionCode !== 'US',
    openAppSettings: () => openSettings('app'),
    openLocationSettings: () => openSettings('location'),
    subscribeToBackButton: backPresses.subscribe,
    controls: {
      openedSettings,
      pressBackButton: backPresses.emit,
      getListenerCount: backPresses.getListenerCount
    }
  }
}
