import { useTheme } from 'react-native-paper'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

/** The width inside a ScreenLayout's margins, known before layout so a canvas draws at once. */
export function useContentWidth() {
  const { space } = useTheme()
  const { width } = useSafeAreaFrame()
  const { left, right } = useSafeAreaInsets()
  return width - left - right - 2 * space(2)
}
