import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettings, updateSettings } from '../../../store/settings'
import { ListRow, Section, SwitchRow, useDevice } from '../../../ui'
import { DeleteAllDataButton } from '../../components/DeleteAllDataButton'
import { ScreenLayout } from '../../components/ScreenLayout'
import { DashcamSettings } from '../../DashcamScreens/components/DashcamSettings'
import { useContentWidth } from '../../hooks/useContentWidth'
import { DisplaySettings } from '../components/DisplaySettings'
import { GlowColorPicker } from '../components/GlowColorPicker'
import { HudPreview } from '../components/HudPreview'
import { SpeedSettings } from '../components/SpeedSettings'

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { map } = useDevice()
  const contentWidth = useContentWidth()
  const mapConsent = useSelector(state => selectSettings(state).mapConsent)

  return (
    <ScreenLayout title={t('common.tabs.settings')}>
      <Section title={t('settings.sections.display')}>
        <HudPreview width={contentWidth} />
        <GlowColorPicker />
        <DisplaySettings />
      </Section>
      <SpeedSettings />
      <Section title={t('common.tabs.dashcam')}>
        <DashcamSettings />
      </Section>
      <Section title={t('settings.sections.data')}>
        {map.isAvailable && (
          <SwitchRow
            title={t('settings.mapTiles.title')}
            subtitle={t('settings.mapTiles.help')}
            value={mapConsent === 'granted'}
            onChange={isOn =>
              dispatch(updateSettings({ mapConsent: isOn ? 'granted' : 'declined' }))
            }
          />
        )}
        <ListRow
          title={t('settings.about.title')}
          subtitle={t('settings.about.help')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <DeleteAllDataButton />
    </ScreenLayout>
  )
}
