import Color from 'color'
import { configureFonts, MD3DarkTheme } from 'react-native-paper'

const SPACE_UNIT = 8

const PALETTE = {
  black: '#000000',
  background: '#06090C',
  surface: '#0F151B',
  raised: '#18212A',
  rule: '#24303B',
  outline: '#5C6D7A',
  text: '#EAF2F5',
  muted: '#97A7B2',
  warning: '#FFB020',
  danger: '#FF6B61'
}

// These are the PostScript names listed in assets/fonts.json.
const FONT_FAMILIES = {
  body: 'Barlow-Regular',
  bodyStrong: 'Barlow-SemiBold',
  display: 'Oxanium-SemiBold',
  displayHeavy: 'Oxanium-ExtraBold'
}

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.body, fontWeight: 'normal', letterSpacing: 0 }
})

/** Returns `color` at `strength` (0 to 1) over the background, as an opaque colour. */
function getTint(color, strength) {
  return Color(PALETTE.background).mix(Color(color), strength).hex()
}

/** Red, unless the glow is already red: the change has to be seen. */
function getSpeedAlertColor(glowColor) {
  const hueDeg = Color(glowColor).hue()
  const isRedGlow = hueDeg < 20 || hueDeg > 340
  return isRedGlow ? '#FFFFFF' : '#FF3B30'
}

function createPaperColors(accent) {
  const { background, raised, rule, text, muted, danger } = PALETTE
  return {
    ...MD3DarkTheme.colors,
    primary: accent,
    onPrimary: background,
    onBackground: text,
    onSurface: text,
    onSurfaceVariant: muted,
    surfaceVariant: raised,
    outlineVariant: rule,
    error: danger,
    inverseSurface: rule,
    inverseOnSurface: text,
    inversePrimary: accent,
    backdrop: 'rgba(0, 0, 0, 0.75)',
    elevation: {
      level0: 'transparent',
      level1: raised,
      level2: raised,
      level3: raised,
      level4: raised,
      level5: raised
    }
  }
}

export function createTheme(glowColor) {
  return {
    ...MD3DarkTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...createPaperColors(glowColor),
      ...PALETTE,
      accent: glowColor,
      accentTint: getTint(glowColor, 0.16),
      speedAlert: getSpeedAlertColor(glowColor)
    },
    fontFamilies: FONT_FAMILIES,
    roundness: 4,
    touchTarget: 48,
    space: multiple => multiple * SPACE_UNIT,
    getTint
  }
}
