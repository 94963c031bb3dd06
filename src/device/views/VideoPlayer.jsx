import Video from 'react-native-video'

export function VideoPlayer({ path, style, onError }) {
  return (
    <Video
      source={{ uri: encodeURI(`file://${path}`) }}
      controls
      resizeMode="contain"
      // Even a silent clip would otherwise take the audio focus and stop the driver's music.
      muted
      disableFocus
      mixWithOthers="mix"
      style={style}
      onError={() => onError()}
    />
  )
}
