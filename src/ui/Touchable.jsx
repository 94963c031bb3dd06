import { Pressable } from 'react-native'

import { useSingleTap } from './useSingleTap'

const PRESSED_STYLE = { opacity: 0.6 }
const DISABLED_STYLE = { opacity: 0.45 }

/** The base of every control: it shows when it is pressed or disabled, and counts a double tap once. */
export function Touchable({ style, disabled, isRepeatable, onPress, ...pressableProps }) {
  const handlePress = useSingleTap(onPress, { isRepeatable })

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
      {...pressableProps}
    />
  )
}
