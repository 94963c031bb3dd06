import { createDisk } from '../standIns/disk'

/** A disk that holds only `settings`, stored as redux-persist stores them. */
export function createSettingsDisk(settings) {
  const entries = Object.entries(settings).map(([name, value]) => [name, JSON.stringify(value)])
  return createDisk({
    keyValues: [['persist:settings', JSON.stringify(Object.fromEntries(entries))]]
  })
}
