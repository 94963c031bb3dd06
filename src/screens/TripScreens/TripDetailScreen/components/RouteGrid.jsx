import { Canvas, Circle, Path, Rect } from '@shopify/react-native-skia'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { getGridSpacing } from '../../../../core/route/gridSpacing'
import { fitRoute } from '../../../../core/route/routeProjection'
import { selectSpeedUnit } from '../../../../store/settings'
import { useStyles } from '../../../../styles/useStyles'
import { AppText, StatusTag } from '../../../../ui'
import { RouteLine } from '../../../components/RouteLine'

const MIN_CELL_SIZE = 28
const ROUTE_PADDING = 24
const MARK_RADIUS = 7

function getGridPath(width, height, cellSize) {
  const lines = []
  for (let x = (width / 2) % cellSize; x < width; x += cellSize) lines.push(`M${x} 0V${height}`)
  for (let y = (height / 2) % cellSize; y < height; y += cellSize) lines.push(`M0 ${y}H${width}`)
  return lines.join('')
}

/** The route on a blank grid, with its legend below. */
export const RouteGrid = memo(function RouteGrid({ route, width, height }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const speedUnit = useSelector(selectSpeedUnit)
  const { points, pixelsPerMetre } = fitRoute(route, { width, height, padding: ROUTE_PADDING })
  const { amount, unit, spacingM } = getGridSpacing(MIN_CELL_SIZE / pixelsPerMetre, speedUnit)
  const gridPath = getGridPath(width, height, spacingM * pixelsPerMetre)
  const start = points[0]
  const end = points.at(-1)

  return (
    <View>
      <View accessible role="img" aria-label={t('trips.routeOnGrid')} style={styles.grid}>
        <Canvas style={{ width, height }}>
          <Path path={gridPath} style="stroke" strokeWidth={1} color={colors.rule} />
          <RouteLine points={points} strokeWidth={3.5} color={colors.accent} />
          <Circle cx={start.x} cy={start.y} r={MARK_RADIUS + 1} color={colors.text} />
          <Circle cx={start.x} cy={start.y} r={MARK_RADIUS - 2} color={colors.surface} />
          <Rect
            x={end.x - MARK_RADIUS}
            y={end.y - MARK_RADIUS}
            width={2 * MARK_RADIUS}
            height={2 * MARK_RADIUS}
            color={colors.text}
          />
        </Canvas>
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
