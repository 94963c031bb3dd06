import { toByteArray } from 'base64-js'
import RNFS from 'react-native-fs'

// MP4 and QuickTime files are trees of boxes, each starting with its size and a four-letter type.
const BOX_HEADER_BYTES = 8
const LARGE_BOX_HEADER_BYTES = 16
const MOVIE_HEADER_BYTES = 32

async function readBytes(path, offset, length) {
  return new DataView(toByteArray(await RNFS.read(path, length, offset, 'base64')).buffer)
}

const getUint64 = (view, offset) => view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4)

/** Returns the content range of the first whole box of `type` in the given range, or null. */
async function findBox(path, type, { startOffset, endOffset }) {
  let offset = startOffset
  while (offset + LARGE_BOX_HEADER_BYTES <= endOffset) {
    const header = await readBytes(path, offset, LARGE_BOX_HEADER_BYTES)
    const hasLargeSize = header.getUint32(0) === 1
    const headerBytes = hasLargeSize ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES
    const sizeBytes = hasLargeSize ? getUint64(header, 8) : header.getUint32(0)
    if (sizeBytes < headerBytes || offset + sizeBytes > endOffset) return null
    if (String.fromCharCode(...new Uint8Array(header.buffer, 4, 4)) === type) {
      return { startOffset: offset + headerBytes, endOffset: offset + sizeBytes }
    }
    offset += sizeBytes
  }
  return null
}

/**
 * Returns the duration in seconds, or null if the file is unplayable: a recording that is cut off
 * lacks the `moov` box, which indexes the frames. The camera library reports neither.
 */
export async function readVideoDuration(path) {
  const { size } = await RNFS.stat(path)
  const movieBox = await findBox(path, 'moov', { startOffset: 0, endOffset: size })
  const headerBox = movieBox && (await findBox(path, 'mvhd', movieBox))
  if (!headerBox || headerBox.endOffset - headerBox.startOffset < MOVIE_HEADER_BYTES) return null

  const header = await readBytes(path, headerBox.startOffset, MOVIE_HEADER_BYTES)
  const has64BitTimes = header.getUint8(0) === 1
  const ticksPerSecond = header.getUint32(has64BitTimes ? 20 : 12)
  const tickCount = has64BitTimes ? getUint64(header, 24) : header.getUint32(16)
  return ticksPerSecond > 0 ? tickCount / ticksPerSecond : null
}
