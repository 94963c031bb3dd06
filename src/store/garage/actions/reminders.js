import { nanoid } from '@reduxjs/toolkit'

import { selectReminderById, selectVehicleById } from '../garageSlice'
import { changeGarage } from './persistence'

/**
 * Updates the reminder `fields.id`, or adds one if there is no id. Resolves to the id.
 * A new `lastOdometer` above the vehicle's odometer raises that odometer.
 */
export const saveReminder = ({ id = nanoid(), ...fields }) =>
  changeGarage(async (dispatch, getState, { repositories }) => {
    const storedReminder = selectReminderById(getState(), id)
    const reminder = { ...storedReminder, ...fields, id }
    const { odometer } = selectVehicleById(getState(), reminder.vehicleId)
    // An unchanged `lastOdometer` must not undo a decrease that the user has confirmed since.
    const isNewReading = reminder.lastOdometer !== storedReminder?.lastOdometer
    const vehicleOdometer = isNewReading ? Math.max(odometer, reminder.lastOdometer) : odometer
    await repositories.reminders.saveReminder(reminder, vehicleOdometer)
    return id
  })

export const deleteReminder = id =>
  changeGarage((dispatch, getState, { repositories }) => repositories.reminders.deleteReminder(id))
