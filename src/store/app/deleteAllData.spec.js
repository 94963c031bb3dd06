import { killProcess, launchStore } from '../../../dev/launchStore'
import { writeSampleHistory } from '../../../dev/sampleData/history'
import { createSettingsDisk } from '../../../dev/sampleData/settings'
import { advanceUntilSettled } from '../../../dev/standIns/advanceUntilSettled'
import { ADAPTER } from '../../../dev/standIns/bluetooth'
import { countOpenResources } from '../../../test/support/openResources'
import { startRecording } from '../dashcam'
import { startTrip, stopTrip } from '../drive'
import { connectToAdapter, scanFaultCodes } from '../obd'
import { deleteAllData, launchApp, selectAppError, selectAppStatus } from '.'

async function launchUsedInstall(settings = {}) {
  const disk = createSettingsDisk({ mirror: true, lastAdapterId: 'AA:BB', ...settings })
  const firstLaunch = await launchStore({ disk, hasMapToken: true })
  await writeSampleHistory(firstLaunch, { seed: 4, tripCount: 2, scanCount: 2, clipCount: 2 })
  await firstLaunch.device.files.writeTextFile('reports', 'report.txt', 'P0301')
  return launchStore(killProcess(firstLaunch.device))
}

const runToCompletion = ({ store, device }, action) =>
  advanceUntilSettled(device.clock, store.dispatch(action))

async function startAllWork(launch) {
  await runToCompletion(launch, connectToAdapter(ADAPTER))
  for (const action of [startTrip(), startRecording(), scanFaultCodes()])
    launch.store.dispatch(action)
  await launch.device.clock.controls.advance(1200)
}

/** Everything that the install holds, in memory and on disk. */
async function readInstall({ store, device, database }) {
  await device.clock.controls.advance(0)
  const tables = await database.execute("SELECT name FROM sqlite_schema WHERE type = 'table'")
  return {
    state: store.getState(),
    rows: await Promise.all(tables.map(({ name }) => database.execute(`SELECT * FROM ${name}`))),
    filePaths: [...device.controls.disk.files.keys()]
  }
}

const readFreshInstall = async () => readInstall(await launchStore())

describe('deleteAllData', () => {
  it('leaves the app as freshly installed', async () => {
    const launch = await launchUsedInstall()

    await runToCompletion(launch, deleteAllData())

    expect(await readInstall(launch)).toEqual(await readFreshInstall())
  })

  it('removes the stored settings', async () => {
    const launch = await launchUsedInstall()

    await runToCompletion(launch, deleteAllData())

    expect([...launch.device.controls.disk.keyValues]).toEqual([])
  })

  it('keeps nothing of a trip, a recording and a scan that were running', async () => {
    const launch = await launchUsedInstall()
    await startAllWork(launch)

    await runToCompletion(launch, deleteAllData())
    await launch.device.clock.controls.advance(120000)

    expect(await readInstall(launch)).toEqual(await readFreshInstall())
  })

  it('releases every device resource', async () => {
    const launch = await launchUsedInstall()
    const idleResources = countOpenResources(launch.device)
    await startAllWork(launch)

    await runToCompletion(launch, deleteAllData())

    expect(countOpenResources(launch.device)).toEqual(idleResources)
  })

  it('records a trip afterwards, with no restart', async () => {
    const launch = await launchUsedInstall()
    await runToCompletion(launch, deleteAllData())

    launch.store.dispatch(startTrip())
    await launch.device.clock.controls.advance(20000)
    await runToCompletion(launch, stopTrip())

    expect(await launch.database.execute('SELECT state FROM trips')).toEqual([
      { state: 'finished' }
    ])
  })

  it('works on a full disk, and drops the writes that were waiting for space', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {})
    const launch = await launchUsedInstall()
    const { controls, appState, clock } = launch.device
    controls.setDiskFull(true)
    await startAllWork(launch)
    await clock.controls.advance(20000)
    controls.disk.changes.subscribe(() => controls.setDiskFull(false))

    await runToCompletion(launch, deleteAllData())
    appState.controls.setForeground(false)
    appState.controls.setForeground(true)
    await clock.controls.advance(120000)

    expect(await readInstall(launch)).toEqual(await readFreshInstall())
  })

  it('is finished by the next launch after a kill at any write past the first', async () => {
    const freshInstall = await readFreshInstall()
    let wasKilled = true
    for (let allowedWriteCount = 1; wasKilled; allowedWriteCount++) {
      const { store, device } = await launchUsedInstall()
      await device.clock.controls.advance(0)
      device.controls.killAfterWrites(allowedWriteCount)
      store.dispatch(deleteAllData())
      await device.clock.controls.advance(1000)
      wasKilled = device.controls.isKilled()

      expect(await readInstall(await launchStore(killProcess(device)))).toEqual(freshInstall)
    }
  })

  it('reports a failure, and finishes on a retry', async () => {
    const launch = await launchUsedInstall()
    const { store, device } = launch
    jest.spyOn(device.sql, 'deleteDatabase').mockRejectedValueOnce(new Error('EIO'))

    await runToCompletion(launch, deleteAllData())
    expect(selectAppError(store.getState()).code).toBe('ERASE_FAILED')
    await runToCompletion(launch, launchApp())

    expect(selectAppStatus(store.getState())).toBe('ready')
    expect(await launch.database.execute('SELECT * FROM trips')).toEqual([])
  })

  it.each([
    [true, 1],
    [false, 0]
  ])('with hasMapCache %s, clears the tile cache %d times', async (hasMapCache, clearCount) => {
    const launch = await launchUsedInstall({ hasMapCache })

    await runToCompletion(launch, deleteAllData())

    expect(launch.device.map.controls.getClearCount()).toBe(clearCount)
  })
})
