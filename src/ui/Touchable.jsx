import { Pressable } from 'react-native'

const PRESSED_STYLE = { opacity: 0.6 }
const DISABLED_STYLE = { opacity: 0.45 }

/** The base of every tappable part: a button that shows when it is pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
      {...pressableProps}
    />
  )
}
