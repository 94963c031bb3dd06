import { createStandInDevice } from '../../dev/standIns'
import { describeOnEachPlatform, describeOnPlatform } from '../../test/device/contracts/platforms'
import { declareShareContract } from '../../test/device/contracts/share'
import { fsFake } from '../../test/device/fakes/fs'
import { shareFake } from '../../test/device/fakes/share'
import { createFiles } from './files'
import { createShare } from './share'

jest.mock('react-native-device-info', () => require('../../test/device/fakes/deviceInfo'))
jest.mock('react-native-fs', () => require('../../test/device/fakes/fs'))
jest.mock('react-native-share', () => require('../../test/device/fakes/share'))

async function shareClip() {
  const files = createFiles()
  await files.writeTextFile('clips', 'a.mp4', 'video')
  await createShare().shareFile({ path: files.getPath('clips', 'a.mp4'), mimeType: 'video/mp4' })
}

beforeEach(() => {
  fsFake.reset()
  shareFake.reset()
})

describe('share stand-in', () => {
  declareShareContract(() => {
    const { share, files } = createStandInDevice({})
    return { share, files, getRequests: share.controls.sharedFiles.getValue }
  })
})

describeOnEachPlatform('share adapter', () => {
  declareShareContract(() => ({
    share: createShare(),
    files: createFiles(),
    getRequests: () => shareFake.requests
  }))

  it('resolves when the user cancels', async () => {
    shareFake.outcome = 'cancelled'
    await expect(shareClip()).resolves.toBeUndefined()
  })

  it('rejects with SHARE_FAILED when the share sheet cannot open', async () => {
    shareFake.outcome = 'failed'
    await expect(shareClip()).rejects.toMatchObject({ code: 'SHARE_FAILED' })
  })
})

describeOnPlatform('ios', 'share adapter', () => {
  it('does not offer to save to the photo library', async () => {
    await shareClip()
    expect(shareFake.requests[0].excludedActivityTypes).toEqual([
      'com.apple.UIKit.activity.SaveToCameraRoll'
    ])
  })
})
