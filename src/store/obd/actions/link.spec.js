import { ADAPTER } from '../../../../dev/standIns/bluetooth'
import { launchConnectedStore, launchObdStore } from '../../../../test/support/obdStore'
import {
  connectToAdapter,
  disconnectAdapter,
  selectGaugeValue,
  selectIsGaugeStale,
  selectLastAdapter,
  selectLinkErrorCode,
  selectLinkStatus,
  selectRankedDevices,
  setLiveDataVisible,
  startAdapterSearch,
  stopAdapterSearch
} from '..'

const NOTHING_OPEN = { scans: 0, connections: 0, listeners: 0 }

describe('startAdapterSearch', () => {
  it('lists the adapter before a device with a stronger signal', async () => {
    const app = await launchObdStore()
    await app.store.dispatch(startAdapterSearch())
    await app.advanceClock(1000)

    expect(app.select(selectRankedDevices).map(({ name }) => name)).toEqual([
      ADAPTER.name,
      'Fitness Band'
    ])
  })

  it('stops scanning after its time limit', async () => {
    const app = await launchObdStore()
    await app.store.dispatch(startAdapterSearch())
    await app.advanceClock(12000)

    expect(app.controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })

  it('starts no scan if it is stopped during the permission request', async () => {
    const app = await launchObdStore()
    const search = app.store.dispatch(startAdapterSearch())
    app.store.dispatch(stopAdapterSearch())
    await search

    expect(app.controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })

  it('reports a permission that is revoked during the search', async () => {
    const app = await launchObdStore()
    await app.store.dispatch(startAdapterSearch())
    app.controls.setPermissionGranted(false)
    await app.advanceClock(1000)

    expect(app.select(selectLinkErrorCode)).toBe('permissionDenied')
  })
})

describe('connectToAdapter', () => {
  it('does not remember an adapter that failed', async () => {
    const app = await launchObdStore()
    app.controls.setAdapterFault('silent')
    await app.runThunk(connectToAdapter(ADAPTER))

    expect(app.select(selectLastAdapter)).toBeNull()
  })

  it('makes one link when dispatched twice', async () => {
    const app = await launchObdStore()
    app.store.dispatch(connectToAdapter(ADAPTER))
    app.store.dispatch(connectToAdapter(ADAPTER))
    await app.advanceClock(20000)

    expect(app.controls.getOpenCounts().connections).toBe(1)
  })

  it.each([0, 300, 900, 1800])('leaves nothing open when cancelled after %i ms', async delayMs => {
    const app = await launchObdStore()
    app.store.dispatch(connectToAdapter(ADAPTER))
    await app.advanceClock(delayMs)
    await app.store.dispatch(disconnectAdapter())
    await app.advanceClock(20000)

    expect(app.select(selectLinkStatus)).toBe('disconnected')
    expect(app.controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })

  it('connects straight after a cancelled attempt', async () => {
    const app = await launchObdStore()
    app.store.dispatch(connectToAdapter(ADAPTER))
    await app.advanceClock(300)
    app.store.dispatch(disconnectAdapter())

    expect(await app.runThunk(connectToAdapter(ADAPTER))).toBe(true)
  })

  it('leaves no timer, subscription or wake lock after 100 links', async () => {
    const { device, store, controls, runThunk, advanceClock } = await launchObdStore()
    const initialListenerCount = device.appState.controls.getListenerCount()
    store.dispatch(setLiveDataVisible(true))
    for (let index = 0; index < 100; index++) {
      await store.dispatch(startAdapterSearch())
      await runThunk(connectToAdapter(ADAPTER))
      await advanceClock(400)
      if (index % 2 === 0) controls.dropLink()
      else await store.dispatch(disconnectAdapter())
    }
    await advanceClock(0)

    expect(controls.getOpenCounts()).toEqual(NOTHING_OPEN)
    expect(device.clock.controls.getTimerCount()).toBe(0)
    expect(device.appState.controls.getListenerCount()).toBe(initialListenerCount)
    expect(device.screen.controls.state.getValue().isKeptAwake).toBe(false)
  })
})

describe('polling', () => {
  async function launchPollingStore() {
    const app = await launchConnectedStore()
    app.store.dispatch(setLiveDataVisible(true))
    await app.advanceClock(1000)
    return app
  }

  async function countLaterCommands({ controls, advanceClock }) {
    await advanceClock(500)
    const initialCount = controls.getCommands().length
    await advanceClock(2000)
    return controls.getCommands().length - initialCount
  }

  it('pauses while Live Data is hidden', async () => {
    const app = await launchPollingStore()
    app.store.dispatch(setLiveDataVisible(false))

    expect(await countLaterCommands(app)).toBe(0)
  })

  it('pauses in the background', async () => {
    const app = await launchPollingStore()
    app.device.appState.controls.setForeground(false)

    expect(await countLaterCommands(app)).toBe(0)
  })

  it('resumes in the foreground', async () => {
    const app = await launchPollingStore()
    app.device.appState.controls.setForeground(false)
    app.controls.setVehicleSpeedKmh(42)
    app.device.appState.controls.setForeground(true)
    await app.advanceClock(2000)

    expect(app.select(selectGaugeValue, 'speed')).toBe(42)
  })

  it('reports a lost connection when the adapter goes silent', async () => {
    const app = await launchPollingStore()
    app.controls.setAdapterFault('silent')
    await app.advanceClock(60000)

    expect(app.select(selectLinkErrorCode)).toBe('connectionLost')
  })

  it('marks a value as stale when the ignition goes off', async () => {
    const app = await launchPollingStore()
    app.controls.setIgnitionOn(false)
    await app.advanceClock(3000)

    expect(app.select(selectIsGaugeStale, 'rpm')).toBe(true)
  })
})
