// Fake of @op-engineering/op-sqlite: real SQLite, whose file is kept in the fake of react-native-fs.
import { posix } from 'node:path'

import initSqlJs from 'sql.js/dist/sql-wasm.js'

import { fsFake } from './fs'

export function open({ name, location }) {
  const path = posix.join(location, name)
  const bytes = Uint8Array.from(fsFake.getFile(path) ?? [])
  const opening = initSqlJs().then(sqlJs => new sqlJs.Database(bytes))
  fsFake.storeFile(path, bytes)
  fsFake.storeFile(`${path}-wal`, [])

  return {
    async execute(sql, params) {
      const [{ columns = [], values = [] } = {}] = (await opening).exec(sql, params)
      const rows = values.map(row =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]]))
      )
      return { rows }
    },

    async close() {
      const database = await opening
      fsFake.storeFile(path, database.export())
      database.close()
    }
  }
}
