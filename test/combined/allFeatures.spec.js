import { killProcess, launchStore } from '../../dev/launchStore'
import { advanceUntilSettled } from '../../dev/standIns/advanceUntilSettled'
import { ADAPTER } from '../../dev/standIns/bluetooth'
import { selectIsRecording, startRecording, stopRecording } from '../../src/store/dashcam'
import { selectDrive, startTrip, stopTrip } from '../../src/store/drive'
import {
  connectToAdapter,
  disconnectAdapter,
  selectGaugeValue,
  selectIsConnected,
  selectIsGaugeStale,
  setLiveDataVisible
} from '../../src/store/obd'
import { countOpenResources } from '../support/openResources'

const SPEED_MPS = 20
const ALL_RUNNING = { hud: true, dashcam: true, liveData: true }

/** Dispatches each action twice, as a double tap would. */
function dispatchTwice({ store, device }, actions) {
  const results = [...actions, ...actions].map(action => store.dispatch(action))
  return advanceUntilSettled(device.clock, Promise.all(results))
}

const startAllFeatures = launch =>
  dispatchTwice(launch, [
    startTrip(),
    startRecording(),
    connectToAdapter(ADAPTER),
    setLiveDataVisible(true)
  ])

const stopAllFeatures = launch =>
  dispatchTwice(launch, [
    stopTrip(),
    stopRecording(),
    setLiveDataVisible(false),
    disconnectAdapter()
  ])

async function launchWithAllFeatures() {
  const launch = await launchStore()
  launch.device.location.controls.setSpeedMps(SPEED_MPS)
  await startAllFeatures(launch)
  return launch
}

function getRunningFeatures(state) {
  const hasFreshRpm = selectGaugeValue(state, 'rpm') !== null && !selectIsGaugeStale(state, 'rpm')
  return {
    hud: selectDrive(state).speedMps === SPEED_MPS,
    dashcam: selectIsRecording(state),
    liveData: selectIsConnected(state) && hasFreshRpm
  }
}

describe('the HUD, the dashcam and Live Data together', () => {
  it('all keep running across segment changes', async () => {
    const { store, device } = await launchWithAllFeatures()

    await device.clock.controls.advance(150000)

    expect(getRunningFeatures(store.getState())).toEqual(ALL_RUNNING)
  })

  it.each([
    ['location permission', 'hud', device => device.location.controls.setAccess('denied')],
    ['the GPS signal', 'hud', device => device.location.controls.setSignalCut(true)],
    ['camera permission', 'dashcam', device => device.camera.controls.setPermission('denied')],
    ['Bluetooth', 'liveData', device => device.bluetooth.controls.setBluetoothOn(false)]
  ])('losing %s stops only %s', async (resourceName, featureName, removeResource) => {
    const { store, device } = await launchWithAllFeatures()

    removeResource(device)
    await device.clock.controls.advance(20000)

    expect(getRunningFeatures(store.getState())).toEqual({ ...ALL_RUNNING, [featureName]: false })
  })

  it.each([-3600000, 86400000])('all survive a clock change of %d ms', async changeMs => {
    const { store, device } = await launchWithAllFeatures()

    device.clock.controls.setWallTime(device.clock.getWallTimeMs() + changeMs)
    await device.clock.controls.advance(70000)

    expect(getRunningFeatures(store.getState())).toEqual(ALL_RUNNING)
  })

  it('keep the trip and the impact clip when a kill follows an impact', async () => {
    const { device } = await launchWithAllFeatures()
    device.motion.controls.emitSample(3)
    await device.clock.controls.advance(12000)

    const { database } = await launchStore(killProcess(device))

    expect(await database.execute('SELECT state FROM trips')).toEqual([{ state: 'interrupted' }])
    expect(await database.execute('SELECT state FROM clips WHERE locked')).toEqual([
      { state: 'complete' }
    ])
  })

  it('leave no timer, watcher or subscription after 100 starts and stops', async () => {
    const launch = await launchStore()
    await launch.device.clock.controls.advance(5000)
    const idleResources = countOpenResources(launch.device)

    for (let cycle = 0; cycle < 100; cycle++) {
      await startAllFeatures(launch)
      await launch.device.clock.controls.advance(cycle * 7)
      await stopAllFeatures(launch)
    }
    await launch.device.clock.controls.advance(0)

    expect(countOpenResources(launch.device)).toEqual({ ...idleResources, timers: 0 })
  })
})
