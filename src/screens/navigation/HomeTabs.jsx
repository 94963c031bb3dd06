import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'
import { useTranslation } from 'react-i18next'

import { DASHCAM_SCREENS } from '../DashcamScreens'
import { DriveScreen } from '../DriveScreen/DriveScreen'
import { GARAGE_SCREENS } from '../GarageScreens'
import { OBD_SCREENS } from '../ObdScreens'
import { SETTINGS_SCREENS } from '../SettingsScreens'
import { TRIP_SCREENS } from '../TripScreens'
import { ScreenStack } from './ScreenStack'
import { TabBar } from './TabBar'
import { useTripNavigation } from './useTripNavigation'

const Tab = createMaterialTopTabNavigator()

const TABS = [
  { name: 'DriveTab', titleKey: 'drive', icon: 'speedometer', screens: { Drive: DriveScreen } },
  { name: 'ObdTab', titleKey: 'obd', icon: 'engine-outline', screens: OBD_SCREENS },
  { name: 'DashcamTab', titleKey: 'dashcam', icon: 'video-outline', screens: DASHCAM_SCREENS },
  { name: 'GarageTab', titleKey: 'garage', icon: 'garage-variant', screens: GARAGE_SCREENS },
  { name: 'TripsTab', titleKey: 'trips', icon: 'map-marker-path', screens: TRIP_SCREENS },
  { name: 'SettingsTab', titleKey: 'settings', icon: 'tune-variant', screens: SETTINGS_SCREENS }
]

export function HomeTabs({ navigation }) {
  const { t } = useTranslation()
  useTripNavigation(navigation)
  return (
    <Tab.Navigator
      tabBarPosition="bottom"
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
    >
      {TABS.map(({ name, titleKey, icon, screens }) => (
        <Tab.Screen key={name} name={name} options={{ title: t(`common.tabs.${titleKey}`), icon }}>
          {() => <ScreenStack screens={screens} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  )
}
