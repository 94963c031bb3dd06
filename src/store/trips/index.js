import { createTripsRepository } from '../db/repositories/tripsRepository'
import { loadNewestTrips } from './actions/tripActions'
import { tripsSlice } from './tripsSlice'

export * from './actions/mapActions'
export * from './actions/tripActions'
export { selectTripList } from './tripsSlice'

export const tripsModule = {
  reducers: { trips: tripsSlice.reducer },
  createRepositories: database => ({ trips: createTripsRepository(database) }),
  initialize: loadNewestTrips
}
