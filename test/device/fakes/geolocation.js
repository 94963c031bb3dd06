// Fake of @react-native-community/geolocation, with its patch. Native events are asynchronous.
import { PermissionsAndroid, Platform } from 'react-native'

import { getDistanceM } from '../../../src/tools/geo'

const DEFAULT_DISTANCE_FILTER_M = 100
const NO_PROVIDER_ERROR = { code: 2, message: 'No location provider available.' }
const TIMEOUT_ERROR = { code: 3, message: 'Unable to fetch location within 0.1s.' }
const IOS_STATUS_ERRORS = {
  denied: { code: 1, message: 'User denied access to location services.' },
  restricted: { code: 2, message: 'This application is not authorized to use location services' }
}

let state

const getIosStatus = () => (state.isLocationEnabled ? state.iosStatus : 'denied')
const runLater = callback => Promise.resolve().then(callback)

/** The only caller of the callbacks of `requestAuthorization` on iOS. */
function reportIosStatus() {
  if (!state.hasIosManager || getIosStatus() === 'notDetermined') return
  const error = IOS_STATUS_ERRORS[getIosStatus()]
  if (error) state.watch?.onError(error)
  for (const { onSuccess, onError } of state.authorizationCallbacks.splice(0)) {
    if (error) onError(error)
    else onSuccess()
  }
}

function createIosManager() {
  if (!state.hasIosManager) runLater(reportIosStatus)
  state.hasIosManager = true
}

async function startAndroidWatch(watch) {
  const isAllowed = await PermissionsAndroid.check(
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION
  )
  watch.hasStarted = isAllowed && state.isLocationEnabled
  if (!watch.hasStarted) watch.onError(NO_PROVIDER_ERROR)
}

function createPosition({
  timeMs = Date.now(),
  lat,
  lon,
  altitudeM,
  speedMps,
  courseDeg,
  accuracyM
}) {
  const unknownValue = Platform.OS === 'android' ? 0 : -1
  const coords = {
    latitude: lat,
    longitude: lon,
    altitude: altitudeM ?? 0,
    accuracy: accuracyM ?? unknownValue,
    heading: courseDeg ?? unknownValue,
    speed: speedMps ?? unknownValue
  }
  if (Platform.OS === 'ios') coords.altitudeAccuracy = Number.isFinite(altitudeM) ? 4 : -1
  return { timestamp: timeMs, coords }
}

export default {
  setRNConfiguration(configuration) {
    state.configuration = configuration
  },

  requestAuthorization(onSuccess, onError) {
    createIosManager()
    state.authorizationCallbacks.push({ onSuccess, onError })
    if (getIosStatus() !== 'notDetermined') return
    state.iosPromptCount++
    runLater(() => geolocationFake.setIosStatus(state.iosPromptAnswer))
  },

  getCurrentPosition(onPosition, onError) {
    createIosManager()
    const error = IOS_STATUS_ERRORS[getIosStatus()]
    // The library pauses a running watch and fails to resume it.
    if (!error && state.watch) state.watch.hasStarted = false
    runLater(() => onError(error ?? TIMEOUT_ERROR))
  },

  watchPosition(onPosition, onError, options = {}) {
    if (state.watch) throw new Error('A second watch would have its options ignored')
    state.watch = { onPosition, onError, options, lastFix: null, hasStarted: Platform.OS === 'ios' }
    if (Platform.OS === 'ios') createIosManager()
    else startAndroidWatch(state.watch)
    return 1000
  },

  clearWatch() {
    state.watch = null
  }
}

export const geolocationFake = {
  reset() {
    state = {
      configuration: {},
      watch: null,
      isLocationEnabled: true,
      iosStatus: 'notDetermined',
      iosPromptAnswer: 'authorized',
      iosPromptCount: 0,
      hasIosManager: false,
      authorizationCallbacks: []
    }
  },

  /** Takes a fix of the device contract. On Android, `altitudeM` is above the ellipsoid. */
  emitFix(fix) {
    const { watch } = state
    const isAuthorized = Platform.OS === 'android' || getIosStatus() === 'authorized'
    if (!watch?.hasStarted || !state.isLocationEnabled || !isAuthorized) return

    const { enableHighAccuracy, distanceFilter = DEFAULT_DISTANCE_FILTER_M } = watch.options
    if (watch.lastFix && getDistanceM(watch.lastFix, fix) < distanceFilter) return
    watch.lastFix = fix
    const networkFix = { timeMs: fix.timeMs, lat: fix.lat, lon: fix.lon, accuracyM: 100 }
    watch.onPosition(createPosition(enableHighAccuracy ? fix : networkFix))
  },

  emitError: error => state.watch?.onError(error),

  /** Android reports nothing to a running watch. */
  setLocationEnabled(isEnabled) {
    if (isEnabled === state.isLocationEnabled) return
    state.isLocationEnabled = isEnabled
    reportIosStatus()
  },

  /** `notDetermined`, `authorized`, `denied` or `restricted`. */
  setIosStatus(status) {
    if (status === state.iosStatus) return
    state.iosStatus = status
    reportIosStatus()
  },

  setIosPromptAnswer(status) {
    state.iosPromptAnswer = status
  },

  isWatching: () => state.watch !== null,
  getConfiguration: () => state.configuration,
  getIosPromptCount: () => state.iosPromptCount
}

/** The location functions of react-native-device-info, which read the same system switch. */
export const deviceInfoLocationFunctions = {
  isLocationEnabled: async () => state.isLocationEnabled,
  getAvailableLocationProviders: async () => ({ gps: state.isLocationEnabled, passive: true })
}

geolocationFake.reset()
