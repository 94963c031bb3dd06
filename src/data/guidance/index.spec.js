import { buildGenericDefinitions } from '../../../dev/definitions/generic'
import { GUIDANCE_ENTRIES } from '.'

const coveredCodes = GUIDANCE_ENTRIES.flatMap(entry => entry.codes)
const descriptionsByCode = new Map(
  buildGenericDefinitions().map(entry => [entry.code, entry.description])
)

describe('guidance for common codes', () => {
  it('covers at least 200 codes', () => {
    expect(new Set(coveredCodes).size).toBeGreaterThanOrEqual(200)
  })

  it('covers each code once', () => {
    expect(coveredCodes).toEqual([...new Set(coveredCodes)])
  })

  it('covers only codes that have a generic definition', () => {
    expect(coveredCodes.filter(code => !descriptionsByCode.has(code))).toEqual([])
  })

  it('gives each entry a meaning, a symptom and several causes', () => {
    const incompleteEntries = GUIDANCE_ENTRIES.filter(
      ({ meaning, symptoms, causes }) => !meaning || symptoms.length === 0 || causes.length < 3
    )
    expect(incompleteEntries).toEqual([])
  })

  it('uses only the three levels of urgency', () => {
    const urgencies = new Set(GUIDANCE_ENTRIES.map(entry => entry.urgency))
    expect(urgencies).toEqual(new Set(['stopNow', 'soon', 'nextService']))
  })

  it.each([
    ['oxygen sensor ahead of', /sensor 1/],
    ['oxygen sensor behind', /sensor 2|after the catalytic converter/]
  ])('says "%s" the converter only of codes for that position', (phrase, positionPattern) => {
    const descriptions = GUIDANCE_ENTRIES.filter(({ meaning }) => meaning.includes(phrase))
      .flatMap(entry => entry.codes)
      .map(code => descriptionsByCode.get(code))
    expect(descriptions).not.toEqual([])
    expect(descriptions.filter(description => !positionPattern.test(description))).toEqual([])
  })
})
