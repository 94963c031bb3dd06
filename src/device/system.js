import { BackHandler, Linking, Platform } from 'react-native'
import { getVersion } from 'react-native-device-info'
import { getCountry, uses24HourClock } from 'react-native-localize'

export function createSystem() {
  return {
    appVersion: getVersion(),
    getRegionCode: getCountry,
    uses24HourClock,
    openAppSettings: () => Linking.openSettings(),

    // iOS has no public link to the Location Services page.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),

    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener()
        return true
      })
      return () => subscription.remove()
    }
  }
}
