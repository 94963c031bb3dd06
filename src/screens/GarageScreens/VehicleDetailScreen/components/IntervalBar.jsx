import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../../../styles/useStyles'
import { clamp } from '../../../../tools/clamp'

/** Fills as a service interval is used up. Decorative: the text beside it gives the figures. */
export function IntervalBar({ remainingFraction, tone }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const usedPercent = clamp(100 * (1 - remainingFraction), { min: 0, max: 100 })
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ width: `${usedPercent.toFixed(1)}%`, backgroundColor: colors[tone] }} />
    </View>
  )
}

const createStyles = ({ colors, space }) => ({
  track: { height: space(0.5), flexDirection: 'row', backgroundColor: colors.rule }
})
