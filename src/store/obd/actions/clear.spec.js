import { launchScannedStore } from '../../../../test/support/obdStore'
import { listCodes } from '../../../core/obd/history'
import { deleteAllData, selectAppStatus } from '../../app'
import {
  answerDataLossQuestion,
  clearFaultCodes,
  selectClearResult,
  selectClearStep,
  selectCurrentScan,
  selectUnsavedParts
} from '..'

const CLEAR_DURATION_MS = 60000
const REFUSES_TO_CLEAR = { refusals: { 0x04: 0x22 } }

const readClearedFlags = async ({ database }) =>
  (await database.execute('SELECT cleared FROM scans ORDER BY sequence')).map(row => row.cleared)

/** Starts a clear and advances the clock until `isReached()` is true. */
async function runClearUntil(app, isReached) {
  app.store.dispatch(clearFaultCodes())
  for (let elapsedMs = 0; !isReached(); elapsedMs++) {
    if (elapsedMs > CLEAR_DURATION_MS) throw new Error(`isReached is false after ${elapsedMs} ms`)
    await app.advanceClock(1)
  }
}

describe('clearFaultCodes', () => {
  it('marks the scan as cleared and saves the rescan as a new record', async () => {
    const app = await launchScannedStore()
    await app.runThunk(clearFaultCodes())

    expect(await app.readStoredScans()).toMatchObject([
      { vehicleId: app.vehicleId, clear: { outcome: 'cleared' } },
      { vehicleId: app.vehicleId, clear: null, isAfterClear: true }
    ])
  })

  it('saves a code that was stored since the scan before clearing it', async () => {
    const app = await launchScannedStore()
    app.controls.updateModule(1, { storedCodes: ['P0700'] })
    await app.runThunk(clearFaultCodes())

    const [, reread] = await app.readStoredScans()
    expect(listCodes(reread.result.codes)).toContain('P0700')
    expect(await readClearedFlags(app)).toEqual([0, 1, 0])
  })

  it('sends 04 once when dispatched twice', async () => {
    const app = await launchScannedStore()
    app.store.dispatch(clearFaultCodes())
    app.store.dispatch(clearFaultCodes())
    await app.advanceClock(CLEAR_DURATION_MS)

    expect(app.countClearRequests()).toBe(1)
  })

  it.each([
    ['partial', [1]],
    ['refused', [0, 1]]
  ])('stores a %s clear with cleared = false', async (outcome, refusingModuleIndexes) => {
    const app = await launchScannedStore()
    for (const index of refusingModuleIndexes) app.controls.updateModule(index, REFUSES_TO_CLEAR)
    await app.runThunk(clearFaultCodes())

    expect((await app.readStoredScans())[0].clear.outcome).toBe(outcome)
    expect(await readClearedFlags(app)).toEqual([0, 0])
  })

  it('keeps the scan on screen when the link drops during the re-read', async () => {
    const app = await launchScannedStore()
    const scan = app.select(selectCurrentScan)
    await runClearUntil(app, () => app.select(selectClearStep) === 'rereading')
    app.controls.dropLink()
    await app.advanceClock(CLEAR_DURATION_MS)

    expect(app.select(selectCurrentScan)).toEqual(scan)
    expect(app.select(selectClearResult).notSentReason).toBe('connectionLost')
  })

  it('reports an unknown outcome when the link drops after 04', async () => {
    const app = await launchScannedStore()
    await runClearUntil(app, () => app.countClearRequests() === 1)
    app.controls.dropLink()
    await app.advanceClock(CLEAR_DURATION_MS)

    expect(app.select(selectClearResult)).toMatchObject({ outcome: 'unknown', hasRescan: false })
  })

  it('does not resend 04 on a new link', async () => {
    const app = await launchScannedStore()
    await runClearUntil(app, () => app.countClearRequests() === 1)
    await app.moveAdapterToCar('faulty')
    await app.advanceClock(CLEAR_DURATION_MS)

    expect(app.countClearRequests()).toBe(1)
  })

  it('clears a car with no VIN after its link was made again', async () => {
    const app = await launchScannedStore('kLine')
    await app.moveAdapterToCar('kLine')
    await app.runThunk(clearFaultCodes())

    expect(app.select(selectClearResult).outcome).toBe('cleared')
  })

  it.each(['diesel', 'kLine'])('does not clear the %s car after a scan of another', async car => {
    const app = await launchScannedStore()
    await app.moveAdapterToCar(car)
    await app.runThunk(clearFaultCodes())

    expect(app.countClearRequests()).toBe(0)
    expect(app.select(selectClearResult).notSentReason).toBe('differentVehicle')
  })
})

describe('on a full disk', () => {
  async function startClearOnFullDisk() {
    const app = await launchScannedStore()
    app.device.controls.setDiskFull(true)
    await runClearUntil(app, () => app.select(selectUnsavedParts))
    return app
  }

  it.each([
    [false, 0],
    [true, 1]
  ])('asks again, and for the answer %s sends 04 %i times', async (isAccepted, expectedCount) => {
    const app = await startClearOnFullDisk()
    app.store.dispatch(answerDataLossQuestion(isAccepted))
    await app.advanceClock(CLEAR_DURATION_MS)

    expect(app.countClearRequests()).toBe(expectedCount)
  })

  it('lets Delete all data end the question without clearing', async () => {
    const app = await startClearOnFullDisk()
    app.device.controls.setDiskFull(false)
    await app.runThunk(deleteAllData())

    expect(app.select(selectAppStatus)).toBe('ready')
    expect(app.countClearRequests()).toBe(0)
  })

  it('does not send a 04 that it cannot record, unless the user has agreed', async () => {
    const app = await launchScannedStore()
    const { getWriteCount, setDiskFull } = app.device.controls
    const initialWriteCount = getWriteCount()
    await runClearUntil(app, () => getWriteCount() > initialWriteCount)
    setDiskFull(true)
    await app.advanceClock(CLEAR_DURATION_MS)

    expect(app.countClearRequests()).toBe(0)
    expect(app.select(selectClearResult).notSentReason).toBe('writeFailed')
  })
})

describe('after a kill', () => {
  it.each([
    { writeCount: 0, requestCount: 0, outcomes: [null] },
    { writeCount: 1, requestCount: 0, outcomes: [null] },
    { writeCount: 2, requestCount: 1, outcomes: ['unknown'] },
    { writeCount: 3, requestCount: 1, outcomes: ['cleared'] },
    { writeCount: 4, requestCount: 1, outcomes: ['cleared', null] }
  ])(
    'that allows $writeCount writes, the next launch reads $outcomes',
    async ({ writeCount, requestCount, outcomes }) => {
      const app = await launchScannedStore()
      app.device.controls.killAfterWrites(writeCount)
      app.store.dispatch(clearFaultCodes())
      await app.advanceClock(CLEAR_DURATION_MS)

      const scans = await (await app.relaunchStore()).readStoredScans()
      expect(app.countClearRequests()).toBe(requestCount)
      expect(scans.map(scan => scan.clear?.outcome ?? null)).toEqual(outcomes)
    }
  )
})
