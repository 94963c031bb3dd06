import { mayHaveMakeDefinition } from '../../../src/core/obd/definitions/codeFormat'
import { findMake, MAKE_NAMES } from '../../../src/core/obd/definitions/makes'
import { PART_CATEGORIES } from '../../../src/data/derivedGuidance'
import { describeWithReferenceFile } from '../../../test/support/referenceData'
import { findDisagreements, parseFactSheet } from '../factAgreement'
import { DIFFERING_ROWS, OMITTED_ROWS } from './factSheetExceptions'
import { buildMakeDefinitions, buildMakeTraits } from '.'

// Families whose makes each have 100 rows or more. Their unclear rows are left out unlisted.
const LARGE_FAMILIES = ['bmw', 'ford', 'gm', 'jaguar', 'mazda', 'volkswagen']

// Rewrites the notation of the make rows to the form that findDisagreements reads.
const TITLE_REPLACEMENTS = [
  [/H[O0]2S(\d)(\d)/, 'Bank $1 Sensor $2'],
  [/O2 Sensor \d\/\d/, 'O2'],
  [/Bank 1 \+ 2/, 'Bank 1 Bank 2'],
  [/Sensors? 1[-& ]+2/, 'Sensors 1 and 2'],
  [/(High To Low|High|Low) Sides?\b/, ''],
  [/Cyllinder/, 'Cylinder']
]

const definitions = buildMakeDefinitions()
const descriptionsByKey = new Map(
  definitions.map(({ make, code, description }) => [`${make} ${code}`, description])
)

function listExceptionKeys(exceptions) {
  return exceptions.flatMap(([family, codes]) => codes.split(' ').map(code => `${family} ${code}`))
}

function hasDisagreement({ description, title }) {
  const normalisedTitle = TITLE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    title
  )
  // Make rows use capital letters for terminals and wires, and may imply a level without naming it.
  return findDisagreements(description, normalisedTitle)
    .filter(({ fact }) => fact !== 'letter')
    .some(({ fact, expected }) => fact !== 'level' || expected !== null)
}

describe('make catalogue', () => {
  it('holds at least 2,000 distinct descriptions', () => {
    expect(new Set(descriptionsByKey.values()).size).toBeGreaterThanOrEqual(2000)
  })

  it('has exactly the families that findMake returns', () => {
    const families = new Set(definitions.map(definition => definition.make))
    expect(families).toEqual(new Set(MAKE_NAMES.map(name => findMake(name).family)))
  })

  it('serves at least 25 makes', () => {
    expect(MAKE_NAMES.length).toBeGreaterThanOrEqual(25)
  })

  it('defines each code once per family', () => {
    expect(descriptionsByKey.size).toBe(definitions.length)
  })

  it('defines only codes that are looked up by make', () => {
    expect(definitions.filter(({ code }) => !mayHaveMakeDefinition(code))).toEqual([])
  })

  it('has no run that lacks `decimal` and counts into hexadecimal digits', () => {
    expect(definitions.filter(({ code }) => /[A-F]$/.test(code))).toEqual([])
  })

  it('uses only plain words and punctuation', () => {
    const pattern = /[^\w ,:'()-]|[A-Z][A-Z\d]| {2}/
    expect(definitions.filter(({ description }) => pattern.test(description))).toEqual([])
  })

  it('uses only part categories that have guidance', () => {
    expect(buildMakeTraits().filter(({ category }) => !PART_CATEGORIES[category])).toEqual([])
  })
})

describeWithReferenceFile('make catalogue against the facts', 'obd/dtc-facts.csv', csvText => {
  const rows = parseFactSheet(csvText)
    .filter(row => row.make !== 'generic')
    .map(({ code, make, title }) => {
      const { family } = findMake(make)
      const key = `${family} ${code}`
      return { key, family, title, description: descriptionsByKey.get(key) }
    })
  const definedRows = rows.filter(row => row.description)

  it('covers the small families whole, except for the listed rows', () => {
    const missingKeys = rows
      .filter(row => !row.description && !LARGE_FAMILIES.includes(row.family))
      .map(row => row.key)
    expect(new Set(missingKeys)).toEqual(new Set(listExceptionKeys(OMITTED_ROWS)))
  })

  it.each(LARGE_FAMILIES)('covers at least nine in ten rows of %s', family => {
    const rowCount = rows.filter(row => row.family === family).length
    const definedCount = definedRows.filter(row => row.family === family).length
    expect(definedCount / rowCount).toBeGreaterThanOrEqual(0.9)
  })

  it('agrees on bank, sensor, cylinder and high or low, except for the listed rows', () => {
    const disagreeingKeys = definedRows.filter(hasDisagreement).map(row => row.key)
    expect(new Set(disagreeingKeys)).toEqual(new Set(listExceptionKeys(DIFFERING_ROWS)))
  })

  it.each([
    ['Short To Ground', 'to earth'],
    ['System Too Lean', 'too lean'],
    ['Too Rich', 'too rich'],
    ['Stuck Closed', 'stuck closed']
  ])('renders every "%s" as "%s"', (titlePhrase, expectedPhrase) => {
    const disagreeingRows = definedRows.filter(
      row => row.title.includes(titlePhrase) && !row.description.includes(expectedPhrase)
    )
    expect(disagreeingRows).toEqual([])
  })
})
