import { useMemo } from 'react'

// The bottom padding keeps the route clear of the logo and attribution, which Mapbox requires.
const CAMERA_PADDING = { paddingTop: 28, paddingRight: 28, paddingBottom: 44, paddingLeft: 28 }
// A very short route would otherwise fill the view with no street in it.
const MAX_ZOOM_LEVEL = 16

const LINE_STYLE = { lineCap: 'round', lineJoin: 'round' }
const MARKER_STYLE = { circleRadius: 5, circleStrokeWidth: 2.5 }

function getBounds(coordinates) {
  const bounds = { sw: [Infinity, Infinity], ne: [-Infinity, -Infinity] }
  for (const [lon, lat] of coordinates) {
    bounds.sw = [Math.min(bounds.sw[0], lon), Math.min(bounds.sw[1], lat)]
    bounds.ne = [Math.max(bounds.ne[0], lon), Math.max(bounds.ne[1], lat)]
  }
  return bounds
}

/** Returns the view, which can be mounted once `map.load()` has resolved. */
export function createTileMap(getSdk) {
  function Marker({ id, position, fillColor, strokeColor }) {
    const { CircleLayer, ShapeSource } = getSdk()
    return (
      <ShapeSource id={id} shape={{ type: 'Point', coordinates: position }}>
        <CircleLayer
          id={`${id}Marker`}
          style={{ ...MARKER_STYLE, circleColor: fillColor, circleStrokeColor: strokeColor }}
        />
      </ShapeSource>
    )
  }

  return function TileMap({ coordinates, color, style, onReady, onError }) {
    const { Camera, LineLayer, MapView, ShapeSource, StyleURL } = getSdk()
    const route = useMemo(() => ({ type: 'LineString', coordinates }), [coordinates])
    const cameraStop = useMemo(
      () => ({ bounds: getBounds(coordinates), padding: CAMERA_PADDING }),
      [coordinates]
    )

    return (
      <MapView
        style={style}
        styleURL={StyleURL.Dark}
        projection="mercator"
        // Android's SurfaceView ignores the clipping and opacity of its parents.
        surfaceView={false}
        scaleBarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        scrollEnabled={false}
        zoomEnabled={false}
        onDidFinishLoadingMap={onReady}
        onMapLoadingError={onError}
      >
        <Camera
          {...cameraStop}
          defaultSettings={cameraStop}
          maxZoomLevel={MAX_ZOOM_LEVEL}
          animationMode="none"
          animationDuration={0}
        />
        <ShapeSource id="route" shape={route}>
          <LineLayer
            id="routeGlow"
            style={{
              ...LINE_STYLE,
              lineColor: color,
              lineWidth: 12,
              lineBlur: 8,
              lineOpacity: 0.4
            }}
          />
          <LineLayer id="routeLine" style={{ ...LINE_STYLE, lineColor: color, lineWidth: 3.5 }} />
        </ShapeSource>
        <Marker id="start" position={coordinates[0]} fillColor="black" strokeColor="white" />
        <Marker id="end" position={coordinates.at(-1)} fillColor="white" strokeColor={color} />
      </MapView>
    )
  }
}
