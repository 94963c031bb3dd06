import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { AppText, Section } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { DisplaySettings } from '../components/DisplaySettings'
import { GlowColorPicker } from '../components/GlowColorPicker'
import { HudPreview } from '../components/HudPreview'
import { SpeedSettings } from '../components/SpeedSettings'

// The width of the six colour swatches.
const PREVIEW_WIDTH = 280

/** The HUD's own settings, in landscape, above the running trip. */
export function HudSettingsScreen() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <ScreenLayout title={t('settings.hudTitle')} body="fixed">
      <View style={styles.columns}>
        <ScrollView style={styles.previewColumn}>
          <HudPreview width={PREVIEW_WIDTH} />
          <GlowColorPicker />
          <AppText variant="caption" tone="muted">
            {t('settings.tripContinues')}
          </AppText>
        </ScrollView>
        <ScrollView style={styles.settingsColumn} contentContainerStyle={styles.settings}>
          <SpeedSettings />
          <Section title={t('settings.sections.display')}>
            <DisplaySettings />
          </Section>
        </ScrollView>
      </View>
    </ScreenLayout>
  )
}

const createStyles = ({ space }) => ({
  columns: { flex: 1, flexDirection: 'row', paddingLeft: space(2) },
  previewColumn: { flexGrow: 0, flexShrink: 0, width: PREVIEW_WIDTH, paddingTop: space(1) },
  settingsColumn: { flex: 1 },
  settings: { gap: space(1), paddingHorizontal: space(2), paddingBottom: space(2) }
})
