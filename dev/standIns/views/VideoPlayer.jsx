import { useEffect, useRef } from 'react'
import { View } from 'react-native'

import { useDevice } from '../../../src/ui/DeviceContext'
import { RoadVideo, VIDEO_ELEMENT_STYLE } from './RoadVideo'

function BlobVideo({ blob, onError }) {
  const videoRef = useRef(null)

  useEffect(() => {
    const url = URL.createObjectURL(blob)
    videoRef.current.src = url
    return () => URL.revokeObjectURL(url)
  }, [blob])

  return (
    <video ref={videoRef} autoPlay controls muted onError={onError} style={VIDEO_ELEMENT_STYLE} />
  )
}

/** A sample clip has no content, so it shows the live road in a browser and nothing in Jest. */
export function VideoPlayer({ path, style, onError }) {
  const { camera, files } = useDevice()
  const { videoSource } = camera.controls
  const file = files.controls.readFile(path)

  useEffect(() => {
    if (!file) onError()
  }, [file, onError])

  if (!file) return null
  return (
    <View style={style}>
      {file.content && <BlobVideo blob={file.content} onError={onError} />}
      {!file.content && videoSource && <RoadVideo videoSource={videoSource} />}
    </View>
  )
}
