import { memo, useContext } from 'react'
import { View } from 'react-native'

import { HudScaleContext, HudText } from './HudText'

export const HudFigure = memo(function HudFigure({ label, isLabelShown, value, unit, size = 30 }) {
  const scale = useContext(HudScaleContext)
  const spokenValue = unit ? `${value} ${unit}` : value
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={{ gap: 5 * scale }}>
      {isLabelShown && (
        <HudText size={13} style={styles.label}>
          {label}
        </HudText>
      )}
      <View style={[styles.figure, { gap: 5 * scale }]}>
        <HudText size={size}>{value}</HudText>
        {Boolean(unit) && <HudText size={19}>{unit}</HudText>}
      </View>
    </View>
  )
})

const styles = {
  label: { textTransform: 'uppercase', letterSpacing: 1, opacity: 0.75 },
  figure: { flexDirection: 'row', alignItems: 'baseline' }
}
