import { fireEvent, renderAsync, screen } from '@testing-library/react-native'
import { parse } from 'date-fns/parse'
import { I18nextProvider } from 'react-i18next'
import { PaperProvider } from 'react-native-paper'

import { DatePicker as DatePickerStandIn } from '../../../dev/standIns/views/DatePicker'
import { declareDatePickerContract } from '../../../test/device/contracts/datePicker'
import {
  describeOnEachPlatform,
  describeOnPlatform
} from '../../../test/device/contracts/platforms'
import { dateTimePickerControls } from '../../../test/device/fakes/dateTimePicker'
import { GLOW_COLORS } from '../../core/settings/settingsSchema'
import { i18n } from '../../i18n'
import { createTheme } from '../../styles/theme'
import { formatCalendarDay, getCalendarDay } from '../../tools/calendarDay'
import { DatePicker } from './DatePicker'

jest.mock(
  '@react-native-community/datetimepicker',
  () => require('../../../test/device/fakes/dateTimePicker').DateTimePickerFake
)

// The modal library runs unchanged. Jest resolves only its iOS file, so this selects as Metro does.
jest.mock('react-native-modal-datetime-picker', () => {
  const { Platform } = require('react-native')
  return function PlatformPickerModal(props) {
    const { DateTimePickerModal } = jest.requireActual(
      `react-native-modal-datetime-picker/src/DateTimePickerModal.${Platform.OS}`
    )
    return <DateTimePickerModal {...props} />
  }
})

// The modals' opening animations would otherwise outlast each test.
jest.useFakeTimers()

const renderAdapter = props => renderAsync(<DatePicker {...props} />)

describe('DatePicker stand-in', () => {
  const getDayButton = day => screen.getByLabelText(formatCalendarDay(day))

  declareDatePickerContract({
    renderPicker: props =>
      renderAsync(
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={createTheme(GLOW_COLORS.cyan)}>
            <DatePickerStandIn {...props} />
          </PaperProvider>
        </I18nextProvider>
      ),
    controls: {
      getSelectedDay() {
        const label = screen.queryByRole('button', { selected: true })?.props.accessibilityLabel
        return label ? getCalendarDay(parse(label, 'd MMM yyyy', 0)) : null
      },
      canPickDay: day => !getDayButton(day).props.accessibilityState.disabled,
      pickDay: day => fireEvent.press(getDayButton(day)),
      pressCancel: () => fireEvent.press(screen.getByLabelText('Cancel'))
    }
  })
})

describeOnEachPlatform('DatePicker adapter', () =>
  declareDatePickerContract({ renderPicker: renderAdapter, controls: dateTimePickerControls })
)

const VISIBLE_PROPS = {
  isVisible: true,
  date: '2026-09-10',
  maximumDate: '2026-09-20',
  onConfirm: () => {},
  onCancel: () => {}
}

describeOnPlatform('android', 'DatePicker adapter', () => {
  it('cancels if the dialog fails to open', async () => {
    const onCancel = jest.fn()
    await renderAdapter({ ...VISIBLE_PROPS, onCancel })
    dateTimePickerControls.getPickerProps().onError(new Error('E_NO_ACTIVITY'))
    expect(onCancel).toHaveBeenCalledTimes(1)
  })
})

describeOnPlatform('ios', 'DatePicker adapter', () => {
  it('shows a dark calendar in either system appearance', async () => {
    await renderAdapter(VISIBLE_PROPS)
    expect(dateTimePickerControls.getPickerProps()).toMatchObject({
      display: 'inline',
      themeVariant: 'dark'
    })
  })
})
