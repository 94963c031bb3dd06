import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { suggestMakes } from '../../../core/garage/vehicles'
import { formatDefinitionSet } from '../../../core/obd/presentation'
import { AppDialog, Suggestions, TextField } from '../../../ui'

const MAX_MAKE_LENGTH = 40

/** Asks for the make of a car that is not in the garage. It may be left empty. */
export function MakeDialog({ initialMake, onConfirm, onCancel }) {
  const { t } = useTranslation()
  const [make, setMake] = useState(initialMake)
  return (
    <AppDialog
      isVisible
      title={t('obd.vehicle.other')}
      cancelLabel={t('common.back')}
      confirmLabel={t('obd.vehicle.useMake')}
      onConfirm={() => onConfirm(make)}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_MAKE_LENGTH}
        label={t('obd.vehicle.make')}
        hint={formatDefinitionSet(t, make)}
        // Uncontrolled: a portal passes props on a render late, which makes the caret jump.
        defaultValue={initialMake}
        onChangeText={setMake}
        onSubmitEditing={() => onConfirm(make)}
      />
      <Suggestions
        options={suggestMakes(make).map(name => ({ value: name, label: name }))}
        onSelect={onConfirm}
      />
    </AppDialog>
  )
}
