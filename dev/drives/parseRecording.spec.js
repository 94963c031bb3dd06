import fc from 'fast-check'

import { parseRecording } from './parseRecording'

const HEADER = 't_ms,lat,lon,speed_mps'
const ROW = '1700000000000,48.5,-11.25,3.5'
const FIX = {
  timeMs: 1700000000000,
  lat: 48.5,
  lon: -11.25,
  altitudeM: null,
  speedMps: 3.5,
  courseDeg: null,
  accuracyM: null
}

it.each([
  ['a plain file', `${HEADER}\n${ROW}\n`],
  ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['semicolons and decimal commas', 't_ms;lat;lon;speed_mps\n1700000000000;48,5;-11,25;3,5'],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['a title and empty rows', `Sunday drive\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  [
    'reordered, padded and extra columns',
    'Lon, LAT ,note,"Speed mps",t_ms\n-11.25, 48.5 ,"a, b",3.5,1700000000000'
  ]
])('reads %s', (name, text) => {
  expect(parseRecording(text)).toEqual([FIX])
})

it.each(['', 'NaN', 'N/A', 'null'])('reads the optional cell "%s" as unknown', cell => {
  expect(parseRecording(`${HEADER}\n1,2,3,${cell}`)[0].speedMps).toBeNull()
})

it.each([
  ['line 1: expected UTF-8 text with a header', ''],
  ['line 1: the header has no column lon', 't_ms,lat\n1,2'],
  ['line 1: the header has column lat twice', 't_ms,lat,lon,lat\n1,2,3,4'],
  ['line 1: no fixes follow the header', HEADER],
  ['line 4: lat is "north"', `${HEADER}\n${ROW}\n\n1,north,3,4`],
  ['line 2: lon is missing', `${HEADER}\n1,2`],
  ['line 2: 7 cells, but the header has 4', `${HEADER}\n1,48,5,11,25,3,5`],
  ['line 2: t_ms "1.7E+12" is rounded', `${HEADER}\n1.7E+12,2,3,4`],
  ['line 3: Quoted field unterminated', `${HEADER}\n${ROW}\n1,"2,3,4\n${ROW}`],
  ['line 4: t_ms is missing', 't_ms,lat,lon,note\n1,2,3,"two\nlines"\n,2,3,']
])('refuses a file with: %s', (message, text) => {
  expect(() => parseRecording(text)).toThrow(message)
})

it('reads back any number that was written', () => {
  const property = fc.property(fc.double({ min: 1e-9, max: 90, noNaN: true }), lat => {
    expect(parseRecording(`t_ms,lat,lon\n1,${lat},${-lat}`)).toMatchObject([{ lat, lon: -lat }])
  })
  fc.assert(property, { seed: 1 })
})
