import { openTab, tapButton } from '../../dev/automation/phonePage'
import { expectText, expectVisible, setUpBrowserSuite } from './support/browserSuite'

const { launchPhone } = setUpBrowserSuite()

async function launchWithGreenGlow() {
  const page = await launchPhone()
  await openTab(page, 'Settings')
  await page.getByRole('radio', { name: 'Green' }).click()
  await page.waitForFunction(() =>
    window.device.controls.disk.keyValues.get('persist:settings')?.includes('3DFF8A')
  )
  return page
}

it('keeps a setting across a reload', async () => {
  const page = await launchWithGreenGlow()
  await page.evaluate(() => window.device.controls.disk.saveSnapshot())

  await page.reload()
  await openTab(page, 'Settings')

  await expectVisible(page.getByRole('radio', { name: 'Green', checked: true }))
})

it('is as freshly installed after Delete all data', async () => {
  const page = await launchWithGreenGlow()

  await tapButton(page, 'Delete all data')
  await page.getByLabel('Type DELETE to confirm').fill('DELETE')
  await tapButton(page, 'Delete everything')
  await expectVisible(page.getByRole('tab', { name: 'Drive', selected: true }))
  await openTab(page, 'Settings')

  await expectVisible(page.getByRole('radio', { name: 'Cyan', checked: true }))
})

it('opens a licence from the About page', async () => {
  const page = await launchPhone()

  await openTab(page, 'Settings')
  await tapButton(page, /About Glowline/)
  await tapButton(page, /Open-source licences/)
  await tapButton(page, /fonts\/barlow/)

  await expectText(page, 'SIL Open Font License')
})
