import { Canvas, Circle, Path, Rect } from '@shopify/react-native-skia'
import { useTheme } from 'react-native-paper'

import { RouteLine } from './RouteLine'

const MARK_RADIUS = 7

function getGridPath(width, height, cellSize) {
  const lines = []
  for (let x = (width / 2) % cellSize; x < width; x += cellSize) lines.push(`M${x} 0V${height}`)
  for (let y = (height / 2) % cellSize; y < height; y += cellSize) lines.push(`M0 ${y}H${width}`)
  return lines.join('')
}

/** Draws the non-empty `points` of `fitRoute` over a grid, with a start and an end mark. */
export function RouteCanvas({ points, width, height, cellSize }) {
  const { colors } = useTheme()
  const gridPath = getGridPath(width, height, cellSize)
  const start = points[0]
  const end = points.at(-1)

  return (
    <Canvas style={{ width, height }}>
      <Path path={gridPath} style="stroke" strokeWidth={1} color={colors.rule} />
      <RouteLine points={points} strokeWidth={3.5} color={colors.accent} />
      <Circle cx={start.x} cy={start.y} r={MARK_RADIUS + 1} color={colors.text} />
      <Circle cx={start.x} cy={start.y} r={MARK_RADIUS - 2} color={colors.surface} />
      <Rect
        x={end.x - MARK_RADIUS}
        y={end.y - MARK_RADIUS}
        width={2 * MARK_RADIUS}
        height={2 * MARK_RADIUS}
        color={colors.text}
      />
    </Canvas>
  )
}
