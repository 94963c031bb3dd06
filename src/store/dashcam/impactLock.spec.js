import { launchAndRecord, SEGMENT_MS } from '../../../test/support/dashcamStore'
import { updateSettings } from '../settings'
import { setPreviewVisible, startRecording, stopRecording, unlockClip } from '.'

describe('the threshold', () => {
  it.each([
    [2.5, 1.7, 0],
    [2.5, 2.5, 0],
    [2.5, 2.51, 1],
    [2, 2.1, 1],
    [4, 3, 0]
  ])('at %p g, a sample of %p g gives locked = %p', async (impactG, sampleG, locked) => {
    const app = await launchAndRecord(5000)
    app.dispatch(updateSettings({ impactG }))
    await app.emitAcceleration(sampleG)
    expect(await app.listColumn('locked')).toEqual([locked])
  })
})

describe('an impact', () => {
  it.each([1, 30000, 59999])(
    '%p ms into a segment locks it and the previous one',
    async offsetMs => {
      const app = await launchAndRecord(2 * SEGMENT_MS + offsetMs)
      await app.emitAcceleration(3)
      expect(await app.listColumn('lockReason')).toEqual([null, 'impact', 'impact'])
    }
  )

  it('between two segments locks both', async () => {
    const app = await launchAndRecord(SEGMENT_MS)
    app.device.camera.controls.setLatency(300)
    await app.advanceClock(SEGMENT_MS + 400)
    await app.emitAcceleration(3)
    await app.advanceClock(200)
    expect(await app.listColumn('lockReason')).toEqual([null, 'impact', 'impact'])
  })

  it('locks the last 30 s even when they span several short segments', async () => {
    const app = await launchAndRecord(SEGMENT_MS + 40000)
    for (const isVisible of [true, false]) {
      await app.dispatch(setPreviewVisible(isVisible))
      await app.advanceClock(2000)
    }
    await app.emitAcceleration(3)
    expect(await app.listColumn('locked')).toEqual([0, 1, 1, 1])
  })

  it('locks the last segment when the collision also took the camera', async () => {
    const app = await launchAndRecord(20000)
    app.device.camera.controls.setTaken(true)
    await app.advanceClock(100)
    await app.emitAcceleration(3)
    expect(await app.listColumn('locked')).toEqual([1])
  })

  it('does not lock the end of an earlier recording', async () => {
    const app = await launchAndRecord(20000)
    await app.dispatch(stopRecording())
    await app.advanceClock(10 * SEGMENT_MS)
    await app.dispatch(startRecording())
    await app.emitAcceleration(3)
    expect(await app.listColumn('locked')).toEqual([0, 1])
  })

  it('closes the segment 10 s later and records on, unlocked', async () => {
    const app = await launchAndRecord(20000)
    await app.emitAcceleration(3)
    await app.advanceClock(10000)
    expect(await app.listClips()).toMatchObject([
      { state: 'complete', durationS: 30, locked: 1 },
      { state: 'recording', locked: 0 }
    ])
  })

  it('locks and closes a further segment that those 10 s touch', async () => {
    const app = await launchAndRecord(56000)
    await app.emitAcceleration(3)
    await app.advanceClock(10000)
    expect(await app.listClips()).toMatchObject([
      { durationS: 60, locked: 1 },
      { durationS: 6, locked: 1 },
      { locked: 0 }
    ])
  })

  it('is written once for a burst of samples', async () => {
    const app = await launchAndRecord(5000)
    const initialWriteCount = app.device.controls.getWriteCount()
    for (let index = 0; index < 50; index++) {
      await app.emitAcceleration(6)
      await app.advanceClock(10)
    }
    expect(app.device.controls.getWriteCount() - initialWriteCount).toBe(1)
  })
})

describe('a second impact', () => {
  it('does not postpone the close, and locks the next segment instead', async () => {
    const app = await launchAndRecord(20000)
    await app.emitAcceleration(3)
    await app.advanceClock(7000)
    await app.emitAcceleration(3)
    await app.advanceClock(10000)
    expect(await app.listClips()).toMatchObject([
      { durationS: 30, locked: 1 },
      { durationS: 7, locked: 1 },
      { locked: 0 }
    ])
  })

  it('locks a segment that the user has unlocked meanwhile', async () => {
    const app = await launchAndRecord(5000)
    await app.emitAcceleration(3)
    await app.dispatch(unlockClip((await app.listClips())[0]))
    await app.advanceClock(2000)
    await app.emitAcceleration(3)
    expect(await app.listColumn('locked')).toEqual([1])
  })
})

describe('the lock', () => {
  it('survives a kill straight after the impact', async () => {
    const app = await launchAndRecord(SEGMENT_MS + 20000)
    await app.emitAcceleration(3)
    const relaunchedApp = await app.killAndRelaunch()
    expect(await relaunchedApp.listClips()).toMatchObject([
      { state: 'complete', lockReason: 'impact' },
      { state: 'damaged', lockReason: 'impact' }
    ])
  })

  it('is reported while it cannot be stored', async () => {
    const app = await launchAndRecord(20000)
    app.device.controls.setDiskFull(true)
    await app.emitAcceleration(3)
    expect(app.getDashcamState().hasFailedWrites).toBe(true)
  })

  it('is stored once the disk accepts writes again', async () => {
    const app = await launchAndRecord(20000)
    app.device.controls.setDiskFull(true)
    await app.emitAcceleration(3)
    app.device.controls.setDiskFull(false)
    await app.advanceClock(5000)
    expect(await app.listColumn('locked')).toEqual([1])
  })

  it('is not blocked by an earlier clip whose file cannot be read', async () => {
    const app = await launchAndRecord()
    jest.spyOn(app.device.files, 'getFileSize').mockRejectedValue(new Error('EIO'))
    await app.advanceClock(SEGMENT_MS + 5000)
    await app.emitAcceleration(3)
    expect(await app.listColumn('locked')).toEqual([1, 1])
  })
})
