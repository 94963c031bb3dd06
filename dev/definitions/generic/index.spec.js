import { FAULT_CLASSES, PART_CATEGORIES } from '../../../src/data/derivedGuidance'
import { describeWithReferenceFile } from '../../../test/support/referenceData'
import { findDisagreements, parseFactSheet } from '../factAgreement'
import { FAULT_KINDS } from '../faultKinds'
import { readGenericCatalogue } from '.'

// The fact sheet runs the designator into the next word: "Sensor BCircuit".
const CODES_WITH_MISSPELT_TITLE = ['C065B', 'P0E36']

// The fact sheet gives each of these titles to two codes, so one of each pair has a wrong position.
const CODES_WITH_REPEATED_TITLE = [
  'P232F',
  'P2379',
  'P237A',
  'P237B',
  'P239E',
  'P239F',
  'P23A0',
  'P23A1'
]

const ABBREVIATION_PATTERN = /[A-Z][A-Z\d]|\d[A-Z]|\/|\b(?:ckt|cyl|max|min|pos|temp|trans)\b/

const entries = readGenericCatalogue()
const descriptionsByCode = new Map(entries.map(entry => [entry.code, entry.description]))

function findDuplicates(values) {
  return [...values]
    .sort()
    .filter((value, index, sortedValues) => value === sortedValues[index - 1])
}

describe('generic catalogue', () => {
  it('defines at least 9,300 codes', () => {
    expect(descriptionsByCode.size).toBeGreaterThanOrEqual(9300)
  })

  it('defines each code once', () => {
    expect(findDuplicates(entries.map(entry => entry.code))).toEqual([])
  })

  it('gives each code its own description', () => {
    expect(findDuplicates(entries.map(entry => entry.description))).toEqual([])
  })

  it('defines no code in a manufacturer range', () => {
    expect(entries.filter(({ code }) => /^(P1|P3[0-3]|[BCU][12])/.test(code))).toEqual([])
  })

  it('uses no abbreviation', () => {
    expect(entries.filter(({ description }) => ABBREVIATION_PATTERN.test(description))).toEqual([])
  })

  it('leaves no catalogue syntax in a description', () => {
    expect(entries.filter(({ description }) => /[{}"#]|\.\.| {2}/.test(description))).toEqual([])
  })

  it('uses exactly the part categories that have guidance', () => {
    const categories = new Set(entries.map(entry => entry.category))
    expect(categories).toEqual(new Set(Object.keys(PART_CATEGORIES)))
  })

  it('has fault kinds in exactly the fault classes that have guidance', () => {
    const faultClasses = new Set([...FAULT_KINDS.values()].map(kind => kind.faultClass))
    expect(faultClasses).toEqual(new Set(Object.keys(FAULT_CLASSES)))
  })

  it.each([
    ['P0102', 'Mass airflow sensor A: signal too low'],
    ['P0141', 'Oxygen sensor heater: circuit fault (bank 1, sensor 2)'],
    ['P0301', 'Cylinder 1 misfire detected'],
    ['P0310', 'Cylinder 10 misfire detected'],
    ['P0420', 'Catalytic converter: not working efficiently enough (bank 1)'],
    ['P0455', 'Fuel vapour system: large leak'],
    ['U0101', 'Transmission computer: not responding on the data network']
  ])('describes %s as "%s"', (code, expectedDescription) => {
    expect(descriptionsByCode.get(code)).toBe(expectedDescription)
  })
})

describeWithReferenceFile('generic catalogue against the facts', 'obd/dtc-facts.csv', csvText => {
  const rows = parseFactSheet(csvText).filter(row => row.make === 'generic')
  const titlesByCode = new Map(rows.map(row => [row.code, row.title]))

  it('defines no code that the fact sheet lacks', () => {
    expect(entries.filter(({ code }) => !titlesByCode.has(code))).toEqual([])
  })

  it('defines every P and U code that the fact sheet supports', () => {
    const missingCodes = [...titlesByCode.keys()].filter(
      code => /^[PU]/.test(code) && !descriptionsByCode.has(code)
    )
    expect(missingCodes.sort()).toEqual(CODES_WITH_REPEATED_TITLE)
  })

  it('agrees on bank, sensor, cylinder, letter designator and high or low', () => {
    const disagreeingCodes = entries
      .filter(
        ({ code, description }) => findDisagreements(description, titlesByCode.get(code)).length > 0
      )
      .map(entry => entry.code)
    expect(disagreeingCodes).toEqual(CODES_WITH_MISSPELT_TITLE)
  })

  it('names both a sensor and a switch where the part may be either', () => {
    const narrowedEntries = entries.filter(
      ({ code, description }) =>
        titlesByCode.get(code).includes('Sensor/Switch') && !/sensors? or switch/.test(description)
    )
    expect(narrowedEntries).toEqual([])
  })

  it.each([
    'too lean',
    'too rich',
    'stuck on',
    'stuck off',
    'stuck open',
    'stuck closed',
    'left',
    'right',
    'rear'
  ])('says "%s" wherever the fact sheet does', phrase => {
    const pattern = new RegExp(`\\b${phrase}\\b`, 'i')
    const disagreeingEntries = entries.filter(
      ({ code, description }) => pattern.test(titlesByCode.get(code)) && !pattern.test(description)
    )
    expect(disagreeingEntries).toEqual([])
  })
})
