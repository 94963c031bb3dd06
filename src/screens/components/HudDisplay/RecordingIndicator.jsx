import { memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Icon } from '../../../ui'
import { HudScaleContext, HudText } from './HudText'

/** Steady, since a blinking one would redraw the display all the time. */
export const RecordingIndicator = memo(function RecordingIndicator() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const scale = useContext(HudScaleContext)
  return (
    <View accessible aria-label={t('hud.dashcamRecording')} style={styles.row}>
      <Icon name="record" size={28 * scale} tone="danger" />
      <HudText size={20} color={colors.danger} style={{ marginTop: 2 * scale }}>
        {t('hud.controls.record')}
      </HudText>
    </View>
  )
})

const styles = { row: { flexDirection: 'row', alignItems: 'center' } }
