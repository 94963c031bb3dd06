import { clearCodes } from '../../../core/obd'
import {
  canClearScan,
  createFiling,
  hasSameEvidence,
  hasVinConflict,
  resolveChoice
} from '../../../core/obd/history'
import { CodedError } from '../../../tools/codedError'
import { selectVehicles } from '../../garage'
import {
  scansActions,
  selectCurrentScan,
  selectIsScanFromEarlierLink,
  selectIsScanningOrClearing
} from '../scansSlice'
import { createScanRecord, fileScan } from './scan'
import { writeScan } from './writeScans'

// The reasons for not sending 04 that the store adds to those of a ClearResult.
const NOT_SENT_REASONS = ['differentVehicle', 'writeFailed']

const askAboutDataLoss =
  unsavedParts =>
  (dispatch, getState, { services }) =>
    new Promise(resolve => {
      const unsubscribe = services.dataLossAnswers.subscribe(isAccepted => {
        unsubscribe()
        dispatch(scansActions.setUnsavedParts(null))
        resolve(isAccepted)
      })
      dispatch(scansActions.setUnsavedParts(unsavedParts))
    })

export const answerDataLossQuestion =
  isAccepted =>
  (dispatch, getState, { services }) =>
    services.dataLossAnswers.emit(isAccepted)

/** The VehicleChoice of the current scan, with the VIN that the scan read. */
function selectScannedChoice(state) {
  const scan = selectCurrentScan(state)
  const choice = resolveChoice(scan, selectVehicles(state))
  return { ...choice, vin: scan.vin ?? choice.vin }
}

/** True if the re-read `result` suggests that the adapter has been moved since the current scan. */
function selectIsDifferentVehicle(state, result) {
  if (hasVinConflict(selectScannedChoice(state), result.vin, selectVehicles(state))) return true

  const scan = selectCurrentScan(state)
  const isVinConfirmed = result.vin !== null && result.vin === scan.vin
  if (isVinConfirmed || !selectIsScanFromEarlierLink(state)) return false
  return result.isComplete && !hasSameEvidence(scan.result, result)
}

/** Returns the hooks of `clearCodes`, and `saveRescan`, for one clear of the current scan. */
function createClearRecorder({ dispatch, getState, clock }) {
  const confirmedScan = selectCurrentScan(getState())
  let scanBefore = confirmedScan
  let isDifferentVehicle = false
  let isScanBeforeWritten = false

  /** An unchanged re-read shares the record of the scan that the user saw. */
  function getRecordOfReread(result) {
    if (hasSameEvidence(confirmedScan.result, result)) return confirmedScan
    const isVinNew = result.vin && !confirmedScan.vin
    const filing = isVinNew ? createFiling(confirmedScan, result.vin) : confirmedScan
    return createScanRecord(filing, result, clock)
  }

  function writeClear(clear) {
    scanBefore = { ...scanBefore, clear }
    return dispatch(writeScan(scanBefore))
  }

  return {
    onStep: step => dispatch(scansActions.setClearStep(step)),

    async saveScan(result) {
      isDifferentVehicle = selectIsDifferentVehicle(getState(), result)
      if (isDifferentVehicle) return dispatch(fileScan(result, selectScannedChoice(getState())))

      scanBefore = getRecordOfReread(result)
      isScanBeforeWritten = await dispatch(writeScan(scanBefore))
      if (result.isComplete) dispatch(scansActions.showScan({ scan: scanBefore }))
      if (!isScanBeforeWritten) throw new CodedError('writeFailed')
    },

    // recordClearSent refuses a different vehicle, so there is nothing to ask about one.
    confirmDataLoss: unsavedParts => isDifferentVehicle || dispatch(askAboutDataLoss(unsavedParts)),

    // The outcome is stored as unknown first, which is what a launch finds if the app is killed.
    async recordClearSent() {
      if (isDifferentVehicle) throw new CodedError('differentVehicle')
      const isWritten = await writeClear({
        sentAt: clock.getWallTimeMs(),
        outcome: 'unknown',
        modules: []
      })
      // If the scan itself was not written, the user has agreed to clear without a record.
      if (isWritten || !isScanBeforeWritten) return
      await writeClear(null)
      throw new CodedError('writeFailed')
    },

    recordOutcome: verdict => writeClear({ ...scanBefore.clear, ...verdict }),

    /** Resolves to false if the rescan read nothing, and so the earlier scan stays on screen. */
    async saveRescan(result) {
      const scan = { ...createScanRecord(scanBefore, result, clock), isAfterClear: true }
      await dispatch(writeScan(scan))
      const hasContent = result.isComplete || result.codes.length > 0
      if (hasContent) dispatch(scansActions.showScan({ scan }))
      return hasContent
    }
  }
}

async function runClear(session, { saveRescan, ...hooks }) {
  try {
    const { outcome, notSentReason, modules, scanAfter } = await clearCodes(session, hooks)
    const hasRescan = scanAfter !== null && (await saveRescan(scanAfter))
    return { outcome, notSentReason, modules, hasRescan }
  } catch (error) {
    if (!NOT_SENT_REASONS.includes(error.code)) throw error
    return { outcome: 'notSent', notSentReason: error.code, modules: [], hasRescan: false }
  }
}

/** Clears the codes of the current scan, after the user has confirmed. */
export const clearFaultCodes =
  () =>
  async (dispatch, getState, { device, services }) => {
    const session = services.adapterLink.getSession()
    const scan = selectCurrentScan(getState())
    if (!session || !scan || !canClearScan(scan) || selectIsScanningOrClearing(getState())) return

    dispatch(scansActions.setClearResult(null))
    dispatch(scansActions.setClearStep('checkingSpeed'))
    await services.enqueueScanTask(async () => {
      try {
        const recorder = createClearRecorder({ dispatch, getState, clock: device.clock })
        dispatch(scansActions.setClearResult(await runClear(session, recorder)))
      } finally {
        dispatch(scansActions.setClearStep(null))
      }
    })
  }
