import { formatClipFileName } from '../../src/core/dashcam/clipFileName'
import { SEGMENT_DURATION_S } from '../../src/core/dashcam/storageLimits'
import { createRandom } from '../random'
import { createVideoFile } from '../standIns/camera'

// Under the default loop size, so that the next launch evicts none of the clips.
const DEFAULT_MAX_TOTAL_BYTES = 1.9e9
// By position from the newest clip, repeating: an impact locks two neighbours.
const LOCK_PERIOD = 50
const LOCK_REASONS = { 3: 'impact', 4: 'impact', 9: 'manual' }

/**
 * Stores `clipCount` consecutive clips that end now, and returns them, oldest first. They have a
 * phone's size, or less if that many would exceed `maxTotalBytes`.
 */
export async function writeSampleClips(
  { device, repositories },
  { clipCount, seed = 1, maxTotalBytes = DEFAULT_MAX_TOTAL_BYTES }
) {
  const { camera, clock, files } = device
  const getRandomNumber = createRandom(seed)
  const file = createVideoFile(SEGMENT_DURATION_S)
  const maxSizeBytes = Math.min(file.sizeBytes, maxTotalBytes / clipCount)
  const clips = []

  for (let position = clipCount - 1; position >= 0; position--) {
    const startedAt = clock.getWallTimeMs() - (position + 1) * SEGMENT_DURATION_S * 1000
    const clip = {
      id: `sample-clip-${position}`,
      path: formatClipFileName({ startedAt, suffix: position, extension: camera.fileExtension }),
      startedAt,
      durationS: SEGMENT_DURATION_S,
      sizeBytes: Math.round(maxSizeBytes * (0.95 + 0.05 * getRandomNumber())),
      state: 'complete',
      lockReason: LOCK_REASONS[position % LOCK_PERIOD] ?? null,
      tripId: null
    }
    await files.controls.writeFile(files.getPath('clips', clip.path), {
      ...file,
      sizeBytes: clip.sizeBytes
    })
    await repositories.clips.insertClip(clip)
    clips.push(clip)
  }
  return clips
}
