// The real JavaScript of @react-native-community/netinfo, whose polling is under test, over a fake of
// its native module.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

let isConnected = true

/** Only Android reports reachability; without it the library polls. */
const getNativeState = () => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  ...Platform.select({ android: { isInternetReachable: isConnected } })
})

NativeModules.RNCNetInfo = {
  getCurrentState: async () => getNativeState(),
  configure() {},
  addListener() {},
  removeListeners() {}
}

export default jest.requireActual('@react-native-community/netinfo').default

export const netInfoFake = {
  setOnline(isOnline) {
    isConnected = isOnline
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNativeState())
  }
}
