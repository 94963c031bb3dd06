import { drawRoad } from './drawRoad'

const FRAME_SIZE = { width: 640, height: 360 }
const FRAME_INTERVAL_MS = 1000 / 15
const RECORDER_OPTIONS = { mimeType: 'video/webm;codecs=vp8', videoBitsPerSecond: 250000 }
// A fast simulated clock can end a segment before MediaRecorder has encoded its first frame.
const MIN_CAPTURE_MS = 400

/** The stand-in camera's picture: a drawn road, animated only while one of its streams is open. */
export function createRoadVideoSource() {
  const canvas = Object.assign(document.createElement('canvas'), FRAME_SIZE)
  let openStreamCount = 0
  let intervalId = null

  const drawFrame = () =>
    drawRoad(canvas.getContext('2d', { alpha: false }), performance.now() / 1000)

  function openStream() {
    if (openStreamCount++ === 0) intervalId = setInterval(drawFrame, FRAME_INTERVAL_MS)
    drawFrame()
    const stream = canvas.captureStream()
    return {
      stream,
      closeStream() {
        stream.getTracks().forEach(track => track.stop())
        if (--openStreamCount === 0) clearInterval(intervalId)
      }
    }
  }

  return {
    openStream,

    /** Records in real time. `finish` resolves to the video as a Blob. */
    startCapture() {
      const { stream, closeStream } = openStream()
      const recorder = new MediaRecorder(stream, RECORDER_OPTIONS)
      const firstFrames = new Promise(resolve => {
        recorder.onstart = () => setTimeout(resolve, MIN_CAPTURE_MS)
      })
      const video = new Promise(resolve => {
        recorder.ondataavailable = event => resolve(event.data)
      })
      recorder.start()

      return {
        async finish() {
          await firstFrames
          recorder.stop()
          closeStream()
          return video
        }
      }
    }
  }
}
