import { useTranslation } from 'react-i18next'

import { formatModuleNames } from '../../../core/obd/presentation'
import { ListRow, Section } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { CodeExplanation } from '../components/CodeExplanation'
import { FreezeFrameRow } from '../components/FreezeFrameRow'

const STATUS_ICONS = { stored: 'engine-outline', pending: 'timer-sand', permanent: 'lock-outline' }

export function CodeDetailScreen({ route }) {
  const { t } = useTranslation()
  const { finding, result } = route.params
  const frames = result.freezeFrames.filter(frame => frame.code === finding.code)

  return (
    <ScreenLayout title={t('obd.code.title')}>
      {finding.explanation && <CodeExplanation explanation={finding.explanation} />}
      <Section title={t('obd.code.inThisScan')}>
        {finding.statuses.map(status => (
          <ListRow
            key={status}
            hasRule
            icon={STATUS_ICONS[status]}
            title={t(`obd.statuses.${status}.title`)}
            subtitle={t(`obd.statuses.${status}.message`)}
          />
        ))}
        {frames.length > 0 && <FreezeFrameRow result={result} frames={frames} />}
        <ListRow
          icon="chip"
          title={t('obd.code.reportedBy')}
          subtitle={formatModuleNames(t, finding.moduleIds)}
        />
      </Section>
    </ScreenLayout>
  )
}
