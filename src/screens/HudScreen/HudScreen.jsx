import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectDrive } from '../../store/drive'
import { useStyles } from '../../styles/useStyles'
import { Touchable, useDevice } from '../../ui'
import { HudControls } from './components/HudControls'
import { LiveDisplay } from './components/LiveDisplay'
import { LocationProblem } from './components/LocationProblem'
import { useControlsVisibility } from './hooks/useControlsVisibility'
import { useHudScreenMode } from './hooks/useHudScreenMode'

export function HudScreen({ navigation }) {
  const { t } = useTranslation()
  const { system } = useDevice()
  const styles = useStyles(createStyles)
  const frame = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const access = useSelector(state => selectDrive(state).access)
  const { areControlsVisible, showControls } = useControlsVisibility()
  const openSettings = useCallback(() => navigation.navigate('HudSettings'), [navigation])

  useHudScreenMode()
  useFocusEffect(
    useCallback(() => system.subscribeToBackButton(showControls), [system, showControls])
  )

  // Equal side margins keep the speed centred, mirrored or not, whichever side the notch is on.
  const width = frame.width - 2 * Math.max(insets.left, insets.right)
  const height = frame.height - insets.top - insets.bottom
  const hasAccessProblem = access !== null && access !== 'granted'

  return (
    <View style={styles.screen}>
      <View style={{ width, height, marginTop: insets.top }}>
        {hasAccessProblem ? (
          <LocationProblem access={access} />
        ) : (
          <>
            <LiveDisplay width={width} height={height} />
            <Touchable
              aria-label={t('hud.showControls')}
              onPress={showControls}
              onLongPress={openSettings}
              style={StyleSheet.absoluteFill}
            />
            {areControlsVisible && (
              <HudControls onInteraction={showControls} onOpenSettings={openSettings} />
            )}
          </>
        )}
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: colors.black }
})
