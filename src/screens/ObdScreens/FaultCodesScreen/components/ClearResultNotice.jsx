import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { listErasableCodes } from '../../../../core/obd/history'
import { selectClearResult } from '../../../../store/obd'
import { Notice } from '../../../../ui'
import { ClearOutcomeNotice } from '../../components/ClearOutcomeNotice'

/** Reports the clear that led to `scan`, if one did. */
export function ClearResultNotice({ scan }) {
  const { t } = useTranslation()
  const clear = useSelector(selectClearResult)
  if (!clear) return null

  if (clear.outcome === 'notSent') {
    return (
      <Notice
        tone="warning"
        title={t('obd.clear.notSent.title')}
        message={t(`obd.clear.notSent.${clear.notSentReason}`)}
      />
    )
  }
  if (!clear.hasRescan)
    return <ClearOutcomeNotice clear={clear} note={t('obd.clear.codesAreEarlier')} />

  const remainingCodes = listErasableCodes(scan.result.codes)
  if (clear.outcome === 'cleared' && remainingCodes.length > 0) {
    return (
      <Notice
        tone="warning"
        title={t('obd.clear.returned.title')}
        message={t('obd.clear.returned.message', { codes: remainingCodes.join(', ') })}
      />
    )
  }
  return <ClearOutcomeNotice clear={clear} />
}
