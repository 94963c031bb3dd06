import { open } from '@op-engineering/op-sqlite'

// The library's default directory is backed up to iCloud; a directory of `files` is not.
const DIRECTORY = 'database'
const FILE_NAME = 'glowline.sqlite'

export function createSql({ files }) {
  return {
    async open() {
      await files.ensureDirectory(DIRECTORY)
      const database = open({ name: FILE_NAME, location: files.getPath(DIRECTORY, '') })
      // Android 12 and earlier give SQLite no temporary directory, so a statement whose journal
      // exceeds 64 KB, such as deleting a vehicle with many trips, would fail with an I/O error.
      await database.execute('PRAGMA temp_store = MEMORY')
      return {
        execute: async (sql, params) => (await database.execute(sql, params)).rows,
        close: async () => database.close()
      }
    },

    deleteDatabase: () => files.deleteDirectory(DIRECTORY)
  }
}
