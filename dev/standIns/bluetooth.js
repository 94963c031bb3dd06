import { expandUuid } from '../../src/core/obd/link/gattProfiles'
import { CodedError } from '../../src/tools/codedError'
import { createEmitter } from '../../src/tools/emitter'
import { createElm327 } from './elm327'

export { ADAPTER_FAULT_NAMES } from './elm327/adapterFaults'
export { CAR_NAMES } from './elm327/cars'

export const ADAPTER = { id: '02:00:00:00:00:01', name: 'OBDII' }

const ADVERTISING_INTERVAL_MS = 400
const CONNECT_MS = 600
const CONNECT_TIMEOUT_MS = 10000

function createCharacteristic(shortServiceUuid, shortUuid, properties) {
  return {
    serviceUuid: expandUuid(shortServiceUuid),
    uuid: expandUuid(shortUuid),
    canNotify: false,
    canWriteWithResponse: false,
    canWriteWithoutResponse: false,
    ...properties
  }
}

const BATTERY_LEVEL = createCharacteristic('180f', '2a19', { canNotify: true })
const SERIAL_OUTPUT = createCharacteristic('fff0', 'fff1', { canNotify: true })
const SERIAL_INPUT = createCharacteristic('fff0', 'fff2', { canWriteWithoutResponse: true })

const ADAPTER_DEVICE = { ...ADAPTER, rssiDbm: -58, serviceUuids: [SERIAL_OUTPUT.serviceUuid] }
const OTHER_DEVICES = [
  { id: '02:00:00:00:00:02', name: 'Fitness Band', rssiDbm: -49, serviceUuids: [] },
  { id: '02:00:00:00:00:03', name: null, rssiDbm: -83, serviceUuids: [] }
]

/** Returns the `connection` for the app, with what the stand-in needs to inspect and drop it. */
function createLink({ elm327, isAdapter, onEnd }) {
  const bytesEmitter = createEmitter()
  const disconnectEmitter = createEmitter()
  const unsubscribeFromAdapter = isAdapter ? elm327.subscribe(bytesEmitter.emit) : null
  let isConnected = true

  function end() {
    if (!isConnected) return
    isConnected = false
    if (isAdapter) {
      unsubscribeFromAdapter()
      elm327.cancelOutput()
    }
    onEnd()
  }

  return {
    connection: {
      characteristics: isAdapter ? [SERIAL_OUTPUT, SERIAL_INPUT] : [BATTERY_LEVEL],
      subscribe: ({ uuid }, onBytes) =>
        bytesEmitter.subscribe(bytes => {
          if (uuid === SERIAL_OUTPUT.uuid) onBytes(bytes)
        }),
      async write({ uuid }, bytes) {
        if (!isConnected) throw new CodedError('connectionLost', 'The device is not connected')
        if (uuid === SERIAL_INPUT.uuid) elm327.write(bytes)
      },
      subscribeToDisconnect: disconnectEmitter.subscribe,
      disconnect: async () => end()
    },
    drop() {
      end()
      disconnectEmitter.emit()
    },
    getListenerCount: () => bytesEmitter.getListenerCount() + disconnectEmitter.getListenerCount()
  }
}

/** Bluetooth with a simulated ELM327 and two other devices in range. See docs/obd.md. */
export function createBluetoothStandIn({ clock }) {
  const elm327 = createElm327({ clock })
  const state = { isBluetoothOn: true, isPermissionGranted: true, areAdaptersInRange: true }
  const scans = new Set()
  const links = []
  const openLinks = new Set()

  function findAccessError() {
    if (!state.isPermissionGranted) return new CodedError('permissionDenied')
    return state.isBluetoothOn ? null : new CodedError('bluetoothOff')
  }

  function assertAccess() {
    const error = findAccessError()
    if (error) throw error
  }

  function getDevicesInRange() {
    return state.areAdaptersInRange ? [...OTHER_DEVICES, ADAPTER_DEVICE] : []
  }

  function watchDevices({ onDevice, onError }) {
    const scan = { timerId: clock.setTimeout(reportDevices, ADVERTISING_INTERVAL_MS) }
    scans.add(scan)

    function stopScan() {
      clock.clearTimeout(scan.timerId)
      scans.delete(scan)
    }

    function reportDevices() {
      const error = findAccessError()
      if (error) {
        stopScan()
        onError(error)
        return
      }
      scan.timerId = clock.setTimeout(reportDevices, ADVERTISING_INTERVAL_MS)
      for (const device of getDevicesInRange()) if (scans.has(scan)) onDevice({ ...device })
    }

    return stopScan
  }

  async function connect(deviceId, signal) {
    assertAccess()
    const isInRange = getDevicesInRange().some(device => device.id === deviceId)
    await new Promise((resolve, reject) => {
      const timerId = clock.setTimeout(resolve, isInRange ? CONNECT_MS : CONNECT_TIMEOUT_MS)
      signal?.addEventListener('abort', () => {
        clock.clearTimeout(timerId)
        reject(new CodedError('cancelled'))
      })
    })
    assertAccess()
    if (!isInRange) throw new CodedError('adapterNotFound', `deviceId ${deviceId} is not in range`)

    const isAdapter = deviceId === ADAPTER.id
    const link = createLink({ elm327, isAdapter, onEnd: () => openLinks.delete(link) })
    links.push(link)
    openLinks.add(link)
    return link.connection
  }

  function dropLink() {
    for (const link of [...openLinks]) link.drop()
  }

  return {
    requestAccess: async () => assertAccess(),
    watchDevices,
    connect,

    controls: {
      ...elm327.controls,
      dropLink,

      setBluetoothOn(isOn) {
        state.isBluetoothOn = isOn
        if (!isOn) dropLink()
      },

      setPermissionGranted(isGranted) {
        state.isPermissionGranted = isGranted
      },

      setAdaptersInRange(isInRange) {
        state.areAdaptersInRange = isInRange
        if (!isInRange) dropLink()
      },

      getState: () => ({ ...elm327.controls.getState(), ...state }),

      getOpenCounts: () => ({
        scans: scans.size,
        connections: openLinks.size,
        listeners: links.reduce((count, link) => count + link.getListenerCount(), 0)
      })
    }
  }
}
