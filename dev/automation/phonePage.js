import { fromByteArray } from 'base64-js'
import { chromium } from 'playwright-core'
import which from 'which'

import { DOUBLE_TAP_RADIUS, DOUBLE_TAP_TIMEOUT_MS } from '../../src/ui/useSingleTap'
import { getDiskSnapshot } from '../standIns/disk'

export const SMALL_PHONE = { width: 360, height: 640 }
export const LARGE_PHONE = { width: 412, height: 915 }

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']
const ACTION_TIMEOUT_MS = 60000

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`)
  }
  return chromium.launch({ executablePath, args: ['--disable-quic'] })
}

function serveDisk(page, snapshotUrl, disk) {
  const { databaseBytes, ...snapshot } = getDiskSnapshot(disk)
  const json = { ...snapshot, databaseBase64: fromByteArray(databaseBytes ?? []) }
  return page.route(snapshotUrl, route => route.fulfill({ json }))
}

/** Turns the viewport whenever the app turns the screen. */
async function followOrientation(page, size) {
  await page.exposeFunction('turnViewport', orientation => {
    const viewport = orientation === 'portrait' ? size : { width: size.height, height: size.width }
    // The page may be closing by the time this runs.
    return page.setViewportSize(viewport).catch(() => {})
  })
  await page.addInitScript(() =>
    window.addEventListener('phonelaunch', event =>
      event.detail.screen.subscribeToOrientation(window.turnViewport)
    )
  )
}

/** Opens a page in a new profile, and collects its errors and the URLs that it requests. */
export async function openPage(browser, contextOptions) {
  const page = await browser.newPage(contextOptions)
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)
  const errors = []
  const requestUrls = []
  page.on('pageerror', error => errors.push(error.message))
  page.on('console', message => message.type() === 'error' && errors.push(message.text()))
  page.on('request', request => requestUrls.push(request.url()))
  page.on('websocket', socket => requestUrls.push(socket.url()))
  return { page, errors, requestUrls }
}

/**
 * Opens the app alone at a phone's size: a fresh install, or a copy of `disk` prepared in Node.
 * In the page, `window.device` holds the stand-ins.
 */
export async function openPhone(browser, serverUrl, options = {}) {
  const { size = SMALL_PHONE, disk, query, initScript, ...contextOptions } = options
  const phone = await openPage(browser, { viewport: size, ...contextOptions })
  const parameters = new URLSearchParams({ region: 'DE', ...query })
  if (disk) {
    parameters.set('snapshot', `${serverUrl}snapshot.json`)
    await serveDisk(phone.page, parameters.get('snapshot'), disk)
  }
  await followOrientation(phone.page, size)
  if (initScript) await phone.page.addInitScript(initScript)
  await phone.page.goto(`${serverUrl}phone.html?${parameters}`)
  await phone.page.waitForFunction(() => window.device)
  return phone
}

export function advanceClock(page, durationMs) {
  return page.evaluate(delayMs => window.device.clock.controls.advance(delayMs), durationMs)
}

let lastTapY = null

/** Taps a button, late enough that the app cannot take it for the second tap of a double tap. */
export async function tapButton(scope, name) {
  const button = scope.getByRole('button', { name, exact: true })
  const { y, height } = await button.evaluate(element => element.getBoundingClientRect().toJSON())
  const tapY = y + height / 2
  if (lastTapY !== null && Math.abs(tapY - lastTapY) < DOUBLE_TAP_RADIUS) {
    await button.page().waitForTimeout(DOUBLE_TAP_TIMEOUT_MS)
  }
  lastTapY = tapY
  await button.click()
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click()
}
