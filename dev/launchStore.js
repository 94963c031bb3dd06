import { createAppStore } from '../src/store'
import { launchApp } from '../src/store/app'
import { createClockStandIn } from './standIns/clock'
import { createNodeDevice } from './standIns/nodeDevice'

/** Launches the real store and database in Node, with no screens. Takes the device's options. */
export async function launchStore(deviceOptions) {
  const device = await createNodeDevice(deviceOptions)
  const store = createAppStore(device)
  await store.dispatch(launchApp())
  const { database, repositories } = store.dispatch((dispatch, getState, context) => context)
  return { device, store, database, repositories }
}

/** Kills the process of `device`, and returns the device options of the same phone's next launch. */
export function killProcess(device) {
  device.controls.killAfterWrites(0)
  return {
    disk: device.controls.disk,
    clock: createClockStandIn({ wallTimeMs: device.clock.getWallTimeMs() }),
    regionCode: device.system.getRegionCode(),
    hasMapToken: device.map.isAvailable
  }
}
