import { launchAndRecord, SEGMENT_MS } from '../../../test/support/dashcamStore'
import {
  changeLoopBudget,
  holdClipFile,
  loadExcessBytes,
  lockClip,
  shareClip,
  stopRecording,
  unlockClip
} from '.'

// 13 segments of 37.5 MB fit in 500 MB, and 14 do not.
const FITTING_CLIP_COUNT = 13

async function fillLoop() {
  const app = await launchAndRecord(FITTING_CLIP_COUNT * SEGMENT_MS)
  await app.dispatch(changeLoopBudget(500))
  const clips = await app.listClips()
  async function listEvictedIndexes() {
    const fileNames = await app.listFileNames()
    return clips.flatMap((clip, index) => (fileNames.includes(clip.path) ? [] : [index]))
  }
  return { ...app, clips, listEvictedIndexes }
}

describe('over budget', () => {
  it('the oldest clip is evicted', async () => {
    const app = await fillLoop()
    await app.advanceClock(SEGMENT_MS)
    expect(await app.listEvictedIndexes()).toEqual([0])
  })

  it('a locked clip is neither counted nor evicted', async () => {
    const app = await fillLoop()
    await app.dispatch(lockClip(app.clips[0]))
    await app.advanceClock(2 * SEGMENT_MS)
    expect(await app.listEvictedIndexes()).toEqual([1])
  })

  it('a clip that is being played is skipped', async () => {
    const app = await fillLoop()
    app.dispatch(holdClipFile(app.clips[0].path))
    await app.advanceClock(SEGMENT_MS)
    expect(await app.listEvictedIndexes()).toEqual([1])
  })

  it('a clip whose share sheet is open is skipped', async () => {
    const app = await fillLoop()
    jest.spyOn(app.device.share, 'shareFile').mockReturnValue(new Promise(() => {}))
    app.dispatch(shareClip(app.clips[0], 'Share'))
    await app.advanceClock(SEGMENT_MS)
    expect(await app.listEvictedIndexes()).toEqual([1])
  })

  it('a shared clip is kept for 30 minutes, for the receiving app to read', async () => {
    const app = await fillLoop()
    await app.dispatch(shareClip(app.clips[0], 'Share'))
    await app.advanceClock(29 * SEGMENT_MS)
    expect(await app.listEvictedIndexes()).not.toContain(0)
    await app.advanceClock(SEGMENT_MS)
    expect(await app.listEvictedIndexes()).toContain(0)
  })

  it('the oldest clip is the first recorded, also after the clock is set back', async () => {
    const app = await fillLoop()
    app.device.clock.controls.setWallTime(Date.UTC(2001, 0, 1))
    await app.advanceClock(4 * SEGMENT_MS)
    expect(await app.listEvictedIndexes()).toEqual([0, 1, 2, 3])
  })

  it('a clip that an impact could still lock is kept, even if it alone exceeds the budget', async () => {
    const app = await launchAndRecord()
    jest.spyOn(app.device.files, 'getFileSize').mockResolvedValue(3e9)
    await app.advanceClock(2 * SEGMENT_MS)
    expect(await app.listColumn('state')).toEqual(['complete', 'recording'])
  })

  it('a clip whose impact lock is not stored yet is kept', async () => {
    const app = await launchAndRecord()
    jest.spyOn(app.device.files, 'getFileSize').mockResolvedValue(3e9)
    await app.advanceClock(SEGMENT_MS + 5000)
    app.device.controls.setDiskFull(true)
    await app.emitAcceleration(3)
    await app.dispatch(stopRecording())
    await app.dispatch(changeLoopBudget(2000))
    expect(await app.listFileNames()).toHaveLength(2)
  })

  it('unlocking a clip does not delete it on the spot', async () => {
    const app = await fillLoop()
    await app.dispatch(lockClip(app.clips[0]))
    await app.advanceClock(SEGMENT_MS)
    await app.dispatch(unlockClip(app.clips[0]))
    await app.advanceClock(1000)
    expect(await app.listEvictedIndexes()).toEqual([])
  })
})

describe('a smaller budget', () => {
  it('reports the footage that would not fit', async () => {
    const app = await launchAndRecord(20 * SEGMENT_MS)
    expect(await app.dispatch(loadExcessBytes(500))).toBe(250e6)
  })

  it('evicts at once', async () => {
    const app = await launchAndRecord(20 * SEGMENT_MS)
    await app.dispatch(stopRecording())
    const paths = await app.listColumn('path')
    await app.dispatch(changeLoopBudget(500))
    expect(await app.listFileNames()).toEqual(paths.slice(-FITTING_CLIP_COUNT))
  })

  it('keeps a clip that is locked during the clean-up', async () => {
    const app = await launchAndRecord(20 * SEGMENT_MS)
    const [, secondClip] = await app.listClips()
    await Promise.all([app.dispatch(changeLoopBudget(500)), app.dispatch(lockClip(secondClip))])
    expect(await app.listFileNames()).toContain(secondClip.path)
  })

  it('refuses to lock a clip that the clean-up has just evicted', async () => {
    const app = await launchAndRecord(20 * SEGMENT_MS)
    const [firstClip] = await app.listClips()
    app.dispatch(changeLoopBudget(500))
    await expect(app.dispatch(lockClip(firstClip))).rejects.toMatchObject({ code: 'CLIP_MISSING' })
  })
})
