import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { resolveChoice } from '../../../core/obd/history'
import { selectVehicles } from '../../../store/garage'
import { deleteScan, loadScan, refileScan, selectIsScanningOrClearing } from '../../../store/obd'
import { formatDate } from '../../../tools/formatting'
import { AppDialog, ErrorState, IconAction, LoadingState, Notice } from '../../../ui'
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
  const [openDialog, setOpenDialog] = useState(null)
  const closeDialog = () => setOpenDialog(null)

  const [moveScan] = useAsyncAction(choice => {
    closeDialog()
    return dispatch(refileScan(scan, choice))
  })
  const [confirmDeletion] = useAsyncAction(async () => {
    closeDialog()
    await dispatch(deleteScan(scan.id))
    navigation.goBack()
  }, t('obd.history.delete.failed'))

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
          <IconAction
            icon="delete-outline"
            label={t('obd.history.delete.action')}
            disabled={isBusy}
            onPress={() => setOpenDialog('delete')}
          />
        </>
      }
    >
      <ScanView scan={scan} make={choice.make}>
        <VehicleBar
          choice={choice}
          isChangeDisabled={isBusy}
          onChange={() => setOpenDialog('vehicle')}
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
      {openDialog === 'vehicle' && (
        <VehicleDialog choice={choice} vin={scan.vin} onChoose={moveScan} onCancel={closeDialog} />
      )}
      <AppDialog
        isDestructive
        isVisible={openDialog === 'delete'}
        title={t('obd.history.delete.title')}
        message={t('obd.history.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={closeDialog}
      />
    </ScreenLayout>
  )
}
