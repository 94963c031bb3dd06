import { AboutScreen } from './AboutScreen/AboutScreen'
import { LicencesScreen } from './LicencesScreen/LicencesScreen'
import { SettingsScreen } from './SettingsScreen/SettingsScreen'

export const SETTINGS_SCREENS = {
  Settings: SettingsScreen,
  About: AboutScreen,
  Licences: LicencesScreen
}
