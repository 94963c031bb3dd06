import { screen } from '@testing-library/react-native'

import { renderApp } from '../../test/support/renderApp'

async function coverScreenWithOpenDialog() {
  const app = await renderApp()
  await app.openTab('OBD')
  await app.pressButton(/^Look up a code/)
  await app.pressButton('Change')
  await app.pressButton(/^Add vehicle/)
  return app
}

it('is hidden while its screen is', async () => {
  await coverScreenWithOpenDialog()

  expect(screen.queryByText('Which car is this?')).toBeNull()
})

it('returns with its screen', async () => {
  const app = await coverScreenWithOpenDialog()

  await app.pressButton('Back')

  expect(screen.getByText('Which car is this?')).toBeOnTheScreen()
})
