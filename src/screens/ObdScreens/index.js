import { LoadingState } from '../../ui'

export const OBD_SCREENS = { Obd: LoadingState }
