import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { answerDataLossQuestion, selectUnsavedParts } from '../../../../store/obd'
import { AppDialog } from '../../../../ui'
import { IconLine } from '../../components/IconLine'

export function ClearConfirmationDialog(dialogProps) {
  const { t } = useTranslation()
  return (
    <AppDialog
      isDestructive
      title={t('obd.clear.confirm.title')}
      message={t('obd.clear.confirm.message')}
      confirmLabel={t('obd.clear.confirm.action')}
      {...dialogProps}
    >
      <IconLine icon="key-variant" variant="caption">
        {t('obd.clear.confirm.ignition')}
      </IconLine>
      <IconLine icon="content-save-outline" variant="caption">
        {t('obd.clear.confirm.saved')}
      </IconLine>
      <IconLine icon="wrench-outline" variant="caption">
        {t('obd.clear.confirm.notRepair')}
      </IconLine>
    </AppDialog>
  )
}

export function DataLossDialog() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const unsavedParts = useSelector(selectUnsavedParts)
  if (!unsavedParts) return null
  return (
    <AppDialog
      isVisible
      isDestructive
      title={t('obd.clear.dataLoss.title')}
      message={t('obd.clear.dataLoss.message')}
      cancelLabel={t('obd.clear.dataLoss.keep')}
      confirmLabel={t('obd.clear.dataLoss.action')}
      onConfirm={() => dispatch(answerDataLossQuestion(true))}
      onCancel={() => dispatch(answerDataLossQuestion(false))}
    >
      {unsavedParts.map(part => (
        <IconLine key={part}>{t(`obd.clear.dataLoss.${part}`)}</IconLine>
      ))}
    </AppDialog>
  )
}
