import { createNodeDevice } from '../../dev/standIns/nodeDevice'
import { declareCameraContract } from '../../test/device/contracts/camera'
import { describeOnEachPlatform, describeOnPlatform } from '../../test/device/contracts/platforms'
import RNFS, { fsFake } from '../../test/device/fakes/fs'
import { FINALIZATION_MS, visionCameraFake } from '../../test/device/fakes/visionCamera'
import { createCamera } from './camera'

jest.mock('react-native-fs', () => require('../../test/device/fakes/fs'))
jest.mock('react-native-vision-camera', () => require('../../test/device/fakes/visionCamera'))

const REQUEST = { path: '/clips/first', maxDurationS: 60 }
const UNAVAILABLE_ERROR = { code: 'CAMERA_UNAVAILABLE' }

async function openCamera() {
  const camera = createCamera()
  await camera.requestAccess()
  await camera.open({ hasPreview: false })
  return camera
}

describe('camera stand-in', () => {
  declareCameraContract(async () => {
    const { camera, clock, files } = await createNodeDevice()
    return {
      camera,
      getPath: name => files.getPath('clips', name),
      advanceClock: clock.controls.advance,
      denyPermission: () => camera.controls.setPermission('denied'),
      setTaken: camera.controls.setTaken
    }
  })
})

describe('camera adapter', () => {
  beforeEach(async () => {
    jest.useFakeTimers()
    visionCameraFake.reset()
    fsFake.reset()
    await RNFS.mkdir('/clips')
  })

  afterEach(() => {
    jest.clearAllTimers()
    jest.useRealTimers()
  })

  describeOnEachPlatform('contract', () => {
    declareCameraContract(() => ({
      camera: createCamera(),
      getPath: name => `/clips/${name}`,
      advanceClock: durationMs => jest.advanceTimersByTimeAsync(durationMs),
      denyPermission: visionCameraFake.denyPermission,
      setTaken: visionCameraFake.setTaken
    }))
  })

  describeOnEachPlatform('session', () => {
    it('records H.264 without audio', async () => {
      await (await openCamera()).startRecording(REQUEST)
      expect(visionCameraFake.getRecording().options).toMatchObject({
        enableAudio: false,
        codec: 'h264'
      })
    })

    it('adds the preview to the same session', async () => {
      await (await openCamera()).open({ hasPreview: true })
      expect(visionCameraFake.listSessions().map(session => session.outputs.length)).toEqual([2])
    })

    it('releases the session and every listener on close', async () => {
      await (await openCamera()).close()
      expect([visionCameraFake.listSessions(), visionCameraFake.getListenerCount()]).toEqual([
        [],
        0
      ])
    })

    it('closes the file when the session fails', async () => {
      const { ended } = await (await openCamera()).startRecording(REQUEST)
      visionCameraFake.failSession(new Error('Camera disabled'))
      await jest.advanceTimersByTimeAsync(FINALIZATION_MS)
      expect(await ended).toMatchObject(UNAVAILABLE_ERROR)
    })

    it('reports a write error as a failed recording', async () => {
      const { ended } = await (await openCamera()).startRecording(REQUEST)
      visionCameraFake.failRecording(new Error('ERROR_INSUFFICIENT_STORAGE'))
      await jest.advanceTimersByTimeAsync(FINALIZATION_MS)
      expect(await ended).toMatchObject({ code: 'RECORDING_FAILED' })
    })

    it('ends a stopped recording whose result never arrives', async () => {
      const { ended, stop } = await (await openCamera()).startRecording(REQUEST)
      jest.spyOn(visionCameraFake.getRecording(), 'finalize').mockImplementation(() => {})
      stop()
      await jest.advanceTimersByTimeAsync(5000)
      expect(await ended).toMatchObject(UNAVAILABLE_ERROR)
    })
  })

  describeOnEachPlatform('orientation', () => {
    it('is that of the phone', async () => {
      visionCameraFake.setOrientation('left')
      await (await openCamera()).startRecording(REQUEST)
      expect(visionCameraFake.getRecording().orientation).toBe('left')
    })

    it('is corrected in a new file 2 s after the phone is mounted', async () => {
      const camera = await openCamera()
      const { ended } = await camera.startRecording(REQUEST)
      visionCameraFake.setOrientation('right')
      await jest.advanceTimersByTimeAsync(2000 + FINALIZATION_MS)
      await camera.startRecording({ ...REQUEST, path: '/clips/second' })
      expect([await ended, visionCameraFake.getRecording().orientation]).toEqual([null, 'right'])
    })

    it('is not changed by a bump', async () => {
      visionCameraFake.setOrientation('left')
      await (await openCamera()).startRecording(REQUEST)
      visionCameraFake.setOrientation('up')
      await jest.advanceTimersByTimeAsync(400)
      visionCameraFake.setOrientation('left')
      await jest.advanceTimersByTimeAsync(5000)
      expect(visionCameraFake.getRecording()).toMatchObject({ filePath: REQUEST.path })
    })
  })

  describeOnPlatform('ios', 'format', () => {
    it('is QuickTime, in the foreground only', () => {
      expect(createCamera()).toMatchObject({ fileExtension: 'mov', canRecordInBackground: false })
    })
  })

  describeOnPlatform('android', 'format', () => {
    it('is MP4, also in the background', () => {
      expect(createCamera()).toMatchObject({ fileExtension: 'mp4', canRecordInBackground: true })
    })
  })

  describeOnPlatform('android', 'a destroyed activity', () => {
    it('is a lost camera, although the library reports an ordinary stop', async () => {
      const { ended } = await (await openCamera()).startRecording(REQUEST)
      visionCameraFake.destroyActivity()
      await jest.advanceTimersByTimeAsync(FINALIZATION_MS)
      expect(await ended).toMatchObject(UNAVAILABLE_ERROR)
    })

    it('makes a start time out instead of hanging', async () => {
      const camera = await openCamera()
      visionCameraFake.destroyActivity()
      const result = camera.startRecording(REQUEST).catch(error => error)
      await jest.advanceTimersByTimeAsync(5000)
      expect(await result).toMatchObject(UNAVAILABLE_ERROR)
    })

    it('does not affect the session after a close', async () => {
      const camera = await openCamera()
      visionCameraFake.destroyActivity()
      await camera.close()
      await camera.open({ hasPreview: false })
      await expect(camera.startRecording(REQUEST)).resolves.toHaveProperty('ended')
    })
  })
})
