import fc from 'fast-check'

import { groupCodesByChange, markCodeChanges, UNIDENTIFIED_HISTORY_ID } from '.'

/** Each of `codes` is a code, followed by its status unless it is stored: "P0420 permanent". */
function createScan(codes, { historyId = 'vehicle', ...result } = {}) {
  const entries = codes.map(text => {
    const [code, status = 'stored'] = text.split(' ')
    return { code, status, moduleId: '7E8' }
  })
  return {
    historyId,
    result: { codes: entries, isComplete: true, unsupportedStatuses: [], vin: null, ...result }
  }
}

const getLastChanges = (...scans) => markCodeChanges(scans).at(-1).changeByCode

describe('markCodeChanges', () => {
  it('marks nothing in the first scan', () => {
    expect(getLastChanges(createScan(['P0301']))).toEqual({})
  })

  it('marks a code that no earlier scan had as new', () => {
    expect(getLastChanges(createScan(['P0301']), createScan(['P0301', 'P0420']))).toEqual({
      P0420: 'new'
    })
  })

  it('marks a code of the previous scan that is absent as gone', () => {
    expect(getLastChanges(createScan(['P0301']), createScan([]))).toEqual({ P0301: 'gone' })
  })

  it('marks a code that was gone as back', () => {
    const scans = [['P0301'], [], [], ['P0301 pending']].map(codes => createScan(codes))
    expect(getLastChanges(...scans)).toEqual({ P0301: 'back' })
  })

  it('does not mark a code that remains permanent as gone', () => {
    expect(getLastChanges(createScan(['P0420']), createScan(['P0420 permanent']))).toEqual({})
  })

  it('marks a permanent code that is stored again as back', () => {
    const scans = [createScan(['P0420 permanent']), createScan(['P0420', 'P0420 permanent'])]
    expect(getLastChanges(...scans)).toEqual({ P0420: 'back' })
  })

  it('marks nothing in an incomplete scan', () => {
    expect(
      getLastChanges(createScan(['P0301']), createScan(['P0420'], { isComplete: false }))
    ).toEqual({})
  })

  it('does not mark a code as gone when its list was not offered', () => {
    const laterScan = createScan([], { unsupportedStatuses: ['pending'] })
    expect(getLastChanges(createScan(['P0171 pending']), laterScan)).toEqual({})
  })

  it('does not compare scans with different VINs', () => {
    expect(
      getLastChanges(createScan(['P0301'], { vin: 'A' }), createScan([], { vin: 'B' }))
    ).toEqual({})
  })

  it('does not compare scans of unidentified cars', () => {
    const options = { historyId: UNIDENTIFIED_HISTORY_ID }
    expect(getLastChanges(createScan(['P0301'], options), createScan([], options))).toEqual({})
  })

  it('marks complete scans the same with and without the incomplete ones', () => {
    const codeLists = fc.subarray(['P0301', 'P0420', 'P0420 permanent', 'P0171 pending'])
    const scans = fc
      .tuple(codeLists, fc.boolean())
      .map(([codes, isComplete]) => createScan(codes, { isComplete }))
    const isComplete = scan => scan.result.isComplete

    fc.assert(
      fc.property(fc.array(scans), history => {
        expect(markCodeChanges(history).filter(isComplete)).toEqual(
          markCodeChanges(history.filter(isComplete))
        )
      }),
      { seed: 1 }
    )
  })
})

describe('groupCodesByChange', () => {
  it('puts new codes first and gone codes last', () => {
    expect(groupCodesByChange(['P0420', 'P0301'], { P0171: 'gone', P0301: 'new' })).toEqual([
      { change: 'new', codes: ['P0301'] },
      { change: 'unmarked', codes: ['P0420'] },
      { change: 'gone', codes: ['P0171'] }
    ])
  })
})
