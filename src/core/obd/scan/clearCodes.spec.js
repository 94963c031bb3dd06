import { BUSES } from '../../../../dev/standIns/elm327/buses'
import { connectObdSimulation } from '../../../../dev/standIns/obdSimulation'
import { replaceReplies } from '../../../../test/support/replaceReplies'
import { clearCodes } from './clearCodes'

const ENGINE = { storedCodes: ['P0301'] }
const TRANSMISSION = { storedCodes: ['P0700'] }
const REFUSES_TO_CLEAR = { refusals: { 0x04: 0x22 } }

async function createFixture({ replies = {}, ...options } = {}) {
  const simulation = await connectObdSimulation(options)
  replaceReplies(simulation.session, replies)
  return {
    ...simulation,
    clear: hooks => simulation.settle(clearCodes(simulation.session, hooks)),
    countClearRequests: () => simulation.getNewCommands().filter(command => command === '04').length
  }
}

async function expectNotSent({ clear, countClearRequests }, hooks, notSentReason) {
  expect(await clear(hooks)).toMatchObject({ outcome: 'notSent', notSentReason, scanAfter: null })
  expect(countClearRequests()).toBe(0)
}

describe('clearCodes', () => {
  it('saves, checks the speed, records, sends 04, records and rescans, in that order', async () => {
    const { clear, getNewCommands } = await createFixture()
    const events = []
    const createHook = name => () => events.push(`${name} after ${getNewCommands().at(-1)}`)
    await clear({
      saveScan: createHook('save'),
      recordClearSent: createHook('sent'),
      recordOutcome: createHook('outcome')
    })
    expect(events).toEqual(['save after 0131', 'sent after 010D', 'outcome after 04'])
  })

  it('saves the codes and the freeze frame as they are now', async () => {
    const { clear, controls } = await createFixture({ car: 'healthy' })
    controls.updateModule(0, { storedCodes: ['P0505'], freezeFrameCode: 'P0505' })
    const saveScan = jest.fn()
    await clear({ saveScan })
    const [scan] = saveScan.mock.calls[0]
    expect(scan).toMatchObject({ codes: [{ code: 'P0505' }], freezeFrames: [{ code: 'P0505' }] })
  })

  it('finds only the permanent code in the rescan', async () => {
    const { scanAfter } = await (await createFixture()).clear()
    expect(scanAfter).toMatchObject({
      isComplete: true,
      isLampOn: false,
      codes: [{ code: 'P0420', status: 'permanent' }]
    })
  })

  it('repeats the rescan for a module that restarts after 04', async () => {
    const { clear, clock, controls } = await createFixture({ car: { modules: [ENGINE] } })
    function recordOutcome() {
      controls.updateModule(0, { isSilent: true, storedCodes: ['P0301'] })
      clock.setTimeout(() => controls.updateModule(0, { isSilent: false }), 7000)
    }
    const { scanAfter } = await clear({ recordOutcome })
    expect(scanAfter).toMatchObject({ isComplete: true, codes: [{ code: 'P0301' }] })
  })

  it.each(Object.keys(BUSES))('clears on %s', async protocol => {
    const { clear } = await createFixture({ car: { protocol, modules: [ENGINE, TRANSMISSION] } })
    expect(await clear()).toMatchObject({ outcome: 'cleared', scanAfter: { codes: [] } })
  })

  it('clears a car that does not offer its speed', async () => {
    const { clear } = await createFixture({ car: { modules: [{ ...ENGINE, sensors: {} }] } })
    expect((await clear()).outcome).toBe('cleared')
  })
})

describe('clearCodes does not send 04', () => {
  it('while the car is moving', async () => {
    const fixture = await createFixture()
    fixture.controls.setVehicleSpeedKmh(1)
    await expectNotSent(fixture, {}, 'vehicleMoving')
  })

  it('if the car moves off during the re-read', async () => {
    const fixture = await createFixture()
    const saveScan = () => fixture.controls.setVehicleSpeedKmh(8)
    await expectNotSent(fixture, { saveScan }, 'vehicleMoving')
  })

  it('if the speed cannot be read', async () => {
    await expectNotSent(
      await createFixture({ replies: { '010D': '7E8 03 41' } }),
      {},
      'speedUnknown'
    )
  })

  it('if the only answer about the speed is damaged and the others are lost', async () => {
    const replies = { '010D': ['7E8 03 41', ...Array(5).fill('NO DATA')] }
    await expectNotSent(await createFixture({ replies }), {}, 'speedUnknown')
  })

  it('if the only answer about the freeze frame is damaged and nobody confirms', async () => {
    const replies = { '020200': ['7E8 05 42 02', ...Array(5).fill('NO DATA')] }
    await expectNotSent(await createFixture({ replies }), {}, 'cancelled')
  })

  it('if the link drops during the re-read', async () => {
    const fixture = await createFixture()
    fixture.clock.setTimeout(fixture.controls.dropLink, 500)
    await expectNotSent(fixture, { confirmDataLoss: () => true }, 'connectionLost')
  })

  it('if the re-read fails and nobody confirms', async () => {
    await expectNotSent(await createFixture({ replies: { '03': 'BUFFER FULL' } }), {}, 'cancelled')
  })

  it('if it cannot record that it was sent', async () => {
    const { clear, countClearRequests } = await createFixture()
    const recordClearSent = () => Promise.reject(new Error('disk full'))
    await expect(clear({ recordClearSent })).rejects.toThrow('disk full')
    expect(countClearRequests()).toBe(0)
  })
})

describe('clearCodes asks again', () => {
  const failToSave = () => Promise.reject(new Error('disk full'))

  it.each([
    ['the codes cannot be read', { '07': 'BUFFER FULL' }, undefined, ['codes']],
    ['the freeze frame cannot be read', { '020200': 'BUFFER FULL' }, undefined, ['freezeFrame']],
    ['saving fails', {}, failToSave, ['codes', 'freezeFrame']]
  ])('if %s, and clears on a yes', async (_, replies, saveScan, unsavedParts) => {
    const { clear } = await createFixture({ replies })
    const confirmDataLoss = jest.fn().mockResolvedValue(true)
    const { outcome } = await clear({ saveScan, confirmDataLoss })
    expect(confirmDataLoss.mock.calls).toEqual([[unsavedParts]])
    expect(outcome).toBe('cleared')
  })

  it('but not for permanent codes, which clearing leaves', async () => {
    const { clear } = await createFixture({ replies: { '0A': 'BUFFER FULL' } })
    expect((await clear({ confirmDataLoss: () => false })).outcome).toBe('cleared')
  })
})

describe('the outcome of clearing', () => {
  it.each([
    ['cleared', 'a module without codes refuses', [ENGINE, REFUSES_TO_CLEAR]],
    ['cleared', 'a module is busy first', [{ ...ENGINE, busyDelaysMs: { 0x04: 4000 } }]],
    ['partial', 'one of two modules refuses', [ENGINE, { ...TRANSMISSION, ...REFUSES_TO_CLEAR }]],
    ['partial', 'a pending code stays', [ENGINE, { pendingCodes: ['P0700'], ...REFUSES_TO_CLEAR }]],
    [
      'refused',
      'only a module without codes acknowledges',
      [{ ...ENGINE, ...REFUSES_TO_CLEAR }, {}]
    ],
    ['unknown', 'the module is still busy', [{ ...ENGINE, refusals: { 0x04: 0x78 } }]]
  ])('is %s when %s', async (outcome, _, modules) => {
    const { clear } = await createFixture({ car: { modules } })
    expect((await clear()).outcome).toBe(outcome)
  })

  it.each([
    ['partial', '7E8 01 44'],
    ['unknown', '7E8 03 7F 04 22'],
    ['unknown', 'NO DATA'],
    ['unknown', 'STOPPED'],
    ['unknown', '7E8 01 4']
  ])('is %s, with no second 04, when two modules give only "%s"', async (outcome, replyText) => {
    const { clear, countClearRequests } = await createFixture({ replies: { '04': replyText } })
    expect((await clear()).outcome).toBe(outcome)
    expect(countClearRequests()).toBe(1)
  })

  it('names each refusing module and its reason', async () => {
    const { clear } = await createFixture({ adapterFault: 'refusesToClear' })
    expect((await clear()).modules).toEqual([
      { moduleId: '7E8', answer: 'refused', nrc: '22' },
      { moduleId: '7E9', answer: 'refused', nrc: '22' }
    ])
  })

  it('needs an acknowledgement from every module when there are no headers', async () => {
    const { clear } = await createFixture({ adapterFault: 'clone', replies: { '04': '44' } })
    expect((await clear()).outcome).toBe('partial')
  })

  it('is unknown, with an incomplete rescan, when the link drops after 04', async () => {
    const { clear, clock, controls } = await createFixture()
    const recordClearSent = () => clock.setTimeout(controls.dropLink, 10)
    expect(await clear({ recordClearSent })).toMatchObject({
      outcome: 'unknown',
      scanBefore: { isComplete: true },
      scanAfter: { isComplete: false, incompleteReasons: [{ key: 'connectionLost' }] }
    })
  })
})
