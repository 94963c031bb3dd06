import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'
import { IconAction } from './IconAction'
import { ListRow } from './ListRow'

/** Calls `onStep` with -1 or 1. A button is disabled where `value` has reached `range`. */
export function StepperRow({ value, valueText, range, onStep, ...rowProps }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const label = rowProps.title.toLowerCase()
  return (
    <ListRow
      trailing={
        <View style={styles.stepper}>
          <IconAction
            isRepeatable
            icon="minus"
            label={t('common.decrease', { label })}
            disabled={value <= range.min}
            onPress={() => onStep(-1)}
          />
          <AppText variant="figure" tone="accent" aria-live="polite" style={styles.value}>
            {valueText}
          </AppText>
          <IconAction
            isRepeatable
            icon="plus"
            label={t('common.increase', { label })}
            disabled={value >= range.max}
            onPress={() => onStep(1)}
          />
        </View>
      }
      {...rowProps}
    />
  )
}

const createStyles = ({ colors, space, roundness }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: roundness
  },
  value: { minWidth: space(8), textAlign: 'center' }
})
