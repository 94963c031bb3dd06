import fc from 'fast-check'

import { formatClipFileName, parseClipStartTime } from './clipFileName'

const timeArbitrary = fc.integer({ min: 0, max: Date.UTC(2100, 0, 1) })
const formatName = startedAt => formatClipFileName({ startedAt, suffix: 'a_1-', extension: 'mp4' })

describe('a clip file name', () => {
  it('has no character that a file system or URL treats specially', () => {
    expect(formatName(Date.UTC(2027, 2, 4, 5, 6, 7, 89))).toBe(
      'glowline-2027-03-04T05-06-07-089Z-a_1-.mp4'
    )
  })

  it('keeps its start time', () => {
    fc.assert(
      fc.property(timeArbitrary, startedAt => {
        expect(parseClipStartTime(formatName(startedAt))).toBe(startedAt)
      }),
      { seed: 1 }
    )
  })

  it.each(['video.mp4', 'glowline-2027-13-04T05-06-07-089Z-a.mp4'])(
    'such as %p has no start time',
    fileName => {
      expect(parseClipStartTime(fileName)).toBeNull()
    }
  )
})
