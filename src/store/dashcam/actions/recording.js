import { selectRecorderStatus } from '../dashcamSlice'

export const startRecording =
  () =>
  (dispatch, getState, { services }) => {
    // Started now, so that adopted clips precede the new ones. Recording does not wait for it.
    services.clipLibrary.reconcileOnce()
    return services.dashcamRecorder.start()
  }

/** Resolves once the last segment is closed and stored. */
export const stopRecording =
  () =>
  (dispatch, getState, { services }) =>
    services.dashcamRecorder.stop()

/** Does nothing while the recorder is starting or stopping, so a double tap counts once. */
export const toggleRecording = () => async (dispatch, getState) => {
  const status = selectRecorderStatus(getState())
  if (status === 'stopped') await dispatch(startRecording())
  if (status === 'recording' || status === 'paused') await dispatch(stopRecording())
}

export const requestCameraAccess =
  () =>
  (dispatch, getState, { services }) =>
    services.dashcamRecorder.requestPreviewAccess()

export const setPreviewVisible =
  isVisible =>
  (dispatch, getState, { services }) =>
    services.dashcamRecorder.setPreviewVisible(isVisible)
