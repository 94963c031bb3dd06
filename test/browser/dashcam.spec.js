import { openTab, tapButton } from '../../dev/automation/phonePage'
import { expectHidden, expectText, setUpBrowserSuite } from './support/browserSuite'

const { openDevPage } = setUpBrowserSuite()

async function startRecording() {
  const page = await openDevPage()
  const phone = page.frameLocator('iframe')
  await openTab(phone, 'Dashcam')
  await tapButton(phone, 'Start recording')
  await expectText(phone, /^REC$/)
  return { page, phone }
}

/** Resolves to the picture width of the clip player once it has played for half a second. */
function waitForPlayback(phone) {
  return phone
    .getByLabel('Clip player')
    .locator('video')
    .evaluate(
      video =>
        new Promise(resolve => {
          video.addEventListener(
            'timeupdate',
            () => video.currentTime > 0.5 && resolve(video.videoWidth)
          )
          video.play()
        })
    )
}

it('records a clip, locks it on an impact and plays it after a relaunch', async () => {
  const { page, phone } = await startRecording()
  await expectText(phone, /^0:(0[3-9]|[1-5]\d)$/)
  await tapButton(page, 'Impact (3 g)')
  await expectText(phone, 'Locked (impact)')
  await tapButton(phone, 'Stop recording')
  await expectText(phone, /^Start recording$/)

  await phone.locator('body').evaluate(() => window.device.controls.disk.saveSnapshot())
  await page.reload()
  await openTab(phone, 'Dashcam')
  await phone.getByText('Locked (impact)').last().click()

  expect(await waitForPlayback(phone)).toBe(640)
})

it('pauses while another app has the camera, then resumes', async () => {
  const { page, phone } = await startRecording()

  await page.getByLabel('Camera taken by another app').check()
  await expectText(phone, 'Camera in use')
  await page.getByLabel('Camera taken by another app').uncheck()

  await expectHidden(phone.getByText('Camera in use'))
  await expectText(phone, /^REC$/)
})

it('stops and warns at the next segment when space is low', async () => {
  const { page, phone } = await startRecording()

  await page.getByLabel('Low space').check()
  await openTab(phone, 'Garage')

  await expectText(phone, 'The dashcam stopped: less than 500 MB free.')
})
