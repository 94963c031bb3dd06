import { useMemo } from 'react'
import { useTheme } from 'react-native-paper'

/** Returns `createStyles(theme)`, computed again only when the theme changes. */
export function useStyles(createStyles) {
  const theme = useTheme()
  return useMemo(() => createStyles(theme), [createStyles, theme])
}
