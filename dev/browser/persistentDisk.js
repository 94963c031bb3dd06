import { del, get, set } from 'idb-keyval'

import { createDisk, getDiskSnapshot } from '../standIns/disk'

const SNAPSHOT_KEY = 'glowline-disk'
const SAVE_DELAY_MS = 50

/** A disk kept in IndexedDB, so that a reload is a relaunch. */
export async function loadPersistentDisk() {
  const disk = createDisk(await get(SNAPSHOT_KEY))
  let saveTimer = null

  function saveSnapshot() {
    saveTimer = null
    return set(SNAPSHOT_KEY, getDiskSnapshot(disk))
  }

  const unsubscribe = disk.changes.subscribe(() => {
    saveTimer ??= setTimeout(saveSnapshot, SAVE_DELAY_MS)
  })

  return Object.assign(disk, {
    saveSnapshot,
    /** Simulates an uninstall: the next load is a fresh install. */
    deleteSnapshot() {
      unsubscribe()
      clearTimeout(saveTimer)
      return del(SNAPSHOT_KEY)
    }
  })
}
