import { advanceUntilSettled } from '../../../dev/standIns/advanceUntilSettled'
import { launchAndRecord, launchDashcam, SEGMENT_MS } from '../../../test/support/dashcamStore'
import { deleteAllData, shutDownApp } from '../app'
import { selectRecordingTripId, startTrip, stopTrip } from '../drive'
import {
  selectIsRecording,
  setPreviewVisible,
  startRecording,
  stopRecording,
  toggleRecording
} from '.'

const getCameraState = app => app.device.camera.controls.state.getValue()
const getNotification = app => app.device.backgroundService.controls.notification.getValue()
const isKeptAwake = app => app.device.screen.controls.state.getValue().isKeptAwake

async function launchWithTrip() {
  const app = await launchDashcam()
  await app.dispatch(startTrip())
  app.device.location.controls.setSpeedMps(15)
  await app.advanceClock(30000)
  return app
}

describe('segments', () => {
  it('last 60 s, and the last one ends at the stop', async () => {
    const app = await launchAndRecord(2 * SEGMENT_MS + 15000)
    await app.dispatch(stopRecording())
    expect(await app.listColumn('durationS')).toEqual([60, 60, 15])
  })

  it('are stored by file name, which survives a move of the app directory', async () => {
    const app = await launchAndRecord(SEGMENT_MS)
    expect(await app.listColumn('path')).toEqual(await app.listFileNames())
  })

  it('start before any database or file work for the previous one', async () => {
    const { device, database, advanceClock } = await launchAndRecord(SEGMENT_MS - 1)
    const startSpy = jest.spyOn(device.camera, 'startRecording')
    const workSpies = [
      jest.spyOn(database, 'execute'),
      jest.spyOn(device.files, 'getFileSize'),
      jest.spyOn(device.files, 'getFreeBytes')
    ]
    await advanceClock(1)
    const workOrders = workSpies.flatMap(spy => spy.mock.invocationCallOrder)
    expect(startSpy.mock.invocationCallOrder[0]).toBeLessThan(Math.min(...workOrders))
  })

  it('carry the id of the trip being recorded', async () => {
    const app = await launchWithTrip()
    await app.dispatch(startRecording())
    await app.advanceClock(1000)
    const tripId = selectRecordingTripId(app.store.getState())
    expect(tripId).not.toBeNull()
    expect(await app.listColumn('tripId')).toEqual([tripId])
  })

  it('are stored without a trip that has been deleted', async () => {
    const app = await launchWithTrip()
    await app.database.execute('DELETE FROM trips')
    await app.dispatch(startRecording())
    await app.advanceClock(0)
    expect(await app.listColumn('tripId')).toEqual([null])
  })

  it('leave nothing behind when stopped before the first frame', async () => {
    const app = await launchAndRecord()
    await app.dispatch(stopRecording())
    expect([await app.listClips(), await app.listFileNames()]).toEqual([[], []])
  })
})

describe('the recording indicator', () => {
  it('is off until the camera has started', async () => {
    const app = await launchDashcam()
    app.device.camera.controls.setLatency(300)
    app.dispatch(startRecording())
    await app.advanceClock(299)
    expect(selectIsRecording(app.store.getState())).toBe(false)
    await app.advanceClock(1)
    expect(selectIsRecording(app.store.getState())).toBe(true)
  })

  it('stays on between two segments', async () => {
    const app = await launchAndRecord()
    app.device.camera.controls.setLatency(300)
    await app.advanceClock(SEGMENT_MS + 400)
    expect(getCameraState(app).recordingPath).toBeNull()
    expect(selectIsRecording(app.store.getState())).toBe(true)
  })
})

describe('toggleRecording', () => {
  const toggleTwice = app =>
    Promise.all([app.dispatch(toggleRecording()), app.dispatch(toggleRecording())])

  it('starts once on a double tap', async () => {
    const app = await launchDashcam()
    await toggleTwice(app)
    expect(app.getDashcamState().status).toBe('recording')
  })

  it('stops once on a double tap', async () => {
    const app = await launchAndRecord(5000)
    await toggleTwice(app)
    expect(app.getDashcamState().status).toBe('stopped')
  })

  it('stops a paused recording', async () => {
    const app = await launchAndRecord(5000)
    app.device.camera.controls.setTaken(true)
    await app.advanceClock(0)
    await app.dispatch(toggleRecording())
    expect(app.getDashcamState()).toMatchObject({ status: 'stopped', problem: null })
  })
})

describe('the preview', () => {
  it('does not ask for camera access by itself', async () => {
    const app = await launchDashcam()
    await app.dispatch(setPreviewVisible(true))
    expect(getCameraState(app)).toMatchObject({ permission: 'unasked', isOpen: false })
  })

  it('is added and removed at segment boundaries', async () => {
    const app = await launchAndRecord(20000)
    await app.dispatch(setPreviewVisible(true))
    await app.advanceClock(5000)
    await app.dispatch(setPreviewVisible(false))
    await app.advanceClock(0)
    expect(await app.listClips()).toMatchObject([
      { durationS: 20 },
      { durationS: 5 },
      { state: 'recording' }
    ])
  })

  it('releases the camera in the background when nothing is recorded', async () => {
    const app = await launchDashcam()
    app.device.camera.controls.setPermission('granted')
    await app.dispatch(setPreviewVisible(true))
    app.device.appState.controls.setForeground(false)
    await app.advanceClock(0)
    expect(getCameraState(app).isOpen).toBe(false)
  })
})

describe('the foreground service', () => {
  it('is shared with the trip', async () => {
    const app = await launchWithTrip()
    await app.dispatch(startRecording())
    expect(getNotification(app).types).toEqual(['location', 'camera'])
  })

  it('goes on for the dashcam after the trip', async () => {
    const app = await launchWithTrip()
    await app.dispatch(startRecording())
    await app.dispatch(stopTrip())
    expect(getNotification(app).types).toEqual(['camera'])
  })

  it('stops the recording from its notification', async () => {
    const app = await launchAndRecord(5000)
    app.device.backgroundService.controls.pressAction('camera')
    await app.advanceClock(0)
    expect([app.getDashcamState().status, getNotification(app)]).toEqual(['stopped', null])
  })

  it('is not needed to record', async () => {
    const app = await launchDashcam()
    jest.spyOn(app.device.backgroundService, 'show').mockRejectedValue(new Error('refused'))
    await app.dispatch(startRecording())
    expect(app.getDashcamState().status).toBe('recording')
  })
})

describe('the screen', () => {
  it('stays awake while recording', async () => {
    expect(isKeptAwake(await launchAndRecord())).toBe(true)
  })

  it('stays awake for another owner after the recording', async () => {
    const app = await launchAndRecord()
    app.dispatch((dispatch, getState, { services }) => services.keepAwake.acquire('hud'))
    await app.dispatch(stopRecording())
    expect(isKeptAwake(app)).toBe(true)
  })
})

describe('stopRecording', () => {
  it('cancels a start that waits for the permission prompt', async () => {
    const app = await launchDashcam()
    await Promise.all([app.dispatch(startRecording()), app.dispatch(stopRecording())])
    expect([app.getDashcamState().status, getCameraState(app).isOpen]).toEqual(['stopped', false])
  })

  it('leaves nothing running after 100 recordings', async () => {
    const app = await launchDashcam()
    const { appState, backgroundService, camera, clock, motion } = app.device
    for (let index = 0; index < 100; index++) {
      await app.dispatch(startRecording())
      await app.emitAcceleration(3)
      camera.controls.setTaken(index % 3 === 0)
      await app.advanceClock(1500)
      await app.dispatch(stopRecording())
    }
    expect({
      timerCount: clock.controls.getTimerCount(),
      listenerCounts: [appState, backgroundService, motion].map(part =>
        part.controls.getListenerCount()
      ),
      isCameraOpen: getCameraState(app).isOpen,
      isKeptAwake: isKeptAwake(app),
      notification: getNotification(app)
    }).toEqual({
      timerCount: 0,
      listenerCounts: [0, 0, 0],
      isCameraOpen: false,
      isKeptAwake: false,
      notification: null
    })
  })
})

describe('Delete all data', () => {
  it('waits for the last segment, so that no file appears afterwards', async () => {
    const app = await launchAndRecord(SEGMENT_MS + 5000)
    await app.emitAcceleration(3)
    app.device.camera.controls.setLatency(800)
    await advanceUntilSettled(app.device.clock, app.dispatch(deleteAllData()))
    await app.advanceClock(SEGMENT_MS)
    expect([await app.listClips(), await app.listFileNames()]).toEqual([[], []])
  })

  it('is followed by a new backup exclusion at the next recording', async () => {
    const app = await launchAndRecord(5000)
    await app.dispatch(deleteAllData())
    const ensureDirectory = jest.spyOn(app.device.files, 'ensureDirectory')
    await app.dispatch(startRecording())
    expect(ensureDirectory).toHaveBeenCalledWith('clips')
  })
})

describe('shutting down', () => {
  it('stops retrying the writes that a full disk refused', async () => {
    const app = await launchAndRecord(5000)
    app.device.controls.setDiskFull(true)
    await app.emitAcceleration(3)
    await app.dispatch(shutDownApp())
    expect(app.device.clock.controls.getTimerCount()).toBe(0)
  })
})
