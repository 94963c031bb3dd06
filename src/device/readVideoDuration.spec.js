import fc from 'fast-check'

import RNFS, { fsFake } from '../../test/device/fakes/fs'
import { createBox, createMovieBox, createMovieBytes } from '../../test/device/fakes/movieFile'
import { readVideoDuration } from './readVideoDuration'

jest.mock('react-native-fs', () => require('../../test/device/fakes/fs'))

async function readDuration(...parts) {
  await RNFS.mkdir('/clips')
  fsFake.storeFile('/clips/video', Buffer.concat(parts))
  return readVideoDuration('/clips/video')
}

describe('readVideoDuration', () => {
  it('reads an index that follows the frames', async () => {
    expect(await readDuration(createMovieBytes(59.5))).toBe(59.5)
  })

  it('reads an index that precedes the frames', async () => {
    expect(await readDuration(createMovieBox(12), createBox('mdat', Buffer.alloc(64)))).toBe(12)
  })

  it('skips a box with a 64-bit size', async () => {
    const largeBox = createBox('mdat', Buffer.alloc(64))
    largeBox.writeUInt32BE(1)
    largeBox.writeBigUInt64BE(BigInt(largeBox.length), 8)
    expect(await readDuration(largeBox, createMovieBox(60))).toBe(60)
  })

  it('reads a header with 64-bit times', async () => {
    const header = Buffer.alloc(112)
    header.writeUInt8(1)
    header.writeUInt32BE(90000, 20)
    header.writeBigUInt64BE(2700000n, 24)
    expect(await readDuration(createBox('moov', createBox('mvhd', header)))).toBe(30)
  })

  it('finds no duration in a file whose frame box was never given a size', async () => {
    expect(await readDuration(Buffer.alloc(4), Buffer.from('mdat'), Buffer.alloc(500))).toBeNull()
  })

  it('finds no duration in a file that is cut off anywhere', async () => {
    const bytes = createMovieBytes(60)
    for (let length = 0; length < bytes.length; length++) {
      expect(await readDuration(bytes.subarray(0, length))).toBeNull()
    }
  })

  it('finds no duration in arbitrary bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async bytes => {
        expect(await readDuration(createBox('moov', bytes))).toBeNull()
      }),
      { seed: 1 }
    )
  })
})
