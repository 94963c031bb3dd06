import { tapButton } from '../../dev/automation/phonePage'
import { expectVisible, setUpBrowserSuite } from './support/browserSuite'

const { openDevPage } = setUpBrowserSuite()

it('plays the built-in drive in a frame that turns, and shows the trip after Stop', async () => {
  const page = await openDevPage()
  const phone = page.frameLocator('iframe')

  await tapButton(phone, 'Start HUD')
  await expectVisible(phone.getByLabel(/^Speed: [1-9]\d km\/h/))
  const frameBox = await page.locator('iframe').boundingBox()
  await tapButton(phone, 'Show controls')
  await tapButton(phone, 'Stop')

  expect(frameBox.width).toBeGreaterThan(frameBox.height)
  await expectVisible(phone.getByLabel('Route on a grid'))
})
