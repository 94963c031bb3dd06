import { launchChromium, openPage, openPhone } from '../../../dev/automation/phonePage'

/**
 * Gives a spec file one Chromium. After each test its pages are closed, and the test fails if one
 * logged an error or requested anything beyond the dev server.
 */
export function setUpBrowserSuite() {
  const serverUrl = process.env.DEV_SERVER_URL
  let browser
  let openedPages = []

  const isExternalUrl = url => {
    const { protocol, host } = new URL(url)
    return !['blob:', 'data:'].includes(protocol) && host !== new URL(serverUrl).host
  }

  function trackPage(openedPage) {
    openedPages.push(openedPage)
    return openedPage.page
  }

  beforeAll(async () => {
    browser = await launchChromium()
  })

  afterEach(async () => {
    const errors = openedPages.flatMap(opened => opened.errors)
    const externalUrls = openedPages.flatMap(opened => opened.requestUrls).filter(isExternalUrl)
    await Promise.all(openedPages.map(({ page }) => page.close()))
    openedPages = []
    expect({ errors, externalUrls }).toEqual({ errors: [], externalUrls: [] })
  })

  afterAll(() => browser.close())

  return {
    /** Resolves to the page of the app alone. Takes the options of `openPhone`. */
    launchPhone: async options => trackPage(await openPhone(browser, serverUrl, options)),

    /** Resolves to the page that `npm run dev` shows: the phone frame and the control panel. */
    async openDevPage() {
      const viewport = { width: 1400, height: 1000 }
      const page = trackPage(await openPage(browser, { viewport, locale: 'de-DE' }))
      await page.goto(serverUrl)
      return page
    }
  }
}

/** Waits until `text` is shown within `scope` (a page, frame or locator), or fails the test. */
export function expectText(scope, text) {
  return scope.getByText(text).filter({ visible: true }).first().waitFor()
}

export function expectVisible(locator) {
  return locator.filter({ visible: true }).first().waitFor()
}

export function expectHidden(locator) {
  return locator.filter({ visible: true }).first().waitFor({ state: 'detached' })
}
