import { useState } from 'react'
import { Keyboard } from 'react-native'

import { useStyles } from '../styles/useStyles'
import { formatCalendarDay } from '../tools/calendarDay'
import { AppText } from './AppText'
import { useDevice } from './DeviceContext'
import { Icon } from './Icon'
import { FieldFrame } from './TextField'
import { Touchable } from './Touchable'

/** Opens the phone's date picker. `value` and `maximumDate` are `yyyy-MM-dd` strings. */
export function DateField({ label, value, maximumDate, onChange, ...frameProps }) {
  const styles = useStyles(createStyles)
  const { DatePicker } = useDevice().views
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const dateText = formatCalendarDay(value)

  function openPicker() {
    Keyboard.dismiss()
    setIsPickerVisible(true)
  }

  function confirmDate(date) {
    setIsPickerVisible(false)
    onChange(date)
  }

  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable aria-label={`${label}: ${dateText}`} onPress={openPicker} style={styles.field}>
        <AppText style={styles.text}>{dateText}</AppText>
        <Icon name="calendar-blank-outline" size={20} tone="muted" />
      </Touchable>
      <DatePicker
        isVisible={isPickerVisible}
        date={value}
        maximumDate={maximumDate}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  )
}

const createStyles = ({ colors, space, roundness, touchTarget }) => ({
  field: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space(1.5),
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: roundness
  },
  text: { flex: 1 }
})
