import { PermissionsAndroid } from 'react-native'
import { advanceUntilSettled } from '../../dev/standIns/advanceUntilSettled'
import { ADAPTER, createBluetoothStandIn } from '../../dev/standIns/bluetooth'
import { createClockStandIn } from '../../dev/standIns/clock'
import { declareBluetoothContract } from '../../test/device/contracts/bluetooth'
import {
  describeOnEachPlatform,
  describeOnPlatform,
  setPlatform
} from '../../test/device/contracts/platforms'
import { BleErrorCode, blePlxFake, ScanMode } from '../../test/device/fakes/blePlx'
import { installPermissionsAndroidFake } from '../../test/device/fakes/permissionsAndroid'
import { createBluetooth } from './bluetooth'

jest.mock('react-native-ble-plx', () => require('../../test/device/fakes/blePlx'))

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS

function createAdapterSubject(clock = createClockStandIn()) {
  const radioControls = blePlxFake.reset({ clock })
  const permissions = installPermissionsAndroidFake()
  function setPermissionGranted(isGranted) {
    permissions.setAnswer(BLUETOOTH_CONNECT, isGranted ? 'granted' : 'denied')
    radioControls.setPermissionGranted(isGranted)
  }
  const controls = { ...radioControls, setPermissionGranted }
  return { bluetooth: createBluetooth(), controls, permissions, clock }
}

async function scanForOneSecond({ bluetooth, clock }) {
  const listeners = { onDevice: jest.fn(), onError: jest.fn() }
  bluetooth.watchDevices(listeners)
  await clock.controls.advance(1000)
  return listeners
}

describe('bluetooth stand-in', () => {
  declareBluetoothContract(clock => {
    const bluetooth = createBluetoothStandIn({ clock })
    return { bluetooth, controls: bluetooth.controls }
  })
})

describeOnEachPlatform('bluetooth adapter', () => {
  declareBluetoothContract(createAdapterSubject)

  it('does not create the manager, which prompts on iOS, before its first use', () => {
    createAdapterSubject()
    expect(blePlxFake.hasCreatedManager()).toBe(false)
  })

  it('scans at low latency with no service filter', async () => {
    await scanForOneSecond(createAdapterSubject())
    expect(blePlxFake.getScanArguments()).toEqual({
      serviceUuidFilter: null,
      options: { scanMode: ScanMode.LowLatency }
    })
  })

  it('disconnects when service discovery fails', async () => {
    const { bluetooth, controls, clock } = createAdapterSubject()
    blePlxFake.injectError(
      'discoverAllServicesAndCharacteristicsForDevice',
      BleErrorCode.ServicesDiscoveryFailed
    )
    const connecting = advanceUntilSettled(clock, bluetooth.connect(ADAPTER.id))
    await expect(connecting).rejects.toMatchObject({ code: 'adapterNotFound' })
    expect(controls.getOpenCounts().connections).toBe(0)
  })
})

describeOnPlatform('android', 'bluetooth adapter', () => {
  it.each([
    [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
    [30, [ACCESS_FINE_LOCATION]]
  ])('at API level %i asks for %j', async (apiLevel, expectedPermissions) => {
    setPlatform('android', apiLevel)
    const { bluetooth, permissions } = createAdapterSubject()
    await bluetooth.requestAccess()
    expect(permissions.getPromptedPermissions()).toEqual(expectedPermissions)
  })

  it('reports disabled location services as locationOff', async () => {
    const subject = createAdapterSubject()
    blePlxFake.injectError('startDeviceScan', BleErrorCode.LocationServicesDisabled)
    const { onError } = await scanForOneSecond(subject)
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'locationOff' }))
  })
})

describeOnPlatform('ios', 'bluetooth adapter', () => {
  it('reports the signal strength 127 as unknown', async () => {
    const subject = createAdapterSubject()
    blePlxFake.setRssi(127)
    const { onDevice } = await scanForOneSecond(subject)
    expect(onDevice).toHaveBeenCalledWith(expect.objectContaining({ ...ADAPTER, rssiDbm: null }))
  })
})
