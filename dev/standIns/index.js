import { createAppStateStandIn } from './appState'
import { createBackgroundServiceStandIn } from './backgroundService'
import { createBluetoothStandIn } from './bluetooth'
import { createCameraStandIn } from './camera'
import { createClockStandIn } from './clock'
import { createCompassStandIn } from './compass'
import { createDisk } from './disk'
import { createFilesStandIn } from './files'
import { createKeyValueStandIn } from './keyValue'
import { createLocationStandIn } from './location'
import { createMapStandIn } from './map'
import { createMotionStandIn } from './motion'
import { createNetworkStandIn } from './network'
import { createScreenStandIn } from './screen'
import { createShareStandIn } from './share'
import { createSqlStandIn } from './sql'
import { createSystemStandIn } from './system'
import { createToneStandIn } from './tone'
import { createWriteGate } from './writeGate'

/** Builds the device of docs/device-contract.md from stand-ins, in Node or in a browser. */
export function createStandInDevice({
  sqlJs,
  disk = createDisk(),
  clock = createClockStandIn(),
  regionCode = 'DE',
  hasMapToken = false,
  videoSource,
  views = {}
}) {
  const writeGate = createWriteGate()
  const appState = createAppStateStandIn()
  const screen = createScreenStandIn()
  const files = createFilesStandIn({ disk, writeGate })

  return {
    clock,
    appState,
    screen,
    files,
    views,
    system: createSystemStandIn({ regionCode }),
    sql: createSqlStandIn({ sqlJs, disk, writeGate }),
    keyValue: createKeyValueStandIn({ disk, writeGate }),
    tone: createToneStandIn(),
    backgroundService: createBackgroundServiceStandIn(),
    share: createShareStandIn({ files }),
    network: createNetworkStandIn(),
    map: createMapStandIn({ hasMapToken }),
    location: createLocationStandIn({ clock }),
    compass: createCompassStandIn({ clock, screen }),
    motion: createMotionStandIn({ clock }),
    bluetooth: createBluetoothStandIn({ clock }),
    camera: createCameraStandIn({ clock, files, appState, videoSource }),
    controls: { disk, ...writeGate.controls }
  }
}
