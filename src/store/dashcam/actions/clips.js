import { getExcessBytes } from '../../../core/dashcam/storageLimits'
import { updateSettings } from '../../settings'

/** Resolves to the first `limit` clips, locked ones first, and the size of all clips. */
export const loadClips =
  limit =>
  async (dispatch, getState, { repositories, services }) => {
    await services.clipLibrary.reconcileOnce()
    const [clips, usage] = await Promise.all([
      repositories.clips.listClips(limit),
      repositories.clips.getUsage()
    ])
    return { clips, usage }
  }

export const loadClip =
  clipId =>
  (dispatch, getState, { repositories }) =>
    repositories.clips.getClip(clipId)

export const lockClip =
  clip =>
  (dispatch, getState, { services }) =>
    services.clipLibrary.lockClip(clip)

export const unlockClip =
  clip =>
  async (dispatch, getState, { services }) => {
    await services.clipLibrary.unlockClip(clip)
    services.dashcamRecorder.markUnlocked(clip.id)
  }

export const deleteClip =
  clip =>
  (dispatch, getState, { services }) =>
    services.clipLibrary.deleteClip(clip)

/** Protects the file at `path` from eviction until the returned function is called. */
export const holdClipFile =
  path =>
  (dispatch, getState, { services }) =>
    services.fileHolds.acquire(path)

export const shareClip =
  (clip, title) =>
  (dispatch, getState, { services }) =>
    services.clipLibrary.shareClip(clip, title)

/** Resolves to the bytes of footage that do not fit in a loop of `loopBudgetMB`. */
export const loadExcessBytes =
  loopBudgetMB =>
  async (dispatch, getState, { repositories }) => {
    const { loopBytes } = await repositories.clips.getUsage()
    return getExcessBytes(loopBytes, loopBudgetMB)
  }

export const changeLoopBudget =
  loopBudgetMB =>
  (dispatch, getState, { services }) => {
    dispatch(updateSettings({ loopBudgetMB }))
    return services.clipLibrary.enforceBudget()
  }
