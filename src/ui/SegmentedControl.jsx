import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'
import { Touchable } from './Touchable'

/** Picks one of `options`, each `{ value, label }`. The options wrap when they do not fit. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles)
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText variant="strong" tone={isSelected ? 'accent' : 'muted'}>
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, space, roundness, touchTarget }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space(0.5) },
  option: {
    flexGrow: 1,
    flexBasis: '31%',
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space(1.5),
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent }
})
