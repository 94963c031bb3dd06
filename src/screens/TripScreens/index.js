import { LoadingState } from '../../ui'

export const TRIP_SCREENS = { Trip: LoadingState }
