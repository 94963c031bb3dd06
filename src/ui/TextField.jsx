import { View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'
import { AppText } from './AppText'

/** The label above a form control, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }) {
  const styles = useStyles(createStyles)
  const message = error ?? hint
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      {children}
      {Boolean(message) && (
        <AppText variant="caption" tone={error ? 'danger' : 'muted'} aria-live="polite">
          {message}
        </AppText>
      )}
    </View>
  )
}

export function TextField({ label, error, hint, suffix, style, ...inputProps }) {
  const styles = useStyles(createStyles)
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View style={styles.box}>
        <TextInput
          dense
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint}
          error={Boolean(error)}
          keyboardAppearance="dark"
          style={styles.input}
          contentStyle={suffix && styles.textBeforeSuffix}
          {...inputProps}
        />
        {/* Paper's TextInput.Affix is invisible while the field is empty. */}
        {Boolean(suffix) && (
          <View style={styles.suffix}>
            <AppText tone="muted">{suffix}</AppText>
          </View>
        )}
      </View>
    </FieldFrame>
  )
}

const createStyles = ({ colors, space, touchTarget }) => ({
  frame: { gap: space(0.5) },
  box: { justifyContent: 'center' },
  input: { height: touchTarget, backgroundColor: colors.surface },
  textBeforeSuffix: { paddingRight: space(6) },
  suffix: { position: 'absolute', right: space(1.5), pointerEvents: 'none' }
})
