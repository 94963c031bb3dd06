import { decodeCase } from './decodeCase'

const INCOMPLETE = { error: 'INCOMPLETE' }
const VIN_LINES = [
  '49 02 01 00 00 00 54',
  '49 02 02 45 53 54 43',
  '49 02 03 41 52 30 30',
  '49 02 04 30 30 30 30',
  '49 02 05 30 30 34 32'
]

/** `format` is a protocol, followed by " headers" if they are on. */
function decodeLines(format, command, lines) {
  const [protocol, headers] = format.split(' ')
  return decodeCase({
    protocol,
    headers: Boolean(headers),
    command,
    raw: `${lines.join('\r')}\r\r>`
  })
}

describe('lists of codes', () => {
  it.each([
    ['a count byte on CAN', 'can11', ['43 02 03 00 C1 01'], ['P0300', 'U0101']],
    ['no count byte on K-line', 'iso9141', ['43 02 03 00 C1 00 00'], ['P0203', 'P00C1']],
    ['CAN by its length', 'unknown', ['43 01 04 55'], ['P0455']],
    ['K-line by its length', 'unknown', ['43 01 04 55 00 00 00'], ['P0104', 'C1500']],
    ['printed CAN padding', 'can29', ['43 01 04 55 AA AA AA'], ['P0455']],
    ['three empty modules', 'can11', ['4300', '4300', '4300'], []],
    ['lower case', 'can11', ['43 01 2a 0f'], ['P2A0F']],
    ['an echo with no line end', 'can11', ['0343 01 04 55'], ['P0455']],
    ['noise around a line', 'can11', ['ÿ43 01 04 55\0', 'ü'], ['P0455']],
    ['progress text on the data line', 'kwp', ['BUS INIT: ...OK43 04 55 00 00 00 00'], ['P0455']],
    ['a late reply before the right one', 'can11', ['41 0D 00', '>43 01 04 55'], ['P0455']],
    ['"busy" before the answer', 'can11', ['7F 03 78', '43 01 04 55'], ['P0455']],
    ['a module without the service', 'can11', ['7F 03 11', '43 01 04 55'], ['P0455']],
    [
      'a single frame inside a long message',
      'can11',
      ['008', '0: 43 03 01 01 02 02', '43 01 07 00', '1: 03 03 55 55 55 55 55'],
      ['P0101', 'P0202', 'P0303', 'P0700']
    ]
  ])('decodes %s', (_, format, lines, codes) => {
    expect(decodeLines(format, '03', lines)).toEqual({ codes })
  })

  describe.each([
    ['can11', '7EA 04 43 01 04 55 AA AA AA', '7EA'],
    ['can29', '18 DA F1 1A 04 43 01 04 55', '1A'],
    ['iso9141', '48 6B 11 43 04 55 00 00 00 00 60', '11'],
    ['kwp', '87 F1 11 43 04 55 00 00 00 00 25', '11'],
    ['kwp', '83 F1 11 43 04 55 21', '11'],
    ['kwp', '80 F1 11 03 43 04 55 21', '11'],
    ['j1850pwm', '41 6B 10 43 04 55 00 00 00 00 5D', '10']
  ])('the %s frame %s', (protocol, line, moduleId) => {
    it.each([
      ['as stated', `${protocol} headers`, line],
      ['without spaces', `${protocol} headers`, line.replaceAll(' ', '')],
      ['with neither protocol nor headers stated', 'unknown', line]
    ])('decodes %s', (_, format, text) => {
      expect(decodeLines(format, '03', [text])).toEqual({
        codes: ['P0455'],
        byEcu: { [moduleId]: ['P0455'] }
      })
    })
  })

  it.each([
    ['an empty reply', 'can11', []],
    ['a service byte alone', 'can11', ['43']],
    ['fewer codes than the count', 'can11', ['43 02 03 00']],
    ['more codes than the count', 'can11', ['43 01 03 00 04 20']],
    ['a cut K-line frame', 'iso9141', ['43 01 33 02 01']],
    ['a cut K-line frame that looks like CAN', 'unknown', ['43 01 33 01 71 03 00', '43 01 04 55']],
    ['a missing last frame', 'can11', ['008', '0: 43 03 01 01 02 02']],
    ['a missing length line', 'can11', ['0: 43 03 01 01 02 02', '1: 03 03 00 00 00 00 00']],
    ['a length line alone', 'can11', ['008', '43 00']],
    ['a missing first frame', 'can11 headers', ['7E9 02 43 00', '7E8 21 03 03 00 00 00 00 00']],
    ['a skipped frame number', 'can11 headers', ['7E8 10 08 43 03 01 01 02 02', '7E8 22 03 03']],
    [
      'a frame from another module',
      'can11 headers',
      ['7E8 10 08 43 03 01 01 02 02', '7E9 21 03 03']
    ],
    ['a frame shorter than its length', 'can11 headers', ['7E8 06 43 02 01 01']],
    ['two joined lines', 'can11 headers', ['7E8 04 43 01 03 04 43 01 07 00']],
    ['a line that lost its header', 'can11 headers', ['43 00']],
    ['a wrong checksum', 'iso9141 headers', ['48 6B 11 43 04 56 00 00 00 00 60']],
    ['a checksum where a CRC belongs', 'j1850vpw headers', ['48 6B 11 43 04 55 00 00 00 00 60']],
    ['a KWP frame shorter than its length', 'kwp headers', ['87 F1 11 43 04 55 00 00 25']],
    ['unknown text beside an empty list', 'can11', ['43 00', 'ATA']],
    [
      'interleaved messages without headers',
      'can11',
      ['008', '0:430301010202', '008', '0:430307000701', '1:0303', '1:0702']
    ]
  ])('calls %s incomplete', (_, format, lines) => {
    expect(decodeLines(format, '03', lines)).toEqual(INCOMPLETE)
  })

  it('calls a reply with no prompt incomplete', () => {
    expect(decodeCase({ command: '03', raw: '43 00\r' })).toEqual(INCOMPLETE)
  })

  it('does not take pending codes for stored ones', () => {
    expect(decodeLines('can11', '03', ['47 01 03 00'])).toEqual({ error: 'WRONG_RESPONSE' })
  })

  it('gives no all-clear while another module is busy', () => {
    const result = decodeLines('can11 headers', '03', ['7E8 03 7F 03 78', '7E9 02 43 00'])
    expect(result).toEqual({ error: 'NEGATIVE_RESPONSE', nrc: '78' })
  })
})

describe('values', () => {
  it.each([
    ['a typed command', '01 0d', ['01 0d', '41 0D 32'], 50],
    ['a later support mask', '0120', ['41 20 00 00 20 01'], ['33', '40']],
    ['two statuses', '0101', ['41 01 01 04 00 00', '41 01 82 07 65 00'], { mil: true, count: 3 }],
    ['PIDs from two modules', '010C0D05', ['41 0D 32', '41 0C 1A F8'], { '0C': 1726, '0D': 50 }],
    ['data that looks like a requested PID', '01050D', ['41 05 0D 0D 05'], { '05': -27, '0D': 5 }],
    ['a value beside a refusal', '010D', ['7F 01 12', '41 0D 32'], 50],
    ['two freeze-frame PIDs', '020D000500', ['42 0D 00 32 05 00 7B'], { '0D': 50, '05': 83 }],
    ['the absence of a freeze frame', '020200', ['42 02 00 00 00'], null],
    ['a PID with no formula', '011C', ['41 1C 06'], '06'],
    ['a VIN over five lines', '0902', VIN_LINES, 'TESTCAR0000000042'],
    ['an automatic protocol', 'ATDPN', ['A6'], '6'],
    ['protocol A', 'ATDPN', ['A'], 'A'],
    ['an echoed setting', 'ATE0', ['ATE0', 'OK'], 'OK']
  ])('decodes %s', (_, command, lines, value) => {
    expect(decodeLines('unknown', command, lines)).toEqual({ value })
  })

  it.each([
    ['a missing data byte', '010C', ['41 0C 1A']],
    ['a cut second PID', '010D0C', ['41 0D 32 0C 1A']],
    ['a VIN with a missing line', '0902', VIN_LINES.filter((_, index) => index !== 2)],
    ['a VIN with swapped lines', '0902', [0, 2, 1, 3, 4].map(index => VIN_LINES[index])]
  ])('calls %s incomplete', (_, command, lines) => {
    expect(decodeLines('unknown', command, lines)).toEqual(INCOMPLETE)
  })

  it('does not call a clear successful if one module refused', () => {
    const result = decodeLines('can11', '04', ['7F 04 22', '44'])
    expect(result).toEqual({ error: 'NEGATIVE_RESPONSE', nrc: '22' })
  })
})

describe('adapter errors', () => {
  it.each([
    ['BUS BUSY', 'BUS_BUSY'],
    ['BUS ERROR', 'BUS_ERROR'],
    ['BUS INIT:ERROR', 'BUS_INIT_ERROR'],
    ['BUFFERFULL', 'BUFFER_FULL'],
    ['LV RESET', 'ADAPTER_ERROR'],
    ['STOPPED', 'STOPPED'],
    ['43 01 03 00 <RX ERROR', 'DATA_ERROR']
  ])('reports "%s" even after an empty list', (line, error) => {
    expect(decodeLines('can11', '03', ['43 00', line])).toEqual({ error })
  })

  it('refuses a reply longer than the app would buffer', () => {
    expect(decodeLines('can11', '03', Array(5000).fill('43 00'))).toEqual({ error: 'BUFFER_FULL' })
  })
})
