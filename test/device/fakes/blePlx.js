// Fake of react-native-ble-plx. The Bluetooth stand-in, with its simulated ELM327, is its radio.
import { fromByteArray, toByteArray } from 'base64-js'
import { Platform } from 'react-native'
import { createBluetoothStandIn } from '../../../dev/standIns/bluetooth'
import { createClockStandIn } from '../../../dev/standIns/clock'
import { createEmitter } from '../../../src/tools/emitter'

export const { BleErrorCode } = jest.requireActual('react-native-ble-plx/src/BleError')
export const { ScanMode, State } = jest.requireActual('react-native-ble-plx/src/TypeDefinition')

const ERROR_CODE_BY_RADIO_CODE = {
  adapterNotFound: BleErrorCode.OperationTimedOut,
  bluetoothOff: BleErrorCode.BluetoothPoweredOff,
  cancelled: BleErrorCode.OperationCancelled,
  permissionDenied: BleErrorCode.BluetoothUnauthorized
}

let fake

function createBleError(errorCode) {
  return Object.assign(new Error(`BleError ${errorCode}`), { name: 'BleError', errorCode })
}

function throwInjectedError(methodName) {
  if (methodName in fake.errorCodeByMethod) throw createBleError(fake.errorCodeByMethod[methodName])
}

function getState() {
  const { isBluetoothOn, isPermissionGranted } = fake.radio.controls.getState()
  if (Platform.OS === 'ios' && !fake.isPromptAnswered) return State.Unknown
  // Android's state ignores permissions.
  if (Platform.OS === 'ios' && !isPermissionGranted) return State.Unauthorized
  return isBluetoothOn ? State.PoweredOn : State.PoweredOff
}

function getLink(deviceId) {
  if (!fake.links.has(deviceId)) throw createBleError(BleErrorCode.DeviceNotConnected)
  return fake.links.get(deviceId)
}

function getServiceCharacteristics(deviceId, serviceUuid) {
  const { connection, isDiscovered } = getLink(deviceId)
  if (!isDiscovered) throw createBleError(BleErrorCode.ServiceNotFound)
  return connection.characteristics.filter(candidate => candidate.serviceUuid === serviceUuid)
}

function endLink(deviceId) {
  const { connection, monitors, unsubscribeFromDisconnect } = getLink(deviceId)
  fake.links.delete(deviceId)
  unsubscribeFromDisconnect()
  connection.disconnect()
  for (const endMonitor of [...monitors]) endMonitor(BleErrorCode.DeviceDisconnected)
  fake.disconnectEmitter.emit(deviceId)
}

async function writeCharacteristic(requiredProperty, [deviceId, serviceUuid, uuid, base64Value]) {
  const characteristic = getServiceCharacteristics(deviceId, serviceUuid).find(
    candidate => candidate.uuid === uuid
  )
  // The library uses the write type that it is asked for, supported or not.
  if (!characteristic[requiredProperty])
    throw createBleError(BleErrorCode.CharacteristicWriteFailed)
  await getLink(deviceId).connection.write(characteristic, toByteArray(base64Value))
}

export class BleManager {
  constructor() {
    fake.hasCreatedManager = true
  }

  onStateChange(listener, emitCurrentState) {
    let isRemoved = false
    const emitState = () => isRemoved || listener(getState())
    Promise.resolve()
      .then(() => emitCurrentState && emitState())
      .then(() => {
        if (getState() !== State.Unknown) return
        fake.isPromptAnswered = true
        emitState()
      })
    return {
      remove() {
        isRemoved = true
      }
    }
  }

  async startDeviceScan(serviceUuidFilter, options, listener) {
    throwInjectedError('startDeviceScan')
    fake.scanArguments = { serviceUuidFilter, options }
    // As in the library, a second start without a stop leaks the first listener.
    fake.stopScan = fake.radio.watchDevices({
      onDevice: ({ id, name, rssiDbm, serviceUuids }) =>
        listener(null, {
          id,
          // iOS may know only the advertised name of a device that it has never connected to.
          name: Platform.OS === 'ios' ? null : name,
          localName: name,
          rssi: fake.rssiOverride ?? rssiDbm,
          serviceUUIDs: serviceUuids.length > 0 ? serviceUuids : null
        }),
      onError: error => listener(createBleError(ERROR_CODE_BY_RADIO_CODE[error.code]), null)
    })
  }

  async stopDeviceScan() {
    fake.stopScan?.()
  }

  async connectToDevice(deviceId, { timeout } = {}) {
    fake.pendingConnect = new AbortController()
    try {
      const connection = await fake.radio.connect(deviceId, fake.pendingConnect.signal)
      const unsubscribeFromDisconnect = connection.subscribeToDisconnect(() => endLink(deviceId))
      fake.links.set(deviceId, { connection, unsubscribeFromDisconnect, monitors: new Set() })
      return { id: deviceId }
    } catch (error) {
      // The library has no default timeout.
      if (error.code === 'adapterNotFound' && !timeout) return new Promise(() => {})
      throw createBleError(ERROR_CODE_BY_RADIO_CODE[error.code])
    } finally {
      fake.pendingConnect = null
    }
  }

  async cancelDeviceConnection(deviceId) {
    if (!fake.pendingConnect) return endLink(deviceId)
    fake.pendingConnect.abort()
    if (Platform.OS === 'ios') throw createBleError(BleErrorCode.OperationCancelled)
  }

  onDeviceDisconnected(deviceId, listener) {
    const remove = fake.disconnectEmitter.subscribe(id => {
      if (id === deviceId) listener(null, { id })
    })
    return { remove }
  }

  async discoverAllServicesAndCharacteristicsForDevice(deviceId) {
    throwInjectedError('discoverAllServicesAndCharacteristicsForDevice')
    const link = getLink(deviceId)
    link.isDiscovered = true
    const serviceUuids = link.connection.characteristics.map(({ serviceUuid }) => serviceUuid)
    return { id: deviceId, serviceUUIDs: [...new Set(serviceUuids)] }
  }

  async characteristicsForDevice(deviceId, serviceUuid) {
    return getServiceCharacteristics(deviceId, serviceUuid).map(characteristic => ({
      serviceUUID: serviceUuid,
      uuid: characteristic.uuid,
      isNotifiable: characteristic.canNotify,
      isIndicatable: false,
      isWritableWithResponse: characteristic.canWriteWithResponse,
      isWritableWithoutResponse: characteristic.canWriteWithoutResponse
    }))
  }

  monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, listener) {
    const { connection, monitors } = getLink(deviceId)
    const unsubscribe = connection.subscribe({ serviceUuid, uuid }, bytes =>
      listener(null, { value: fromByteArray(bytes) })
    )
    function endMonitor(errorCode) {
      if (!monitors.delete(endMonitor)) return
      unsubscribe()
      listener(createBleError(errorCode), null)
    }
    monitors.add(endMonitor)
    // remove() cancels the native transaction, which then reaches the listener as an error.
    return { remove: () => Promise.resolve(BleErrorCode.OperationCancelled).then(endMonitor) }
  }

  writeCharacteristicWithResponseForDevice(...writeArguments) {
    return writeCharacteristic('canWriteWithResponse', writeArguments)
  }

  writeCharacteristicWithoutResponseForDevice(...writeArguments) {
    return writeCharacteristic('canWriteWithoutResponse', writeArguments)
  }
}

export const blePlxFake = {
  /** Starts afresh with the simulator on `clock`, and returns the Bluetooth stand-in's controls. */
  reset({ clock = createClockStandIn() } = {}) {
    const radio = createBluetoothStandIn({ clock })
    const disconnectEmitter = createEmitter()
    fake = { radio, disconnectEmitter, links: new Map(), errorCodeByMethod: {} }

    function getOpenCounts() {
      const counts = radio.controls.getOpenCounts()
      return { ...counts, listeners: counts.listeners + disconnectEmitter.getListenerCount() }
    }
    return { ...radio.controls, getOpenCounts }
  },
  /** Makes `startDeviceScan` or `discoverAllServicesAndCharacteristicsForDevice` reject. */
  injectError(methodName, errorCode) {
    fake.errorCodeByMethod[methodName] = errorCode
  },
  setRssi(rssi) {
    fake.rssiOverride = rssi
  },
  hasCreatedManager: () => fake.hasCreatedManager === true,
  getScanArguments: () => fake.scanArguments
}

blePlxFake.reset()
