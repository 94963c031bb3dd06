import NetInfo from '@react-native-community/netinfo'

export function createNetwork() {
  // By default the library polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    // Without polling, isInternetReachable is always false on iOS.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected === true))
  }
}
