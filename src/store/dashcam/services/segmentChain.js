import { nanoid } from '@reduxjs/toolkit'

import { formatClipFileName } from '../../../core/dashcam/clipFileName'
import {
  getCloseDelayMs,
  getLockableSegments,
  isInPostImpactWindow
} from '../../../core/dashcam/impact'
import { isSpaceLow, SEGMENT_DURATION_S } from '../../../core/dashcam/storageLimits'
import { CodedError } from '../../../tools/codedError'
import { selectRecordingTripId } from '../../drive'

// Free space is read just before a segment ends, so that the reading does not widen the gap.
const SPACE_READING_DELAY_MS = SEGMENT_DURATION_S * 1000 - 500

/** Records one segment at a time, and knows which segments an impact locks. */
export function createSegmentChain({ device, fileHolds, segmentWriter, getState, onSegmentEnd }) {
  const { camera, clock, files } = device
  // One collision gives dozens of samples above the threshold, which need only one write.
  const lockedClipIds = new Set()
  let openSegment = null
  let lockableSegments = []
  let unsavedSegments = []
  let freeBytesReading = null
  let impactTimeMs = -Infinity

  function createClip() {
    const id = nanoid()
    const startedAt = clock.getWallTimeMs()
    const extension = camera.fileExtension
    const path = formatClipFileName({ startedAt, suffix: id.slice(0, 4), extension })
    const tripId = selectRecordingTripId(getState())
    return { id, path, startedAt, tripId, state: 'recording', durationS: 0, sizeBytes: 0 }
  }

  function readFreeBytes() {
    freeBytesReading ??= files.getFreeBytes().catch(() => null)
    return freeBytesReading
  }

  function stopOpenSegment() {
    readFreeBytes()
    openSegment.recording.stop()
  }

  function scheduleImpactClose() {
    const delayMs = getCloseDelayMs(impactTimeMs, clock.getMonotonicTimeMs())
    openSegment.closeTimerId ??= clock.setTimeout(stopOpenSegment, delayMs)
  }

  function setLockableSegments(segments) {
    const expiredSegments = lockableSegments.filter(segment => !segments.includes(segment))
    expiredSegments.forEach(segment => segment.releaseFile())
    lockableSegments = segments
  }

  function handleSegmentEnd(error) {
    const { spaceTimerId, closeTimerId, clip, startTimeMs, releaseFile } = openSegment
    clock.clearTimeout(spaceTimerId)
    clock.clearTimeout(closeTimerId)
    openSegment = null

    const segment = { clip, startTimeMs, endTimeMs: clock.getMonotonicTimeMs(), releaseFile }
    setLockableSegments(getLockableSegments([...lockableSegments, segment], segment.endTimeMs))
    unsavedSegments.push(segment)
    onSegmentEnd(error)
  }

  function trackSegment({ clip, recording, releaseFile }) {
    const startTimeMs = clock.getMonotonicTimeMs()
    openSegment = {
      clip,
      recording,
      releaseFile,
      startTimeMs,
      ended: recording.ended.then(handleSegmentEnd),
      spaceTimerId: clock.setTimeout(readFreeBytes, SPACE_READING_DELAY_MS),
      closeTimerId: null
    }
    const isLocked = isInPostImpactWindow(impactTimeMs, startTimeMs)
    if (isLocked) scheduleImpactClose()
    segmentWriter.insertClip({ ...clip, lockReason: isLocked ? 'impact' : null })
  }

  return {
    hasOpenSegment: () => openSegment !== null,

    /** Rejects with LOW_SPACE or with the camera's error. */
    async startSegment() {
      const freeBytes = await readFreeBytes()
      if (isSpaceLow(freeBytes)) throw new CodedError('LOW_SPACE', `freeBytes is ${freeBytes}`)

      const clip = createClip()
      const releaseFile = fileHolds.acquire(clip.path)
      try {
        const path = files.getPath('clips', clip.path)
        const recording = await camera.startRecording({ path, maxDurationS: SEGMENT_DURATION_S })
        trackSegment({ clip, recording, releaseFile })
      } catch (error) {
        // A failed start can leave a file with no frames, and every retry would add another.
        await files.deleteFile('clips', clip.path).catch(() => {})
        releaseFile()
        throw error
      }
    },

    /** Resolves when the file of the open segment, if there is one, is final. */
    async closeSegment() {
      if (!openSegment) return
      stopOpenSegment()
      await openSegment.ended
    },

    /** Call this after the attempt to start the next segment, which it would otherwise delay. */
    finishRollover() {
      unsavedSegments.forEach(segmentWriter.completeSegment)
      unsavedSegments = []
      freeBytesReading = null
    },

    lockForImpact() {
      impactTimeMs = clock.getMonotonicTimeMs()
      const segments = getLockableSegments(lockableSegments, impactTimeMs)
      if (openSegment) {
        segments.push(openSegment)
        scheduleImpactClose()
      }
      const clips = segments.map(({ clip }) => clip).filter(({ id }) => !lockedClipIds.has(id))
      clips.forEach(({ id }) => lockedClipIds.add(id))
      if (clips.length > 0) segmentWriter.lockClips(clips)
    },

    /** Makes the next impact lock the clip again. */
    markUnlocked(clipId) {
      lockedClipIds.delete(clipId)
    },

    /** Ends the chain: an impact in a later recording locks none of its segments. */
    reset() {
      setLockableSegments([])
      lockedClipIds.clear()
    }
  }
}
