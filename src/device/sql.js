import { open } from '@op-engineering/op-sqlite'

// The library's default directory is backed up to iCloud; a directory of `files` is not.
const DIRECTORY = 'database'
const FILE_NAME = 'glowline.sqlite'

export function createSql({ files }) {
  return {
    async open() {
      await files.ensureDirectory(DIRECTORY)
      const database = open({ name: FILE_NAME, location: files.getPath(DIRECTORY, '') })
      return {
        execute: async (sql, params) => (await database.execute(sql, params)).rows,
        close: async () => database.close()
      }
    },

    deleteDatabase: () => files.deleteDirectory(DIRECTORY)
  }
}
