import { killProcess, launchStore } from '../../../dev/launchStore'
import { writeSampleClips } from '../../../dev/sampleData/clips'
import {
  launchAndRecord,
  launchDashcam,
  RECONCILIATION_DELAY_MS,
  SEGMENT_MS
} from '../../../test/support/dashcamStore'
import { launchApp } from '../app'
import { loadClips, lockClip, startRecording, stopRecording } from '.'

async function recordOneClip() {
  const app = await launchAndRecord(42000)
  await app.dispatch(stopRecording())
  const [clip] = await app.listClips()
  return { app, clip, filePath: app.device.files.getPath('clips', clip.path) }
}

const listClipsAfterRelaunch = async app => (await app.killAndRelaunch()).listClips()

describe('at launch', () => {
  it('no clip is read before the first screen', async () => {
    const app = await launchDashcam()
    const listFiles = jest.spyOn(app.device.files, 'listFiles')
    await app.dispatch(launchApp())
    await app.advanceClock(0)
    expect(listFiles).not.toHaveBeenCalledWith('clips')
  })

  it('a list that is opened at once is already reconciled', async () => {
    const app = await launchAndRecord(20000)
    const { store } = await launchStore(killProcess(app.device))
    expect((await store.dispatch(loadClips(10))).clips).toMatchObject([{ state: 'damaged' }])
  })

  it('a file with no row is adopted with its time, length and size', async () => {
    const { app, clip } = await recordOneClip()
    await app.database.execute('DELETE FROM clips')
    const { path, startedAt, sizeBytes } = clip
    expect(await listClipsAfterRelaunch(app)).toMatchObject([
      { path, startedAt, sizeBytes, durationS: 42, state: 'complete', locked: 0 }
    ])
  })

  it('an unlocked row with no file is dropped', async () => {
    const { app, clip } = await recordOneClip()
    await app.device.files.deleteFile('clips', clip.path)
    expect(await listClipsAfterRelaunch(app)).toEqual([])
  })

  it('a locked row with no file is labelled missing', async () => {
    const { app, clip } = await recordOneClip()
    await app.dispatch(lockClip(clip))
    await app.device.files.deleteFile('clips', clip.path)
    expect(await listClipsAfterRelaunch(app)).toMatchObject([{ state: 'missing', locked: 1 }])
  })

  it('a missing clip whose file is back is complete again', async () => {
    const { app } = await recordOneClip()
    await app.database.execute("UPDATE clips SET state = 'missing', sizeBytes = 0, durationS = 0")
    expect(await listClipsAfterRelaunch(app)).toMatchObject([{ state: 'complete', durationS: 42 }])
  })

  it('a segment that was open at the kill is labelled damaged', async () => {
    const app = await launchAndRecord(20000)
    expect(await listClipsAfterRelaunch(app)).toMatchObject([{ state: 'damaged' }])
  })

  it('a segment that was closed just before the kill is complete', async () => {
    const app = await launchAndRecord()
    app.device.controls.killAfterWrites(1)
    await app.advanceClock(SEGMENT_MS)
    expect(await listClipsAfterRelaunch(app)).toMatchObject([{ state: 'complete', durationS: 60 }])
  })

  it('a failed listing drops nothing', async () => {
    const { app, clip } = await recordOneClip()
    await app.device.files.deleteFile('clips', clip.path)
    app.device.files.controls.setListingFailing(true)
    await app.dispatch(launchApp())
    await app.advanceClock(RECONCILIATION_DELAY_MS)
    expect(await app.listClips()).toEqual([clip])
  })

  it('a listing that wrongly comes back empty drops nothing', async () => {
    const { app, clip } = await recordOneClip()
    jest.spyOn(app.device.files, 'listFiles').mockResolvedValue([])
    await app.dispatch(launchApp())
    await app.advanceClock(RECONCILIATION_DELAY_MS)
    expect(await app.listClips()).toEqual([clip])
  })

  it('a file whose header cannot be read is not labelled damaged', async () => {
    const { app } = await recordOneClip()
    await app.database.execute('DELETE FROM clips')
    jest.spyOn(app.device.camera, 'readVideoDuration').mockRejectedValue(new Error('EIO'))
    await app.dispatch(launchApp())
    await app.advanceClock(RECONCILIATION_DELAY_MS)
    expect(await app.listClips()).toMatchObject([{ state: 'complete', durationS: 42 }])
  })

  it('a recording that starts during a slow listing is left alone', async () => {
    const app = await launchDashcam()
    let resolveListing
    jest
      .spyOn(app.device.files, 'listFiles')
      .mockReturnValue(new Promise(resolve => (resolveListing = resolve)))
    await app.dispatch(launchApp())
    await app.dispatch(startRecording())
    await app.advanceClock(1000)
    resolveListing([])
    await app.advanceClock(0)
    expect(await app.listColumn('state')).toEqual(['recording'])
  })

  it('a loop that is over budget is trimmed', async () => {
    const app = await launchStore()
    await writeSampleClips(app, { clipCount: 80, maxTotalBytes: Infinity })
    const { repositories } = await launchDashcam(killProcess(app.device))
    const { loopBytes } = await repositories.clips.getUsage()
    expect(loopBytes).toBeLessThanOrEqual(2e9)
    expect(loopBytes).toBeGreaterThan(2e9 - 37.5e6)
  })
})
