import { useState } from 'react'
import { TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'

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

export function TextField({ label, error, hint, suffix, style, onBlur, ...inputProps }) {
  const { colors, getTint } = useTheme()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          selectionColor={getTint(colors.accent, 0.5)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            suffix && styles.beforeSuffix,
            isFocused && styles.focused,
            error && styles.invalid
          ]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <View style={styles.suffix}>
            <AppText tone="muted">{suffix}</AppText>
          </View>
        )}
      </View>
    </FieldFrame>
  )
}

const createStyles = ({ colors, fontFamilies, space, roundness, touchTarget }) => ({
  frame: { gap: space(0.5) },
  box: { justifyContent: 'center' },
  input: {
    width: '100%',
    minHeight: touchTarget,
    paddingHorizontal: space(1.5),
    fontFamily: fontFamilies.body,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: roundness
  },
  beforeSuffix: { paddingRight: space(6) },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  suffix: { position: 'absolute', right: space(1.5), pointerEvents: 'none' }
})
