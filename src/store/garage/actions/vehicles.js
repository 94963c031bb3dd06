import { nanoid } from '@reduxjs/toolkit'

import { getOdometerInUnit } from '../../../core/garage/vehicles'
import { selectVehicleById } from '../garageSlice'
import { changeGarage } from './persistence'

function createBlankVehicle(createdAt) {
  return { make: '', model: '', year: null, plate: '', odometer: 0, odoUnit: 'km', createdAt }
}

/**
 * Updates the vehicle `fields.id`, or adds one if there is no id. Resolves to the id.
 * A new `odoUnit` converts the reminders, and the odometer unless `fields` has one.
 */
export const saveVehicle = ({ id = nanoid(), ...fields }) =>
  changeGarage(async (dispatch, getState, { device, repositories }) => {
    const vehicle =
      selectVehicleById(getState(), id) ?? createBlankVehicle(device.clock.getWallTimeMs())
    const odometer =
      fields.odometer ?? getOdometerInUnit(vehicle, fields.odoUnit ?? vehicle.odoUnit)
    await repositories.vehicles.saveVehicle({ ...vehicle, ...fields, id, odometer })
    return id
  })

export const setActiveVehicle = id =>
  changeGarage((dispatch, getState, { repositories }) => repositories.vehicles.setActiveVehicle(id))

export const saveVehicleVin = ({ vehicleId, vin }) =>
  changeGarage((dispatch, getState, { repositories }) =>
    repositories.vehicles.saveVin(vehicleId, vin)
  )

export const deleteVehicle = id =>
  changeGarage((dispatch, getState, { repositories }) => repositories.vehicles.deleteVehicle(id))
