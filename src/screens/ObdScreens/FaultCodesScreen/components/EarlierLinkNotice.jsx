import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsScanFromEarlierLink } from '../../../../store/obd'
import { Notice } from '../../../../ui'
import { useFormatters } from '../../../hooks/useFormatters'

/** After a new link, the adapter may be in a car that `scan` says nothing about. */
export function EarlierLinkNotice({ scan }) {
  const { t } = useTranslation()
  const { formatDateTime } = useFormatters()
  const isFromEarlierLink = useSelector(selectIsScanFromEarlierLink)
  if (!isFromEarlierLink) return null
  return (
    <Notice
      icon="history"
      title={t('obd.scan.earlierLink.title')}
      message={t('obd.scan.earlierLink.message', { time: formatDateTime(scan.scannedAt) })}
    />
  )
}
