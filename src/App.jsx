import { useEffect, useMemo, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useSelector } from 'react-redux'

import { i18n } from './i18n'
import { CrashBoundary } from './screens/components/CrashBoundary'
import { ToastHost } from './screens/components/ToastHost'
import { LaunchGate } from './screens/navigation/LaunchGate'
import { createAppStore } from './store'
import { launchApp, watchNetwork } from './store/app'
import { stopRecording } from './store/dashcam'
import { selectGlowColor } from './store/settings'
import { createTheme } from './styles/theme'
import { DeviceContext } from './ui'

// Android can destroy the activity, and so this tree, while the foreground service keeps the process
// and its trip alive. The next mount must find the same store, not launch a second one.
const storesByDevice = new WeakMap()

function getLaunchedStore(device) {
  if (!storesByDevice.has(device)) {
    const store = createAppStore(device)
    storesByDevice.set(device, store)
    store.dispatch(launchApp())
  }
  return storesByDevice.get(device)
}

function ThemedApp() {
  const glowColor = useSelector(selectGlowColor)
  const theme = useMemo(() => createTheme(glowColor), [glowColor])
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <PaperProvider theme={theme}>
        <CrashBoundary>
          <LaunchGate />
          <ToastHost />
        </CrashBoundary>
      </PaperProvider>
    </GestureHandlerRootView>
  )
}

export function App({ device }) {
  const [store] = useState(() => getLaunchedStore(device))

  useEffect(() => store.dispatch(watchNetwork()), [store])
  // The camera cannot outlive the activity, so the dashcam stops with this tree.
  useEffect(() => () => store.dispatch(stopRecording()), [store])

  return (
    <DeviceContext value={device}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemedApp />
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </DeviceContext>
  )
}
