import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createDevice } from './src/device'

// Created once for the process: on Android it outlives the activity while a trip is recorded.
const device = createDevice()

function PhoneApp() {
  return createElement(App, { device })
}

AppRegistry.registerComponent(appName, () => PhoneApp)
