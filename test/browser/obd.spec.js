import { connectInPage, getRow } from '../../dev/automation/obdSteps'
import { openTab, tapButton } from '../../dev/automation/phonePage'
import { expectText, expectVisible, setUpBrowserSuite } from './support/browserSuite'

const { launchPhone, openDevPage } = setUpBrowserSuite()

it('diagnoses a check-engine light, clears it and keeps the history', async () => {
  const page = await launchPhone()
  await connectInPage(page)
  await tapButton(page, 'Read fault codes')
  await getRow(page, 'Add vehicle').click()
  await page.getByLabel('Name', { exact: true }).fill('Focus')
  await page.getByLabel('Make', { exact: true }).fill('Ford')
  await page.getByLabel('Odometer', { exact: true }).fill('90000')
  await tapButton(page, 'Save')

  await tapButton(page, 'Scan')
  await expectText(page, 'Check-engine light on')
  await expectText(getRow(page, 'P1234'), 'Ford definition')
  await getRow(page, 'P0301').click()
  await expectText(page, 'Likely causes, cheapest check first')
  await tapButton(page, 'Back')

  await tapButton(page, 'Clear')
  await tapButton(page, 'Clear codes')
  await expectText(page, 'Codes cleared')
  await expectText(page, 'Check-engine light off')

  await tapButton(page, 'Scan history')
  await expectVisible(page.getByRole('button', { name: /Rescan.*Gone.*P0301/i }))
  await page.getByRole('button', { name: /5 fault codes\s*Cleared/i }).click()
  await getRow(page, 'Freeze frame').click()
  await expectVisible(page.getByLabel('Speed: 87 km/h'))
})

it('looks up a typed code without an adapter', async () => {
  const page = await launchPhone()
  await openTab(page, 'OBD')
  await getRow(page, 'Look up a code').click()
  await page.getByLabel('Fault code').pressSequentially(' po420')

  await expectVisible(page.getByLabel('Urgency: At next service'))
})

it('scans the car and adapter chosen in the control panel', async () => {
  const page = await openDevPage()
  const phone = page.frameLocator('iframe')
  await page.getByLabel('Car', { exact: true }).selectOption('diesel')
  await page.getByLabel('Adapter fault', { exact: true }).selectOption('clone')
  await connectInPage(phone)
  await tapButton(phone, 'Read fault codes')
  await tapButton(phone, 'Scan')

  await expectText(getRow(phone, 'P2002'), 'Unnamed module')
})
