import { ActivityIndicator } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

const CONTENT_TONES = { primary: 'background', secondary: 'text', danger: 'danger', text: 'accent' }

/** `kind` is primary (one a screen), secondary, danger or text. */
export function ActionButton({ label, icon, kind = 'primary', isBusy, disabled, style, ...props }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const tone = CONTENT_TONES[kind]
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const createStyles = ({ colors, space, roundness, touchTarget }) => ({
  button: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    paddingHorizontal: space(2),
    paddingVertical: space(1),
    borderRadius: roundness
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger },
  text: { paddingHorizontal: space(1) }
})
