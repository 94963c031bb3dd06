import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { AppText } from '../../../ui'
import { VERDICT_APPEARANCE } from '../appearance'

const LEVELS = ['nextService', 'soon', 'stopNow']

/** Shows where `urgency` lies among the three levels, or nothing if it is none of them. */
export function UrgencyScale({ urgency }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  if (!LEVELS.includes(urgency)) return null

  const { tone } = VERDICT_APPEARANCE[urgency]
  const label = t('obd.labelledValue', {
    label: t('obd.urgency.label'),
    value: t(`obd.urgency.${urgency}`)
  })
  return (
    <View accessible aria-label={label} style={styles.scale}>
      {LEVELS.map(level => (
        <View key={level} style={styles.level}>
          <View style={[styles.bar, level === urgency && { backgroundColor: colors[tone] }]} />
          <AppText
            variant="caption"
            tone={level === urgency ? tone : 'muted'}
            style={[styles.label, level === urgency && styles.activeLabel]}
          >
            {t(`obd.urgency.${level}`)}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, space, fontFamilies }) => ({
  scale: { flexDirection: 'row', gap: space(0.5), marginTop: space(0.5) },
  level: { flex: 1, alignItems: 'center', gap: space(0.5) },
  bar: { alignSelf: 'stretch', height: space(0.75), backgroundColor: colors.rule },
  label: { textAlign: 'center' },
  activeLabel: { fontFamily: fontFamilies.bodyStrong }
})
