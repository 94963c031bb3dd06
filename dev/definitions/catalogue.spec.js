import fc from 'fast-check'
import { parseCatalogue } from './catalogue'

function parseLines(...lines) {
  return parseCatalogue(lines.join('\n'), 'example.txt')
}

function getDescriptionsByCode(...lines) {
  return Object.fromEntries(parseLines(...lines).map(entry => [entry.code, entry.description]))
}

function listCodes(...lines) {
  return parseLines(...lines).map(entry => entry.code)
}

describe('parseCatalogue', () => {
  it('gives an entry the category of its section and the class of its fault kind', () => {
    expect(parseLines('[airMetering]', 'Mass airflow sensor', '  P0102: low')).toEqual([
      {
        code: 'P0102',
        description: 'Mass airflow sensor: signal too low',
        category: 'airMetering',
        faultClass: 'circuitLow'
      }
    ])
  })

  it('ignores comments and blank lines', () => {
    expect(listCodes('# Fans', 'Fan', '', '  # One code', '  P0480: control')).toEqual(['P0480'])
  })

  it('counts a run in hexadecimal', () => {
    expect(listCodes('Fan', '  P0009: low high')).toEqual(['P0009', 'P000A'])
  })

  it('counts a run in decimal when its start says so', () => {
    expect(listCodes('Fan', '  P0099 decimal: low high')).toEqual(['P0099', 'P0100'])
  })

  it('expands a named sequence to its fault kinds', () => {
    expect(parseLines('Fan', '  P0001: DRIVER')).toEqual(
      parseLines('Fan', '  P0001: controlOpen controlLow controlHigh')
    )
  })

  it.each([
    ['B2', 'bank 2'],
    ['B1S2', 'bank 1, sensor 2'],
    ['(front, left)', 'front, left']
  ])('spells out position %s', (position, expectedText) => {
    expect(getDescriptionsByCode('Heater', `  P0141 ${position}: circuit`)).toEqual({
      P0141: `Heater: circuit fault (${expectedText})`
    })
  })

  it('inserts designators in order', () => {
    expect(getDescriptionsByCode('Sensors {} and {}', '  P2138 D E: mismatch')).toEqual({
      P2138: 'Sensors D and E: readings do not agree'
    })
  })

  it('drops the placeholder for a start without a designator', () => {
    expect(getDescriptionsByCode('Valve {} motor', '  P0001: stuck')).toEqual({
      P0001: 'Valve motor: stuck'
    })
  })

  it('repeats the run for each letter of a series', () => {
    expect(getDescriptionsByCode('Valve {}', '  P0001 A..B: stuckOn stuckOff')).toEqual({
      P0001: 'Valve A: stuck on',
      P0002: 'Valve A: stuck off',
      P0003: 'Valve B: stuck on',
      P0004: 'Valve B: stuck off'
    })
  })

  it('gives every fault of every series member its own code', () => {
    const memberCounts = fc.integer({ min: 2, max: 16 })
    const faultCounts = fc.integer({ min: 1, max: 9 })
    const radixKeywords = fc.constantFrom('', 'decimal')
    fc.assert(
      fc.property(memberCounts, faultCounts, radixKeywords, (memberCount, faultCount, keyword) => {
        const run = `  P0195 ${keyword} 1..${memberCount}:${' low'.repeat(faultCount)}`
        expect(new Set(listCodes('Cylinder {}', run)).size).toBe(memberCount * faultCount)
      }),
      { seed: 1 }
    )
  })

  it('does not repeat "signal" after a part that is a signal', () => {
    expect(getDescriptionsByCode('Speed signal {}', '  P0001 A: low')).toEqual({
      P0001: 'Speed signal A: too low'
    })
  })

  it('keeps the fault class under a custom wording', () => {
    expect(parseLines('Tank', '  P0456: leak"very small leak"')).toMatchObject([
      { description: 'Tank: very small leak', faultClass: 'leak' }
    ])
  })

  it.each([
    ['  P0001: wobbly', 'Unknown fault kind "wobbly"'],
    ['  P001: low', 'Invalid start code in "P001"'],
    ['  P0001 low', 'Expected "starts: faults", got "P0001 low"'],
    ['  P000A decimal: low', 'Start code "P000A" is not decimal'],
    ['  P0001 4..1: low', 'Series "4..1" does not ascend'],
    ['  P0001 A B: low', 'Part "Valve {}" takes 1 designators, got "A,B"']
  ])('rejects "%s" with the file name and line number', (line, expectedMessage) => {
    expect(() => parseLines('Valve {}', line)).toThrow(`example.txt:2: ${expectedMessage}`)
  })

  it('does not carry a part into the next section', () => {
    expect(() => parseLines('Valve', '[cooling]', '  P0001: low')).toThrow('has no part')
  })
})
