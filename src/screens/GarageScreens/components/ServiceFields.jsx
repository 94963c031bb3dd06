import { useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { subtractDistances } from '../../../core/garage/distances'
import { parseOdometerText } from '../../../core/garage/formSchemas'
import { useStyles } from '../../../styles/useStyles'
import { AppText } from '../../../ui'
import { describeDistance } from '../garageText'
import { FieldRow, FormDateField, FormNumberField } from './FormFields'

/** The `lastOdometer` and `lastDate` fields of the enclosing form. */
export function ServiceFields({ vehicle, today }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { odometer, odoUnit } = vehicle
  const reading = parseOdometerText(useWatch({ name: 'lastOdometer' }), vehicle, odoUnit)
  const { dirtyFields } = useFormState()
  const raisesOdometer =
    dirtyFields.lastOdometer && reading !== null && subtractDistances(reading, odometer) > 0

  return (
    <View style={styles.fields}>
      <FieldRow>
        <FormNumberField
          name="lastOdometer"
          label={t('garage.odometer')}
          suffix={t(`common.units.${odoUnit}`)}
        />
        <FormDateField name="lastDate" label={t('garage.service.date')} maximumDate={today} />
      </FieldRow>
      {raisesOdometer && (
        <AppText variant="caption" tone="muted" aria-live="polite">
          {t('garage.service.raisesOdometer', { odometer: describeDistance(t, odometer, odoUnit) })}
        </AppText>
      )}
    </View>
  )
}

const createStyles = ({ space }) => ({ fields: { gap: space(0.5) } })
