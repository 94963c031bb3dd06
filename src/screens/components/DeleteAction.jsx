import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppDialog, IconAction } from '../../ui'
import { useAsyncAction } from '../hooks/useAsyncAction'

/** A header button that calls the async `onDelete` once the user has confirmed. */
export function DeleteAction({ label, title, message, failureText, onDelete }) {
  const { t } = useTranslation()
  const [isDialogVisible, setIsDialogVisible] = useState(false)
  const [runDelete, isDeleting] = useAsyncAction(onDelete, failureText)
  return (
    <>
      <IconAction icon="trash-can-outline" label={label} onPress={() => setIsDialogVisible(true)} />
      <AppDialog
        isVisible={isDialogVisible}
        title={title}
        message={message}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={isDeleting}
        onConfirm={runDelete}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  )
}
