import { fromByteArray, toByteArray } from 'base64-js'
import { PermissionsAndroid, Platform } from 'react-native'
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx'
import { CodedError } from '../tools/codedError'
import { enqueuePermissionRequest } from './permissionQueue'

const CONNECT_TIMEOUT_MS = 10000
const ANDROID_12_API_LEVEL = 31

const ERROR_CODES = {
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothOff',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff'
}

function convertError(bleError, code = ERROR_CODES[bleError.errorCode] ?? 'adapterNotFound') {
  return new CodedError(code, bleError.message, { cause: bleError })
}

/** Stopping a scan or a connection rejects if it has already ended, which is the intended state. */
function ignoreAlreadyEnded() {}

async function requestAndroidPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION]
  const results = await enqueuePermissionRequest(() =>
    PermissionsAndroid.requestMultiple(permissions)
  )
  if (permissions.some(permission => results[permission] !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new CodedError('permissionDenied', `Not all of ${permissions.join(', ')} are granted`)
  }
}

/** iOS reports Unknown until the user has answered its permission prompt. */
function waitForSettledState(manager) {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      if (state === State.Unknown || state === State.Resetting) return
      subscription.remove()
      resolve(state)
    }, true)
  })
}

async function discoverCharacteristics(manager, deviceId) {
  const { serviceUUIDs } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId)
  const characteristics = await Promise.all(
    serviceUUIDs.map(serviceUuid => manager.characteristicsForDevice(deviceId, serviceUuid))
  )
  return characteristics.flat().map(characteristic => ({
    serviceUuid: characteristic.serviceUUID,
    uuid: characteristic.uuid,
    canNotify: characteristic.isNotifiable || characteristic.isIndicatable,
    canWriteWithResponse: characteristic.isWritableWithResponse,
    canWriteWithoutResponse: characteristic.isWritableWithoutResponse
  }))
}

function createConnection(manager, deviceId, characteristics) {
  let isClosed = false

  return {
    characteristics,

    subscribe({ serviceUuid, uuid }, onBytes) {
      // remove() takes effect asynchronously, so notifications can still follow it.
      let isSubscribed = true
      const subscription = manager.monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        uuid,
        // An error is either the cancellation by remove() or a disconnection, which has its own event.
        (error, notification) => {
          if (isSubscribed && !error && notification.value) onBytes(toByteArray(notification.value))
        }
      )
      return () => {
        isSubscribed = false
        subscription.remove()
      }
    },

    async write({ serviceUuid, uuid, canWriteWithResponse }, bytes) {
      const writeArguments = [deviceId, serviceUuid, uuid, fromByteArray(bytes)]
      try {
        await (canWriteWithResponse
          ? manager.writeCharacteristicWithResponseForDevice(...writeArguments)
          : manager.writeCharacteristicWithoutResponseForDevice(...writeArguments))
      } catch (error) {
        throw convertError(error, 'connectionLost')
      }
    },

    subscribeToDisconnect(listener) {
      // The library also reports the disconnection that disconnect() asks for.
      const subscription = manager.onDeviceDisconnected(deviceId, () => {
        if (!isClosed) listener()
      })
      return () => subscription.remove()
    },

    async disconnect() {
      // A second call would end a newer connection to the same deviceId.
      if (isClosed) return
      isClosed = true
      await manager.cancelDeviceConnection(deviceId).catch(ignoreAlreadyEnded)
    }
  }
}

export function createBluetooth() {
  let manager = null

  /** Creating the manager raises the iOS permission prompt, so it waits for the first use. */
  function getManager() {
    manager ??= new BleManager()
    return manager
  }

  return {
    async requestAccess() {
      // On Android the state is PoweredOn even without permission.
      if (Platform.OS === 'android') await requestAndroidPermissions()
      const state = await waitForSettledState(getManager())
      if (state === State.PoweredOn) return
      const code = state === State.Unauthorized ? 'permissionDenied' : 'bluetoothOff'
      throw new CodedError(code, `The Bluetooth state is ${state}`)
    },

    watchDevices({ onDevice, onError }) {
      let isScanning = true

      function stopScan() {
        if (!isScanning) return
        isScanning = false
        getManager().stopDeviceScan().catch(ignoreAlreadyEnded)
      }

      function reportError(error) {
        if (!isScanning) return
        stopScan()
        onError(convertError(error))
      }

      function reportDevice({ id, name, localName, rssi, serviceUUIDs }) {
        onDevice({
          id,
          name: name ?? localName,
          // iOS reports 127 for an unknown strength.
          rssiDbm: rssi < 0 ? rssi : null,
          serviceUuids: serviceUUIDs ?? []
        })
      }

      // Many adapters advertise no service, so the scan has no filter.
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) =>
          error ? reportError(error) : reportDevice(device)
        )
        .catch(reportError)
      return stopScan
    },

    async connect(deviceId, signal) {
      const cancelConnection = () =>
        getManager().cancelDeviceConnection(deviceId).catch(ignoreAlreadyEnded)
      signal?.addEventListener('abort', cancelConnection)
      try {
        await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS })
        return createConnection(manager, deviceId, await discoverCharacteristics(manager, deviceId))
      } catch (error) {
        if (signal?.aborted) throw convertError(error, 'cancelled')
        await cancelConnection()
        throw convertError(error)
      } finally {
        signal?.removeEventListener('abort', cancelConnection)
      }
    }
  }
}
