import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { retryScanWrites, selectHasScanWriteFailed } from '../../../store/obd'
import { Notice } from '../../../ui'
import { useAsyncAction } from '../../hooks/useAsyncAction'

export function WriteFailureNotice() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const hasWriteFailed = useSelector(selectHasScanWriteFailed)
  const [retryWrites] = useAsyncAction(() => dispatch(retryScanWrites()))
  if (!hasWriteFailed) return null
  return (
    <Notice
      tone="warning"
      title={t('obd.scan.notSaved.title')}
      message={t('obd.scan.notSaved.message')}
      actionLabel={t('obd.scan.notSaved.action')}
      onAction={retryWrites}
    />
  )
}
