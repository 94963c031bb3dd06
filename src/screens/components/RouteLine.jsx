import { Path } from '@shopify/react-native-skia'

/** Draws `points` as one line, inside a Skia canvas. */
export function RouteLine({ points, ...paintProps }) {
  const svgPath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`
  return <Path path={svgPath} style="stroke" strokeCap="round" strokeJoin="round" {...paintProps} />
}
