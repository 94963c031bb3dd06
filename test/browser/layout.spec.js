import { LARGE_PHONE, openTab } from '../../dev/automation/phonePage'
import { launchStore } from '../../dev/launchStore'
import { writeSampleTrips } from '../../dev/sampleData/trips'
import { expectText, expectVisible, setUpBrowserSuite } from './support/browserSuite'

const { launchPhone } = setUpBrowserSuite()

async function launchWithTrips(options) {
  const { device, database } = await launchStore()
  await writeSampleTrips(database, { seed: 1, tripCount: 3 })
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
