// Fake of @rnmapbox/maps. Its views are host components of the same names.
export const Camera = 'Camera'
export const CircleLayer = 'CircleLayer'
export const LineLayer = 'LineLayer'
export const MapView = 'MapView'
export const ShapeSource = 'ShapeSource'
export const StyleURL = { Dark: 'mapbox://styles/mapbox/dark-v10' }

export const mapboxFake = {
  reset() {
    Object.assign(mapboxFake, { token: null, isTelemetryEnabled: true, clearCount: 0 })
  }
}
mapboxFake.reset()

export async function setAccessToken(token) {
  await Promise.resolve()
  mapboxFake.token = token
}

export function setTelemetryEnabled(isEnabled) {
  if (!mapboxFake.token) throw new Error('Native crash: MapView constructed without a token')
  mapboxFake.isTelemetryEnabled = isEnabled
}

export async function clearData() {
  mapboxFake.clearCount++
}
