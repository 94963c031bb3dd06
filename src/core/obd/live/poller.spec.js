import { PETROL_SENSORS } from '../../../../dev/standIns/elm327/sensors'
import { connectObdSimulation } from '../../../../dev/standIns/obdSimulation'
import { replaceReplies } from '../../../../test/support/replaceReplies'
import { scanVehicle } from '../scan/scanVehicle'
import { getSupportedGaugeKeys } from './gauges'
import { createPoller } from './poller'

const SEVEN_KEYS = [
  'rpm',
  'speed',
  'coolantTemperature',
  'engineLoad',
  'throttle',
  'intakeTemperature',
  'airflow'
]

const createCar = sensors => ({ modules: [{ sensors }] })

async function createFixture(gaugeKeys, options) {
  const simulation = await connectObdSimulation(options)
  const valuesByKey = {}
  const onReadings = readings => {
    for (const [key, { value }] of Object.entries(readings)) {
      valuesByKey[key] = [...(valuesByKey[key] ?? []), value]
    }
  }
  const onStaleKeys = jest.fn()
  const poller = createPoller({ ...simulation, onReadings, onStaleKeys })
  poller.setGaugeKeys(gaugeKeys)
  const { advance } = simulation.clock.controls
  async function poll(durationMs) {
    poller.resume()
    await advance(durationMs)
  }
  return { ...simulation, poller, valuesByKey, onStaleKeys, poll, advance }
}

describe('getSupportedGaugeKeys', () => {
  it('lists only what the car offers, with boost where there is a manifold pressure', async () => {
    const car = createCar({ 0x0b: () => [0], 0x0c: () => [0, 0] })
    const { session } = await connectObdSimulation({ car })
    expect(getSupportedGaugeKeys(session)).toEqual(['rpm', 'manifoldPressure', 'boost'])
  })

  it('does not label a four-bank engine’s third bank as bank 2', async () => {
    const car = createCar({ 0x14: () => [0, 0], 0x18: () => [0, 0], 0x1d: () => [0x11] })
    const { session } = await connectObdSimulation({ car })
    expect(getSupportedGaugeKeys(session)).toEqual(['oxygenBank1Sensor1'])
  })
})

describe('poller values', () => {
  it('reads "41 0C 1A F8" as 1726 rpm', async () => {
    const { controls, poll, valuesByKey } = await createFixture(SEVEN_KEYS)
    controls.setPidReply('0C', '41 0C 1A F8')
    await poll(250)
    expect(valuesByKey.rpm).toEqual([1726])
  })

  it.each(['can11', 'kwp'])(
    'takes every boost from a barometer at 84 kPa on %s',
    async protocol => {
      const car = { protocol, ...createCar({ 0x0b: () => [150], 0x33: () => [84] }) }
      const { poll, valuesByKey } = await createFixture(['boost'], { car })
      await poll(1000)
      expect(new Set(valuesByKey.boost)).toEqual(new Set([66]))
    }
  )

  it.each([
    ['unsupported', {}],
    ['advertised but unanswered', { 0x33: () => null }]
  ])('takes boost from 101 kPa when the barometer is %s', async (_, barometer) => {
    const car = createCar({ 0x0b: () => [150], ...barometer })
    const { poll, valuesByKey } = await createFixture(['boost'], { car })
    await poll(1000)
    expect(new Set(valuesByKey.boost)).toEqual(new Set([49]))
  })

  it('prefers the engine module, whichever answers first', async () => {
    const { session, poll, valuesByKey } = await createFixture(['speed'])
    replaceReplies(session, { '010D2': '7E9 03 41 0D 31\r7E8 03 41 0D 32' })
    await poll(250)
    expect(valuesByKey.speed).toEqual([50])
  })

  it('takes no value from a damaged reply', async () => {
    const { session, poll, valuesByKey } = await createFixture(['speed'])
    const damagedText = '7E8 03 41 0D 32\r7E9 03 4'
    replaceReplies(session, { '010D2': damagedText, '010D': damagedText })
    await poll(1000)
    expect(valuesByKey).toEqual({})
  })
})

describe('poller requests', () => {
  it('starts a poll every 300 ms', async () => {
    const { poll, valuesByKey } = await createFixture(SEVEN_KEYS)
    await poll(3000)
    expect(valuesByKey.rpm).toHaveLength(10)
  })

  it('asks for six PIDs at a time on CAN, and gives a single PID a reply count', async () => {
    const { poll, getNewCommands } = await createFixture(SEVEN_KEYS)
    await poll(250)
    expect(getNewCommands()).toEqual(['010C0D0504110F', '01101'])
  })

  it('goes round-robin, one PID at a time, on K-line', async () => {
    const { poll, getNewCommands } = await createFixture(SEVEN_KEYS, { car: 'kLine' })
    await poll(1000)
    expect(getNewCommands().join(' ')).toMatch(/^010C1 010D1 01051 01041 01111 010F1 01101 010C1/)
  })

  it.each([
    ['answers only the first PID', { maxPidsPerRequest: 1 }, ['010C1', '010D2']],
    ['refuses several PIDs', { refusedCommands: ['010C0D'] }, ['010C1', '010D2']],
    ['also refuses reply counts', 'clone', ['010C', '010D']]
  ])('settles on single requests if the adapter %s', async (_, adapterFault, expectedCommands) => {
    const { poll, getNewCommands } = await createFixture(['rpm', 'speed'], { adapterFault })
    await poll(3000)
    expect(new Set(getNewCommands().slice(-8))).toEqual(new Set(expectedCommands))
  })

  it('keeps batching after damaged replies to a batch that has worked', async () => {
    const { session, poll, getNewCommands } = await createFixture(['rpm', 'speed'])
    await poll(250)
    replaceReplies(session, { '010C0D': Array(4).fill('BUFFER FULL') })
    await poll(3000)
    expect(getNewCommands().at(-1)).toBe('010C0D')
  })

  it('rarely asks for a PID that never answers', async () => {
    const car = createCar({ ...PETROL_SENSORS, 0x05: () => null })
    const { poll, getNewCommands } = await createFixture(['rpm', 'coolantTemperature'], { car })
    await poll(5000)
    expect(getNewCommands().filter(command => command.includes('05'))).toHaveLength(3)
  })

  it('follows a change of gauges', async () => {
    const { poller, poll, getNewCommands } = await createFixture(['rpm'])
    await poll(250)
    poller.setGaugeKeys(['throttle'])
    await poll(300)
    expect(getNewCommands()).toEqual(['010C1', '01111'])
  })

  it('sends nothing during a scan, and continues after it', async () => {
    const { session, poll, settle, getNewCommands } = await createFixture(['rpm'])
    await poll(10)
    await settle(scanVehicle(session))
    const pattern = getNewCommands().map(command => (command === '010C1' ? 'p' : 's'))
    expect(pattern.join('')).toMatch(/^ps+p$/)
  })

  it('sends nothing, reports nothing and keeps no timer once paused', async () => {
    const { poller, poll, advance, clock, getNewCommands, valuesByKey } =
      await createFixture(SEVEN_KEYS)
    await poll(10)
    poller.pause()
    await advance(1000)
    expect([getNewCommands().length, valuesByKey, clock.controls.getTimerCount()]).toEqual([
      1,
      {},
      0
    ])
  })

  it('runs one loop after a pause and a resume within one request', async () => {
    const { poller, poll, valuesByKey } = await createFixture(['rpm'])
    await poll(10)
    poller.pause()
    await poll(3000)
    expect(valuesByKey.rpm).toHaveLength(10)
  })

  it('stops when the link is lost', async () => {
    const { controls, poll, advance, clock } = await createFixture(['rpm'])
    await poll(500)
    controls.setAdapterFault('silent')
    await advance(10000)
    expect(clock.controls.getTimerCount()).toBe(0)
  })
})

describe('poller staleness', () => {
  it('reports a gauge that stops answering, and its recovery', async () => {
    const { controls, poll, onStaleKeys } = await createFixture(['rpm', 'throttle'])
    await poll(500)
    controls.updateModule(0, { sensors: { ...PETROL_SENSORS, 0x0c: () => null } })
    await poll(3000)
    controls.updateModule(0, { sensors: PETROL_SENSORS })
    await poll(6000)
    expect(onStaleKeys.mock.calls).toEqual([[['rpm']], [[]]])
  })

  it('reports nothing on a slow bus that is working', async () => {
    const fixture = await createFixture([], { car: 'kLine', adapterFault: 'clone' })
    fixture.poller.setGaugeKeys(getSupportedGaugeKeys(fixture.session))
    await fixture.poll(15000)
    expect(fixture.onStaleKeys).not.toHaveBeenCalled()
  })

  it('reports every gauge when the link drops', async () => {
    const { controls, poll, advance, onStaleKeys } = await createFixture(['rpm', 'speed'])
    await poll(500)
    controls.dropLink()
    await advance(300)
    expect(onStaleKeys.mock.calls).toEqual([[['rpm', 'speed']]])
  })

  it('reports old values as soon as it resumes', async () => {
    const { poller, poll, advance, onStaleKeys } = await createFixture(['rpm'])
    await poll(500)
    poller.pause()
    await advance(5000)
    poller.resume()
    expect(onStaleKeys.mock.calls).toEqual([[['rpm']]])
  })
})
