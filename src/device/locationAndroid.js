import { PermissionsAndroid } from 'react-native'
import { getAvailableLocationProviders } from 'react-native-device-info'

import { getGeoidHeightM } from './geoid'
import { enqueuePermissionRequest } from './permissionQueue'
import { POSITION_ERROR_CODES, watchPosition } from './watchPosition'

async function readAccess() {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS
  if (!(await PermissionsAndroid.check(ACCESS_FINE_LOCATION))) {
    return (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied'
  }
  // Without the GPS provider the library would watch the network provider, and never switch back.
  const providers = await getAvailableLocationProviders()
  return providers.gps ? 'granted' : 'off'
}

/** Android reports every unknown value as 0. Only the trip can tell that from a true speed of 0. */
function convertPosition({ timestamp, coords }) {
  const position = { lat: coords.latitude, lon: coords.longitude }
  return {
    timeMs: timestamp,
    ...position,
    altitudeM: coords.altitude ? coords.altitude - getGeoidHeightM(position) : null,
    speedMps: coords.speed,
    courseDeg: coords.heading || null,
    accuracyM: coords.accuracy || null
  }
}

export function createAndroidLocation() {
  let restartFailedWatch = null

  async function checkAccess() {
    const access = await readAccess()
    if (access === 'granted') restartFailedWatch?.()
    return access
  }

  return {
    checkAccess,

    async requestAccess() {
      const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS
      await enqueuePermissionRequest(() =>
        PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])
      )
      return checkAccess()
    },

    watch({ onFix, onAccessChange }) {
      let stopWatch = null

      function handleError({ code }) {
        // The library does not start a watch that finds no provider or no permission.
        restartFailedWatch = restartWatch
        if (code === POSITION_ERROR_CODES.permissionDenied) onAccessChange('denied')
      }

      function restartWatch() {
        restartFailedWatch = null
        stopWatch?.()
        stopWatch = watchPosition(position => onFix(convertPosition(position)), handleError)
      }

      restartWatch()
      return () => {
        restartFailedWatch = null
        stopWatch()
      }
    }
  }
}
