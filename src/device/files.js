import { Platform } from 'react-native'
import { getFreeDiskStorage } from 'react-native-device-info'
import RNFS from 'react-native-fs'

const getDirectoryPath = directory => `${RNFS.DocumentDirectoryPath}/${directory}`
const getPath = (directory, name) => `${getDirectoryPath(directory)}/${name}`

/**
 * Returns the result of `operation(path)`, or null if `path` does not exist. On Android the library's
 * errors have no code that identifies a missing file.
 */
async function runUnlessMissing(operation, path) {
  try {
    return await operation(path)
  } catch (error) {
    if (await RNFS.exists(path)) throw error
    return null
  }
}

async function deletePath(path) {
  await runUnlessMissing(RNFS.unlink, path)
  // On Android, unlink resolves even if the deletion failed.
  if (await RNFS.exists(path)) throw new Error(`Could not delete path "${path}"`)
}

async function ensureDirectory(directory) {
  const path = getDirectoryPath(directory)
  try {
    await RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true })
  } catch (error) {
    // iOS rewrites the backup attribute on every call, which a full disk can refuse.
    if (!(await RNFS.exists(path))) throw error
  }
}

export function createFiles() {
  return {
    getPath,
    ensureDirectory,

    async listFiles(directory) {
      const entries = await runUnlessMissing(RNFS.readDir, getDirectoryPath(directory))
      return (entries ?? [])
        .filter(entry => entry.isFile())
        .map(({ name, size }) => ({ name, sizeBytes: size }))
    },

    async getFileSize(directory, name) {
      const status = await runUnlessMissing(RNFS.stat, getPath(directory, name))
      return status?.size ?? null
    },

    async writeTextFile(directory, name, text) {
      await ensureDirectory(directory)
      await RNFS.writeFile(getPath(directory, name), text, 'utf8')
    },

    deleteFile: (directory, name) => deletePath(getPath(directory, name)),
    deleteDirectory: directory => deletePath(getDirectoryPath(directory)),

    async getFreeBytes() {
      // On iOS, `important` counts the space that the system would purge for the app.
      const freeBytes = await getFreeDiskStorage('important')
      const errorValue = Platform.OS === 'ios' ? 0 : -1
      return freeBytes === errorValue ? null : freeBytes
    }
  }
}
