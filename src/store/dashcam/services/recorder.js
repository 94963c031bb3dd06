import { i18n } from '../../../i18n'
import { createSerialQueue } from '../../../tools/serialQueue'
import { createTimer } from '../../../tools/timer'
import { showToast } from '../../app'
import {
  selectHasCameraAccess,
  selectRecorderProblem,
  selectRecorderStatus,
  setCameraAccess,
  setRecorderStatus
} from '../dashcamSlice'
import { createCameraSession } from './cameraSession'
import { createRecordingResources } from './recordingResources'
import { createSegmentChain } from './segmentChain'
import { createSegmentWriter } from './segmentWriter'

const RETRY_DELAY_MS = 1000

/**
 * Every event (a tap, the end of a segment, a change of app state) updates the requested state and
 * queues `applyRequestedState`, the only function that drives the camera.
 */
export function createRecorder(context) {
  const { device, dispatch, getState } = context
  const { appState, camera, clock } = device
  const enqueue = createSerialQueue()
  const session = createCameraSession(device)
  const segmentWriter = createSegmentWriter(context)
  const segments = createSegmentChain({ ...context, segmentWriter, onSegmentEnd: handleSegmentEnd })
  const resources = createRecordingResources({
    ...context,
    onImpact: segments.lockForImpact,
    onStop: stop
  })
  let isRecordingRequested = false
  let isPreviewVisible = false
  let segmentError = null
  let unsubscribeFromAppState = null

  const getStatus = () => selectRecorderStatus(getState())
  const queueUpdate = () => enqueue(applyRequestedState)
  const retryTimer = createTimer(clock, queueUpdate)

  function setStatus(status, problem) {
    dispatch(setRecorderStatus({ status, problem, timeMs: clock.getMonotonicTimeMs() }))
    if (isRecordingRequested) resources.updateNotification({ isPaused: status === 'paused' })
  }

  function handleSegmentEnd(error) {
    segmentError = error
    queueUpdate()
  }

  function updateCameraAccess() {
    const hasAccess = camera.hasAccess()
    if (hasAccess !== selectHasCameraAccess(getState())) dispatch(setCameraAccess(hasAccess))
  }

  function getRequestedMode(shouldRecord) {
    if (isPreviewVisible && appState.isForeground() && camera.hasAccess()) return 'withPreview'
    return shouldRecord ? 'videoOnly' : 'closed'
  }

  async function updateCamera() {
    const isCameraAllowed = appState.isForeground() || camera.canRecordInBackground
    const shouldRecord = isRecordingRequested && isCameraAllowed
    if (shouldRecord && segmentError) throw segmentError

    const mode = getRequestedMode(shouldRecord)
    if (!shouldRecord || mode !== session.getMode()) await segments.closeSegment()
    segmentError = null
    await session.setMode(mode)
    if (shouldRecord && !segments.hasOpenSegment()) await segments.startSegment()

    if (isRecordingRequested && shouldRecord) setStatus('recording')
    if (isRecordingRequested && !isCameraAllowed) setStatus('paused', 'background')
  }

  function stopWithProblem(problem) {
    isRecordingRequested = false
    setStatus('stopping', problem)
    dispatch(showToast(i18n.t(`dashcam.problems.${problem}.toast`)))
    queueUpdate()
  }

  async function handleCameraError(error) {
    segmentError = null
    if (isRecordingRequested && error.code === 'LOW_SPACE') return stopWithProblem('lowSpace')
    if (isRecordingRequested && !camera.hasAccess()) {
      stopWithProblem('permissionDenied')
    } else if (isRecordingRequested) {
      const isUnavailable = error.code === 'CAMERA_UNAVAILABLE'
      setStatus('paused', isUnavailable ? 'cameraUnavailable' : 'recordingFailed')
    }
    // A session that has failed may never recover, so the retry opens a new one.
    await session.close()
    retryTimer.restart(RETRY_DELAY_MS)
  }

  async function finishStopping() {
    await segmentWriter.waitForWrites()
    await resources.release()
    segments.reset()
    setStatus('stopped', selectRecorderProblem(getState()))
  }

  function updateAppStateSubscription() {
    if (isRecordingRequested || isPreviewVisible) {
      unsubscribeFromAppState ??= appState.subscribe(queueUpdate)
    } else {
      unsubscribeFromAppState?.()
      unsubscribeFromAppState = null
    }
  }

  async function applyRequestedState() {
    retryTimer.stop()
    updateAppStateSubscription()
    updateCameraAccess()
    await updateCamera().catch(handleCameraError)
    segments.finishRollover()
    if (getStatus() === 'stopping' && !segments.hasOpenSegment()) await finishStopping()
  }

  async function start() {
    if (getStatus() !== 'stopped') return
    setStatus('starting')
    const hasAccess = await camera.requestAccess()
    // The recorder can be stopped, and even started again, while the permission prompt is open.
    if (getStatus() !== 'starting' || isRecordingRequested) return
    if (hasAccess) {
      isRecordingRequested = true
      resources.acquire()
    } else {
      setStatus('stopped', 'permissionDenied')
    }
    await queueUpdate()
  }

  function stop() {
    isRecordingRequested = false
    if (getStatus() !== 'stopped') setStatus('stopping')
    return queueUpdate()
  }

  return {
    start,
    stop,
    markUnlocked: segments.markUnlocked,

    async requestPreviewAccess() {
      const hasAccess = await camera.requestAccess()
      if (!hasAccess && getStatus() === 'stopped') setStatus('stopped', 'permissionDenied')
      await queueUpdate()
    },

    setPreviewVisible(isVisible) {
      isPreviewVisible = isVisible
      updateCameraAccess()
      return queueUpdate()
    },

    async shutDown() {
      isPreviewVisible = false
      await stop()
      await segmentWriter.discardWrites()
    }
  }
}
