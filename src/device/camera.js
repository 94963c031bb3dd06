import { Platform } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

import { createEmitter } from '../tools/emitter'
import { createUnavailableError } from './cameraRecording'
import { createCaptureSession } from './captureSession'
import { enqueuePermissionRequest } from './permissionQueue'
import { readVideoDuration } from './readVideoDuration'

const BITS_PER_SECOND = 5e6

const PLATFORM_PROPERTIES = {
  android: { fileExtension: 'mp4', mimeType: 'video/mp4', canRecordInBackground: true },
  ios: { fileExtension: 'mov', mimeType: 'video/quicktime', canRecordInBackground: false }
}

const hasAccess = () => VisionCamera.cameraPermissionStatus === 'authorized'

export function createCamera() {
  const previewChanges = createEmitter()
  let session = null
  let previewOutput = null

  function setPreviewOutput(output) {
    previewOutput = output
    previewChanges.emit()
  }

  return {
    ...PLATFORM_PROPERTIES[Platform.OS],
    bitsPerSecond: BITS_PER_SECOND,
    hasAccess,
    readVideoDuration,

    // The request rejects on Android when there is no activity to show the prompt.
    requestAccess: async () =>
      hasAccess() ||
      enqueuePermissionRequest(() => VisionCamera.requestCameraPermission()).catch(() => false),

    async open({ hasPreview }) {
      try {
        session ??= await createCaptureSession({ bitsPerSecond: BITS_PER_SECOND })
        setPreviewOutput(hasPreview ? VisionCamera.createPreviewOutput() : null)
        await session.configure(previewOutput)
      } catch (error) {
        throw createUnavailableError(error.message)
      }
    },

    // A session is never reused: on Android it stops working for good when its activity is destroyed.
    async close() {
      const closingSession = session
      session = null
      setPreviewOutput(null)
      await closingSession?.dispose()
    },

    async startRecording(request) {
      if (!session) throw createUnavailableError('The camera is not open')
      return session.startRecording(request)
    },

    /** For this adapter's CameraPreview only. */
    preview: { getOutput: () => previewOutput, subscribe: previewChanges.subscribe }
  }
}
