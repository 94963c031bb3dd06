import { CodedError } from '../../src/tools/codedError'
import { waitForDelay } from '../../src/tools/delay'
import { createObservable } from './observable'

const BITS_PER_SECOND = 5e6
const BYTES_PER_SECOND = BITS_PER_SECOND / 8

/** A finished video as the files stand-in stores it. It reports the size that a phone's would have. */
export function createVideoFile(durationS, content = null) {
  return { content, durationS, sizeBytes: Math.round(durationS * BYTES_PER_SECOND) }
}

const UNFINISHED_FILE = { content: null, durationS: null, sizeBytes: BYTES_PER_SECOND }

const createUnavailableError = () => new CodedError('CAMERA_UNAVAILABLE', 'No camera is available')
const createWriteError = cause => new CodedError('RECORDING_FAILED', cause.message, { cause })

/** In Node there is no `videoSource`, and files have a size and a duration but no content. */
export function createCameraStandIn({ clock, files, appState, videoSource }) {
  const state = createObservable({
    /** @type {'unasked' | 'granted' | 'denied'} A prompt turns `unasked` into `granted`. */
    permission: 'unasked',
    isTaken: false,
    isOpen: false,
    hasPreview: false,
    recordingPath: null
  })
  let canRecordInBackground = true
  let latencyMs = 0
  let endRecording = null

  const updateState = changes => state.setValue({ ...state.getValue(), ...changes })
  const hasAccess = () => state.getValue().permission === 'granted'
  const isBlockedInBackground = () => !canRecordInBackground && !appState.isForeground()
  const interruptRecording = () => endRecording?.(createUnavailableError())
  const waitForLatency = () => latencyMs > 0 && waitForDelay(clock, latencyMs)

  function assertReady() {
    const { isOpen, isTaken, recordingPath } = state.getValue()
    if (!isOpen || isTaken || !hasAccess() || isBlockedInBackground()) {
      throw createUnavailableError()
    }
    if (recordingPath) throw new CodedError('RECORDING_FAILED', `"${recordingPath}" is still open`)
  }

  /** Resolves to the error that ended the recording, or null, once the file is final. */
  async function recordFile(path, maxDurationS) {
    const startTimeMs = clock.getMonotonicTimeMs()
    const capture = videoSource?.startCapture()
    const timerId = clock.setTimeout(() => endRecording(null), maxDurationS * 1000)
    const unsubscribe = appState.subscribe(() => isBlockedInBackground() && interruptRecording())
    updateState({ recordingPath: path })

    const error = await new Promise(resolve => (endRecording = resolve))
    clock.clearTimeout(timerId)
    unsubscribe()
    const durationS = (clock.getMonotonicTimeMs() - startTimeMs) / 1000
    try {
      await waitForLatency()
      await files.controls.writeFile(path, createVideoFile(durationS, await capture?.finish()))
      return error
    } catch (cause) {
      return createWriteError(cause)
    } finally {
      updateState({ recordingPath: null })
    }
  }

  return {
    fileExtension: 'webm',
    mimeType: 'video/webm',
    bitsPerSecond: BITS_PER_SECOND,
    get canRecordInBackground() {
      return canRecordInBackground
    },

    hasAccess,

    async requestAccess() {
      if (state.getValue().permission === 'unasked') updateState({ permission: 'granted' })
      return hasAccess()
    },

    async open({ hasPreview }) {
      if (!hasAccess()) throw createUnavailableError()
      interruptRecording()
      updateState({ isOpen: true, hasPreview })
    },

    async close() {
      interruptRecording()
      updateState({ isOpen: false, hasPreview: false })
    },

    async startRecording({ path, maxDurationS }) {
      await waitForLatency()
      assertReady()
      await files.controls.writeFile(path, UNFINISHED_FILE).catch(cause => {
        throw createWriteError(cause)
      })
      const ended = recordFile(path, maxDurationS)
      const endThisRecording = endRecording
      return { ended, stop: () => endThisRecording(null) }
    },

    readVideoDuration: async path => files.controls.readFile(path)?.durationS || null,

    controls: {
      state,
      videoSource,
      setPermission(permission) {
        updateState({ permission })
        if (!hasAccess()) interruptRecording()
      },
      /** Simulates another app taking the camera, or giving it back. */
      setTaken(isTaken) {
        updateState({ isTaken })
        if (isTaken) interruptRecording()
      },
      /** False behaves as iOS does. */
      setCanRecordInBackground(isAllowed) {
        canRecordInBackground = isAllowed
      },
      /** Sets the time that starting a recording, and finalising its file, each take. */
      setLatency(newLatencyMs) {
        latencyMs = newLatencyMs
      }
    }
  }
}
