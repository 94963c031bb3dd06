import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../../test/support/renderApp'
import { renderSampleGarage, renderSampleVehicle } from '../../../../test/support/renderGarage'

it('replaces the first-launch prompt with the vehicle that is added from it', async () => {
  const { pressButton, typeText } = await renderApp()

  await pressButton('Add your first vehicle (optional)')
  await typeText('Make', 'Honda')
  await typeText('Odometer', '1200')
  await pressButton('Save')

  expect(screen.getByRole('button', { name: 'Honda' })).toHaveTextContent(/1,200 km/)
})

it("shows the active vehicle's most urgent service and counts the others", async () => {
  await renderSampleGarage()

  expect(screen.getByRole('button', { name: 'Family car' })).toHaveTextContent(
    /Oil change.*Overdue by 500 km.*2 more services need attention/
  )
})

it('opens the vehicle with the vehicle list behind it', async () => {
  const { pressButton } = await renderSampleGarage()

  await pressButton('Family car')
  await pressButton('Back')

  expect(screen.getByText('Weekend car')).toBeOnTheScreen()
})

it('opens the active vehicle when the Garage tab shows another', async () => {
  const { openTab, pressButton } = await renderSampleVehicle('Weekend car')

  await openTab('Drive')
  await pressButton('Family car')

  expect(screen.getByLabelText('Odometer: 84,250 km')).toBeOnTheScreen()
})
