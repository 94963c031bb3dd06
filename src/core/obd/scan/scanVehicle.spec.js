import { BUSES } from '../../../../dev/standIns/elm327/buses'
import { connectObdSimulation } from '../../../../dev/standIns/obdSimulation'
import { replaceReplies } from '../../../../test/support/replaceReplies'
import { scanVehicle } from './scanVehicle'

const FOUR_CODES = ['P0101', 'P0202', 'C1303', 'U3FFF']
const K_LINE_CODES = ['P0133', 'P0171', 'P0302', 'P0505']
const VIN = 'TESTVEH0000000042'

/** `prepare(simulation)` runs between connecting and scanning. */
async function scanCar(car, { adapterFault, prepare, replies = {}, onProgress } = {}) {
  const simulation = await connectObdSimulation({ car, adapterFault })
  replaceReplies(simulation.session, replies)
  prepare?.(simulation)
  return simulation.settle(scanVehicle(simulation.session, { onProgress }))
}

function listCodes(scan, status = 'stored') {
  return scan.codes.filter(entry => entry.status === status).map(entry => entry.code)
}

function expectIncomplete(scan, ...reasons) {
  expect(scan).toMatchObject({ isComplete: false, incompleteReasons: reasons })
}

describe('scanVehicle', () => {
  it('reads each code with its status and module', async () => {
    expect((await scanCar('faulty')).codes).toEqual([
      { code: 'P0301', status: 'stored', moduleId: '7E8' },
      { code: 'P0420', status: 'stored', moduleId: '7E8' },
      { code: 'P1234', status: 'stored', moduleId: '7E8' },
      { code: 'P0741', status: 'stored', moduleId: '7E9' },
      { code: 'P0171', status: 'pending', moduleId: '7E8' },
      { code: 'P0420', status: 'permanent', moduleId: '7E8' }
    ])
  })

  it('reads the lamp and the distances', async () => {
    expect(await scanCar('faulty')).toMatchObject({
      isLampOn: true,
      distanceWithLampOnKm: 143,
      distanceSinceClearKm: 5210
    })
  })

  it('reads the readiness of a diesel engine', async () => {
    const { readiness } = await scanCar('diesel')
    expect(readiness.engineType).toBe('diesel')
    expect(readiness.monitors).toContainEqual({ key: 'particulateFilter', isComplete: false })
  })

  it('gives a healthy car a complete scan with no codes', async () => {
    expect(await scanCar('healthy')).toMatchObject({
      isComplete: true,
      codes: [],
      freezeFrames: []
    })
  })

  it('returns plain JSON', async () => {
    const scan = await scanCar('faulty')
    expect(JSON.parse(JSON.stringify(scan))).toStrictEqual(scan)
  })

  it('delivers stored codes after two requests', async () => {
    const { session, settle, getNewCommands } = await connectObdSimulation()
    const deliveries = []
    const onProgress = ({ scan }) => deliveries.push([listCodes(scan).length, getNewCommands()])
    await settle(scanVehicle(session, { onProgress }))
    expect(deliveries).toContainEqual([4, ['0101', '03']])
  })

  it('never calls a scan in progress complete', async () => {
    const onProgress = jest.fn()
    await scanCar('healthy', { onProgress })
    expect(onProgress.mock.calls.map(([{ scan }]) => scan.isComplete)).toEqual(Array(6).fill(false))
  })

  describe.each(Object.keys(BUSES))('on %s', protocol => {
    const engine = {
      storedCodes: FOUR_CODES,
      pendingCodes: ['P0300'],
      freezeFrameCode: 'P0202',
      vin: VIN
    }
    const car = { protocol, modules: [engine, { storedCodes: ['P0700'] }] }

    it.each(['none', 'clone', { omitsSpaces: true, ignoredCommands: ['ATE0', 'ATL0'] }])(
      'reads everything with the adapter fault %j',
      async adapterFault => {
        const scan = await scanCar(car, { adapterFault })
        expect(listCodes(scan)).toEqual([...FOUR_CODES, 'P0700'])
        expect(listCodes(scan, 'pending')).toEqual(['P0300'])
        expect(scan).toMatchObject({
          isComplete: true,
          unreadParts: [],
          vin: VIN,
          freezeFrames: [{ code: 'P0202', values: { speed: 87, batteryVoltage: 14.1 } }]
        })
      }
    )
  })

  it('reads a list whose frame numbers wrap from F to 0', async () => {
    const storedCodes = Array.from({ length: 70 }, (_, index) => `P0${100 + index}`)
    expect(listCodes(await scanCar({ modules: [{ storedCodes }] }))).toEqual(storedCodes)
  })

  it('reads a freeze-frame value whose line is lost twice', async () => {
    const { freezeFrames } = await scanCar('kLine', {
      replies: { '020D00': ['NO DATA', 'NO DATA'] }
    })
    expect(freezeFrames[0].values.speed).toBe(87)
  })

  it('keeps the freeze frames of two modules apart', async () => {
    const transmission = { freezeFrameCode: 'P0700', sensors: { 0x0d: () => [12] } }
    const { freezeFrames } = await scanCar({
      modules: [{ freezeFrameCode: 'P0101' }, transmission]
    })
    expect(freezeFrames.map(({ code, values }) => [code, values.speed])).toEqual([
      ['P0101', 87],
      ['P0700', 12]
    ])
  })
})

describe('a scan is complete', () => {
  it.each([
    ['unanswered', { permanentCodes: null }],
    ['refused as unsupported', { refusals: { 0x0a: 0x11, 0x02: 0x11, 0x09: 0x12 } }],
    ['refused in the active session', { refusals: { 0x0a: 0x7f } }]
  ])('when optional services are %s', async (_, module) => {
    expect(await scanCar({ modules: [module] })).toMatchObject({
      isComplete: true,
      unsupportedStatuses: ['permanent'],
      unreadParts: []
    })
  })

  it('when a clone answers optional services with OK', async () => {
    const replies = { '07': 'OK', '0A': 'OK', '020200': 'OK', '0902': 'OK' }
    expect(await scanCar('faulty', { replies })).toMatchObject({
      isComplete: true,
      unsupportedStatuses: ['pending', 'permanent'],
      unreadParts: []
    })
  })

  it.each([
    ['diesel', 'none', ['P0401', 'P2002']],
    ['kLine', 'none', K_LINE_CODES],
    ['kLine', 'clone', K_LINE_CODES]
  ])(
    'when the car %s never answers 0101, with the adapter fault %s',
    async (car, adapterFault, codes) => {
      const scan = await scanCar(car, { adapterFault, replies: { '0101': 'NO DATA' } })
      expect(scan).toMatchObject({ isComplete: true, isLampOn: null })
      expect(listCodes(scan)).toEqual(codes)
    }
  )

  it('when 03 gives NO DATA and the status counts no codes', async () => {
    const scan = await scanCar('healthy', { replies: { '03': 'NO DATA' } })
    expect(scan).toMatchObject({ isComplete: true, codes: [] })
  })

  it('when a busy module answers in the end', async () => {
    const scan = await scanCar({ modules: [{ storedCodes: ['P0101'], busyDelaysMs: { 3: 4500 } }] })
    expect(scan).toMatchObject({ isComplete: true, codes: [{ code: 'P0101' }] })
  })

  it.each([
    ['damaged', '03', '7E8 10 08 43 03 03 01 04 20'],
    ['missing a module', '03', '7E9 04 43 01 07 41'],
    ['missing a module', '07', '7E9 02 47 00'],
    ['missing a module', '0101', '7E9 06 41 01 81 04 00 00'],
    ['out of date', '0101', '7E8 06 41 01 82 07 65 04\r7E9 06 41 01 81 04 00 00'],
    ['busy', '03', '7E8 03 7F 03 78'],
    ['for another request', '03', '7E8 04 41 0C 1A F8'],
    ['NO DATA', '0A', 'NO DATA'],
    ['NO DATA', '0131', 'NO DATA'],
    ['missing a module', '020000', '7E9 07 42 00 00 40 00 00 00']
  ])('after a first reply that is %s (%s)', async (_, command, replyText) => {
    const scan = await scanCar('faulty', { replies: { [command]: [replyText] } })
    expect(scan).toEqual(await scanCar('faulty'))
  })

  it('with a pending code whose line is lost three times', async () => {
    const replies = { '07': Array(3).fill('NO DATA') }
    const scan = await scanCar({ modules: [{ pendingCodes: ['P0300'] }] }, { replies })
    expect(scan).toMatchObject({ isComplete: true, codes: [{ code: 'P0300' }] })
  })

  it('on K-line when every second reply is damaged', async () => {
    const replies = { '03': ['48 6B', undefined, '48 6B', undefined, '48 6B'] }
    expect((await scanCar('kLine', { replies })).isComplete).toBe(true)
  })

  it('when a module lists one code twice', async () => {
    const car = {
      protocol: 'kwp',
      modules: [{ storedCodes: ['P0103', 'P0103'], reportedCodeCount: 1 }]
    }
    expect(await scanCar(car)).toMatchObject({ isComplete: true, codes: [{ code: 'P0103' }] })
  })

  it('when only the VIN cannot be read', async () => {
    const scan = await scanCar('faulty', { replies: { '0902': 'BUFFER FULL' } })
    expect(scan).toMatchObject({ isComplete: true, vin: null, unreadParts: ['vin'] })
  })
})

describe('a scan is incomplete', () => {
  it('when a module counts more codes than it lists, and keeps those listed', async () => {
    const scan = await scanCar({ modules: [{ storedCodes: ['P0101'], reportedCodeCount: 2 }] })
    expectIncomplete(scan, {
      key: 'countMismatch',
      moduleId: '7E8',
      expectedCount: 2,
      actualCount: 1
    })
    expect(listCodes(scan)).toEqual(['P0101'])
  })

  it('when two mismatches would cancel out in the total', async () => {
    const modules = [{ reportedCodeCount: 1 }, { storedCodes: ['P0700'], reportedCodeCount: 0 }]
    expectIncomplete(await scanCar({ modules }), { moduleId: '7E8' }, { moduleId: '7E9' })
  })

  it('when the lamp is lit with no codes', async () => {
    expectIncomplete(await scanCar({ modules: [{ isLampOn: true }] }), { key: 'lampWithoutCodes' })
  })

  it('when 03 gives NO DATA and the status counts codes', async () => {
    const scan = await scanCar('diesel', { replies: { '03': 'NO DATA' } })
    expectIncomplete(scan, { key: 'moduleSilent', moduleId: '10', status: 'stored' })
  })

  it.each([
    ['none', '7E9'],
    ['clone', null]
  ])('when a module has gone silent, with the adapter fault %s', async (adapterFault, moduleId) => {
    const prepare = ({ controls }) => controls.updateModule(1, { isSilent: true })
    const scan = await scanCar({ modules: [{}, {}] }, { adapterFault, prepare })
    expectIncomplete(scan, { key: 'moduleSilent', moduleId })
  })

  it('when a module first appears in the pending codes', async () => {
    const scan = await scanCar('healthy', { replies: { '07': '7E8 02 47 00\r7EA 02 47 00' } })
    expectIncomplete(scan, { key: 'moduleSilent', moduleId: '7EA', status: 'stored' })
  })

  it('when the status cannot be read, and keeps the codes', async () => {
    const scan = await scanCar('diesel', { replies: { '0101': 'BUFFER FULL' } })
    expectIncomplete(scan, { key: 'countUnavailable' })
    expect(listCodes(scan)).toEqual(['P0401', 'P2002'])
  })

  it('when 0101 is never answered and the replies to 03 differ in length', async () => {
    const replies = { '0101': 'NO DATA', '03': Array(3).fill('43 01 33 01 71 03 02') }
    const scan = await scanCar('kLine', { adapterFault: 'clone', replies })
    expectIncomplete(scan, { key: 'countUnavailable' })
  })

  it('when 0101 is never answered and a module is absent from 03', async () => {
    const replies = { '0101': 'NO DATA', '03': '7E8 02 43 00' }
    expectIncomplete(await scanCar('faulty', { replies }), { key: 'moduleSilent', moduleId: '7E9' })
  })

  it('when a module stays busy', async () => {
    const scan = await scanCar({ modules: [{ refusals: { 0x07: 0x78 } }] })
    expectIncomplete(scan, { key: 'moduleRefused', status: 'pending' })
  })

  it('when every reply loses a frame, and keeps the codes before the gap', async () => {
    const replies = { '03': '7E8 10 0A 43 04 01 01 02 02' }
    const scan = await scanCar({ modules: [{ storedCodes: FOUR_CODES }] }, { replies })
    expectIncomplete(scan, { key: 'damagedReply' })
    expect(listCodes(scan)).toEqual(['P0101', 'P0202'])
  })

  it('without a code that only one suspect reply held', async () => {
    // The start of "7E8 04 43 01 03 01" joined to the end of "7E9 04 43 01 07 00".
    const replies = { '03': ['7E8 04 43 01 03 00', ...Array(5).fill('BUFFER FULL')] }
    const modules = [{ storedCodes: ['P0301'] }, { storedCodes: ['P0700'] }]
    expect(await scanCar({ modules }, { replies })).toMatchObject({ isComplete: false, codes: [] })
  })

  it('without the code that losing the same notification would invent every time', async () => {
    const car = { modules: [{ storedCodes: ['P0301'] }, { storedCodes: ['P0700'] }] }
    const adapterFault = { ignoredCommands: ['ATE0'] }
    const prepare = ({ controls }) =>
      controls.setAdapterFault({ ...adapterFault, buffersOutput: true, lostChunkIndex: 1 })
    const scan = await scanCar(car, { adapterFault, prepare })
    expect(scan.isComplete).toBe(false)
    expect(listCodes(scan)).not.toContain('P0300')
  })

  it('when two long lists interleave without headers, and mixes none of their codes', async () => {
    const modules = [{ storedCodes: FOUR_CODES }, { storedCodes: ['P0700', 'P0701', 'P0702'] }]
    const scan = await scanCar({ modules }, { adapterFault: 'clone' })
    expectIncomplete(scan, { key: 'damagedReply' })
    expect(listCodes(scan)).toEqual(['P0101', 'P0202', 'P0700', 'P0701'])
  })

  it('when the ignition has been turned off', async () => {
    const prepare = ({ controls }) => controls.setIgnitionOn(false)
    expectIncomplete(await scanCar('healthy', { prepare }), { key: 'noResponse' })
  })

  it('when the link drops, and keeps what was read', async () => {
    const prepare = ({ clock, controls }) => clock.setTimeout(controls.dropLink, 250)
    const scan = await scanCar('faulty', { prepare })
    expectIncomplete(scan, { key: 'connectionLost', status: 'pending' })
    expect(listCodes(scan)).toHaveLength(4)
  })
})
