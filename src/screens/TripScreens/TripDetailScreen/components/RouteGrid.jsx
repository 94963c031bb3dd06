import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { getGridSpacing } from '../../../../core/route/gridSpacing'
import { fitRoute } from '../../../../core/route/routeProjection'
import { selectSpeedUnit } from '../../../../store/settings'
import { useStyles } from '../../../../styles/useStyles'
import { AppText, StatusTag } from '../../../../ui'
import { RouteCanvas } from '../../../components/RouteCanvas'

const MIN_CELL_SIZE = 28
const ROUTE_PADDING = 24

/** The route on a blank grid, with its legend below. */
export const RouteGrid = memo(function RouteGrid({ route, width, height }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const speedUnit = useSelector(selectSpeedUnit)
  const { points, pixelsPerMetre } = fitRoute(route, { width, height, padding: ROUTE_PADDING })
  const { amount, unit, spacingM } = getGridSpacing(MIN_CELL_SIZE / pixelsPerMetre, speedUnit)

  return (
    <View>
      <View accessible role="img" aria-label={t('trips.routeOnGrid')} style={styles.grid}>
        <RouteCanvas
          points={points}
          width={width}
          height={height}
          cellSize={spacingM * pixelsPerMetre}
        />
      </View>
      <View style={styles.legend}>
        <StatusTag icon="circle-outline" label={t('trips.start')} />
        <StatusTag icon="square" label={t('trips.end')} />
        <AppText variant="caption" tone="muted" style={styles.scale}>
          {t('trips.gridScale', { amount, unit: t(`common.units.${unit}`) })}
        </AppText>
      </View>
    </View>
  )
})

const createStyles = ({ colors, space, roundness }) => ({
  grid: { overflow: 'hidden', borderRadius: roundness, backgroundColor: colors.surface },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space(2),
    marginTop: space(1)
  },
  scale: { marginLeft: 'auto' }
})
