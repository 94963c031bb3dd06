import Config from 'react-native-config'

import { CodedError } from '../tools/codedError'

// Never a static import: the SDK must not run before consent, and it throws if it is not linked.
const importSdk = () => import('@rnmapbox/maps')

/** Returns the `map` of the contract, plus `getSdk` for the TileMap view. */
export function createMap() {
  const token = Config.MAPBOX_TOKEN
  let loadedSdk = null

  return {
    isAvailable: Boolean(token),

    async load() {
      if (!token) throw new CodedError('MAP_UNAVAILABLE', 'This build has no MAPBOX_TOKEN')
      if (loadedSdk) return
      const sdk = await importSdk()
      // On Android, setTelemetryEnabled constructs a MapView, which crashes without a token.
      await sdk.setAccessToken(token)
      sdk.setTelemetryEnabled(false)
      loadedSdk = sdk
    },

    async clearCache() {
      if (!token) return
      const sdk = await importSdk()
      await sdk.clearData()
    },

    getSdk() {
      if (!loadedSdk) throw new CodedError('MAP_NOT_LOADED', 'map.load() has not resolved')
      return loadedSdk
    }
  }
}
