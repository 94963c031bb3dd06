import { convertReminderUnit } from '../../../core/garage/reminders'

const UPSERT_VEHICLE = `
  INSERT INTO vehicles (id, name, make, model, year, plate, odometer, odoUnit, createdAt, isActive)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 0)
  ON CONFLICT (id) DO UPDATE SET
    name = excluded.name,
    make = excluded.make,
    model = excluded.model,
    year = excluded.year,
    plate = excluded.plate,
    odometer = excluded.odometer,
    odoUnit = excluded.odoUnit`

const ACTIVATE_OLDEST_IF_NONE_ACTIVE = `
  UPDATE vehicles SET isActive = 1
  WHERE rowid = (SELECT MIN(rowid) FROM vehicles)
    AND NOT EXISTS (SELECT 1 FROM vehicles WHERE isActive)`

/** Converts the reminders of a vehicle from its stored unit to `odoUnit`, if the two differ. */
async function convertReminders(connection, { id, odoUnit }) {
  const rows = await connection.execute(
    `SELECT reminders.*, odoUnit AS storedUnit
     FROM reminders JOIN vehicles ON vehicles.id = vehicleId
     WHERE vehicleId = ? AND odoUnit != ?`,
    [id, odoUnit]
  )
  for (const row of rows) {
    const { intervalDistance, lastOdometer } = convertReminderUnit(row, row.storedUnit, odoUnit)
    await connection.execute(
      'UPDATE reminders SET intervalDistance = ?, lastOdometer = ? WHERE id = ?',
      [intervalDistance, lastOdometer, row.id]
    )
  }
}

/** Exactly one vehicle is active whenever there is one. */
export function createVehiclesRepository(database) {
  return {
    async listVehicles() {
      const rows = await database.execute('SELECT * FROM vehicles ORDER BY rowid')
      return rows.map(row => ({ ...row, isActive: row.isActive === 1 }))
    },

    /** Inserts or updates `vehicle`. Its reminders follow a change of `odoUnit`. */
    saveVehicle: vehicle =>
      database.transaction(async connection => {
        const { id, name, make, model, year, plate, odometer, odoUnit, createdAt } = vehicle
        const params = [id, name, make, model, year, plate, odometer, odoUnit, createdAt]
        await convertReminders(connection, vehicle)
        await connection.execute(UPSERT_VEHICLE, params)
        await connection.execute(ACTIVATE_OLDEST_IF_NONE_ACTIVE)
      }),

    setActiveVehicle: id =>
      database.execute(
        `UPDATE vehicles SET isActive = (id = ?)
         WHERE EXISTS (SELECT 1 FROM vehicles WHERE id = ?)`,
        [id, id]
      ),

    saveVin: (id, vin) => database.execute('UPDATE vehicles SET vin = ? WHERE id = ?', [vin, id]),

    /** Foreign keys delete the vehicle's reminders, and detach its trips and scans. */
    deleteVehicle: id =>
      database.transaction(async connection => {
        await connection.execute('DELETE FROM vehicles WHERE id = ?', [id])
        await connection.execute(ACTIVATE_OLDEST_IF_NONE_ACTIVE)
      })
  }
}
