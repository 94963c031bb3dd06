import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { shareScanReport } from '../../../store/obd'
import { IconAction } from '../../../ui'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import { useReadingFormatters } from '../hooks/useReadingFormatters'

export function ShareReportAction({ scan }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formatters = { ...useFormatters(), ...useReadingFormatters() }
  const [shareReport] = useAsyncAction(
    () => dispatch(shareScanReport(scan, formatters)),
    t('obd.report.failed')
  )
  return (
    <IconAction icon="share-variant-outline" label={t('obd.report.share')} onPress={shareReport} />
  )
}
