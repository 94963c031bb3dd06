import { UNIDENTIFIED_HISTORY_ID } from './filing'
import { listCodes, listErasableCodes } from './scanRecord'

function compareEntries({ entries, previousEntries, seenCodes }) {
  const codes = listCodes(entries)
  const erasableCodes = listErasableCodes(entries)
  const previousCodes = listCodes(previousEntries)
  const previousErasableCodes = listErasableCodes(previousEntries)

  const changeByCode = {}
  for (const code of codes) {
    // A permanent code outlasts a clear, so its fault has returned once it is stored or pending.
    const hasReturned = erasableCodes.includes(code) && !previousErasableCodes.includes(code)
    if (!seenCodes.has(code)) changeByCode[code] = 'new'
    else if (hasReturned || !previousCodes.includes(code)) changeByCode[code] = 'back'
  }
  for (const code of previousCodes) {
    if (!codes.includes(code)) changeByCode[code] = 'gone'
  }
  return changeByCode
}

/**
 * Adds `changeByCode` (`new`, `gone` or `back`) to each of `scans`, which are one history, oldest
 * first. Only complete scans are compared, and a change of VIN starts the comparison afresh.
 */
export function markCodeChanges(scans) {
  let baseline = null

  return scans.map(scan => {
    const { codes: entries, isComplete, unsupportedStatuses, vin } = scan.result
    if (!isComplete || scan.historyId === UNIDENTIFIED_HISTORY_ID) {
      return { ...scan, changeByCode: {} }
    }
    if (!baseline || (vin && baseline.vin && vin !== baseline.vin)) {
      baseline = { vin, entries, seenCodes: new Set(listCodes(entries)) }
    }

    // A list that the vehicle did not offer this time says nothing about the codes that it held.
    const unreadEntries = baseline.entries.filter(({ status }) =>
      unsupportedStatuses.includes(status)
    )
    const knownEntries = [...entries, ...unreadEntries]
    const changeByCode = compareEntries({
      entries: knownEntries,
      previousEntries: baseline.entries,
      seenCodes: baseline.seenCodes
    })

    baseline.vin ??= vin
    baseline.entries = knownEntries
    for (const { code } of entries) baseline.seenCodes.add(code)
    return { ...scan, changeByCode }
  })
}

export function listGoneCodes(changeByCode) {
  return Object.keys(changeByCode).filter(code => changeByCode[code] === 'gone')
}

/** Returns `[{change, codes}]` for a scan's `codes` and its gone ones. Others are `unmarked`. */
export function groupCodesByChange(codes, changeByCode) {
  const allCodes = [...codes, ...listGoneCodes(changeByCode)]
  return ['new', 'back', 'unmarked', 'gone']
    .map(change => ({
      change,
      codes: allCodes.filter(code => (changeByCode[code] ?? 'unmarked') === change)
    }))
    .filter(group => group.codes.length > 0)
}
