import { memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Icon } from '../../../ui'
import { HudScaleContext, HudText } from './HudText'

/** The one most important message, above the speed. */
export const StatusLine = memo(function StatusLine({ signal, isOverLimit, warning }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const scale = useContext(HudScaleContext)

  function getStatus() {
    if (isOverLimit) return { icon: 'alert', text: t('hud.overLimit'), color: colors.speedAlert }
    if (signal === 'lost') {
      return { icon: 'crosshairs-off', text: t('hud.signalLost'), color: colors.warning }
    }
    if (signal === 'waiting') {
      return { icon: 'crosshairs-gps', text: t('hud.waiting'), color: colors.accent }
    }
    return warning ? { icon: 'alert-circle', text: warning, color: colors.warning } : null
  }

  const status = getStatus()
  return (
    <View aria-live="polite" style={[styles.line, { height: 52 * scale, gap: 8 * scale }]}>
      {status && <Icon name={status.icon} size={26 * scale} color={status.color} />}
      {status && (
        <HudText size={23} color={status.color} style={[styles.text, { marginTop: 3 * scale }]}>
          {status.text}
        </HudText>
      )}
    </View>
  )
})

const styles = {
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 }
}
