import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import { clamp } from '../tools/clamp'

/** A bar that is filled to `fraction` (0 to 1). Decorative: the text beside it gives the figures. */
export function MeterBar({ fraction, tone = 'accent' }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const percent = clamp(100 * fraction, { min: 0, max: 100 })

  return (
    <View aria-hidden style={styles.track}>
      <View style={{ width: `${percent.toFixed(1)}%`, backgroundColor: colors[tone] }} />
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  track: { height: space(0.5), flexDirection: 'row', backgroundColor: colors.rule }
})
