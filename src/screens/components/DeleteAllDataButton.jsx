import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteAllData } from '../../store/app'
import { ActionButton, AppDialog, TextField } from '../../ui'

export function DeleteAllDataButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const [typedText, setTypedText] = useState('')
  const keyword = t('settings.deleteAll.keyword')

  function closeDialog() {
    setIsConfirming(false)
    setTypedText('')
  }

  return (
    <>
      <ActionButton
        kind="danger"
        icon="trash-can-outline"
        label={t('settings.deleteAll.action')}
        onPress={() => setIsConfirming(true)}
      />
      <AppDialog
        isVisible={isConfirming}
        isDestructive
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.confirm')}
        isConfirmDisabled={typedText.trim().toUpperCase() !== keyword}
        onConfirm={() => dispatch(deleteAllData())}
        onCancel={closeDialog}
      >
        <TextField
          label={t('settings.deleteAll.prompt', { keyword })}
          // Uncontrolled: a portal passes props on a render late, which makes the caret jump.
          defaultValue=""
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </AppDialog>
    </>
  )
}
