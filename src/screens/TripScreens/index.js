import { TripDetailScreen } from './TripDetailScreen/TripDetailScreen'
import { TripsScreen } from './TripsScreen/TripsScreen'

export const TRIP_SCREENS = { Trips: TripsScreen, TripDetail: TripDetailScreen }
