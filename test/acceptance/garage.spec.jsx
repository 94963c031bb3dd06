import { screen } from '@testing-library/react-native'

import { renderApp } from '../support/renderApp'

it('check 1: a fresh install has an empty Garage with an "Add vehicle" prompt', async () => {
  const { openTab } = await renderApp()

  await openTab('Garage')

  expect(screen.getByText('No vehicles yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen()
})

it('check 11: oil every 10,000 km, last done at 20,000, is overdue at 30,500', async () => {
  const { openTab, pressButton, pressByRole, typeText } = await renderApp()
  await openTab('Garage')
  await pressButton('Add vehicle')
  await typeText('Name', 'Hatchback')
  await typeText('Odometer', '25,000')
  await pressButton('Save')
  await pressButton('Hatchback')
  await pressButton('Add reminder')
  await pressByRole('radio', 'Oil')
  await typeText('Distance', '10,000')
  await typeText('Odometer', '20,000')
  await pressButton('Save')
  expect(screen.getByRole('button', { name: 'OK' })).toHaveTextContent(/Oil change/)

  await pressButton('Update odometer')
  await typeText('New reading', '30,500')
  await pressButton('Save')

  expect(screen.getByRole('button', { name: 'Overdue' })).toHaveTextContent(
    /Oil change.*Overdue by 500 km/
  )
})
