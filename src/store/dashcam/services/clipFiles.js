import { nanoid } from '@reduxjs/toolkit'

import { parseClipStartTime } from '../../../core/dashcam/clipFileName'
import { estimateDurationS } from '../../../core/dashcam/storageLimits'

/** The operations that keep a clip's file and its row in agreement. */
export function createClipFiles({ device, repositories }) {
  const { camera, clock, files } = device

  async function readFileDetails(path) {
    const sizeBytes = await files.getFileSize('clips', path)
    if (sizeBytes === null) return { state: 'missing', sizeBytes: 0, durationS: 0 }
    const durationS = await camera
      .readVideoDuration(files.getPath('clips', path))
      // A failed read does not show that the file is damaged.
      .catch(() => estimateDurationS(sizeBytes, camera.bitsPerSecond))
    if (durationS === null) return { state: 'damaged', sizeBytes, durationS: 0 }
    return { state: 'complete', sizeBytes, durationS: Math.max(1, Math.round(durationS)) }
  }

  // The file goes first: after a kill in between, a file without a row would be adopted again.
  async function deleteFileAndRow({ id, path }) {
    await files.deleteFile('clips', path)
    await repositories.clips.deleteClip(id)
  }

  return {
    deleteFileAndRow,

    /** Updates a row from its file. An unlocked clip in one of `discardedStates` is deleted. */
    async refreshRow(clipId, discardedStates = ['missing']) {
      const clip = await repositories.clips.getClip(clipId)
      if (!clip) return
      const details = await readFileDetails(clip.path)
      if (!clip.locked && discardedStates.includes(details.state)) await deleteFileAndRow(clip)
      else await repositories.clips.updateFileDetails(clipId, details)
    },

    async adoptFile(path) {
      const details = await readFileDetails(path)
      if (details.state === 'missing') return
      await repositories.clips.insertClip({
        ...details,
        id: nanoid(),
        path,
        startedAt: parseClipStartTime(path) ?? clock.getWallTimeMs(),
        lockReason: null,
        tripId: null
      })
    }
  }
}
