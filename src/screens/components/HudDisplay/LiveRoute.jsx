import { Canvas, Circle } from '@shopify/react-native-skia'
import { memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { fitRoute } from '../../../core/route/routeProjection'
import { RouteLine } from '../RouteLine'
import { HudScaleContext } from './HudText'

/** The whole trip so far, north up, with a marker at the current position. */
export const LiveRoute = memo(function LiveRoute({ route, width, height }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const scale = useContext(HudScaleContext)
  const markerRadius = 8 * scale
  const { points } = fitRoute(route, { width, height, padding: markerRadius * 1.5 })
  const position = points.at(-1)

  return (
    <View accessible role="img" aria-label={t('hud.route')}>
      <Canvas style={{ width, height }}>
        <RouteLine points={points} color={colors.accent} strokeWidth={5 * scale} />
        <Circle cx={position.x} cy={position.y} r={markerRadius * 1.4} color={colors.black} />
        <Circle cx={position.x} cy={position.y} r={markerRadius} color={colors.text} />
      </Canvas>
    </View>
  )
})
