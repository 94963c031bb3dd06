import { addMonths } from 'date-fns/addMonths'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { getISODay } from 'date-fns/getISODay'
import { startOfMonth } from 'date-fns/startOfMonth'
import { useState } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../../src/styles/useStyles'
import { formatCalendarDay, getCalendarDay, getLocalNoon } from '../../../src/tools/calendarDay'
import { AppDialog, AppText, IconAction, Touchable } from '../../../src/ui'

// A seventh, rounded down so that seven columns always fit in a row.
const COLUMN_WIDTH_PERCENT = 14.28

function MonthCalendar({ date, maximumDate, onConfirm }) {
  const styles = useStyles(createStyles)
  const [month, setMonth] = useState(startOfMonth(getLocalNoon(date)))
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(getCalendarDay)
  const shiftMonth = monthCount => setMonth(addMonths(month, monthCount))

  return (
    <View>
      <View style={styles.header}>
        <IconAction icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
        <AppText variant="strong">{format(month, 'MMMM yyyy')}</AppText>
        <IconAction icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${(getISODay(month) - 1) * COLUMN_WIDTH_PERCENT}%` }} />
        {days.map((day, index) => (
          <Touchable
            key={day}
            aria-label={formatCalendarDay(day)}
            aria-selected={day === date}
            disabled={day > maximumDate}
            onPress={() => onConfirm(day)}
            style={[styles.day, day === date && styles.selectedDay]}
          >
            <AppText tone={day === date ? 'accent' : 'text'}>{index + 1}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

/** A month calendar in a dialog. Pressing a day confirms it. */
export function DatePicker({ isVisible, onCancel, ...calendarProps }) {
  return (
    <AppDialog isVisible={isVisible} title="Choose a date" onCancel={onCancel}>
      <MonthCalendar {...calendarProps} />
    </AppDialog>
  )
}

const createStyles = ({ colors, roundness, touchTarget }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    height: 6 * touchTarget
  },
  day: {
    width: `${COLUMN_WIDTH_PERCENT}%`,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: roundness
  },
  selectedDay: { backgroundColor: colors.accentTint }
})
