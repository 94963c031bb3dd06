import { CommonResolutions, VisionCamera } from 'react-native-vision-camera'

import { watchCameraOrientation } from './cameraOrientation'
import { createUnavailableError, startCameraRecording } from './cameraRecording'

/** One vision-camera session of the back camera. */
export async function createCaptureSession({ bitsPerSecond }) {
  const session = await VisionCamera.createCameraSession(false)
  const videoOutput = VisionCamera.createVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: bitsPerSecond,
    enableAudio: false
  })
  let recording = null
  let interruptionError = null

  // A file has one orientation, so mounting the phone after the start needs a new file.
  const orientationWatcher = watchCameraOrientation(orientation => {
    if (orientation !== videoOutput.outputOrientation) recording?.stop()
  })

  // Android can leave a recording open, and so unplayable, for as long as the camera is lost.
  function handleInterruption(message) {
    interruptionError = createUnavailableError(message)
    recording?.stop(interruptionError)
  }

  const subscriptions = [
    session.addOnErrorListener(error => handleInterruption(error.message)),
    session.addOnInterruptionStartedListener(reason =>
      handleInterruption(`Interrupted: ${reason}`)
    ),
    session.addOnInterruptionEndedListener(() => (interruptionError = null))
  ]

  return {
    async configure(previewOutput) {
      const outputs = [videoOutput, previewOutput]
        .filter(Boolean)
        .map(output => ({ output, mirrorMode: 'auto' }))
      await session.configure([
        { input: 'back', outputs, constraints: [{ resolutionBias: videoOutput }] }
      ])
      // iOS defaults to HEVC, which many recipients of a clip cannot play. Android ignores this.
      await videoOutput.setOutputSettings({ codec: 'h264' })
      await session.start()
    },

    async startRecording({ path, maxDurationS }) {
      videoOutput.outputOrientation = orientationWatcher.getOrientation()
      const recorder = await videoOutput.createRecorder({
        filePath: path,
        maxDuration: maxDurationS
      })
      if (interruptionError) throw interruptionError
      recording = startCameraRecording(recorder)
      const { started, ended, stop } = recording
      await started
      return { ended, stop: () => stop() }
    },

    async dispose() {
      orientationWatcher.stop()
      subscriptions.forEach(subscription => subscription.remove())
      // A session that has failed can refuse to stop, and must still be released.
      await session.stop().catch(() => {})
      session.dispose()
    }
  }
}
