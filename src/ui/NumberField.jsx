import { TextField } from './TextField'

/** A text field with a numeric keypad. Its value is the typed text, for `parseTypedNumber`. */
export function NumberField({ isInteger, ...fieldProps }) {
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // The numeric keypads of iOS have no return key, and this puts a Done button above them.
      enterKeyHint="done"
      {...fieldProps}
    />
  )
}
