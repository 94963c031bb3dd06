import { Text } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

/** `tone` is a key of the theme's colours, such as text, muted, accent, warning or danger. */
export function AppText({ variant = 'body', tone = 'text', style, ...textProps }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[styles[variant], { color: colors[tone] }, style]}
      {...textProps}
    />
  )
}

const createStyles = ({ fontFamilies }) => ({
  title: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 28 },
  readout: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fontFamilies.bodyStrong, fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.bodyStrong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.body, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.body, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: fontFamilies.display,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase'
  }
})
