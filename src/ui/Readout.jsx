import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'

/** A labelled figure, which a screen reader announces as "label: value unit". */
export function Readout({ label, value, unit, tone = 'text', variant = 'readout', style }) {
  const styles = useStyles(createStyles)
  const spokenValue = unit ? `${value} ${unit}` : value
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`} style={[styles.readout, style]}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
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
    </View>
  )
}

const createStyles = ({ space }) => ({
  readout: { gap: space(0.25) },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space(0.5) }
})
