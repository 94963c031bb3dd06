import { useTranslation } from 'react-i18next'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '../../../../store/app'
import { selectSettings } from '../../../../store/settings'
import { Notice, useDevice } from '../../../../ui'
import { useContentWidth } from '../../../hooks/useContentWidth'
import { MapConsentDialog } from './MapConsentDialog'
import { RouteGrid } from './RouteGrid'
import { RouteTiles } from './RouteTiles'

// The header, legend, totals and tab bar, which share the screen with the route.
const RESERVED_HEIGHT = 357
const MIN_HEIGHT = 220

export function RouteView({ route }) {
  const { t } = useTranslation()
  const { map } = useDevice()
  const isOnline = useSelector(selectIsOnline)
  const { mapConsent } = useSelector(selectSettings)
  const width = useContentWidth()
  const height = Math.max(MIN_HEIGHT, useSafeAreaFrame().height - RESERVED_HEIGHT)

  if (route.length === 0) return <Notice message={t('trips.noRoute')} />

  const grid = <RouteGrid route={route} width={width} height={height} />
  const canLoadTiles = map.isAvailable && isOnline
  if (canLoadTiles && mapConsent === 'granted') return <RouteTiles route={route} fallback={grid} />
  return (
    <>
      {grid}
      {canLoadTiles && mapConsent === 'unasked' && <MapConsentDialog />}
    </>
  )
}
