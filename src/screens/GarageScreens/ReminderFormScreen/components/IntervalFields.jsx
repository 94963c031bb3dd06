import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppText, Suggestions } from '../../../../ui'
import { FieldRow, FormNumberField } from '../../components/FormFields'

const SUGGESTED_PERIODS = [
  { labelKey: 'sixMonths', dayCount: 182 },
  { labelKey: 'oneYear', dayCount: 365 },
  { labelKey: 'twoYears', dayCount: 730 }
]

// The suggestions fill the field on the right.
const SUGGESTIONS_STYLE = { justifyContent: 'flex-end' }

/** The `intervalDistance` and `intervalDays` fields of the enclosing form. */
export function IntervalFields({ odoUnit }) {
  const { t } = useTranslation()
  const { setValue } = useFormContext()
  const periodOptions = SUGGESTED_PERIODS.map(({ labelKey, dayCount }) => ({
    value: String(dayCount),
    label: t(`garage.reminderForm.periods.${labelKey}`)
  }))

  return (
    <>
      <FieldRow>
        <FormNumberField
          name="intervalDistance"
          label={t('garage.reminderForm.intervalDistance')}
          suffix={t(`common.units.${odoUnit}`)}
        />
        <FormNumberField
          name="intervalDays"
          isInteger
          label={t('garage.reminderForm.intervalDays')}
          suffix={t('garage.reminderForm.daysUnit')}
        />
      </FieldRow>
      <Suggestions
        options={periodOptions}
        onSelect={daysText => setValue('intervalDays', daysText, { shouldDirty: true })}
        style={SUGGESTIONS_STYLE}
      />
      <AppText variant="caption" tone="muted">
        {t('garage.reminderForm.intervalHint')}
      </AppText>
    </>
  )
}
