import { LARGE_PHONE, openTab, tapButton } from '../../dev/automation/phonePage'
import { launchStore } from '../../dev/launchStore'
import { writeSampleTrips } from '../../dev/sampleData/trips'
import { expectText, expectVisible, setUpBrowserSuite } from './support/browserSuite'

const LIST_LAYOUT_DURATION_MS = 1000

const { launchPhone } = setUpBrowserSuite()

async function launchWithTrips(options) {
  const { device, database } = await launchStore()
  await writeSampleTrips(database, { seed: 1, tripCount: 30 })
  return launchPhone({ disk: device.controls.disk, ...options })
}

it('draws the last route on the Drive tab of a tall phone', async () => {
  const page = await launchWithTrips({ size: LARGE_PHONE })

  await expectVisible(page.getByRole('button', { name: /^Last trip/i }).locator('canvas'))
})

it('keeps a dialog open after a double tap on the button that opens it', async () => {
  const page = await launchWithTrips()
  await openTab(page, 'Trips')
  await page.getByTestId('trip-row').first().click()

  await page.getByRole('button', { name: 'Delete trip' }).dblclick()

  await expectText(page, 'Delete this trip?')
})

it('keeps the scroll position of a list under a detail screen', async () => {
  const page = await launchWithTrips()
  const getRowText = () =>
    page.evaluate(() => document.elementFromPoint(100, 300).closest('button')?.textContent)
  await openTab(page, 'Trips')
  await page.getByTestId('trip-row').first().hover()
  await page.mouse.wheel(0, 1200)
  await page.waitForTimeout(LIST_LAYOUT_DURATION_MS)
  const expectedRowText = await getRowText()

  await page.mouse.click(100, 300)
  await expectVisible(page.getByRole('button', { name: 'Delete trip' }))
  await tapButton(page, 'Back')
  await page.waitForTimeout(LIST_LAYOUT_DURATION_MS)

  expect(await getRowText()).toBe(expectedRowText)
})
