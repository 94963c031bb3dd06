import { memo } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'

export const SEGMENT_COUNT = 20
const SEGMENT_INDEXES = Array.from({ length: SEGMENT_COUNT }, (_, index) => index)

/** A bar graph that is lit from `startIndex` up to, but not including, `endIndex`. */
export const SegmentBar = memo(function SegmentBar({ startIndex = 0, endIndex, isDimmed }) {
  const styles = useStyles(createStyles)
  const litStyle = isDimmed ? styles.dimmed : styles.lit
  return (
    <View style={styles.bar}>
      {SEGMENT_INDEXES.map(index => (
        <View
          key={index}
          style={[styles.segment, index >= startIndex && index < endIndex && litStyle]}
        />
      ))}
    </View>
  )
})

const createStyles = ({ colors, space }) => ({
  bar: { flexDirection: 'row', gap: space(0.25) },
  segment: { flex: 1, height: space(1), backgroundColor: colors.rule },
  lit: { backgroundColor: colors.accent },
  dimmed: { backgroundColor: colors.outline }
})
