import { screen, within } from '@testing-library/react-native'

import { renderSampleVehicle } from '../../../../test/support/renderGarage'
import { describeInTimeZone, setTimeZone } from '../../../../test/support/timeZones'

const HOUR_MS = 3600000

const getReminderRow = title => screen.getAllByRole('button', { name: title }).at(-1)

it('lists the reminders worst first, each with its reason', async () => {
  await renderSampleVehicle()

  const reasons = screen
    .getAllByHintText('Edit reminder')
    .map(row => within(row).getByText(/^(Overdue by|Due in|Due today)/).props.children)
  expect(reasons).toEqual([
    'Overdue by 500\u00a0km',
    'Due today',
    'Due in 12\u00a0days',
    'Due in 6,250\u00a0km'
  ])
})

it('makes another vehicle active', async () => {
  const { pressButton } = await renderSampleVehicle('Weekend car')

  await pressButton('Make active')
  await pressButton('Back')

  expect(screen.getByRole('button', { name: 'Active' })).toHaveTextContent(/Weekend car/)
})

it('returns to the list without the vehicle once its deletion is confirmed', async () => {
  const { pressButton } = await renderSampleVehicle()

  await pressButton('Delete vehicle')
  await pressButton('Delete')

  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen()
  expect(screen.queryByText('Family car')).toBeNull()
})

it('keeps the vehicle if its deletion is cancelled', async () => {
  const { pressButton } = await renderSampleVehicle()

  await pressButton('Delete vehicle')
  await pressButton('Cancel')

  expect(screen.getByRole('heading', { name: 'Family car' })).toBeOnTheScreen()
})

describeInTimeZone('Europe/London', 'a reminder that is due today', () => {
  it('becomes overdue exactly at midnight', async () => {
    const { advanceClock } = await renderSampleVehicle()

    await advanceClock(HOUR_MS - 1)
    expect(getReminderRow('Brakes')).toHaveTextContent(/Due today/)
    await advanceClock(1)
    expect(getReminderRow('Brakes')).toHaveTextContent(/Overdue by 1 day/)
  })

  it('is overdue on returning to an app that was suspended for days', async () => {
    const { device, runAndSettle } = await renderSampleVehicle()
    const { appState, clock } = device

    await runAndSettle(() => appState.controls.setForeground(false))
    clock.controls.setWallTime(clock.getWallTimeMs() + 72 * HOUR_MS)
    await runAndSettle(() => appState.controls.setForeground(true))

    expect(getReminderRow('Brakes')).toHaveTextContent(/Overdue by 3 days/)
  })

  it('is overdue within a minute of entering a time zone that is past midnight', async () => {
    const { advanceClock } = await renderSampleVehicle()

    setTimeZone('Europe/Helsinki')
    await advanceClock(60000)

    expect(getReminderRow('Brakes')).toHaveTextContent(/Overdue by 1 day/)
  })

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'keeps its due date after a relaunch in %s',
    async timeZone => {
      const { relaunchApp } = await renderSampleVehicle()

      setTimeZone(timeZone)
      const { openTab, pressButton } = await relaunchApp()
      await openTab('Garage')
      await pressButton('Family car')

      expect(screen.getByText('Next: 91,000 km · 15 Jun 2026')).toBeOnTheScreen()
    }
  )
})
