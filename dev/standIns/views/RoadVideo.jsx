import { useEffect, useRef } from 'react'

export const VIDEO_ELEMENT_STYLE = { width: '100%', height: '100%', objectFit: 'cover' }

/** Shows the live picture of `videoSource`. */
export function RoadVideo({ videoSource }) {
  const videoRef = useRef(null)

  useEffect(() => {
    const { stream, closeStream } = videoSource.openStream()
    videoRef.current.srcObject = stream
    return closeStream
  }, [videoSource])

  return <video ref={videoRef} autoPlay muted style={VIDEO_ELEMENT_STYLE} />
}
