// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules'
import { createInstance } from 'i18next'

import common from './en/common.json'
import dashcam from './en/dashcam.json'
import drive from './en/drive.json'
import garage from './en/garage.json'
import hud from './en/hud.json'
import obd from './en/obd.json'
import settings from './en/settings.json'
import trips from './en/trips.json'

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { translation: { common, dashcam, drive, garage, hud, obd, settings, trips } } },
  initAsync: false,
  // Strings are drawn as native text, never parsed as markup.
  interpolation: { escapeValue: false }
})
