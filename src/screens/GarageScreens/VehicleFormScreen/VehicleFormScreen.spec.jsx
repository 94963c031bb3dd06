import { fireEvent, screen } from '@testing-library/react-native'

import { renderSampleGarage, renderSampleVehicle } from '../../../../test/support/renderGarage'

async function openNewVehicleForm(deviceOptions) {
  const app = await renderSampleGarage(deviceOptions)
  await app.openTab('Garage')
  await app.pressButton('Add vehicle')
  return app
}

async function openFilledForm() {
  const app = await openNewVehicleForm()
  await app.typeText('Name', 'Van')
  await app.typeText('Odometer', '30 500')
  return app
}

async function openEditForm() {
  const app = await renderSampleVehicle()
  await app.pressButton('Edit vehicle')
  return app
}

describe('a new vehicle', () => {
  it.each([
    ['DE', 'Kilometres'],
    ['US', 'Miles']
  ])('takes the unit of the settings in region %s: %s', async (regionCode, unitName) => {
    await openNewVehicleForm({ regionCode })
    expect(screen.getByRole('radio', { name: unitName })).toBeChecked()
  })

  it('keeps the typed odometer when the unit changes', async () => {
    const { pressByRole } = await openFilledForm()
    await pressByRole('radio', 'Miles')
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('30 500')
  })

  it('fills the make from a suggestion', async () => {
    const { typeText, pressButton } = await openNewVehicleForm()
    await typeText('Make', 'vw')
    await pressButton('Volkswagen')
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Volkswagen')
  })

  it('is saved once for a double tap', async () => {
    const { runAndSettle } = await openFilledForm()
    const saveButton = screen.getByRole('button', { name: 'Save' })

    await runAndSettle(() => {
      fireEvent.press(saveButton)
      fireEvent.press(saveButton)
    })

    expect(screen.getAllByText('Van')).toHaveLength(1)
  })
})

describe('errors', () => {
  it('shows those of all fields at once', async () => {
    const { typeText, pressButton } = await openNewVehicleForm()

    await typeText('Year', '1949')
    await pressButton('Save')

    expect(screen.getByText('Enter a name, a make or a model.')).toBeOnTheScreen()
    expect(screen.getByText('Enter a year from 1950 to 2027.')).toBeOnTheScreen()
    expect(screen.getByText('Enter the odometer reading.')).toBeOnTheScreen()
  })

  it('clears that of the name once a make is typed', async () => {
    const { typeText, pressButton } = await openNewVehicleForm()
    await pressButton('Save')
    await typeText('Make', 'Ford')
    expect(screen.queryByText('Enter a name, a make or a model.')).toBeNull()
  })

  it('keeps an ambiguous reading as typed, with the reason', async () => {
    const { typeText, pressButton } = await openFilledForm()

    await typeText('Odometer', '30,50')
    await pressButton('Save')

    expect(screen.getByHintText(/more than one way/)).toHaveDisplayValue('30,50')
  })

  it('reports a failed save, and saves the same values on a retry', async () => {
    const { device, pressButton } = await openFilledForm()

    device.controls.setDiskFull(true)
    await pressButton('Save')
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()

    device.controls.setDiskFull(false)
    await pressButton('Save')
    expect(screen.getByRole('button', { name: 'Van' })).toHaveTextContent(/30,500 km/)
  })
})

describe('going back', () => {
  it('leaves an unchanged form without a question', async () => {
    const { pressButton } = await openEditForm()
    await pressButton('Back')
    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull()
  })

  it('keeps the typed text on Keep editing', async () => {
    const { pressButton } = await openFilledForm()
    await pressButton('Back')
    await pressButton('Keep editing')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Van')
  })

  it('returns to an unchanged list on Discard', async () => {
    const { pressButton } = await openFilledForm()

    await pressButton('Back')
    await pressButton('Discard')

    expect(screen.getByText('Weekend car')).toBeOnTheScreen()
    expect(screen.queryByText('Van')).toBeNull()
  })
})

describe('an existing vehicle', () => {
  it('converts the odometer and reminders to a new unit without a question', async () => {
    const { pressButton, pressByRole } = await openEditForm()

    // 84,250 km is 52,350.52 mi, so the field shows a reading that is lower than the stored one.
    await pressByRole('radio', 'Miles')
    await pressButton('Save')

    expect(screen.getByLabelText('Odometer: 52,350.5 mi')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Overdue' })).toHaveTextContent(/by 310.7 mi/)
  })

  it('has its original figures after a change of unit and back', async () => {
    const { pressButton, pressByRole } = await renderSampleVehicle()

    for (const unitName of ['Miles', 'Kilometres']) {
      await pressButton('Edit vehicle')
      await pressByRole('radio', unitName)
      await pressButton('Save')
    }

    expect(screen.getByLabelText('Odometer: 84,250 km')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Overdue' })).toHaveTextContent(/by 500 km/)
  })

  it('asks about a reading that is lower in the new unit', async () => {
    const { pressButton, pressByRole, typeText } = await openEditForm()

    await pressByRole('radio', 'Miles')
    await typeText('Odometer', '52000')
    await pressButton('Save')

    expect(
      screen.getByText('52,000 mi is less than the last reading, 52,350.5 mi.')
    ).toBeOnTheScreen()
  })
})
