import { CodedError } from '../tools/codedError'

const START_TIMEOUT_MS = 5000
const STOP_TIMEOUT_MS = 5000

export const createUnavailableError = message => new CodedError('CAMERA_UNAVAILABLE', message)

const createFailedError = cause => new CodedError('RECORDING_FAILED', cause.message, { cause })

/**
 * Starts a vision-camera `recorder`. `started` rejects if it does not start. `ended` resolves once
 * the file is final, to the error that ended the recording or to null.
 */
export function startCameraRecording(recorder) {
  let state = 'starting'
  let stopError = null
  let timerId, resolveStarted, rejectStarted, resolveEnded
  const started = new Promise((resolve, reject) => {
    resolveStarted = resolve
    rejectStarted = reject
  })
  const ended = new Promise(resolve => (resolveEnded = resolve))

  function endRecording(error) {
    if (state === 'starting') rejectStarted(error)
    state = 'ended'
    clearTimeout(timerId)
    resolveEnded(error)
  }

  function handleStarted() {
    if (state !== 'starting') return
    state = 'recording'
    clearTimeout(timerId)
    resolveStarted()
  }

  function handleFinished(path, reason) {
    if (state === 'stopping' || reason === 'max-duration-reached') endRecording(stopError)
    // Android reports a lost camera as an ordinary stop.
    else endRecording(createUnavailableError(`The recording ended with reason "${reason}"`))
  }

  const handleError = cause => endRecording(stopError ?? createFailedError(cause))

  // On iOS, stopping a recorder that has ended would stop the next recording of the same output.
  function stop(error = null) {
    if (state === 'starting') {
      // Cancelling deletes the file. It rejects if the recording never began.
      recorder.cancelRecording().catch(() => {})
      endRecording(error ?? createUnavailableError('The recording was stopped before it started'))
    } else if (state === 'recording') {
      state = 'stopping'
      stopError = error
      const timeoutError = createUnavailableError(`No result after ${STOP_TIMEOUT_MS} ms`)
      timerId = setTimeout(() => endRecording(timeoutError), STOP_TIMEOUT_MS)
      // This settles before the file is final, and rejects on Android if the recording just ended.
      recorder.stopRecording().catch(() => {})
    }
  }

  // Without a camera, the promise of startRecording never settles on Android.
  timerId = setTimeout(
    () => stop(createUnavailableError(`No first frame after ${START_TIMEOUT_MS} ms`)),
    START_TIMEOUT_MS
  )
  recorder.startRecording(handleFinished, handleError).then(handleStarted, handleError)

  return { started, ended, stop }
}
