import { screen } from '@testing-library/react-native'

import { renderSampleVehicle } from '../../../../test/support/renderGarage'

async function openMarkDoneForm() {
  const app = await renderSampleVehicle()
  await app.pressButton('Mark done: Oil change')
  return app
}

it('restarts both intervals from today and the current odometer by default', async () => {
  const { pressButton } = await openMarkDoneForm()
  await pressButton('Save')
  expect(screen.getByText('Next: 94,250 km · 15 Jun 2027')).toBeOnTheScreen()
})

it('records the picked date', async () => {
  const { pressButton } = await openMarkDoneForm()

  await pressButton('Date: 15 Jun 2026')
  await pressButton('Previous month')
  await pressButton('31 May 2026')
  await pressButton('Save')

  expect(screen.getByText('Last: 84,250 km · 31 May 2026')).toBeOnTheScreen()
})

it('says that a higher reading will update the vehicle', async () => {
  const { typeText } = await openMarkDoneForm()
  await typeText('Odometer', '84400')
  expect(screen.getByText('This also updates the odometer from 84,250 km.')).toBeOnTheScreen()
})

it('updates the vehicle to a higher reading', async () => {
  const { pressButton, typeText } = await openMarkDoneForm()
  await typeText('Odometer', "84'400")
  await pressButton('Save')
  expect(screen.getByLabelText('Odometer: 84,400 km')).toBeOnTheScreen()
})

it('records a confirmed lower reading for the service only', async () => {
  const { pressButton, typeText } = await openMarkDoneForm()

  await typeText('Odometer', '84000')
  await pressButton('Save')
  await pressButton('Record it')

  expect(screen.getByText('Last: 84,000 km · 15 Jun 2026')).toBeOnTheScreen()
  expect(screen.getByLabelText('Odometer: 84,250 km')).toBeOnTheScreen()
})
