const UPSERT_REMINDER = `
  INSERT INTO reminders
    (id, vehicleId, type, label, intervalDistance, intervalDays, lastOdometer, lastDate)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    type = excluded.type,
    label = excluded.label,
    intervalDistance = excluded.intervalDistance,
    intervalDays = excluded.intervalDays,
    lastOdometer = excluded.lastOdometer,
    lastDate = excluded.lastDate`

export function createRemindersRepository(database) {
  return {
    listReminders: () => database.execute('SELECT * FROM reminders ORDER BY rowid'),

    /** Inserts or updates `reminder` and sets its vehicle's odometer, in one transaction. */
    saveReminder: (reminder, vehicleOdometer) =>
      database.transaction(async connection => {
        await connection.execute(UPSERT_REMINDER, [
          reminder.id,
          reminder.vehicleId,
          reminder.type,
          reminder.label,
          reminder.intervalDistance,
          reminder.intervalDays,
          reminder.lastOdometer,
          reminder.lastDate
        ])
        await connection.execute('UPDATE vehicles SET odometer = ? WHERE id = ?', [
          vehicleOdometer,
          reminder.vehicleId
        ])
      }),

    deleteReminder: id => database.execute('DELETE FROM reminders WHERE id = ?', [id])
  }
}
