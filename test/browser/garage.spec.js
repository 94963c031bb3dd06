import { openTab, tapButton } from '../../dev/automation/phonePage'
import { expectText, expectVisible, setUpBrowserSuite } from './support/browserSuite'

const { launchPhone } = setUpBrowserSuite()

const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text)

const tapVehicle = page => page.getByRole('button', { name: /Toyota Yaris/ }).click()

it('follows an oil change from its reminder to done, across a reload', async () => {
  const page = await launchPhone({ timezoneId: 'America/Los_Angeles' })
  await page.evaluate(
    timeMs => window.device.clock.controls.setWallTime(timeMs),
    Date.parse('2026-06-15T20:00-07:00')
  )

  await openTab(page, 'Garage')
  await tapButton(page, 'Add vehicle')
  await fillField(page, 'Make', 'toy')
  await tapButton(page, 'Toyota')
  await fillField(page, 'Model', 'Yaris')
  await fillField(page, 'Odometer', '20 000')
  await tapButton(page, 'Save')

  await tapVehicle(page)
  await tapButton(page, 'Add reminder')
  await tapButton(page, 'Save')
  await expectText(page, 'Next: 30,000 km · 15 Jun 2027')

  await tapButton(page, 'Update odometer')
  await fillField(page, 'New reading', '30.500')
  await tapButton(page, 'Save')
  await expectText(page, 'Overdue by 500 km')

  await tapButton(page, 'Mark done: Oil change')
  await fillField(page, 'Odometer', '30,620')
  await tapButton(page, 'Date: 15 Jun 2026')
  await tapButton(page, '14 Jun 2026')
  await tapButton(page, 'Save')
  await expectText(page, 'Due in 364 days or 10,000 km')

  await page.evaluate(() => window.device.controls.disk.saveSnapshot())
  await page.reload()
  await tapVehicle(page)
  await expectVisible(page.getByLabel('Odometer: 30,620 km'))
  await expectText(page, 'Last: 30,620 km · 14 Jun 2026')
})
