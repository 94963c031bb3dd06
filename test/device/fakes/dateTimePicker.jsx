import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform, View } from 'react-native'

import { getCalendarDay } from '../../../src/tools/calendarDay'

const TEST_ID = 'nativeDatePicker'

/** Replaces the default export of @react-native-community/datetimepicker. */
export function DateTimePickerFake(pickerProps) {
  return <View testID={TEST_ID} pickerProps={pickerProps} />
}

const getPickerProps = () => screen.queryByTestId(TEST_ID)?.props.pickerProps

/** Both systems keep the time of day of `value`, and clamp the result to `maximumDate`. */
function getPickedDate(day, { value, maximumDate }) {
  const [year, month, dayOfMonth] = day.split('-').map(Number)
  const date = new Date(year, month - 1, dayOfMonth, value.getHours(), value.getMinutes())
  return date > maximumDate ? maximumDate : date
}

/** Android's dialog has its own buttons. On iOS they belong to the modal around the picker. */
export const dateTimePickerControls = {
  getPickerProps,

  getSelectedDay: () => (getPickerProps() ? getCalendarDay(getPickerProps().value) : null),

  canPickDay: day => getCalendarDay(getPickedDate(day, getPickerProps())) === day,

  pickDay(day) {
    const pickerProps = getPickerProps()
    act(() => pickerProps.onChange({ type: 'set' }, getPickedDate(day, pickerProps)))
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Confirm' }))
  },

  pressCancel() {
    const { onChange, value } = getPickerProps()
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))
    else act(() => onChange({ type: 'dismissed' }, value))
  }
}
