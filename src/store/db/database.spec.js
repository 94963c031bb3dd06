import { killProcess } from '../../../dev/launchStore'
import { createNodeDevice } from '../../../dev/standIns/nodeDevice'
import { createDatabase } from './database'
import { MIGRATIONS } from './migrations'

async function openDatabase(deviceOptions) {
  const device = await createNodeDevice(deviceOptions)
  const database = createDatabase(device.sql)
  await database.open()
  return { device, database }
}

async function openWithNotesTable() {
  const { database } = await openDatabase()
  await database.execute('CREATE TABLE notes (text TEXT)')
  return database
}

const readSchema = database => database.execute('SELECT sql FROM sqlite_schema ORDER BY name')

const runFailingTransaction = database =>
  database.transaction(async transaction => {
    await transaction.execute('INSERT INTO notes VALUES (?)', ['rolled back'])
    throw new Error('statement failed')
  })

describe('createDatabase', () => {
  it('migrates a new file to the latest version', async () => {
    const { database } = await openDatabase()

    expect(await database.execute('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length }
    ])
  })

  it('rolls back a transaction that throws', async () => {
    const database = await openWithNotesTable()

    await expect(runFailingTransaction(database)).rejects.toThrow('statement failed')

    expect(await database.execute('SELECT * FROM notes')).toEqual([])
  })

  it('keeps a concurrent statement out of a transaction that rolls back', async () => {
    const database = await openWithNotesTable()

    await Promise.allSettled([
      runFailingTransaction(database),
      database.execute('INSERT INTO notes VALUES (?)', ['kept'])
    ])

    expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'kept' }])
  })

  it('completes the migrations after a kill at any of their writes', async () => {
    const complete = await openDatabase()
    const expectedSchema = await readSchema(complete.database)

    for (let count = 0; count < complete.device.controls.getWriteCount(); count++) {
      const device = await createNodeDevice()
      device.controls.killAfterWrites(count)
      createDatabase(device.sql).open()
      await device.clock.controls.advance(0)

      const { database } = await openDatabase(killProcess(device))

      expect(await readSchema(database)).toEqual(expectedSchema)
    }
  })

  it('migrates on a second try after a full disk', async () => {
    const device = await createNodeDevice()
    const database = createDatabase(device.sql)
    device.controls.setDiskFull(true)
    await expect(database.open()).rejects.toThrow('disk is full')

    device.controls.setDiskFull(false)
    await database.open()

    expect(await database.execute('SELECT * FROM trips')).toEqual([])
  })
})
