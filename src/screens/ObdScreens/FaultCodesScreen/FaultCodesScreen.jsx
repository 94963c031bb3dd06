import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { resolveChoice } from '../../../core/obd/history'
import { selectVehicles } from '../../../store/garage'
import {
  selectClearStep,
  selectCurrentScan,
  selectIsConnected,
  selectIsScanningOrClearing,
  selectScanProgress,
  selectVehicleChoice
} from '../../../store/obd'
import { EmptyState, IconAction } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { LinkBanner } from '../components/LinkBanner'
import { ScanView } from '../components/ScanView'
import { ShareReportAction } from '../components/ShareReportAction'
import { WriteFailureNotice } from '../components/WriteFailureNotice'
import { DataLossDialog } from './components/ClearDialogs'
import { ClearResultNotice } from './components/ClearResultNotice'
import { EarlierLinkNotice } from './components/EarlierLinkNotice'
import { ProgressPanel } from './components/ProgressPanel'
import { ScanButtons } from './components/ScanButtons'
import { ScanVehicle } from './components/ScanVehicle'
import { VinQuestion } from './components/VinQuestion'

const FRACTION_BY_CLEAR_STEP = { checkingSpeed: 0, rereading: 0.2, clearing: 0.5, rescanning: 0.75 }

export function FaultCodesScreen({ navigation }) {
  const { t } = useTranslation()
  const listRef = useRef(null)
  const isConnected = useSelector(selectIsConnected)
  const isBusy = useSelector(selectIsScanningOrClearing)
  const progress = useSelector(selectScanProgress)
  const clearStep = useSelector(selectClearStep)
  const currentScan = useSelector(selectCurrentScan)
  const nextChoice = useSelector(selectVehicleChoice)
  const vehicles = useSelector(selectVehicles)

  const scan = progress ? null : currentScan
  const choice = scan ? resolveChoice(scan, vehicles) : nextChoice
  const hasStarted = Boolean(scan || progress)
  const vehicle = <ScanVehicle choice={choice} scan={scan} isChangeDisabled={isBusy} />

  // Progress and outcomes appear at the top of the list.
  useEffect(() => {
    if (isBusy) listRef.current?.scrollToTop()
  }, [isBusy])

  return (
    <ScreenLayout
      title={t('obd.scan.title')}
      body={hasStarted ? 'fixed' : 'scroll'}
      actions={
        <>
          {scan && <ShareReportAction scan={scan} />}
          <IconAction
            icon="history"
            label={t('obd.history.title')}
            onPress={() => navigation.navigate('ScanHistory', { historyId: scan?.historyId })}
          />
        </>
      }
      footer={isConnected ? <ScanButtons scan={currentScan} isBusy={isBusy} /> : <LinkBanner />}
    >
      {hasStarted ? (
        <ScanView
          scan={isBusy ? null : scan}
          partialResult={scan?.result ?? progress.scan}
          make={choice.make}
          listRef={listRef}
        >
          {vehicle}
          {progress && (
            <ProgressPanel
              title={t('obd.scan.scanning')}
              stepText={t(`obd.scan.steps.${progress.step}`)}
              fraction={progress.fraction}
            />
          )}
          {clearStep && (
            <ProgressPanel
              title={t('obd.clear.clearing')}
              stepText={t(`obd.clear.steps.${clearStep}`)}
              fraction={FRACTION_BY_CLEAR_STEP[clearStep]}
            />
          )}
          {!isBusy && <EarlierLinkNotice scan={scan} />}
          {scan && <ClearResultNotice scan={scan} />}
          {!isBusy && <WriteFailureNotice />}
        </ScanView>
      ) : (
        <>
          {vehicle}
          <WriteFailureNotice />
          <EmptyState
            icon="engine-outline"
            title={t('obd.scan.intro.title')}
            message={t('obd.scan.intro.message')}
          />
        </>
      )}
      {scan && <VinQuestion vin={scan.vin} />}
      <DataLossDialog />
    </ScreenLayout>
  )
}
