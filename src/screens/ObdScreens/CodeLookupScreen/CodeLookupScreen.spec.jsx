import { fireEvent, screen } from '@testing-library/react-native'

import { renderObdTab } from '../../../../test/support/obdScreens'

async function lookUpText(text) {
  const app = await renderObdTab()
  await app.pressRow('Look up a code')
  await app.typeText('Fault code', text)
  return app
}

it.each([' p0420', 'PO420'])('describes "%s" without an adapter', async text => {
  await lookUpText(text)

  expect(screen.getByText(/^Catalytic converter.*bank 1/)).toBeOnTheScreen()
})

it("uses the active vehicle's make", async () => {
  await lookUpText('P1234')

  expect(screen.getByText('Ford definition')).toBeOnTheScreen()
})

it('asks for a missing letter instead of guessing it', async () => {
  await lookUpText('0420')

  expect(screen.getByText(/Start with the code’s letter/)).toBeOnTheScreen()
})

it('calls a code too short only once it is submitted', async () => {
  const app = await lookUpText('P04')
  expect(screen.queryByText(/too short/)).toBeNull()
  await app.runAndSettle(() => fireEvent(screen.getByLabelText('Fault code'), 'submitEditing'))

  expect(screen.getByText(/too short/)).toBeOnTheScreen()
})
