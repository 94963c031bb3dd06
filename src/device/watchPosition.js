import Geolocation from '@react-native-community/geolocation'

export const POSITION_ERROR_CODES = { permissionDenied: 1, unavailable: 2 }

// By default the library gives a network position, and only once every 100 m.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0
}

/** Reports the library's raw positions and errors. Returns the function that stops. */
export function watchPosition(onPosition, onError) {
  const watchId = Geolocation.watchPosition(onPosition, onError, WATCH_OPTIONS)
  return () => Geolocation.clearWatch(watchId)
}
