import { format } from 'date-fns/format'

import { listCodes, resolveChoice } from '../../../core/obd/history'
import { explainCodes, formatReport } from '../../../core/obd/presentation'
import { i18n } from '../../../i18n'
import { selectVehicleById, selectVehicles } from '../../garage'
import { loadCodeChanges } from './history'

export const REPORTS_DIRECTORY = 'reports'

const createReportText = (scan, formatters) => async (dispatch, getState) => {
  const choice = resolveChoice(scan, selectVehicles(getState()))
  return formatReport({
    ...formatters,
    t: i18n.t,
    scan,
    choice,
    vehicle: selectVehicleById(getState(), scan.vehicleId),
    explanations: await explainCodes(listCodes(scan.result.codes), choice.make),
    changeByCode: await dispatch(loadCodeChanges(scan))
  })
}

/** `formatters` has the `formatDateTime`, `formatReading` and `formatDistanceKm` of the screens. */
export const shareScanReport =
  (scan, formatters) =>
  async (dispatch, getState, { device: { files, share } }) => {
    const fileName = `fault-codes-${format(scan.scannedAt, 'yyyy-MM-dd-HHmmss')}.txt`
    await files.ensureDirectory(REPORTS_DIRECTORY)
    await files.writeTextFile(
      REPORTS_DIRECTORY,
      fileName,
      await dispatch(createReportText(scan, formatters))
    )
    await share.shareFile({
      path: files.getPath(REPORTS_DIRECTORY, fileName),
      mimeType: 'text/plain',
      title: i18n.t('obd.report.title')
    })
  }
