export function createBox(type, ...contents) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...contents])
  box.writeUInt32BE(box.length)
  return box
}

export function createMovieBox(durationS) {
  const ticksPerSecond = 600
  const header = Buffer.alloc(100)
  header.writeUInt32BE(ticksPerSecond, 12)
  header.writeUInt32BE(Math.round(durationS * ticksPerSecond), 16)
  return createBox('moov', createBox('mvhd', header))
}

/** The bytes of an MP4 file with no real frames. A `durationS` of null gives an unfinished one. */
export function createMovieBytes(durationS) {
  const boxes = [createBox('ftyp', Buffer.from('mp42isom')), createBox('mdat', Buffer.alloc(1000))]
  return Buffer.concat(durationS === null ? boxes : [...boxes, createMovieBox(durationS)])
}
