import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

/** Buttons that fill the field above them. Each of `options` is `{ value, label }`. */
export function Suggestions({ options, onSelect, style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.row, style]}>
      {options.map(({ value, label }) => (
        <Touchable key={value} onPress={() => onSelect(value)} style={styles.target}>
          <View style={styles.chip}>
            <AppText variant="caption">{label}</AppText>
          </View>
        </Touchable>
      ))}
    </View>
  )
}

const createStyles = ({ colors, space, roundness, touchTarget }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(1) },
  target: { minWidth: touchTarget, minHeight: touchTarget, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: space(1.5),
    paddingVertical: space(0.75),
    backgroundColor: colors.raised,
    borderRadius: roundness
  }
})
