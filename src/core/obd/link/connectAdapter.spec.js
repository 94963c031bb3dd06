import { createClockStandIn } from '../../../../dev/standIns/clock'
import { BUSES } from '../../../../dev/standIns/elm327/buses'
import { connectObdSimulation, createObdSimulation } from '../../../../dev/standIns/obdSimulation'
import { createScriptedChannel } from '../../../../test/support/scriptedChannel'
import { PID } from '../decoders/pids'
import { expandUuid } from './gattProfiles'
import { openSession } from './openSession'

const NOTHING_OPEN = { scans: 0, connections: 0, listeners: 0 }

describe('connectAdapter', () => {
  it('initialises in order, then turns headers on and asks for the protocol', async () => {
    const { controls } = await connectObdSimulation()
    expect(controls.getCommands().join(' ')).toMatch(/^ATZ ATE0 ATL0 ATSP0 0100 ATH1 ATDPN /)
  })

  it('reports its steps', async () => {
    const onStep = jest.fn()
    await createObdSimulation().connect({ onStep })
    expect(onStep.mock.calls.flat()).toEqual(['connecting', 'initialising', 'searching'])
  })

  it.each(Object.keys(BUSES))('detects %s', async protocol => {
    const { session } = await connectObdSimulation({ car: { protocol, modules: [{}] } })
    expect(session).toMatchObject({ protocol, hasHeaders: true, adapterVersion: 'ELM327 v1.5' })
  })

  it.each([
    ['refuses ATH1', 'can11', { refusedCommands: ['ATH1'] }, 'can11', false],
    ['acknowledges ATH1 and ignores it', 'kwp', { ignoredCommands: ['ATH1'] }, 'kwp', false],
    ['refuses ATDPN on CAN', 'can29', { refusedCommands: ['ATDPN'] }, 'can29', true],
    ['refuses ATDPN on J1850', 'j1850pwm', { refusedCommands: ['ATDPN'] }, 'legacy', true],
    ['answers ATDPN with OK', 'can11', { ignoredCommands: ['ATDPN'] }, 'can11', true],
    ['keeps echo and line feeds', 'can11', { ignoredCommands: ['ATE0', 'ATL0'] }, 'can11', true],
    ['refuses both and prints CAN padding', 'can29', 'clone', 'can', false],
    ['refuses both on K-line', 'iso9141', 'clone', 'unknown', false]
  ])('copes with a clone that %s', async (_, carProtocol, adapterFault, protocol, hasHeaders) => {
    const car = { protocol: carProtocol, modules: [{}] }
    const { session } = await connectObdSimulation({ car, adapterFault })
    expect(session).toMatchObject({ protocol, hasHeaders })
  })

  it('follows the support masks to the last one', async () => {
    const { session } = await connectObdSimulation()
    expect(session.modules.getModuleIds(PID.batteryVoltage)).toEqual(['7E8'])
  })

  it('does not ask for a mask that is not announced', async () => {
    const { controls } = await connectObdSimulation({ car: 'kLine' })
    expect(controls.getCommands()).not.toContain('0120')
  })

  it('repeats a first ATZ that was lost', async () => {
    const { connect, controls, clock } = createObdSimulation({ adapterFault: 'silent' })
    clock.setTimeout(() => controls.setAdapterFault('none'), 1000)
    await expect(connect()).resolves.toMatchObject({ protocol: 'can11' })
  })

  it('tries the next characteristic when one does not answer ATZ', async () => {
    const { connect, bluetooth } = createObdSimulation()
    const connectToDevice = bluetooth.connect
    bluetooth.connect = async deviceId => {
      const connection = await connectToDevice(deviceId)
      const uuids = { serviceUuid: expandUuid('ffe0'), uuid: expandUuid('ffe1') }
      connection.characteristics.unshift({ ...uuids, canNotify: true, canWriteWithResponse: true })
      return connection
    }
    await expect(connect()).resolves.toMatchObject({ protocol: 'can11' })
  })

  it.each([
    ['permissionDenied', 'setPermissionGranted', false],
    ['bluetoothOff', 'setBluetoothOn', false],
    ['adapterNotFound', 'setAdaptersInRange', false],
    ['adapterNotFound', 'setAdapterFault', 'silent'],
    ['noEcuResponse', 'setIgnitionOn', false],
    ['noEcuResponse', 'setCar', { modules: [] }]
  ])('fails with %s after %s(%j) and leaves nothing open', async (code, controlName, value) => {
    const { connect, controls, clock } = createObdSimulation()
    controls[controlName](value)
    await expect(connect()).rejects.toMatchObject({ code })
    expect(controls.getOpenCounts()).toEqual(NOTHING_OPEN)
    expect(clock.controls.getTimerCount()).toBe(0)
  })

  it.each([100, 1000, 2500])('is cancelled at once after %i ms', async abortTimeMs => {
    const { connect, controls, clock } = createObdSimulation()
    const abortController = new AbortController()
    clock.setTimeout(() => abortController.abort(), abortTimeMs)
    const connecting = connect({ signal: abortController.signal })
    await expect(connecting).rejects.toMatchObject({ code: 'cancelled' })
    expect(clock.getMonotonicTimeMs()).toBe(abortTimeMs)
    expect(controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })
})

describe('openSession', () => {
  /** `getSupportLine(hasHeaders)` answers 0100. The adapter reports KWP by default. */
  function openScriptedSession(getSupportLine, linesByCommand) {
    let hasHeaders = false
    const channel = createScriptedChannel(command => {
      if (command.startsWith('ATH')) hasHeaders = command === 'ATH1'
      if (command === '0100') return [`${getSupportLine(hasHeaders)}\r\r>`]
      const lines = { ATZ: 'ELM327 v1.5', ATDPN: 'A5', ...linesByCommand }
      return [`${lines[command] ?? 'OK'}\r\r>`]
    })
    return openSession({ channel, clock: createClockStandIn() })
  }

  it('opens on a vehicle that offers no PIDs', async () => {
    const session = await openScriptedSession(() => '41 00 00 00 00 00')
    expect(session.isOpen()).toBe(true)
  })

  it('finds a module whose line is lost from the first replies', async () => {
    const lines = ['7E8 06 41 00 80 00 00 00', '7E9 06 41 00 80 00 00 00']
    const lossyReplies = Array(5).fill(lines[0])
    const session = await openScriptedSession(() => lossyReplies.pop() ?? lines.join('\r'))
    expect(session.modules.getModuleIds(PID.monitorStatus)).toEqual(['7E8', '7E9'])
  })

  it('believes the headers over a misreported protocol', async () => {
    const session = await openScriptedSession(() => '7E8 06 41 00 80 00 00 00')
    expect(session.protocol).toBe('can11')
  })

  it.each([
    ['K-line', '41 00 80 00 00 00', '43 01 33 00 00 00 00'],
    ['CAN', '41 00 80 00 00 00', '43 01 01 33'],
    ['padded CAN', '41 00 80 00 00 00 00', '43 01 01 33 00 00 00']
  ])(
    'reads a %s list from a clone that reports CAN and has no headers',
    async (_, supportLine, codeLine) => {
      const session = await openScriptedSession(() => supportLine, { ATDPN: 'A6', '03': codeLine })
      expect((await session.request('03')).answers).toMatchObject([{ value: ['P0133'] }])
    }
  )

  it('turns off headers that it cannot read', async () => {
    const session = await openScriptedSession(
      hasHeaders => `${hasHeaders ? '86 F1 10 ' : ''}41 00 80 00 00 00`
    )
    expect(session).toMatchObject({ protocol: 'kwp', hasHeaders: false })
  })
})

describe('ObdSession', () => {
  it('reports a loss and disconnects after three timeouts', async () => {
    const { session, controls, settle } = await connectObdSimulation()
    const onLoss = jest.fn()
    session.subscribeToLoss(onLoss)
    controls.setAdapterFault('silent')
    await settle(
      Promise.allSettled(['010C', '010D', '0105'].map(command => session.request(command)))
    )
    expect(onLoss).toHaveBeenCalledTimes(1)
    expect(controls.getOpenCounts()).toEqual(NOTHING_OPEN)
  })

  it('restores the settings of an adapter that has restarted', async () => {
    const { session, controls, settle } = await connectObdSimulation()
    controls.restartAdapter()
    await settle(session.request('010C'))
    const { answers } = await settle(session.request('010C'))
    expect(answers).toMatchObject([{ moduleId: '7E8' }])
  })

  it('leaves 100 ms between requests on J1850', async () => {
    const car = { protocol: 'j1850vpw', modules: [{}] }
    const { session, clock, settle, getNewCommands } = await connectObdSimulation({ car })
    let commandsAfter99Ms
    await settle(
      session.request('010C').then(() => {
        clock.setTimeout(() => (commandsAfter99Ms = getNewCommands()), 99)
        return session.request('010D')
      })
    )
    expect(commandsAfter99Ms).toEqual(['010C'])
  })
})
