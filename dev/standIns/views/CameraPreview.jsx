import { useSyncExternalStore } from 'react'
import { View } from 'react-native'

import { RoadVideo } from './RoadVideo'

export function CameraPreview({ camera, style }) {
  const { state, videoSource } = camera.controls
  const { hasPreview, isTaken } = useSyncExternalStore(state.subscribe, state.getValue)
  const hasPicture = videoSource && hasPreview && !isTaken
  return <View style={style}>{hasPicture && <RoadVideo videoSource={videoSource} />}</View>
}
