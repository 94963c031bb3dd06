import { useEffect, useEffectEvent } from 'react'
import { Text, View } from 'react-native'

/** Reports that it has loaded, and says what the phone would draw. It requests nothing. */
export function TileMap({ coordinates, color, style, onReady }) {
  const reportReady = useEffectEvent(onReady)
  useEffect(() => reportReady(), [])
  return (
    <View testID="tile-map" style={[style, styles.map]}>
      <Text style={{ color }}>Mapbox stand-in: a route of {coordinates.length} points</Text>
    </View>
  )
}

const styles = {
  map: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#18212A' }
}
