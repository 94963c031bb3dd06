/**
 * @typedef {object} VehicleChoice The car that a scan is filed under and described for.
 * @property {string|null} vehicleId Null for a car that is not in the garage.
 * @property {string|null} vehicleName Without a `vehicleId`, the name of a deleted vehicle.
 * @property {string} make As typed; empty if unknown.
 * @property {string|null} vin The VIN that the car is known to have.
 */

/** Holds the scans with neither vehicle nor VIN, which may be of different cars. */
export const UNIDENTIFIED_HISTORY_ID = 'unidentified'

export function createVehicleChoice({ id, name, make, vin }) {
  return { vehicleId: id, vehicleName: name, make, vin }
}

export function createOtherCarChoice(make) {
  return { vehicleId: null, vehicleName: null, make: make.trim(), vin: null }
}

/** Returns the choice of a stored filing: its vehicle as it is now, or else as it was stored. */
export function resolveChoice({ vehicleId, vehicleName, make, vin }, vehicles) {
  const vehicle = vehicles.find(({ id }) => id === vehicleId)
  return vehicle ? createVehicleChoice(vehicle) : { vehicleId: null, vehicleName, make, vin }
}

/** Returns the fields of a scan record that file a scan with `vin` under `choice`. */
export function createFiling({ vehicleId, vehicleName, make }, vin) {
  const otherCarHistoryId = vin ? `vin:${vin}` : UNIDENTIFIED_HISTORY_ID
  return { historyId: vehicleId ?? otherCarHistoryId, vehicleId, vehicleName, make, vin }
}

/** True if `vin` differs from that of `choice`, or belongs to another of `vehicles`. */
export function hasVinConflict(choice, vin, vehicles) {
  if (!vin) return false
  if (choice.vin) return choice.vin !== vin
  return vehicles.some(vehicle => vehicle.vin === vin)
}
