import { setGarage } from '../garageSlice'

export const loadGarage =
  () =>
  async (dispatch, getState, { repositories }) => {
    const [vehicles, reminders] = await Promise.all([
      repositories.vehicles.listVehicles(),
      repositories.reminders.listReminders()
    ])
    dispatch(setGarage({ vehicles, reminders }))
  }

/**
 * Runs the thunk `writeChange`, reloads the slice and resolves to the thunk's result. Changes run
 * one at a time, so each reads the state that the previous one left.
 */
export const changeGarage =
  writeChange =>
  (dispatch, getState, { services }) =>
    services.enqueueGarageChange(async () => {
      const result = await dispatch(writeChange)
      await dispatch(loadGarage())
      return result
    })

export const waitForGarageChanges =
  () =>
  (dispatch, getState, { services }) =>
    services.enqueueGarageChange(() => {})
