import { expectText, expectVisible, setUpBrowserSuite } from './support/browserSuite'

const { openDevPage } = setUpBrowserSuite()

it('shows the app in a phone frame beside the control panel', async () => {
  const page = await openDevPage()

  await expectVisible(page.frameLocator('iframe').getByRole('tab', { name: 'Drive' }))
  await expectText(page, 'Kill and relaunch')
})
