import { createContext, useContext } from 'react'
import { Text } from 'react-native'
import { useTheme } from 'react-native-paper'

/** Display pixels for each unit of the 640 × 360 design. */
export const HudScaleContext = createContext(1)

/** `size` is in design units. The display is already as large as the screen allows. */
export function HudText({ size, color, style, ...textProps }) {
  const { colors, fontFamilies } = useTheme()
  const fontSize = size * useContext(HudScaleContext)
  const textStyle = {
    fontFamily: fontFamilies.displayHeavy,
    fontSize,
    lineHeight: fontSize,
    includeFontPadding: false,
    color: color ?? colors.accent
  }
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />
}
