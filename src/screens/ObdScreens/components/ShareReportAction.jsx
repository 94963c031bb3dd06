import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { shareScanReport } from '../../../store/obd'
import { IconAction } from '../../../ui'
import { useAsyncAction } from '../../hooks/useAsyncAction'

export function ShareReportAction({ scan }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [shareReport] = useAsyncAction(
    () => dispatch(shareScanReport(scan)),
    t('obd.report.failed')
  )
  return (
    <IconAction icon="share-variant-outline" label={t('obd.report.share')} onPress={shareReport} />
  )
}
