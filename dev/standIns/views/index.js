import { CameraPreview } from './CameraPreview'
import { DatePicker } from './DatePicker'
import { TileMap } from './TileMap'
import { VideoPlayer } from './VideoPlayer'

export const STAND_IN_VIEWS = { CameraPreview, DatePicker, TileMap, VideoPlayer }
