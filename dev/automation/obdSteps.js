import { ADAPTER } from '../standIns/bluetooth'
import { openTab, tapButton } from './phonePage'

/** Returns the locator of the list row whose text starts with `title`. */
export function getRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) })
}

/** Connects to the simulated adapter, and ends on Live Data. */
export async function connectInPage(page) {
  await openTab(page, 'OBD')
  await tapButton(page, 'Find adapters')
  await getRow(page, ADAPTER.name).click()
  await page.getByRole('heading', { name: 'Live Data' }).waitFor()
}
