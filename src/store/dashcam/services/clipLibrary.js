import { findClipMismatches } from '../../../core/dashcam/reconciliation'
import { getExcessBytes } from '../../../core/dashcam/storageLimits'
import { CodedError } from '../../../tools/codedError'
import { createSerialQueue } from '../../../tools/serialQueue'
import { createTimer } from '../../../tools/timer'
import { selectSettings } from '../../settings'
import { markClipsChanged } from '../dashcamSlice'
import { createClipFiles } from './clipFiles'

// Android's share sheet returns once an app is chosen, before that app has read the file.
const SHARE_HOLD_MS = 30 * 60 * 1000
// Reconciliation takes longer with more clips, so it waits until the first screen has been drawn.
const RECONCILIATION_DELAY_MS = 1000

/**
 * Changes stored clips one clip at a time. A manual lock therefore never lands between the choice
 * of a clip to evict and its deletion, and never waits for a long clean-up.
 */
export function createClipLibrary({ device, repositories, fileHolds, dispatch, getState }) {
  const { clock, files, share } = device
  const { clips } = repositories
  const clipFiles = createClipFiles({ device, repositories })
  const enqueue = createSerialQueue()
  let recentShares = []
  let isOpen = false
  let reconciliation = null
  const reconciliationTimer = createTimer(clock, reconcileOnce)

  const enqueueWhileOpen = task => enqueue(() => isOpen && task())

  async function enqueueChange(task) {
    await enqueueWhileOpen(task)
    dispatch(markClipsChanged())
  }

  function getProtectedPaths() {
    const timeMs = clock.getMonotonicTimeMs()
    recentShares = recentShares.filter(({ expiryTimeMs }) => expiryTimeMs > timeMs)
    return [...fileHolds.getHeldPaths(), ...recentShares.map(({ path }) => path)]
  }

  /** Resolves to whether a clip was evicted. */
  async function evictOldestClip() {
    const { loopBytes } = await clips.getUsage()
    if (getExcessBytes(loopBytes, selectSettings(getState()).loopBudgetMB) === 0) return false
    const candidates = await clips.listOldestUnlockedClips(getProtectedPaths().length + 1)
    const clip = candidates.find(({ path }) => !getProtectedPaths().includes(path))
    if (!clip) return false
    await clipFiles.deleteFileAndRow(clip)
    return true
  }

  /** Never rejects: the pass after the next segment repeats a deletion that failed. */
  async function enforceBudget() {
    let evictedCount = 0
    while (await enqueueWhileOpen(evictOldestClip).catch(() => false)) evictedCount++
    if (evictedCount > 0) dispatch(markClipsChanged())
  }

  async function reconcileClips() {
    const { staleClipIds, orphanPaths } = findClipMismatches({
      files: await files.listFiles('clips'),
      rows: await clips.listFileStates(),
      heldPaths: fileHolds.getHeldPaths()
    })
    const repairs = [
      ...staleClipIds.map(clipId => () => clipFiles.refreshRow(clipId)),
      ...orphanPaths.map(path => () => clipFiles.adoptFile(path))
    ]
    // One unreadable file must not keep the other clips from being repaired.
    await Promise.allSettled(repairs.map(enqueueWhileOpen))
    if (repairs.length > 0) dispatch(markClipsChanged())
  }

  /** Runs once for each launch, and never rejects. */
  function reconcileOnce() {
    reconciliationTimer.stop()
    // A failed listing says nothing about the files, so every row stays until the next launch.
    reconciliation ??= reconcileClips().then(enforceBudget, () => {})
    return reconciliation
  }

  return {
    enforceBudget,
    reconcileOnce,

    open() {
      isOpen = true
      reconciliation = null
      reconciliationTimer.restart(RECONCILIATION_DELAY_MS)
    },

    /** Abandons queued work, and resolves when the change in progress has ended. */
    close() {
      isOpen = false
      reconciliationTimer.stop()
      return enqueue(() => {})
    },

    refreshClip: (clipId, discardedStates) =>
      enqueueChange(() => clipFiles.refreshRow(clipId, discardedStates)),

    lockClip: ({ id, path }) =>
      enqueueChange(async () => {
        if ((await files.getFileSize('clips', path)) === null) {
          throw new CodedError('CLIP_MISSING', `No clip file at path "${path}"`)
        }
        await clips.setLockReason([id], 'manual')
      }),

    unlockClip: ({ id }) => enqueueChange(() => clips.setLockReason([id], null)),

    deleteClip: clip => enqueueChange(() => clipFiles.deleteFileAndRow(clip)),

    async shareClip({ path }, title) {
      const releaseFile = fileHolds.acquire(path)
      try {
        const { mimeType } = device.camera
        await share.shareFile({ path: files.getPath('clips', path), mimeType, title })
        recentShares.push({ path, expiryTimeMs: clock.getMonotonicTimeMs() + SHARE_HOLD_MS })
      } finally {
        releaseFile()
      }
    }
  }
}
