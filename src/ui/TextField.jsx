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
      <View style={styles.row}>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          keyboardAppearance="dark"
          style={styles.input}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText tone="muted">{suffix}</AppText>}
      </View>
    </FieldFrame>
  )
}

const createStyles = ({ colors, space }) => ({
  frame: { gap: space(0.5) },
  row: { flexDirection: 'row', alignItems: 'center', gap: space(1) },
  input: { flex: 1, minWidth: 0, backgroundColor: colors.surface }
})
