import { format } from 'date-fns/format'

import { listCodes, resolveChoice } from '../../../core/obd/history'
import { createReadingFormatters, explainCodes, formatReport } from '../../../core/obd/presentation'
import { i18n } from '../../../i18n'
import { formatDate, formatTime } from '../../../tools/formatting'
import { selectVehicleById, selectVehicles } from '../../garage'
import { selectSpeedUnit } from '../../settings'
import { loadCodeChanges } from './history'

export const REPORTS_DIRECTORY = 'reports'

const createReportText =
  scan =>
  async (dispatch, getState, { device: { system } }) => {
    const { t } = i18n
    const choice = resolveChoice(scan, selectVehicles(getState()))
    const locale = { speedUnit: selectSpeedUnit(getState()), regionCode: system.getRegionCode() }
    return formatReport({
      t,
      scan,
      choice,
      vehicle: selectVehicleById(getState(), scan.vehicleId),
      explanations: await explainCodes(listCodes(scan.result.codes), choice.make),
      changeByCode: await dispatch(loadCodeChanges(scan)),
      ...createReadingFormatters(t, locale),
      formatDateTime: timeMs =>
        t('common.dateTime', {
          date: formatDate(timeMs),
          time: formatTime(timeMs, system.uses24HourClock())
        })
    })
  }

export const shareScanReport =
  scan =>
  async (dispatch, getState, { device: { files, share } }) => {
    const fileName = `fault-codes-${format(scan.scannedAt, 'yyyy-MM-dd-HHmmss')}.txt`
    await files.ensureDirectory(REPORTS_DIRECTORY)
    await files.writeTextFile(REPORTS_DIRECTORY, fileName, await dispatch(createReportText(scan)))
    await share.shareFile({
      path: files.getPath(REPORTS_DIRECTORY, fileName),
      mimeType: 'text/plain',
      title: i18n.t('obd.report.title')
    })
  }
