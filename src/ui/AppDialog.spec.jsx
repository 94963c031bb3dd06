import { screen } from '@testing-library/react-native'

import { renderApp } from '../../test/support/renderApp'
import { DialogBackground } from './DialogBackground'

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

it('hides the screens behind it from TalkBack', async () => {
  const app = await renderApp()
  await app.openTab('Settings')

  await app.pressButton('Delete all data')

  const [background] = screen.UNSAFE_getByType(DialogBackground).children
  expect(background.props.importantForAccessibility).toBe('no-hide-descendants')
})
