import { createNodeDevice } from '../../dev/standIns/nodeDevice'
import { describeOnEachPlatform } from '../../test/device/contracts/platforms'
import { declareSqlContract } from '../../test/device/contracts/sql'
import { fsFake } from '../../test/device/fakes/fs'
import { createFiles } from './files'
import { createSql } from './sql'

jest.mock('@op-engineering/op-sqlite', () => require('../../test/device/fakes/opSqlite'))
jest.mock('react-native-device-info', () => require('../../test/device/fakes/deviceInfo'))
jest.mock('react-native-fs', () => require('../../test/device/fakes/fs'))

const TEMP_STORE_MEMORY = 2

describe('sql stand-in', () => {
  declareSqlContract(async () => (await createNodeDevice()).sql)
})

describeOnEachPlatform('sql adapter', () => {
  const sql = createSql({ files: createFiles() })

  beforeEach(fsFake.reset)
  declareSqlContract(() => sql)

  it('keeps the database and its journal out of backups', async () => {
    await sql.open()
    expect(fsFake.listFilePaths().map(fsFake.isExcludedFromBackup)).toEqual([true, true])
  })

  it('keeps temporary data in memory', async () => {
    const connection = await sql.open()
    const rows = await connection.execute('PRAGMA temp_store')
    expect(rows).toEqual([{ temp_store: TEMP_STORE_MEMORY }])
  })

  it('deletes the journal with the database', async () => {
    await (await sql.open()).close()
    await sql.deleteDatabase()
    expect(fsFake.listFilePaths()).toEqual([])
  })
})
