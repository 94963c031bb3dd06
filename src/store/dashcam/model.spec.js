import { basename } from 'node:path/posix'

import fc from 'fast-check'
import initSqlJs from 'sql.js/dist/sql-wasm.js'

import { killProcess } from '../../../dev/launchStore'
import { writeSampleClips } from '../../../dev/sampleData/clips'
import { createClockStandIn } from '../../../dev/standIns/clock'
import { createDisk, getDiskSnapshot } from '../../../dev/standIns/disk'
import { launchDashcam, SEGMENT_MS } from '../../../test/support/dashcamStore'
import { selectSettings } from '../settings'
import { changeLoopBudget, lockClip, setPreviewVisible, startRecording, unlockClip } from '.'

const SEQUENCE_COUNT = 1000
const CAMERA_LATENCY_MS = 200
const MAX_CLIP_BYTES = 37.5e6

jest.setTimeout(300000)

const createStepArbitrary = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields })
})

const stepArbitrary = fc.oneof(
  createStepArbitrary('record', 5, { durationMs: fc.integer({ min: 0, max: 3 * SEGMENT_MS }) }),
  createStepArbitrary('switchPreview', 2),
  createStepArbitrary('emitImpact', 3),
  createStepArbitrary('toggleLock', 2, { index: fc.nat() }),
  createStepArbitrary('changeBudget', 2, { loopBudgetMB: fc.constantFrom(500, 600, 1000) }),
  createStepArbitrary('setDiskFull', 2, { isFull: fc.boolean() }),
  createStepArbitrary('killAndRelaunch', 2, { writeCount: fc.nat(8), hasImpact: fc.boolean() })
)

/** A killed store never closes its database, and sql.js can keep only some thousands open. */
async function createTrackedSqlJs() {
  const { Database } = await initSqlJs()
  const databases = []
  class TrackedDatabase extends Database {
    constructor(bytes) {
      super(bytes)
      databases.push(this)
    }
  }
  return {
    sqlJs: { Database: TrackedDatabase },
    closeDatabases: () => databases.forEach(database => database.close())
  }
}

/** Drives the real store. The model is `lockedPaths`, the files that only an unlock releases. */
async function createSimulation({ sqlJs, snapshot, wallTimeMs }) {
  const lockedPaths = new Set()
  // An impact's locks that a full disk has refused so far. A kill forgets them.
  const unstoredPaths = new Set()
  let app, recordedPaths, isDiskFull

  async function launchAndStart(deviceOptions) {
    app = await launchDashcam({ ...deviceOptions, sqlJs })
    await expectConsistentStorage()
    const { camera } = app.device
    recordedPaths = new Set()
    isDiskFull = false
    unstoredPaths.clear()
    camera.controls.state.subscribe(
      ({ recordingPath }) => recordingPath && recordedPaths.add(basename(recordingPath))
    )
    await app.dispatch(startRecording())
    camera.controls.setLatency(CAMERA_LATENCY_MS)
  }

  const getOpenPath = () => app.device.camera.controls.state.getValue().recordingPath
  const getBudgetBytes = () => selectSettings(app.store.getState()).loopBudgetMB * 1e6
  const getLoopBytes = async () => (await app.repositories.clips.getUsage()).loopBytes

  async function expectLockedFilesExist() {
    const fileNames = await app.listFileNames()
    expect([...lockedPaths, ...unstoredPaths].filter(path => !fileNames.includes(path))).toEqual([])
  }

  /** Also adds the locks that the model does not predict, such as those after an impact. */
  async function expectLocksStored() {
    const storedPaths = (await app.listClips()).filter(clip => clip.locked).map(clip => clip.path)
    expect([...lockedPaths].filter(path => !storedPaths.includes(path))).toEqual([])
    storedPaths.forEach(path => lockedPaths.add(path))
  }

  async function expectConsistentStorage() {
    const clips = await app.listClips()
    const describeRow = clip => `${clip.path} ${clip.sizeBytes} ${clip.state}`
    const describeFile = ([path, file]) =>
      `${basename(path)} ${file.sizeBytes} ${file.durationS ? 'complete' : 'damaged'}`

    expect(clips.map(describeRow).sort()).toEqual(
      [...app.device.controls.disk.files].map(describeFile).sort()
    )
    expect(await getLoopBytes()).toBeLessThanOrEqual(getBudgetBytes())
    await expectLocksStored()
  }

  const steps = {
    async record({ durationMs }) {
      await app.advanceClock(durationMs)
      const hasRolledOver = !isDiskFull && durationMs > SEGMENT_MS + 5000
      if (hasRolledOver) expect(await getLoopBytes()).toBeLessThanOrEqual(getBudgetBytes())
    },

    /** Ends the segment early, and returns in the gap before the next one. */
    async switchPreview() {
      await app.advanceClock(1000)
      app.dispatch(setPreviewVisible(!app.device.camera.controls.state.getValue().hasPreview))
      await app.advanceClock(CAMERA_LATENCY_MS * 1.5)
    },

    async emitImpact() {
      const fileNames = await app.listFileNames()
      const paths = [...recordedPaths].slice(getOpenPath() ? -2 : -1)
      await app.emitAcceleration(3)
      // A segment that ended before its first frame has been discarded.
      const existingPaths = paths.filter(path => fileNames.includes(path))
      existingPaths.forEach(path => (isDiskFull ? unstoredPaths : lockedPaths).add(path))
      await expectLocksStored()
    },

    async toggleLock({ index }) {
      const clips = await app.listClips()
      const clip = clips[index % clips.length]
      try {
        await app.dispatch(clip.locked ? unlockClip(clip) : lockClip(clip))
      } catch (error) {
        expect(error.message).toMatch(/ENOSPC|No clip file/)
        return
      }
      if (clip.locked) lockedPaths.delete(clip.path)
      else lockedPaths.add(clip.path)
    },

    async changeBudget({ loopBudgetMB }) {
      const initialLoopBytes = await getLoopBytes()
      await app.dispatch(changeLoopBudget(loopBudgetMB))
      await app.flushSettings()
      if (isDiskFull) return
      const loopBytes = await getLoopBytes()
      expect(loopBytes).toBeLessThanOrEqual(getBudgetBytes())
      expect(loopBytes).toBeGreaterThanOrEqual(
        Math.min(initialLoopBytes, getBudgetBytes() - MAX_CLIP_BYTES)
      )
    },

    async setDiskFull({ isFull }) {
      isDiskFull = isFull
      app.device.controls.setDiskFull(isFull)
      if (isFull) return
      await app.advanceClock(5000)
      unstoredPaths.forEach(path => lockedPaths.add(path))
      unstoredPaths.clear()
    },

    async killAndRelaunch({ writeCount, hasImpact }) {
      app.device.controls.killAfterWrites(writeCount)
      if (hasImpact) await app.emitAcceleration(3)
      if (writeCount > 0) await app.advanceClock(SEGMENT_MS)
      await launchAndStart(killProcess(app.device))
    }
  }

  await launchAndStart({ disk: createDisk(snapshot), clock: createClockStandIn({ wallTimeMs }) })

  return async function runStep(step) {
    await steps[step.type](step)
    await app.advanceClock(0)
    await expectLockedFilesExist()
  }
}

it(`loses no locked clip, keeps the budget and reconciles in ${SEQUENCE_COUNT} sequences`, async () => {
  // redux-persist logs every settings write that the full disk refuses.
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const seededApp = await launchDashcam()
  // Just under the smallest budget, so that almost every sequence evicts.
  await writeSampleClips(seededApp, { clipCount: 16 })
  await seededApp.dispatch(changeLoopBudget(500))
  await seededApp.flushSettings()
  const snapshot = getDiskSnapshot(seededApp.device.controls.disk)
  const wallTimeMs = seededApp.device.clock.getWallTimeMs()

  async function expectInvariants(steps) {
    const { sqlJs, closeDatabases } = await createTrackedSqlJs()
    const runStep = await createSimulation({ sqlJs, snapshot, wallTimeMs })
    for (const step of steps) await runStep(step)
    await runStep({ type: 'killAndRelaunch', writeCount: 0 })
    closeDatabases()
  }

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 14 })
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, steps => expectInvariants(steps)),
    { seed: 5, numRuns: SEQUENCE_COUNT }
  )
})
