import { createFiling } from '../../../core/obd/history'
import { saveVehicleVin, selectActiveVehicle, selectVehicles, setActiveVehicle } from '../../garage'
import { scansActions, selectCurrentScan } from '../scansSlice'
import { writeScan } from './writeScans'

/** Sets the VehicleChoice of the next scan. */
export const chooseVehicle = choice => async (dispatch, getState) => {
  const activeVehicleId = selectActiveVehicle(getState())?.id
  if (choice.vehicleId && choice.vehicleId !== activeVehicleId) {
    await dispatch(setActiveVehicle(choice.vehicleId))
  }
  dispatch(scansActions.setOtherCar(choice.vehicleId ? null : { choice, activeVehicleId }))
}

/** Gives `vin` to the vehicle `vehicleId`, which may be null, and takes it from any other. */
export const assignVin = (vehicleId, vin) => async (dispatch, getState) => {
  for (const vehicle of selectVehicles(getState())) {
    if (vehicle.id === vehicleId && vehicle.vin !== vin) {
      await dispatch(saveVehicleVin({ vehicleId, vin }))
    } else if (vehicle.id !== vehicleId && vehicle.vin === vin) {
      await dispatch(saveVehicleVin({ vehicleId: vehicle.id, vin: null }))
    }
  }
}

/** Files `scan` under `choice`, which the user has confirmed to be the scanned car. */
export const refileScan =
  (scan, choice) =>
  (dispatch, getState, { services }) =>
    services.enqueueScanTask(async () => {
      const isWritten = await dispatch(writeScan({ ...scan, ...createFiling(choice, scan.vin) }))
      if (isWritten && scan.vin) await dispatch(assignVin(choice.vehicleId, scan.vin))
    })

/** Files the current scan, and the following ones, under `choice`. */
export const refileCurrentScan = choice => async (dispatch, getState) => {
  const scan = selectCurrentScan(getState())
  dispatch(scansActions.dismissVinQuestion())
  await dispatch(refileScan(scan, choice))
  await dispatch(chooseVehicle({ ...choice, vin: scan.vin }))
}
