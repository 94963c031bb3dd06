import { AlphaType, Canvas, ColorType } from '@shopify/react-native-skia'
import { drawOffscreen, makeOffscreenSurface } from '@shopify/react-native-skia/lib/module/headless'

import Color from 'color'

// The headless renderer draws with CanvasKit, but also imports the native module's installer.
jest.mock('@shopify/react-native-skia/lib/module/skia/NativeSetup', () => ({}))

// Skia's own React renderer awaits its commit, which act() would hold back.
async function runOutsideActEnvironment(render) {
  const wasActEnvironment = globalThis.IS_REACT_ACT_ENVIRONMENT
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  try {
    return await render()
  } finally {
    globalThis.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment
  }
}

/** Draws the Skia canvas inside `container`, and counts its pixels of `color`. */
export async function countCanvasPixels(container, color) {
  const { style, children } = container.findByType(Canvas).props
  const { width, height } = style
  const image = await runOutsideActEnvironment(() =>
    drawOffscreen(makeOffscreenSurface(width, height), children)
  )
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const bytes = image.readPixels(0, 0, format)
  const expectedChannels = Color(color).array()

  let pixelCount = 0
  for (let offset = 0; offset < bytes.length; offset += 4) {
    if (expectedChannels.every((value, index) => bytes[offset + index] === value)) pixelCount++
  }
  return pixelCount
}
