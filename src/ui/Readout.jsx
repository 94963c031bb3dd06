import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'

/** A large `value` with its small `unit` beside it. */
export function Quantity({ value, unit, tone, variant = 'readout' }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.figure}>
      <AppText variant={variant} tone={tone}>
        {value}
      </AppText>
      {Boolean(unit) && (
        <AppText variant="caption" tone="muted">
          {unit}
        </AppText>
      )}
    </View>
  )
}

/** A labelled figure, which a screen reader announces as "label: value unit". */
export function Readout({ label, value, unit, style, ...textProps }) {
  const styles = useStyles(createStyles)
  const spokenValue = unit ? `${value} ${unit}` : value
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={[styles.readout, style]}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <Quantity value={value} unit={unit} {...textProps} />
    </View>
  )
}

const createStyles = ({ space }) => ({
  // Side by side, the figures stay level when only one label wraps.
  readout: { justifyContent: 'space-between', gap: space(0.25) },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space(0.5) }
})
