import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'

import { getContinuousCoordinates } from '../../../../core/route/routeProjection'
import { loadMapSdk } from '../../../../store/trips'
import { useDevice } from '../../../../ui'
import { useLoadedData } from '../../../hooks/useLoadedData'

/** The route over map tiles. `fallback` covers the map until it is ready, and after any error. */
export function RouteTiles({ route, fallback }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { colors } = useTheme()
  const { TileMap } = useDevice().views
  const [tileStatus, setTileStatus] = useState('loading')
  const { data: isSdkLoaded } = useLoadedData(useCallback(() => dispatch(loadMapSdk()), [dispatch]))
  const coordinates = useMemo(() => getContinuousCoordinates(route), [route])
  const isReady = tileStatus === 'ready'

  return (
    <View>
      {isSdkLoaded && tileStatus !== 'failed' && (
        <View
          aria-label={t('trips.routeOnMap')}
          aria-hidden={!isReady}
          style={StyleSheet.absoluteFill}
        >
          <TileMap
            coordinates={coordinates}
            color={colors.accent}
            style={StyleSheet.absoluteFill}
            // The SDK can report success right after an error.
            onReady={() => setTileStatus(status => (status === 'failed' ? status : 'ready'))}
            onError={() => setTileStatus('failed')}
          />
        </View>
      )}
      <View
        aria-hidden={isReady}
        style={isReady ? styles.hidden : { backgroundColor: colors.background }}
      >
        {fallback}
      </View>
    </View>
  )
}

const styles = { hidden: { opacity: 0, pointerEvents: 'none' } }
