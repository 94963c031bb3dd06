// Fake of react-native-device-info.
import { Platform } from 'react-native'

import { version } from '../../../package.json'

const DEFAULT_FREE_BYTES = 48e9
const IOS_PURGEABLE_BYTES = 1e9

let freeBytes = DEFAULT_FREE_BYTES

export const getVersion = () => version

export async function getFreeDiskStorage(storageType = 'total') {
  if (Platform.OS === 'android') return freeBytes ?? -1
  if (freeBytes === null) return 0
  return storageType === 'important' ? freeBytes : freeBytes - IOS_PURGEABLE_BYTES
}

export const deviceInfoFake = {
  reset() {
    freeBytes = DEFAULT_FREE_BYTES
  },
  /** `null` makes the native reading fail. */
  setFreeBytes(byteCount) {
    freeBytes = byteCount
  }
}
