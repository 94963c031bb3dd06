import { nanoid } from '@reduxjs/toolkit'

import { scanVehicle } from '../../../core/obd'
import { createFiling, createOtherCarChoice, hasVinConflict } from '../../../core/obd/history'
import { selectVehicles } from '../../garage'
import { scansActions, selectIsScanningOrClearing, selectVehicleChoice } from '../scansSlice'
import { assignVin, chooseVehicle } from './vehicleChoice'
import { writeScan } from './writeScans'

/** `filing` is a result of `createFiling`, or another ScanRecord of the same car. */
export function createScanRecord(filing, result, clock) {
  const scannedAt = clock.getWallTimeMs()
  return { ...filing, id: nanoid(), scannedAt, result, clear: null, isAfterClear: false }
}

const rememberVin = (choice, vin) => async dispatch => {
  if (choice.vehicleId) {
    // The scan reports a full disk itself, and the next scan tries the VIN again.
    await dispatch(assignVin(choice.vehicleId, vin)).catch(() => {})
  } else if (choice.make) {
    await dispatch(chooseVehicle({ ...choice, vin }))
  }
}

/**
 * Saves `result` under `choice` and shows it. If its VIN contradicts `choice`, it is saved under
 * that VIN, with no make, until the user says which car it is.
 */
export const fileScan =
  (result, choice) =>
  async (dispatch, getState, { device }) => {
    const hasConflict = hasVinConflict(choice, result.vin, selectVehicles(getState()))
    const filing = createFiling(hasConflict ? createOtherCarChoice('') : choice, result.vin)
    const scan = createScanRecord(filing, result, device.clock)

    await dispatch(writeScan(scan))
    if (result.vin && !hasConflict) await dispatch(rememberVin(choice, result.vin))
    dispatch(scansActions.showScan({ scan, vinConflictChoice: hasConflict ? choice : null }))
  }

export const scanFaultCodes =
  () =>
  async (dispatch, getState, { services }) => {
    const session = services.adapterLink.getSession()
    if (!session || selectIsScanningOrClearing(getState())) return

    const choice = selectVehicleChoice(getState())
    const onProgress = progress => dispatch(scansActions.setScanProgress(progress))
    onProgress({ step: 'stored', fraction: 0, scan: null })
    await services.enqueueScanTask(async () => {
      try {
        await dispatch(fileScan(await scanVehicle(session, { onProgress }), choice))
      } finally {
        onProgress(null)
      }
    })
  }
