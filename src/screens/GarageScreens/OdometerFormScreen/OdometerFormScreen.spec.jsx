import { screen } from '@testing-library/react-native'

import { renderSampleVehicle } from '../../../../test/support/renderGarage'

async function submitReading(text) {
  const app = await renderSampleVehicle()
  await app.pressButton('Update odometer')
  await app.typeText('New reading', text)
  await app.pressButton('Save')
  return app
}

it('saves a higher reading without a question', async () => {
  await submitReading('84.300,5')
  expect(screen.getByLabelText('Odometer: 84,300.5 km')).toBeOnTheScreen()
})

it('saves a lower reading once it is confirmed', async () => {
  const { pressButton } = await submitReading('84249.9')
  await pressButton('Lower it')
  expect(screen.getByLabelText('Odometer: 84,249.9 km')).toBeOnTheScreen()
})

it('keeps the odometer if a lower reading is not confirmed', async () => {
  const { pressButton } = await submitReading('8425')

  await pressButton('Cancel')
  await pressButton('Back')
  await pressButton('Discard')

  expect(screen.getByLabelText('Odometer: 84,250 km')).toBeOnTheScreen()
})

it('warns of a service that is above the lowered odometer', async () => {
  const { pressButton } = await submitReading('80000')
  await pressButton('Lower it')
  expect(screen.getByText(/The last service is above the odometer/)).toBeOnTheScreen()
})
