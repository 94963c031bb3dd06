import { markCodeChanges } from '../../../core/obd/history'

const loadMarkedScans =
  historyId =>
  async (dispatch, getState, { repositories }) =>
    markCodeChanges(await repositories.scans.listSummaries(historyId))

/**
 * Resolves to all `histories`, and to the `scans`, newest first, of one `history`: that of
 * `preferredHistoryId`, or else the most recently scanned. `history` is null if there are no scans.
 */
export const loadScanHistory =
  preferredHistoryId =>
  async (dispatch, getState, { repositories }) => {
    const histories = await repositories.scans.listHistories()
    const history =
      histories.find(({ historyId }) => historyId === preferredHistoryId) ?? histories[0] ?? null
    const scans = history ? await dispatch(loadMarkedScans(history.historyId)) : []
    return { histories, history, scans: scans.reverse() }
  }

/** Resolves to the `changeByCode` of `scan`, which is empty if `scan` is null or not written. */
export const loadCodeChanges = scan => async dispatch => {
  const scans = scan ? await dispatch(loadMarkedScans(scan.historyId)) : []
  return scans.find(({ id }) => id === scan.id)?.changeByCode ?? {}
}

export const loadScan =
  scanId =>
  (dispatch, getState, { repositories }) =>
    repositories.scans.findScan(scanId)
