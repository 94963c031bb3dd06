import { memo } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'

export const TICK_COUNT = 41
export const DIAL_DIAMETER = 140

const SWEEP_DEG = 260
const TICKS_PER_MAJOR_TICK = 5
const TICK_WIDTH = 3

const TICK_STYLES = Array.from({ length: TICK_COUNT }, (_, index) => {
  const height = index % TICKS_PER_MAJOR_TICK === 0 ? 16 : 10
  const angleDeg = SWEEP_DEG * (index / (TICK_COUNT - 1) - 0.5)
  return {
    position: 'absolute',
    left: (DIAL_DIAMETER - TICK_WIDTH) / 2,
    top: (DIAL_DIAMETER - height) / 2,
    width: TICK_WIDTH,
    height,
    transform: [{ rotate: `${angleDeg}deg` }, { translateY: (height - DIAL_DIAMETER) / 2 }]
  }
})

/** A ring of ticks, lit as a SegmentBar is, for a parent that is DIAL_DIAMETER wide. */
export const DialScale = memo(function DialScale({ startIndex, endIndex, isDimmed }) {
  const styles = useStyles(createStyles)
  const litStyle = isDimmed ? styles.dimmed : styles.lit
  return TICK_STYLES.map((tickStyle, index) => (
    <View
      key={index}
      style={[tickStyle, index >= startIndex && index < endIndex ? litStyle : styles.unlit]}
    />
  ))
})

const createStyles = ({ colors }) => ({
  unlit: { backgroundColor: colors.rule },
  lit: { backgroundColor: colors.accent },
  dimmed: { backgroundColor: colors.outline }
})
