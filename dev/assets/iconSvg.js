import { GLOW_COLORS } from '../../src/core/settings/settingsSchema'

// The mark is a dial whose arc and needle form a G. Units: the dial's centre is the origin.
const DIAL_RADIUS = 40
const STROKE_WIDTH = 11
const MARK_DIAMETER = 2 * DIAL_RADIUS + STROKE_WIDTH
const ARC_START_DEG = 48
const TICK_ANGLES_DEG = [90, 135, 180, 225, 270, 315]
const BACKGROUND_COLOR = '#06090C'
const TICK_COLOR = '#EAF2F5'

function formatPoint(radius, angleDeg) {
  const angleRad = (angleDeg * Math.PI) / 180
  return `${radius * Math.cos(angleRad)} ${-radius * Math.sin(angleRad)}`
}

const ARC_PATH = `M${formatPoint(DIAL_RADIUS, ARC_START_DEG)}
  A${DIAL_RADIUS} ${DIAL_RADIUS} 0 1 0 ${DIAL_RADIUS} 0 H0`
const TICKS_PATH = TICK_ANGLES_DEG.map(
  angleDeg => `M${formatPoint(23, angleDeg)} L${formatPoint(28, angleDeg)}`
).join(' ')

const drawLetter = color => `
  <path d="${ARC_PATH}" stroke="${color}" stroke-width="${STROKE_WIDTH}" />
  <circle r="10.5" fill="${color}" />`

const drawColorMark = () => `
  <filter id="glow" x="-50%" y="-50%" width="200%" height="200%">
    <feGaussianBlur stdDeviation="6" />
  </filter>
  <g filter="url(#glow)" opacity="0.8">${drawLetter(GLOW_COLORS.cyan)}</g>
  ${drawLetter(GLOW_COLORS.cyan)}
  <path d="${TICKS_PATH}" stroke="${TICK_COLOR}" stroke-width="3" />
  <circle r="4.5" fill="${BACKGROUND_COLOR}" />`

const drawMonochromeMark = () => `
  <mask id="hub"><circle r="${MARK_DIAMETER}" fill="white" /><circle r="4.5" fill="black" /></mask>
  <g mask="url(#hub)">${drawLetter('white')}</g>`

/**
 * `markRatio` and `cornerRatio` are fractions of the image's side. Without `cornerRatio` the
 * background is transparent.
 */
export function createIconSvg({ sizePx, markRatio, cornerRatio = null, isMonochrome = false }) {
  const side = MARK_DIAMETER / markRatio
  const origin = -side / 2
  const background = `<rect x="${origin}" y="${origin}" width="${side}" height="${side}"
    rx="${side * cornerRatio}" fill="${BACKGROUND_COLOR}" />`
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="${origin} ${origin} ${side} ${side}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${cornerRatio === null ? '' : background}
      ${isMonochrome ? drawMonochromeMark() : drawColorMark()}
    </svg>`
}
