import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { resolveChoice } from '../../../core/obd/history'
import { selectVehicles } from '../../../store/garage'
import { deleteScan, loadScan, refileScan, selectIsScanningOrClearing } from '../../../store/obd'
import { formatDate } from '../../../tools/formatting'
import { ErrorState, LoadingState, Notice } from '../../../ui'
import { DeleteAction } from '../../components/DeleteAction'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import { ClearOutcomeNotice } from '../components/ClearOutcomeNotice'
import { ScanView } from '../components/ScanView'
import { ShareReportAction } from '../components/ShareReportAction'
import { VehicleBar } from '../components/VehicleBar'
import { VehicleDialog } from '../components/VehicleDialog'
import { WriteFailureNotice } from '../components/WriteFailureNotice'
import { useStoredScans } from '../hooks/useStoredScans'

export function SavedScanScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDateTime } = useFormatters()
  const vehicles = useSelector(selectVehicles)
  const isBusy = useSelector(selectIsScanningOrClearing)
  const { data: scan, status, reload } = useStoredScans(loadScan, route.params.scanId)
  const [isChoosing, setIsChoosing] = useState(false)

  const [moveScan] = useAsyncAction(choice => {
    setIsChoosing(false)
    return dispatch(refileScan(scan, choice))
  })

  async function deleteAndLeave() {
    await dispatch(deleteScan(scan.id))
    navigation.goBack()
  }

  if (!scan) {
    return (
      <ScreenLayout title={t('obd.history.savedScan')}>
        {status === 'failed' ? <ErrorState onRetry={reload} /> : <LoadingState />}
      </ScreenLayout>
    )
  }

  const choice = resolveChoice(scan, vehicles)
  return (
    <ScreenLayout
      title={formatDate(scan.scannedAt)}
      body="fixed"
      actions={
        <>
          <ShareReportAction scan={scan} />
          {!isBusy && (
            <DeleteAction
              label={t('obd.history.delete.action')}
              title={t('obd.history.delete.title')}
              message={t('obd.history.delete.message')}
              failureText={t('obd.history.delete.failed')}
              onDelete={deleteAndLeave}
            />
          )}
        </>
      }
    >
      <ScanView scan={scan} make={choice.make}>
        <VehicleBar
          choice={choice}
          isChangeDisabled={isBusy}
          onChange={() => setIsChoosing(true)}
        />
        <WriteFailureNotice />
        {scan.isAfterClear && <Notice message={t('obd.history.afterClear')} />}
        {scan.clear && (
          <ClearOutcomeNotice
            clear={scan.clear}
            note={t('obd.clear.sentAt', { time: formatDateTime(scan.clear.sentAt) })}
          />
        )}
      </ScanView>
      {isChoosing && (
        <VehicleDialog
          choice={choice}
          vin={scan.vin}
          onChoose={moveScan}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </ScreenLayout>
  )
}
