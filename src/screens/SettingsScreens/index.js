import { LoadingState } from '../../ui'

export const SETTINGS_SCREENS = { Settings: LoadingState }
