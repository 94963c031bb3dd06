import { getVerdict, listFindings } from '.'

const createEntry = (code, status = 'stored', moduleId = '7E8') => ({ code, status, moduleId })
const createFinding = (urgency, status = 'stored') => ({ urgency, statuses: [status] })

describe('listFindings', () => {
  it('merges the statuses and modules of a code', () => {
    const entries = [createEntry('P0420', 'permanent'), createEntry('P0420', 'stored', '7E9')]
    expect(listFindings(entries, [])).toMatchObject([
      { code: 'P0420', statuses: ['stored', 'permanent'], moduleIds: ['7E8', '7E9'] }
    ])
  })

  it('orders by status and then by urgency', () => {
    const entries = [createEntry('P0171', 'pending'), createEntry('P0420'), createEntry('P0217')]
    const explanations = [
      { code: 'P0171', urgency: 'soon' },
      { code: 'P0420', urgency: 'nextService' },
      { code: 'P0217', urgency: 'stopNow' }
    ]
    expect(listFindings(entries, explanations).map(({ code }) => code)).toEqual([
      'P0217',
      'P0420',
      'P0171'
    ])
  })
})

describe('getVerdict', () => {
  it.each([
    ['noCodes', []],
    ['nextService', ['nextService']],
    ['unrated', ['nextService', 'unrated']],
    ['soon', ['unrated', 'soon']],
    ['stopNow', ['soon', 'stopNow']]
  ])('is %s for a complete scan with urgencies %j', (expected, urgencies) => {
    expect(
      getVerdict(
        urgencies.map(urgency => createFinding(urgency)),
        true
      )
    ).toBe(expected)
  })

  it.each([
    ['incomplete', []],
    ['incomplete', ['nextService']],
    ['stopNow', ['stopNow']]
  ])('is %s for an incomplete scan with urgencies %j', (expected, urgencies) => {
    expect(
      getVerdict(
        urgencies.map(urgency => createFinding(urgency)),
        false
      )
    ).toBe(expected)
  })

  it('is not noCodes while a permanent code remains', () => {
    expect(getVerdict([createFinding('soon', 'permanent')], true)).toBe('permanentOnly')
  })
})
