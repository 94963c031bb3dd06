import { createSerialQueue } from '../../../tools/serialQueue'
import { createTimer } from '../../../tools/timer'
import { markClipsChanged, setHasFailedWrites } from '../dashcamSlice'

const RETRY_DELAY_MS = 5000
// A segment stopped this soon may have no frame yet. Its unplayable file is not worth a row.
const MIN_SEGMENT_DURATION_MS = 1000

/**
 * Stores the recorder's rows and locks in order. A write that fails is retried until it succeeds,
 * and its files are held meanwhile, so a clip whose lock is not yet stored cannot be evicted.
 */
export function createSegmentWriter({ device, repositories, fileHolds, clipLibrary, dispatch }) {
  const enqueue = createSerialQueue()
  const rowWrites = []
  // These also read the file, which must never delay or block a lock in `rowWrites`.
  const completionWrites = []
  const retryTimer = createTimer(device.clock, () => enqueue(flushWrites))

  async function runNextWrite() {
    const pendingWrites = rowWrites.length > 0 ? rowWrites : completionWrites
    await pendingWrites[0].write()
    pendingWrites.shift().releaseFiles()
  }

  async function flushWrites() {
    retryTimer.stop()
    try {
      while (rowWrites.length + completionWrites.length > 0) await runNextWrite()
      dispatch(setHasFailedWrites(false))
    } catch {
      retryTimer.restart(RETRY_DELAY_MS)
      dispatch(setHasFailedWrites(true))
    }
  }

  function addWrite(pendingWrites, clips, write) {
    pendingWrites.push({ write, releaseFiles: fileHolds.acquire(...clips.map(clip => clip.path)) })
    enqueue(flushWrites)
  }

  return {
    insertClip(clip) {
      addWrite(rowWrites, [clip], async () => {
        await repositories.clips.insertClip(clip)
        dispatch(markClipsChanged())
      })
    },

    lockClips(clips) {
      const clipIds = clips.map(clip => clip.id)
      addWrite(rowWrites, clips, async () => {
        await repositories.clips.setLockReason(clipIds, 'impact')
        dispatch(markClipsChanged())
      })
    },

    completeSegment({ clip, startTimeMs, endTimeMs }) {
      const isTooShort = endTimeMs - startTimeMs < MIN_SEGMENT_DURATION_MS
      addWrite(completionWrites, [clip], async () => {
        await clipLibrary.refreshClip(clip.id, isTooShort ? ['missing', 'damaged'] : ['missing'])
        // Not awaited: a lock must not wait for the clean-up.
        clipLibrary.enforceBudget()
      })
    },

    /** Resolves when every write so far has been attempted. */
    waitForWrites: () => enqueue(() => {}),

    /** Gives up the writes that still fail. The next launch reconciles their files. */
    discardWrites: () =>
      enqueue(() => {
        retryTimer.stop()
        const discardedWrites = [...rowWrites.splice(0), ...completionWrites.splice(0)]
        discardedWrites.forEach(({ releaseFiles }) => releaseFiles())
      })
  }
}
