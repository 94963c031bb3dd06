import { LoadingState } from '../../ui'

export const GARAGE_SCREENS = { Garage: LoadingState }
export const GARAGE_FORM_SCREENS = { VehicleForm: LoadingState }
