import { createSerialQueue } from '../../tools/serialQueue'
import { createRemindersRepository } from '../db/repositories/remindersRepository'
import { createVehiclesRepository } from '../db/repositories/vehiclesRepository'
import { loadGarage, waitForGarageChanges } from './actions/persistence'
import { garageSlice } from './garageSlice'

export * from './actions/reminders'
export * from './actions/vehicles'
export {
  selectActiveVehicle,
  selectAssessedReminders,
  selectReminderById,
  selectVehicleById,
  selectVehicles
} from './garageSlice'

export const garageModule = {
  reducers: { garage: garageSlice.reducer },
  createRepositories: database => ({
    vehicles: createVehiclesRepository(database),
    reminders: createRemindersRepository(database)
  }),
  createServices: () => ({ enqueueGarageChange: createSerialQueue() }),
  initialize: loadGarage,
  shutDown: waitForGarageChanges
}
