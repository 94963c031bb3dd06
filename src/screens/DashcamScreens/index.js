import { LoadingState } from '../../ui'

export const DASHCAM_SCREENS = { Dashcam: LoadingState }
