// Fake of react-native-fs over an in-memory tree.
import { posix } from 'node:path'

import { Platform } from 'react-native'

const DOCUMENT_DIRECTORY_PATHS = {
  android: '/data/user/0/app.glowline/files',
  ios: '/var/mobile/Containers/Data/Application/0A1B2C3D/Documents'
}

const files = new Map()
const directories = new Map()
let isDiskFull = false
let isReadOnly = false

const hasPath = path => files.has(path) || directories.has(path)

/** Android's rejections carry no specific code. */
const createError = (iosCode, message) =>
  Object.assign(new Error(message), { code: Platform.OS === 'ios' ? iosCode : 'EUNSPECIFIED' })

function assertExists(path) {
  if (!hasPath(path)) throw createError('ENSCOCOAERRORDOMAIN260', 'File does not exist')
}

const describePath = path => ({
  name: posix.basename(path),
  size: files.get(path)?.length ?? 0,
  isFile: () => files.has(path)
})

function storeFile(path, bytes) {
  assertExists(posix.dirname(path))
  files.set(path, Buffer.from(bytes))
}

export default {
  get DocumentDirectoryPath() {
    return DOCUMENT_DIRECTORY_PATHS[Platform.OS]
  },

  exists: async path => hasPath(path),

  async mkdir(path, options = {}) {
    const needsSpace = !hasPath(path) || Platform.OS === 'ios'
    if (isDiskFull && needsSpace) throw createError('ENSCOCOAERRORDOMAIN640', 'No space left')
    directories.set(path, options)
  },

  async stat(path) {
    assertExists(path)
    return describePath(path)
  },

  async readDir(directoryPath) {
    assertExists(directoryPath)
    return [...files.keys(), ...directories.keys()]
      .filter(path => posix.dirname(path) === directoryPath)
      .map(describePath)
  },

  async read(path, length, position, encoding = 'utf8') {
    assertExists(path)
    return files.get(path).toString(encoding, position, position + length)
  },

  writeFile: async (path, text) => storeFile(path, Buffer.from(text)),

  async unlink(rootPath) {
    assertExists(rootPath)
    // Android ignores the result of File.delete().
    if (isReadOnly && Platform.OS === 'android') return
    if (isReadOnly) throw createError('ENSCOCOAERRORDOMAIN513', 'No permission')
    for (const path of [...files.keys(), ...directories.keys()]) {
      if (path !== rootPath && !path.startsWith(`${rootPath}/`)) continue
      files.delete(path)
      directories.delete(path)
    }
  }
}

export const fsFake = {
  reset() {
    files.clear()
    directories.clear()
    isDiskFull = false
    isReadOnly = false
  },
  /** Writes `bytes` at `path`, as another native library would. */
  storeFile,
  getFile: path => files.get(path),
  listFilePaths: () => [...files.keys()],
  isExcludedFromBackup: filePath =>
    directories.get(posix.dirname(filePath)).NSURLIsExcludedFromBackupKey === true,
  setDiskFull(isFull) {
    isDiskFull = isFull
  },
  setReadOnly(isOn) {
    isReadOnly = isOn
  }
}
