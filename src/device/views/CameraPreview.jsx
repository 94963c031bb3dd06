import { useSyncExternalStore } from 'react'
import { NativePreviewView } from 'react-native-vision-camera'

/** Shows the session of `camera`. The library's own <Camera> would open a second one and end it. */
export function CameraPreview({ camera, style }) {
  const previewOutput = useSyncExternalStore(camera.preview.subscribe, camera.preview.getOutput)
  if (!previewOutput) return null

  return (
    <NativePreviewView
      previewOutput={previewOutput}
      // The default SurfaceView loses its surface when hidden, which can stall Android's session.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
    />
  )
}
