import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { Icon } from './Icon'

const DEFAULT_ICONS = {
  muted: 'information-outline',
  accent: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-octagon-outline'
}

/** An inline banner. `tone` is muted, accent, warning or danger. */
export function Notice({ tone = 'muted', icon, title, message, actionLabel, onAction, children }) {
  const { colors, getTint } = useTheme()
  const styles = useStyles(createStyles)
  const toneStyle = {
    backgroundColor: getTint(colors[tone], 0.09),
    borderColor: getTint(colors[tone], 0.4)
  }
  return (
    <View aria-live="polite" style={[styles.notice, toneStyle]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={22} tone={tone} />
      <View style={styles.content}>
        {title && <AppText variant="strong">{title}</AppText>}
        {message && <AppText variant="caption">{message}</AppText>}
        {children}
        {actionLabel && (
          <ActionButton
            kind="secondary"
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  )
}

const createStyles = ({ space, roundness }) => ({
  notice: {
    flexDirection: 'row',
    gap: space(1.5),
    padding: space(1.5),
    borderWidth: 1,
    borderRadius: roundness
  },
  content: { flex: 1, gap: space(0.5), justifyContent: 'center' },
  action: { alignSelf: 'flex-start', marginTop: space(0.5) }
})
