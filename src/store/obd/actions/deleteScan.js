import { scansActions, selectCurrentScan } from '../scansSlice'
import { REPORTS_DIRECTORY } from './report'

export const deleteScan =
  scanId =>
  (dispatch, getState, { device, repositories, services }) =>
    services.enqueueScanTask(async () => {
      // Reports are written afresh for each share, and one of them may be a copy of this scan.
      await device.files.deleteDirectory(REPORTS_DIRECTORY)
      await repositories.scans.deleteScan(scanId)
      dispatch(scansActions.completeWrite(scanId))
      if (selectCurrentScan(getState())?.id === scanId) dispatch(scansActions.dismissScan())
    })
