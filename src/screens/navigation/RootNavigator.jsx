import { DarkTheme, NavigationContainer } from '@react-navigation/native'

import { useStyles } from '../../styles/useStyles'
import { GARAGE_FORM_SCREENS } from '../GarageScreens'
import { HomeTabs } from './HomeTabs'
import { ScreenStack } from './ScreenStack'

// These screens cover the tab bar and can be opened from any tab.
const ROOT_SCREENS = { Home: HomeTabs, ...GARAGE_FORM_SCREENS }

export function RootNavigator() {
  const navigationTheme = useStyles(createNavigationTheme)
  return (
    <NavigationContainer theme={navigationTheme}>
      <ScreenStack screens={ROOT_SCREENS} />
    </NavigationContainer>
  )
}

const createNavigationTheme = ({ colors }) => ({
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background }
})
