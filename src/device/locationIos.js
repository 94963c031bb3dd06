import Geolocation from '@react-native-community/geolocation'
import { isLocationEnabled } from 'react-native-device-info'

import { POSITION_ERROR_CODES, watchPosition } from './watchPosition'

const PROBE_TIMEOUT_MS = 100
// The library does not expose Precise Location. Without it, accuracy is kilometres.
const MIN_APPROXIMATE_ACCURACY_M = 1000

/** A restriction, such as Screen Time, shares its code with the transient "no fix yet". */
function isDenial({ code, message }) {
  if (code === POSITION_ERROR_CODES.permissionDenied) return true
  return code === POSITION_ERROR_CODES.unavailable && message.includes('not authorized')
}

/** Resolves only when iOS reports the status: once when the library starts, then on each change. */
function requestAuthorization() {
  return new Promise(resolve => {
    Geolocation.requestAuthorization(
      () => resolve('granted'),
      () => resolve('denied')
    )
  })
}

/**
 * A position request fails at once after a denial. It cannot tell an undetermined status from a
 * grant, and it would end a running watch.
 */
function probeAuthorization() {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(isDenial(error) ? 'denied' : 'granted'),
      { timeout: PROBE_TIMEOUT_MS }
    )
  })
}

/** iOS marks unknown values as negative. */
function convertPosition({ timestamp, coords }) {
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    altitudeM: coords.altitudeAccuracy > 0 ? coords.altitude : null,
    speedMps: coords.speed >= 0 ? coords.speed : null,
    courseDeg: coords.heading >= 0 ? coords.heading : null,
    accuracyM: coords.accuracy
  }
}

/** iOS reports Location Services being off as a denial. */
async function distinguishOff(access) {
  return access === 'denied' && !(await isLocationEnabled()) ? 'off' : access
}

export function createIosLocation() {
  let hasLibraryStarted = false
  /** The access that the running watch has observed, or null without a watch. */
  let watchAccess = null

  async function checkAccess() {
    hasLibraryStarted = true
    return distinguishOff(watchAccess ?? (await probeAuthorization()))
  }

  return {
    checkAccess,

    async requestAccess() {
      if (hasLibraryStarted) return checkAccess()
      hasLibraryStarted = true
      return distinguishOff(await requestAuthorization())
    },

    watch({ onFix, onAccessChange }) {
      let hasPreciseFix = false
      watchAccess = 'granted'

      function handlePosition(position) {
        // A negative accuracy marks an invalid fix.
        if (position.coords.accuracy < 0) return
        // A cell-tower fix is as coarse, so only a watch that has had no better one is approximate.
        hasPreciseFix ||= position.coords.accuracy < MIN_APPROXIMATE_ACCURACY_M
        watchAccess = hasPreciseFix ? 'granted' : 'approximate'
        if (hasPreciseFix) onFix(convertPosition(position))
      }

      async function handleError(error) {
        if (!isDenial(error)) return
        hasPreciseFix = false
        watchAccess = 'denied'
        onAccessChange(await distinguishOff('denied'))
      }

      // Prompts if the status is undetermined: after "Allow Once" or "Ask Next Time", or if Location
      // Services was off at the first request. The watch observes the answer.
      requestAuthorization()
      const stopWatch = watchPosition(handlePosition, handleError)
      return () => {
        watchAccess = null
        stopWatch()
      }
    }
  }
}
