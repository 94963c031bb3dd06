// Fake of react-native-vision-camera 5. It runs on the global timers and writes to the fs fake.
import { Platform } from 'react-native'

import { createEmitter } from '../../../src/tools/emitter'
import { fsFake } from './fs'
import { createMovieBytes } from './movieFile'
import { showPermissionPrompt } from './permissionPrompt'

export const FINALIZATION_MS = 100
export const CommonResolutions = { HD_16_9: { width: 720, height: 1280 } }
export const NativePreviewView = 'NativePreviewView'

const isAndroid = () => Platform.OS === 'android'

let state

const storeMovie = (filePath, durationS) => fsFake.storeFile(filePath, createMovieBytes(durationS))

/** Android reports a lost source as an ordinary stop, and iOS as an error. The file is playable. */
function endRecordingWithLostSource() {
  state.recording?.finalize(
    isAndroid() ? { reason: 'stopped' } : { error: new Error('Recording Stopped') }
  )
}

function beginRecording({ videoOutput, filePath, maxDuration, onFinished, onError }) {
  const startTimeMs = Date.now()
  const timerId = setTimeout(() => finalize({ reason: 'max-duration-reached' }), maxDuration * 1000)

  function finalize({ reason, error }) {
    const durationS = (Date.now() - startTimeMs) / 1000
    clearTimeout(timerId)
    state.recording = null
    setTimeout(() => {
      storeMovie(filePath, durationS)
      if (error) onError(error)
      else onFinished(filePath, reason)
    }, FINALIZATION_MS)
  }

  storeMovie(filePath, null)
  const { options, outputOrientation } = videoOutput
  state.recording = { filePath, options, orientation: outputOrientation, finalize }
}

function createRecorder(videoOutput, settings) {
  return {
    async startRecording(onFinished, onError) {
      if (state.recording) throw new Error('Active recording already in progress!')
      const isConnected = [...state.sessions].some(
        session => session.isRunning && session.outputs.includes(videoOutput)
      )
      if (!isConnected || state.isTaken) {
        if (isAndroid()) await new Promise(() => {})
        throw new Error('VideoOutput is not yet connected to the CameraSession!')
      }
      beginRecording({ videoOutput, ...settings, onFinished, onError })
    },

    // On iOS this stops whatever the output is recording.
    async stopRecording() {
      const isOwnRecording = state.recording?.filePath === settings.filePath
      if (isAndroid() && !isOwnRecording) throw new Error('Not currently recording!')
      state.recording?.finalize({ reason: 'stopped' })
    },

    async cancelRecording() {
      if (!isAndroid()) throw new Error('Not currently recording!')
    }
  }
}

function createSession() {
  const addListener = eventName => listener => ({
    remove: state.events[eventName].subscribe(listener)
  })
  const session = {
    outputs: [],
    isRunning: false,
    isDestroyed: false,
    async configure([connection]) {
      if (state.permission !== 'authorized') throw new Error('Camera Permission not yet granted!')
      endRecordingWithLostSource()
      session.outputs = connection.outputs.map(({ output }) => output)
    },
    async start() {
      session.isRunning = !session.isDestroyed
      if (state.isTaken) state.events.interruptionStarted.emit('unknown')
    },
    async stop() {
      session.isRunning = false
      endRecordingWithLostSource()
    },
    dispose: () => state.sessions.delete(session),
    addOnErrorListener: addListener('error'),
    addOnInterruptionStartedListener: addListener('interruptionStarted'),
    addOnInterruptionEndedListener: addListener('interruptionEnded')
  }
  state.sessions.add(session)
  return session
}

function createOrientationManager() {
  let unsubscribe
  return {
    get currentOrientation() {
      return state.orientation
    },
    startOrientationUpdates(onChanged) {
      unsubscribe = state.events.orientation.subscribe(onChanged)
      if (state.orientation) onChanged(state.orientation)
    },
    stopOrientationUpdates: () => unsubscribe()
  }
}

export const VisionCamera = {
  // On Android, a refusal that can be asked again reads as not determined.
  get cameraPermissionStatus() {
    return isAndroid() && state.permission === 'denied' ? 'not-determined' : state.permission
  },
  async requestCameraPermission() {
    if (isAndroid()) await showPermissionPrompt()
    if (state.permission === 'not-determined') state.permission = 'authorized'
    return state.permission === 'authorized'
  },
  createCameraSession: async () => createSession(),
  createOrientationManager,
  createPreviewOutput: () => ({ isPreview: true }),
  createVideoOutput(options) {
    const videoOutput = {
      options,
      outputOrientation: 'up',
      setOutputSettings: async settings => Object.assign(options, settings),
      createRecorder: async settings => createRecorder(videoOutput, settings)
    }
    return videoOutput
  }
}

export const visionCameraFake = {
  reset() {
    const eventNames = ['error', 'interruptionStarted', 'interruptionEnded', 'orientation']
    state = {
      permission: 'not-determined',
      isTaken: false,
      orientation: undefined,
      recording: null,
      sessions: new Set(),
      events: Object.fromEntries(eventNames.map(name => [name, createEmitter()]))
    }
  },
  denyPermission() {
    state.permission = 'denied'
  },
  /** On Android the recording stays open while CameraX waits for the camera. */
  setTaken(isTaken) {
    state.isTaken = isTaken
    state.events[isTaken ? 'interruptionStarted' : 'interruptionEnded'].emit('unknown')
    if (isTaken && !isAndroid()) endRecordingWithLostSource()
  },
  /** Android: every existing session stops for good, and reports nothing. */
  destroyActivity() {
    state.sessions.forEach(session =>
      Object.assign(session, { isRunning: false, isDestroyed: true })
    )
    endRecordingWithLostSource()
  },
  failSession: error => state.events.error.emit(error),
  failRecording: error => state.recording.finalize({ error }),
  setOrientation(orientation) {
    state.orientation = orientation
    state.events.orientation.emit(orientation)
  },
  getRecording: () => state.recording,
  listSessions: () => [...state.sessions],
  getListenerCount: () =>
    Object.values(state.events).reduce((count, emitter) => count + emitter.getListenerCount(), 0)
}

visionCameraFake.reset()
