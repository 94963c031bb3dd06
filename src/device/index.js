import { createAppState } from './appState'
import { createBackgroundService } from './backgroundService'
import { createBluetooth } from './bluetooth'
import { createCamera } from './camera'
import { createClock } from './clock'
import { createCompass } from './compass'
import { createFiles } from './files'
import { createKeyValue } from './keyValue'
import { createLocation } from './location'
import { createMap } from './map'
import { createMotion } from './motion'
import { createNetwork } from './network'
import { createScreen } from './screen'
import { createShare } from './share'
import { createSql } from './sql'
import { createSystem } from './system'
import { createTone } from './tone'
import { CameraPreview } from './views/CameraPreview'
import { DatePicker } from './views/DatePicker'
import { createTileMap } from './views/TileMap'
import { VideoPlayer } from './views/VideoPlayer'

/** Builds the device of docs/device-contract.md from the phone's libraries. It prompts for nothing. */
export function createDevice() {
  const clock = createClock()
  const files = createFiles()
  const { getSdk, ...map } = createMap()

  return {
    clock,
    files,
    map,
    appState: createAppState(),
    system: createSystem(),
    sql: createSql({ files }),
    keyValue: createKeyValue(),
    screen: createScreen(),
    tone: createTone({ clock }),
    backgroundService: createBackgroundService(),
    share: createShare(),
    network: createNetwork(),
    location: createLocation(),
    compass: createCompass(),
    motion: createMotion(),
    bluetooth: createBluetooth(),
    camera: createCamera(),
    views: { CameraPreview, DatePicker, VideoPlayer, TileMap: createTileMap(getSdk) }
  }
}
