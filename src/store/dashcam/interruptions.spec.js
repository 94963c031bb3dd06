import { launchAndRecord, launchDashcam, SEGMENT_MS } from '../../../test/support/dashcamStore'
import { selectToast } from '../app'
import { setPreviewVisible, startRecording } from '.'

const RECORDING = { status: 'recording', problem: null }

async function setForeground(app, isForeground) {
  app.device.appState.controls.setForeground(isForeground)
  await app.advanceClock(0)
}

describe('camera permission', () => {
  it('is reported when the prompt is refused', async () => {
    const app = await launchDashcam()
    app.device.camera.controls.setPermission('denied')
    await app.dispatch(startRecording())
    expect(app.getDashcamState()).toMatchObject({ status: 'stopped', problem: 'permissionDenied' })
  })

  it('is required before the camera service, which would crash without it', async () => {
    const app = await launchDashcam()
    const showService = jest.spyOn(app.device.backgroundService, 'show')
    app.device.camera.controls.setPermission('denied')
    await app.dispatch(startRecording())
    expect(showService).not.toHaveBeenCalled()
  })

  it('stops the recording when it is revoked', async () => {
    const app = await launchAndRecord(20000)
    app.device.camera.controls.setPermission('denied')
    await app.advanceClock(0)
    expect(app.getDashcamState()).toMatchObject({ status: 'stopped', problem: 'permissionDenied' })
  })

  it('is no longer reported on return from the system settings', async () => {
    const app = await launchDashcam()
    app.device.camera.controls.setPermission('denied')
    await app.dispatch(setPreviewVisible(true))
    await app.dispatch(startRecording())
    await setForeground(app, false)
    app.device.camera.controls.setPermission('granted')
    await setForeground(app, true)
    expect(app.getDashcamState()).toMatchObject({ problem: null, hasCameraAccess: true })
  })
})

describe('a camera taken by another app', () => {
  async function loseCamera() {
    const app = await launchAndRecord(20000)
    app.device.camera.controls.setTaken(true)
    await app.advanceClock(30000)
    return app
  }

  it('saves the footage so far', async () => {
    const app = await loseCamera()
    expect(await app.listClips()).toMatchObject([{ state: 'complete', durationS: 20 }])
  })

  it('pauses the recording and says why', async () => {
    const app = await loseCamera()
    expect(app.getDashcamState()).toMatchObject({ status: 'paused', problem: 'cameraUnavailable' })
  })

  it('shows in the notification', async () => {
    const { device } = await loseCamera()
    expect(device.backgroundService.controls.notification.getValue().body).toBe('Dashcam paused')
  })

  it('records again within a second of its return', async () => {
    const app = await loseCamera()
    app.device.camera.controls.setTaken(false)
    await app.advanceClock(1000)
    expect(app.getDashcamState()).toMatchObject(RECORDING)
  })
})

describe('in the background', () => {
  async function leaveAppOnIos() {
    const app = await launchAndRecord(20000)
    app.device.camera.controls.setCanRecordInBackground(false)
    await setForeground(app, false)
    await app.advanceClock(SEGMENT_MS)
    return app
  }

  it('Android goes on recording, without the preview', async () => {
    const app = await launchAndRecord()
    await app.dispatch(setPreviewVisible(true))
    await setForeground(app, false)
    await app.advanceClock(2 * SEGMENT_MS)
    expect(app.device.camera.controls.state.getValue().hasPreview).toBe(false)
    expect(await app.listColumn('state')).toEqual(['complete', 'complete', 'recording'])
  })

  it('iOS closes the segment', async () => {
    const app = await leaveAppOnIos()
    expect(await app.listClips()).toMatchObject([{ state: 'complete', durationS: 20 }])
  })

  it('iOS pauses', async () => {
    const app = await leaveAppOnIos()
    expect(app.getDashcamState()).toMatchObject({ status: 'paused', problem: 'background' })
  })

  it('iOS resumes on return', async () => {
    const app = await leaveAppOnIos()
    await setForeground(app, true)
    expect(app.getDashcamState()).toMatchObject({ ...RECORDING, wasPausedInBackground: true })
  })
})

describe('free space', () => {
  it('below 500 MB refuses to start', async () => {
    const app = await launchDashcam()
    app.device.files.controls.setFreeBytes(499999999)
    await app.dispatch(startRecording())
    expect(app.getDashcamState()).toMatchObject({ status: 'stopped', problem: 'lowSpace' })
  })

  it('below 500 MB lets the open segment finish and starts no other', async () => {
    const app = await launchAndRecord(59000)
    app.device.files.controls.setFreeBytes(400e6)
    await app.advanceClock(2 * SEGMENT_MS)
    expect(await app.listClips()).toMatchObject([{ state: 'complete', durationS: 60 }])
  })

  it('below 500 MB warns on any screen', async () => {
    const app = await launchAndRecord()
    app.device.files.controls.setFreeBytes(400e6)
    await app.advanceClock(SEGMENT_MS)
    expect(selectToast(app.store.getState()).text).toMatch('less than 500 MB free')
  })

  it('is read again at the next start', async () => {
    const app = await launchAndRecord()
    app.device.files.controls.setFreeBytes(400e6)
    await app.advanceClock(SEGMENT_MS)
    app.device.files.controls.resetFreeBytes()
    await app.dispatch(startRecording())
    expect(app.getDashcamState()).toMatchObject(RECORDING)
  })

  it.each([500e6, null])('of %p does not stop the recording', async freeBytes => {
    const app = await launchAndRecord()
    app.device.files.controls.setFreeBytes(freeBytes)
    await app.advanceClock(SEGMENT_MS)
    expect(app.getDashcamState()).toMatchObject(RECORDING)
  })

  it('that cannot be read does not stop the recording', async () => {
    const app = await launchAndRecord()
    jest.spyOn(app.device.files, 'getFreeBytes').mockRejectedValue(new Error('EIO'))
    await app.advanceClock(SEGMENT_MS)
    expect(app.getDashcamState()).toMatchObject(RECORDING)
  })
})

describe('a video that cannot be written', () => {
  async function fillDiskWhileRecording() {
    const app = await launchAndRecord()
    app.device.controls.setDiskFull(true)
    await app.advanceClock(SEGMENT_MS + 5000)
    return app
  }

  it('pauses the recording and says why', async () => {
    const app = await fillDiskWhileRecording()
    expect(app.getDashcamState()).toMatchObject({ status: 'paused', problem: 'recordingFailed' })
  })

  it('leaves no file from a start that failed', async () => {
    const app = await launchDashcam()
    jest.spyOn(app.device.camera, 'startRecording').mockImplementation(async ({ path }) => {
      await app.device.files.controls.writeFile(path, { sizeBytes: 32 })
      throw new Error('ERROR_ENCODING_FAILED')
    })
    await app.dispatch(startRecording())
    await app.advanceClock(10000)
    expect(await app.listFileNames()).toEqual([])
  })

  it('is labelled damaged once writes succeed, and recording goes on', async () => {
    const app = await fillDiskWhileRecording()
    app.device.controls.setDiskFull(false)
    await app.advanceClock(1000)
    expect(await app.listColumn('state')).toEqual(['damaged', 'recording'])
  })
})
