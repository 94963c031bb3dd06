import {
  advanceClock,
  LARGE_PHONE,
  openTab,
  SMALL_PHONE,
  tapButton
} from '../../dev/automation/phonePage'
import { expectText, expectVisible, setUpBrowserSuite } from './support/browserSuite'

const { launchPhone } = setUpBrowserSuite()

async function driveAt(page, speedKmh, durationMs) {
  await page.evaluate(
    speedMps => window.device.location.controls.setSpeedMps(speedMps),
    speedKmh / 3.6
  )
  await advanceClock(page, durationMs)
  await expectVisible(page.getByLabel(`Speed: ${speedKmh} km/h`))
}

async function launchHud(options) {
  const page = await launchPhone(options)
  await tapButton(page, 'Start HUD')
  await page.waitForFunction(
    () => document.querySelector('[data-testid=hud-display]')?.clientWidth > window.innerHeight
  )
  return page
}

const getLastDigitBox = page =>
  page.getByTestId('hud-speed').evaluate(({ firstChild: textNode }) => {
    const range = document.createRange()
    range.setStart(textNode, textNode.length - 1)
    range.setEnd(textNode, textNode.length)
    const { x, y } = range.getBoundingClientRect()
    return [Math.round(x), Math.round(y)]
  })

it.each([SMALL_PHONE, LARGE_PHONE])(
  'draws digits of half the height at $height x $width',
  async size => {
    const page = await launchHud({ size })
    await driveAt(page, 88, 5000)

    const digitHeight = await page.getByTestId('hud-speed').evaluate(element => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')
      context.font = getComputedStyle(element).font
      return context.measureText(element.textContent).actualBoundingBoxAscent
    })

    expect(digitHeight).toBeGreaterThanOrEqual(page.viewportSize().height / 2)
  }
)

it('does not move the digits when 99 becomes 100', async () => {
  const page = await launchHud()
  await driveAt(page, 99, 5000)
  const boxAt99 = await getLastDigitBox(page)

  await driveAt(page, 100, 2000)

  expect(await getLastDigitBox(page)).toEqual(boxAt99)
})

it('keeps the trip when a double tap lands where Stop appears', async () => {
  const page = await launchHud()
  await page.evaluate(() => window.device.clock.controls.setRate(0))
  const { width, height } = page.viewportSize()

  await page.mouse.dblclick(width - 40, height - 40, { delay: 30 })

  await expectVisible(page.getByRole('button', { name: 'Stop' }))
  await driveAt(page, 50, 5000)
})

it('lists a trip as interrupted after a reload', async () => {
  const page = await launchHud()
  await driveAt(page, 72, 60000)
  await page.evaluate(() => window.device.controls.disk.saveSnapshot())

  await page.reload()
  await openTab(page, 'Trips')

  await expectText(page.getByTestId('trip-row'), 'Interrupted')
})

it('records, reviews and deletes a trip', async () => {
  const page = await launchHud({ query: { mapToken: true } })
  await driveAt(page, 72, 60000)

  await tapButton(page, 'Show controls')
  await tapButton(page, 'Stop')
  await tapButton(page, 'Keep the grid')
  await expectVisible(page.getByLabel('Top speed: 72 km/h'))
  await tapButton(page, 'Delete trip')
  await tapButton(page, 'Delete')

  await expectText(page, 'No trips yet')
})
