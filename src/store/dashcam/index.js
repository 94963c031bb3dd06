import { createClipsRepository } from '../db/repositories/clipsRepository'
import { dashcamSlice } from './dashcamSlice'
import { createClipLibrary } from './services/clipLibrary'
import { createFileHolds } from './services/fileHolds'
import { createRecorder } from './services/recorder'

export * from './actions/clips'
export * from './actions/recording'
export * from './dashcamSlice'

const initialize =
  () =>
  (dispatch, getState, { services }) =>
    services.clipLibrary.open()

const shutDown =
  () =>
  async (dispatch, getState, { services }) => {
    await services.dashcamRecorder.shutDown()
    await services.clipLibrary.close()
  }

function createServices(context) {
  const fileHolds = createFileHolds()
  const clipLibrary = createClipLibrary({ ...context, fileHolds })
  const dashcamRecorder = createRecorder({ ...context, fileHolds, clipLibrary })
  return { fileHolds, clipLibrary, dashcamRecorder }
}

export const dashcamModule = {
  reducers: { dashcam: dashcamSlice.reducer },
  createRepositories: database => ({ clips: createClipsRepository(database) }),
  createServices,
  initialize,
  shutDown
}
