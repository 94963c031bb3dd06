import { screen } from '@testing-library/react-native'

import { renderSampleVehicle } from '../../../../test/support/renderGarage'

/** Opens the form from a vehicle at 61,320 mi whose only reminder is for oil. */
async function openReminderForm(buttonName) {
  const app = await renderSampleVehicle('Weekend car')
  await app.pressButton(buttonName)
  return app
}

const getIntervalTexts = () =>
  ['Distance', 'Time'].map(label => screen.getByLabelText(label).props.value)

describe('a new reminder', () => {
  it('has the first type that the vehicle lacks', async () => {
    await openReminderForm('Add reminder')
    expect(screen.getByRole('radio', { name: 'Tires' })).toBeChecked()
  })

  it('starts from today and the current odometer', async () => {
    const { pressButton } = await openReminderForm('Add reminder')
    await pressButton('Save')
    expect(screen.getByText('Last: 61,320 mi · 15 Jun 2026')).toBeOnTheScreen()
  })

  it("takes the typical intervals of the chosen type, in the vehicle's unit", async () => {
    const { pressByRole } = await openReminderForm('Add reminder')
    await pressByRole('radio', 'Brakes')
    expect(getIntervalTexts()).toEqual(['20000', '730'])
  })

  it('keeps typed intervals when the type changes', async () => {
    const { pressByRole, typeText } = await openReminderForm('Add reminder')
    await typeText('Distance', '7,500')
    await pressByRole('radio', 'Brakes')
    expect(getIntervalTexts()).toEqual(['7,500', ''])
  })

  it('shows an error until it has an interval', async () => {
    const { pressButton, pressByRole } = await openReminderForm('Add reminder')

    await pressByRole('radio', 'Other')
    await pressButton('Save')
    expect(screen.getByText('Enter a distance, a time or both.')).toBeOnTheScreen()

    await pressButton('1 year')
    expect(screen.queryByText('Enter a distance, a time or both.')).toBeNull()
  })
})

describe('an existing reminder', () => {
  it('keeps its intervals when the type changes', async () => {
    const { pressByRole } = await openReminderForm('Oil change')
    await pressByRole('radio', 'Other')
    expect(getIntervalTexts()).toEqual(['6000', '365'])
  })

  it('shows its changes in the list', async () => {
    const { pressButton, typeText } = await openReminderForm('Oil change')

    await typeText('Name (optional)', 'Oil and filter')
    await typeText('Distance', '1220')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Oil and filter' })).toHaveTextContent(/Due now/)
  })

  it('shows a name that resembles a translation template as typed', async () => {
    const { pressButton, typeText } = await openReminderForm('Oil change')
    const name = '$t(common.save) {{title}} $& <b>'

    await typeText('Name (optional)', name)
    await pressButton('Save')

    expect(screen.getByLabelText(`Mark done: ${name}`)).toBeOnTheScreen()
  })

  it('is deleted after one confirmation, even with unsaved changes', async () => {
    const { pressButton, typeText } = await openReminderForm('Oil change')

    await typeText('Distance', '1')
    await pressButton('Delete reminder')
    await pressButton('Delete')

    expect(screen.getByRole('heading', { name: 'No service reminders yet' })).toBeOnTheScreen()
  })
})
