import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteClip } from '../../../../store/dashcam'
import { AppDialog, IconAction } from '../../../../ui'
import { useAsyncAction } from '../../../hooks/useAsyncAction'

export function DeleteClipAction({ clip }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isConfirming, setIsConfirming] = useState(false)

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await dispatch(deleteClip(clip))
    setIsConfirming(false)
    navigation.popTo('Dashcam')
  }, t('dashcam.clip.deleteFailed'))

  return (
    <>
      <IconAction
        icon="trash-can-outline"
        label={t('dashcam.clip.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <AppDialog
        isVisible={isConfirming}
        isDestructive
        isBusy={isDeleting}
        title={t('dashcam.clip.confirmDelete.title')}
        message={t(`dashcam.clip.confirmDelete.${clip.locked ? 'lockedMessage' : 'message'}`)}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
