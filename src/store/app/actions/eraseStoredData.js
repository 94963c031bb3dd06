import { CodedError } from '../../../tools/codedError'
import { selectSettings } from '../../settings'
import { dismissToast, resetFeatureState } from '../appSlice'

// Written before anything is deleted and removed last, so that a launch can finish the work.
const ERASE_MARKER_KEY = 'erasePending'

export async function markErasePending(keyValue) {
  // A full disk refuses the marker, and must not prevent the deletion that would free it.
  await keyValue.setItem(ERASE_MARKER_KEY, 'true').catch(() => {})
}

export async function isErasePending(keyValue) {
  return (await keyValue.getItem(ERASE_MARKER_KEY)) !== null
}

/** Deletes all that the app stores. The modules must be shut down and the database closed. */
export const eraseStoredData =
  () =>
  async (dispatch, getState, { device, services }) => {
    try {
      await device.files.deleteDirectory('clips')
      await device.files.deleteDirectory('reports')
      await device.sql.deleteDatabase()
      // Clearing the cache loads the map SDK, which must not happen unless it has been used.
      if (selectSettings(getState()).hasMapCache) await device.map.clearCache()
      await services.settingsStorage.erase()
      await device.keyValue.removeItem(ERASE_MARKER_KEY)
    } catch (cause) {
      throw new CodedError('ERASE_FAILED', cause.message, { cause })
    } finally {
      dispatch(resetFeatureState())
      dispatch(dismissToast())
    }
  }
