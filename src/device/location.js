import Geolocation from '@react-native-community/geolocation'
import { Platform } from 'react-native'

import { createAndroidLocation } from './locationAndroid'
import { createIosLocation } from './locationIos'

export function createLocation() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
    locationProvider: 'android'
  })
  return Platform.OS === 'android' ? createAndroidLocation() : createIosLocation()
}
