import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'
import { AppRegistry } from 'react-native'

import { name as appName } from '../app.json'
import { createBrowserDevice } from './browser/browserDevice'
import { loadFonts } from './browser/fonts'

async function startApp() {
  const [device] = await Promise.all([
    createBrowserDevice(new URLSearchParams(location.search)),
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    loadFonts()
  ])
  // Skia reads CanvasKit when it is imported, so the app is imported only now.
  const { App } = await import('../src/App')

  // The control panel, the browser flows and the benchmarks reach the stand-ins through this.
  window.device = device
  window.parent.dispatchEvent(new CustomEvent('phonelaunch', { detail: device }))

  performance.mark('app-launch')
  AppRegistry.registerComponent(appName, () => App)
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { device }
  })
}

startApp()
