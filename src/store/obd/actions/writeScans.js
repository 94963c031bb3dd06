import { CodedError } from '../../../tools/codedError'
import { scansActions, selectUnwrittenScans } from '../scansSlice'

const flushScans =
  () =>
  async (dispatch, getState, { repositories }) => {
    try {
      for (const scan of selectUnwrittenScans(getState())) {
        await repositories.scans.saveScan(scan)
        dispatch(scansActions.completeWrite(scan.id))
      }
      return true
    } catch {
      dispatch(scansActions.failWrite())
      return false
    }
  }

/**
 * Resolves to whether `scan` was written. If not, it stays in memory until a later write succeeds.
 * Call it from a task of `services.enqueueScanTask`.
 */
export const writeScan = scan => dispatch => {
  dispatch(scansActions.queueWrite(scan))
  return dispatch(flushScans())
}

export const retryScanWrites =
  () =>
  (dispatch, getState, { services }) =>
    services.enqueueScanTask(async () => {
      if (!(await dispatch(flushScans()))) throw new CodedError('writeFailed')
    })
