import { endOfDay } from 'date-fns/endOfDay'
import { Platform } from 'react-native'
import DateTimePickerModal from 'react-native-modal-datetime-picker'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getCalendarDay, getLocalNoon } from '../../tools/calendarDay'

const MIN_SHEET_MARGIN = 10

/** The native pickers work with instants in the local time zone; the app uses calendar days. */
export function DatePicker({ isVisible, date, maximumDate, onConfirm, onCancel }) {
  const insets = useSafeAreaInsets()
  const platformProps = Platform.select({
    ios: {
      display: 'inline',
      isDarkModeEnabled: true,
      themeVariant: 'dark',
      // The library detects the home indicator from a list of screen sizes that lacks newer phones.
      modalStyleIOS: { marginBottom: Math.max(insets.bottom, MIN_SHEET_MARGIN) }
    },
    // A dialog that fails to open calls only `onError`, which would leave `isVisible` true.
    android: { onError: () => onCancel() }
  })

  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isVisible}
      date={getLocalNoon(date)}
      maximumDate={endOfDay(getLocalNoon(maximumDate))}
      onConfirm={pickedDate => onConfirm(getCalendarDay(pickedDate))}
      onCancel={onCancel}
      {...platformProps}
    />
  )
}
