import { DarkTheme, NavigationContainer } from '@react-navigation/native'

import { useStyles } from '../../styles/useStyles'
import { DialogBackground } from '../../ui'
import { ClockFormatProvider } from '../components/ClockFormatProvider'
import { GARAGE_FORM_SCREENS } from '../GarageScreens'
import { HudScreen } from '../HudScreen/HudScreen'
import { HudSettingsScreen } from '../SettingsScreens/HudSettingsScreen/HudSettingsScreen'
import { HomeTabs } from './HomeTabs'
import { ScreenStack } from './ScreenStack'

// These screens cover the tab bar and can be opened from any tab.
const ROOT_SCREENS = {
  Home: HomeTabs,
  Hud: HudScreen,
  HudSettings: HudSettingsScreen,
  ...GARAGE_FORM_SCREENS
}

const OPTIONS_BY_NAME = {
  Hud: { animation: 'none', gestureEnabled: false, autoHideHomeIndicator: true }
}

export function RootNavigator() {
  const navigationTheme = useStyles(createNavigationTheme)
  return (
    <NavigationContainer theme={navigationTheme}>
      <ClockFormatProvider>
        <DialogBackground>
          <ScreenStack screens={ROOT_SCREENS} optionsByName={OPTIONS_BY_NAME} />
        </DialogBackground>
      </ClockFormatProvider>
    </NavigationContainer>
  )
}

const createNavigationTheme = ({ colors }) => ({
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background }
})
