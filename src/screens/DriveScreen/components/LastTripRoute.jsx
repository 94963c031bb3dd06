import { memo, useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { fitRoute } from '../../../core/route/routeProjection'
import { loadTripDetail } from '../../../store/trips'
import { AppText } from '../../../ui'
import { RouteCanvas } from '../../components/RouteCanvas'
import { useLoadedData } from '../../hooks/useLoadedData'

const MIN_HEIGHT = 72
const CELL_SIZE = 32
const ROUTE_PADDING = 20

const RouteThumbnail = memo(function RouteThumbnail({ tripId, width, height }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { data } = useLoadedData(
    useCallback(() => dispatch(loadTripDetail(tripId)), [dispatch, tripId])
  )
  if (!data) return null
  if (data.route.length === 0) return <AppText tone="muted">{t('trips.noRoute')}</AppText>

  const { points } = fitRoute(data.route, { width, height, padding: ROUTE_PADDING })
  return (
    <View style={StyleSheet.absoluteFill}>
      <RouteCanvas points={points} width={width} height={height} cellSize={CELL_SIZE} />
    </View>
  )
})

/** Draws the route in whatever height is left over. Its points are read only after that layout. */
export function LastTripRoute({ tripId }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 })

  return (
    <View aria-hidden onLayout={event => setSize(event.nativeEvent.layout)} style={styles.area}>
      {height >= MIN_HEIGHT && (
        <RouteThumbnail key={tripId} tripId={tripId} width={width} height={height} />
      )}
    </View>
  )
}

const styles = { area: { flexGrow: 1, pointerEvents: 'none' } }
