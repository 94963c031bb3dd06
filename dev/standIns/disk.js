import { createEmitter } from '../../src/tools/emitter'

/**
 * What survives a relaunch. Hand the same disk to a second device to simulate one.
 * `readDatabase` returns the committed SQLite file, or null. An open connection replaces it
 * and `abortTransaction`.
 */
export function createDisk({ databaseBytes = null, keyValues = [], files = [] } = {}) {
  return {
    readDatabase: () => databaseBytes,
    abortTransaction: () => {},
    keyValues: new Map(keyValues),
    files: new Map(files),
    changes: createEmitter()
  }
}

/** The inverse of `createDisk`. */
export function getDiskSnapshot(disk) {
  return {
    databaseBytes: disk.readDatabase(),
    keyValues: [...disk.keyValues],
    files: [...disk.files]
  }
}
