import { advanceUntilSettled } from '../../../dev/standIns/advanceUntilSettled'
import { ADAPTER } from '../../../dev/standIns/bluetooth'
import { createClockStandIn } from '../../../dev/standIns/clock'
import { connectAdapter, scanVehicle } from '../../../src/core/obd'
import { chooseSerialProfiles, expandUuid } from '../../../src/core/obd/link/gattProfiles'
import { decodeLatin1, encodeLatin1 } from '../../../src/core/obd/protocol/bytes'

const NOTHING_OPEN = { scans: 0, connections: 0, listeners: 0 }

/** Declares the contract's tests. `createSubject(clock)` returns `{ bluetooth, controls }`. */
export function declareBluetoothContract(createSubject) {
  function createFixture() {
    const clock = createClockStandIn()
    const settle = promise => advanceUntilSettled(clock, promise)
    return { ...createSubject(clock), clock, settle, advance: clock.controls.advance }
  }

  async function startScan() {
    const fixture = createFixture()
    const listeners = { onDevice: jest.fn(), onError: jest.fn() }
    await fixture.bluetooth.requestAccess()
    return { ...fixture, ...listeners, stopScan: fixture.bluetooth.watchDevices(listeners) }
  }

  async function openConnection() {
    const fixture = createFixture()
    await fixture.bluetooth.requestAccess()
    const connection = await fixture.settle(fixture.bluetooth.connect(ADAPTER.id))
    const [{ notify, write }] = chooseSerialProfiles(connection.characteristics)
    const askVersion = () => connection.write(write, encodeLatin1('ATI\r'))
    return { ...fixture, connection, notify, askVersion }
  }

  it('refuses access with permissionDenied', async () => {
    const { bluetooth, controls } = createFixture()
    controls.setPermissionGranted(false)
    await expect(bluetooth.requestAccess()).rejects.toMatchObject({ code: 'permissionDenied' })
  })

  it('refuses access with bluetoothOff', async () => {
    const { bluetooth, controls } = createFixture()
    controls.setBluetoothOn(false)
    await expect(bluetooth.requestAccess()).rejects.toMatchObject({ code: 'bluetoothOff' })
  })

  it('reports a device with its name, signal and services', async () => {
    const { onDevice, advance } = await startScan()
    await advance(1000)
    const serviceUuids = [expandUuid('fff0')]
    expect(onDevice).toHaveBeenCalledWith({ ...ADAPTER, rssiDbm: -58, serviceUuids })
  })

  it('reports a missing name as null and missing services as an empty list', async () => {
    const { onDevice, advance } = await startScan()
    await advance(1000)
    expect(onDevice).toHaveBeenCalledWith(expect.objectContaining({ name: null, serviceUuids: [] }))
  })

  it('reports nothing after the scan is stopped', async () => {
    const { onDevice, stopScan, advance, controls } = await startScan()
    stopScan()
    await advance(1000)
    expect(onDevice).not.toHaveBeenCalled()
    expect(controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })

  it('ends the scan with one error when Bluetooth is turned off', async () => {
    const { onError, advance, controls } = await startScan()
    controls.setBluetoothOn(false)
    await advance(2000)
    expect(onError.mock.calls).toEqual([[expect.objectContaining({ code: 'bluetoothOff' })]])
    expect(controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })

  it('fails to connect to a device out of range with adapterNotFound', async () => {
    const { bluetooth, controls, settle } = createFixture()
    controls.setAdaptersInRange(false)
    const connecting = settle(bluetooth.connect(ADAPTER.id))
    await expect(connecting).rejects.toMatchObject({ code: 'adapterNotFound' })
  })

  it('abandons a pending connection when its signal aborts', async () => {
    const { bluetooth } = createFixture()
    const abortController = new AbortController()
    const connecting = bluetooth.connect(ADAPTER.id, abortController.signal)
    abortController.abort()
    await expect(connecting).rejects.toMatchObject({ code: 'cancelled' })
  })

  it('lists characteristics with their properties', async () => {
    const { connection } = await openConnection()
    expect(connection.characteristics).toContainEqual({
      serviceUuid: expandUuid('fff0'),
      uuid: expandUuid('fff2'),
      canNotify: false,
      canWriteWithResponse: false,
      canWriteWithoutResponse: true
    })
  })

  it('carries bytes in both directions', async () => {
    const { connection, notify, askVersion, advance } = await openConnection()
    const chunks = []
    connection.subscribe(notify, bytes => chunks.push(decodeLatin1(bytes)))
    await askVersion()
    await advance(100)
    expect(chunks.join('')).toBe('ATI\rELM327 v1.5\r\n\r\n>')
  })

  it('delivers no bytes after unsubscribing', async () => {
    const { connection, notify, askVersion, advance } = await openConnection()
    const onBytes = jest.fn()
    const unsubscribe = connection.subscribe(notify, onBytes)
    await askVersion()
    unsubscribe()
    await advance(100)
    expect(onBytes).not.toHaveBeenCalled()
  })

  it('reports a dropped link once', async () => {
    const { connection, controls } = await openConnection()
    const listener = jest.fn()
    connection.subscribeToDisconnect(listener)
    controls.dropLink()
    expect(listener).toHaveBeenCalledTimes(1)
  })

  it('does not report its own disconnect', async () => {
    const { connection } = await openConnection()
    const listener = jest.fn()
    connection.subscribeToDisconnect(listener)
    await connection.disconnect()
    expect(listener).not.toHaveBeenCalled()
  })

  it('fails to write on a dropped link with connectionLost', async () => {
    const { controls, askVersion } = await openConnection()
    controls.dropLink()
    await expect(askVersion()).rejects.toMatchObject({ code: 'connectionLost' })
  })

  it('disconnects a dropped link without an error', async () => {
    const { connection, controls } = await openConnection()
    controls.dropLink()
    await expect(connection.disconnect()).resolves.toBeUndefined()
  })

  it('keeps a newer connection when an old one is disconnected again', async () => {
    const { bluetooth, connection, controls, settle } = await openConnection()
    await connection.disconnect()
    await settle(bluetooth.connect(ADAPTER.id))
    await connection.disconnect()
    expect(controls.getOpenCounts().connections).toBe(1)
  })

  it('carries a whole scan and leaves nothing open', async () => {
    const { bluetooth, controls, clock, settle } = createFixture()
    const session = await settle(connectAdapter({ bluetooth, clock, adapterId: ADAPTER.id }))
    const scan = await settle(scanVehicle(session))
    await settle(session.close())
    expect(scan.isComplete).toBe(true)
    expect(controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })
}
