import { useTranslation } from 'react-i18next'

import { countUnfinishedMonitors, formatReadinessSummary } from '../../../core/obd/presentation'
import { AppText, ListRow, Panel, Section, StatusTag } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'

export function ReadinessScreen({ route }) {
  const { t } = useTranslation()
  const { readiness } = route.params
  const unfinishedFirst = [...readiness.monitors].sort(
    (first, second) => Number(first.isComplete) - Number(second.isComplete)
  )

  return (
    <ScreenLayout title={t('obd.readiness.title')}>
      <Panel>
        <AppText variant="title">{formatReadinessSummary(t, readiness)}</AppText>
        <AppText variant="caption" tone="muted">
          {t('obd.readiness.explanation')}
        </AppText>
        {countUnfinishedMonitors(readiness) > 0 && (
          <AppText variant="caption">{t('obd.readiness.advice')}</AppText>
        )}
      </Panel>
      <Section title={t(`obd.readiness.engineTypes.${readiness.engineType}`)}>
        {unfinishedFirst.map(({ key, isComplete }) => (
          <ListRow
            key={key}
            accessible
            hasRule
            title={t(`obd.monitors.${key}.title`)}
            subtitle={t(`obd.monitors.${key}.message`)}
            trailing={
              isComplete ? (
                <StatusTag label={t('obd.readiness.done')} icon="check" tone="accent" />
              ) : (
                <StatusTag label={t('obd.readiness.notRun')} icon="timer-sand" tone="warning" />
              )
            }
          />
        ))}
      </Section>
    </ScreenLayout>
  )
}
