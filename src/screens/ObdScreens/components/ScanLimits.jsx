import { useTranslation } from 'react-i18next'

import { listScanLimits } from '../../../core/obd/presentation'
import { Section } from '../../../ui'
import { IconLine } from './IconLine'

export function ScanLimits({ result }) {
  const { t } = useTranslation()
  return (
    <Section title={t('obd.limits.title')}>
      {listScanLimits(t, result).map(limit => (
        <IconLine key={limit} variant="caption">
          {limit}
        </IconLine>
      ))}
    </Section>
  )
}
