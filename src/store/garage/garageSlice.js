import { createSelector, createSlice } from '@reduxjs/toolkit'

import { assessReminders } from '../../core/garage/reminderStatus'

export const garageSlice = createSlice({
  name: 'garage',
  initialState: { vehicles: [], reminders: [] },
  reducers: {
    setGarage: (state, { payload: { vehicles, reminders } }) => ({ vehicles, reminders })
  }
})

export const { setGarage } = garageSlice.actions

const selectReminders = state => state.garage.reminders

export const selectVehicles = state => state.garage.vehicles

export const selectActiveVehicle = state =>
  selectVehicles(state).find(vehicle => vehicle.isActive) ?? null

export const selectVehicleById = (state, id) =>
  selectVehicles(state).find(vehicle => vehicle.id === id) ?? null

export const selectReminderById = (state, id) =>
  selectReminders(state).find(reminder => reminder.id === id) ?? null

/** Takes `(state, vehicleId, today)`, and returns the vehicle's reminders worst first. */
export const selectAssessedReminders = createSelector(
  [selectReminders, selectVehicleById, (state, vehicleId, today) => today],
  (reminders, vehicle, today) => {
    if (!vehicle) return []
    const vehicleReminders = reminders.filter(reminder => reminder.vehicleId === vehicle.id)
    return assessReminders(vehicleReminders, { odometer: vehicle.odometer, today })
  }
)
