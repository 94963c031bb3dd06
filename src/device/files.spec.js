import { createStandInDevice } from '../../dev/standIns'
import { declareFilesContract } from '../../test/device/contracts/files'
import { describeOnEachPlatform } from '../../test/device/contracts/platforms'
import { deviceInfoFake } from '../../test/device/fakes/deviceInfo'
import RNFS, { fsFake } from '../../test/device/fakes/fs'
import { createFiles } from './files'

jest.mock('react-native-device-info', () => require('../../test/device/fakes/deviceInfo'))
jest.mock('react-native-fs', () => require('../../test/device/fakes/fs'))

describe('files stand-in', () => {
  declareFilesContract(() => {
    const { files } = createStandInDevice({})
    return { files, controls: files.controls }
  })
})

describeOnEachPlatform('files adapter', () => {
  const files = createFiles()

  beforeEach(() => {
    fsFake.reset()
    deviceInfoFake.reset()
  })

  declareFilesContract(() => ({ files, controls: deviceInfoFake }))

  it('excludes a directory from backup, also when it is created again', async () => {
    await files.ensureDirectory('clips')
    await files.deleteDirectory('clips')
    await files.ensureDirectory('clips')
    expect(fsFake.isExcludedFromBackup(files.getPath('clips', 'a.mp4'))).toBe(true)
  })

  it('ensures an existing directory on a full disk', async () => {
    await files.ensureDirectory('clips')
    fsFake.setDiskFull(true)
    await expect(files.ensureDirectory('clips')).resolves.toBeUndefined()
  })

  it('rejects a new directory on a full disk', async () => {
    fsFake.setDiskFull(true)
    await expect(files.ensureDirectory('clips')).rejects.toThrow('No space left')
  })

  it('rejects a deletion that leaves the file in place', async () => {
    await files.writeTextFile('clips', 'a.mp4', 'video')
    fsFake.setReadOnly(true)
    await expect(files.deleteFile('clips', 'a.mp4')).rejects.toThrow()
  })

  it('does not list an unreadable directory as empty', async () => {
    await files.ensureDirectory('clips')
    jest.spyOn(RNFS, 'readDir').mockRejectedValueOnce(new Error('EIO'))
    await expect(files.listFiles('clips')).rejects.toThrow('EIO')
  })
})
