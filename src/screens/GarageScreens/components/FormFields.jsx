import { Children } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { FIELD_LIMITS } from '../../../core/garage/fieldSchemas'
import { useStyles } from '../../../styles/useStyles'
import { DateField, FieldFrame, NumberField, SegmentedControl, TextField } from '../../../ui'

const MIN_COLUMN_WIDTH = 150

/** Returns the field `name` of the enclosing form, with its translated `error`. */
function useFormField(name, errorValues) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ name })
  const errorKey = fieldState.error?.message
  const error = errorKey && t(`garage.errors.${errorKey}`, { ...FIELD_LIMITS, ...errorValues })
  return { ...field, error }
}

function useInputProps(name, errorValues) {
  const { ref, value, error, onChange, onBlur } = useFormField(name, errorValues)
  return { ref, value, error, onBlur, onChangeText: onChange }
}

/** The return key moves the focus to the field `nextName`, if given. */
export function FormTextField({ name, nextName, ...fieldProps }) {
  const { setFocus } = useFormContext()
  const inputProps = useInputProps(name)
  const returnKeyProps = nextName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) }
    : { enterKeyHint: 'done' }
  return <TextField autoCorrect={false} {...inputProps} {...returnKeyProps} {...fieldProps} />
}

/** `errorValues` fill the placeholders of error messages that FIELD_LIMITS does not. */
export function FormNumberField({ name, errorValues, ...fieldProps }) {
  const inputProps = useInputProps(name, errorValues)
  return <NumberField {...inputProps} {...fieldProps} />
}

export function FormDateField({ name, ...fieldProps }) {
  const { value, error, onChange } = useFormField(name)
  return <DateField value={value} error={error} onChange={onChange} {...fieldProps} />
}

/** Calls `onChange(newValue, previousValue)` after the user picks another of `values`. */
export function FormChoiceField({ name, label, hint, values, getLabel, onChange }) {
  const field = useFormField(name)
  const options = values.map(value => ({ value, label: getLabel(value) }))

  function selectValue(value) {
    if (value === field.value) return
    field.onChange(value)
    onChange(value, field.value)
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={selectValue}
      />
    </FieldFrame>
  )
}

/** Puts fields side by side, or one under the other where the text is too large for that. */
export function FieldRow({ children }) {
  const styles = useStyles(createStyles)
  const { fontScale } = useWindowDimensions()
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale }
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={columnStyle}>{field}</View>
      ))}
    </View>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(1.5), rowGap: space(2) }
})
