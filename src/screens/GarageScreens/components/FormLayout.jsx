import { useState } from 'react'
import { FormProvider, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { ActionButton, AppDialog } from '../../../ui'
import { DeleteAction } from '../../components/DeleteAction'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDiscardGuard } from '../hooks/useDiscardGuard'

/**
 * The screen around `form`, a result of `useForm`. Save validates, awaits `onSave(values)` and goes
 * back. If `getConfirmation(values)` returns `{ title, message, confirmLabel }`, that is asked first.
 * `deletion` holds the props of an optional DeleteAction.
 */
export function FormLayout({ title, form, getConfirmation, onSave, deletion, children }) {
  const { t } = useTranslation()
  const { isDirty } = useFormState({ control: form.control })
  const { closeScreen, discardDialogProps } = useDiscardGuard(isDirty)
  const [pendingSave, setPendingSave] = useState(null)

  const [saveAndClose, isSaving] = useAsyncAction(async values => {
    setPendingSave(null)
    await onSave(values)
    closeScreen()
  })

  const submitForm = form.handleSubmit(async values => {
    Keyboard.dismiss()
    const confirmation = getConfirmation?.(values)
    if (confirmation) setPendingSave({ confirmation, values })
    else await saveAndClose(values)
  })

  async function deleteAndClose() {
    await deletion.onDelete()
    closeScreen()
  }

  return (
    <FormProvider {...form}>
      <ScreenLayout
        title={title}
        body="form"
        actions={deletion && <DeleteAction {...deletion} onDelete={deleteAndClose} />}
        footer={<ActionButton label={t('common.save')} isBusy={isSaving} onPress={submitForm} />}
      >
        {children}
      </ScreenLayout>
      <AppDialog
        isVisible={pendingSave !== null}
        {...pendingSave?.confirmation}
        onConfirm={() => saveAndClose(pendingSave.values)}
        onCancel={() => setPendingSave(null)}
      />
      <AppDialog {...discardDialogProps} />
    </FormProvider>
  )
}
