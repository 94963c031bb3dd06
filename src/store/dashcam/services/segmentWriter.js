import { createSerialQueue } from '../../../tools/serialQueue'
import { markClipsChanged, setHasFailedWrites } from '../dashcamSlice'

const RETRY_DELAY_MS = 5000
// A segment stopped this soon may have no frame yet. Its unplayable file is not worth a row.
const MIN_SEGMENT_DURATION_MS = 1000

/**
 * Stores the recorder's rows and locks in order. A write that fails is retried until it succeeds,
 * and its files are held meanwhile, so a clip whose lock is not yet stored cannot be evicted.
 */
export function createSegmentWriter({ device, repositories, fileHolds, clipLibrary, dispatch }) {
  const { clock } = device
  const enqueue = createSerialQueue()
  const pendingWrites = []
  let retryTimerId = null

  function removeFirstWrite() {
    pendingWrites.shift().releaseFunctions.forEach(releaseFile => releaseFile())
  }

  async function flushWrites() {
    clock.clearTimeout(retryTimerId)
    try {
      while (pendingWrites.length > 0) {
        await pendingWrites[0].write()
        removeFirstWrite()
      }
    } catch {
      retryTimerId = clock.setTimeout(() => enqueue(flushWrites), RETRY_DELAY_MS)
    }
    dispatch(setHasFailedWrites(pendingWrites.length > 0))
  }

  function addWrite(clips, write) {
    pendingWrites.push({ write, releaseFunctions: clips.map(clip => fileHolds.acquire(clip.path)) })
    enqueue(flushWrites)
  }

  return {
    insertClip(clip) {
      addWrite([clip], async () => {
        await repositories.clips.insertClip(clip)
        dispatch(markClipsChanged())
      })
    },

    lockClips(clips) {
      const clipIds = clips.map(clip => clip.id)
      addWrite(clips, async () => {
        await repositories.clips.setLockReason(clipIds, 'impact')
        dispatch(markClipsChanged())
      })
    },

    completeSegment({ clip, startTimeMs, endTimeMs }) {
      const isTooShort = endTimeMs - startTimeMs < MIN_SEGMENT_DURATION_MS
      addWrite([clip], async () => {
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
        clock.clearTimeout(retryTimerId)
        while (pendingWrites.length > 0) removeFirstWrite()
      })
  }
}
