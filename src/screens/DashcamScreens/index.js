import { ClipDetailScreen } from './ClipDetailScreen/ClipDetailScreen'
import { DashcamScreen } from './DashcamScreen/DashcamScreen'

export const DASHCAM_SCREENS = { Dashcam: DashcamScreen, ClipDetail: ClipDetailScreen }
