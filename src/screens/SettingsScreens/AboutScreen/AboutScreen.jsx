import { useTranslation } from 'react-i18next'

import { AppText, ListRow, Readout, Section, useDevice } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'

export function AboutScreen({ navigation }) {
  const { t } = useTranslation()
  const { system, map } = useDevice()
  const topics = ['privacy', map.isAvailable ? 'maps' : 'noMaps', 'safety', 'credits']
  return (
    <ScreenLayout title={t('settings.about.title')}>
      <Readout label={t('settings.about.version')} value={system.appVersion} tone="accent" />
      {topics.map(topic => (
        <Section key={topic} title={t(`settings.about.${topic}.title`)}>
          <AppText>{t(`settings.about.${topic}.text`)}</AppText>
        </Section>
      ))}
      <ListRow
        icon="scale-balance"
        title={t('settings.licences.title')}
        onPress={() => navigation.navigate('Licences')}
      />
    </ScreenLayout>
  )
}
