import { memo, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsRecording, toggleRecording } from '../../../store/dashcam'
import { stopTrip } from '../../../store/drive'
import { selectSettings, stepSpeedLimit, updateSettings } from '../../../store/settings'
import { useStyles } from '../../../styles/useStyles'
import { AppText, useDevice } from '../../../ui'
import { HudButton } from './HudButton'

// A hand that grabs the phone touches it at several points, which is not a double tap.
const STOP_ENABLE_DELAY_MS = 500

export const HudControls = memo(function HudControls({ onInteraction, onOpenSettings }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clock } = useDevice()
  const styles = useStyles(createStyles)
  const settings = useSelector(selectSettings)
  const isRecording = useSelector(selectIsRecording)
  const [canStop, setCanStop] = useState(false)

  useEffect(() => {
    const timerId = clock.setTimeout(() => setCanStop(true), STOP_ENABLE_DELAY_MS)
    return () => clock.clearTimeout(timerId)
  }, [clock])

  function runControl(action) {
    onInteraction()
    dispatch(action)
  }

  const getSwitchProps = settingName => ({
    label: t(`hud.controls.${settingName}`),
    isOn: settings[settingName],
    onPress: () => runControl(updateSettings({ [settingName]: !settings[settingName] }))
  })

  return (
    <View testID="hud-controls" style={styles.bar}>
      <HudButton icon="flip-horizontal" {...getSwitchProps('mirror')} />
      <HudButton icon="screen-rotation" {...getSwitchProps('rotate180')} />
      <HudButton icon="weather-night" {...getSwitchProps('nightDim')} />
      <HudButton
        isRepeatable
        icon="minus"
        label={t('hud.controls.limit')}
        aria-label={t('hud.controls.lowerLimit')}
        onPress={() => runControl(stepSpeedLimit(-1))}
      />
      <AppText variant="title" allowFontScaling={false} style={styles.limit}>
        {settings.speedLimit}
      </AppText>
      <HudButton
        isRepeatable
        icon="plus"
        label={t('hud.controls.limit')}
        aria-label={t('hud.controls.raiseLimit')}
        onPress={() => runControl(stepSpeedLimit(1))}
      />
      <HudButton
        icon={isRecording ? 'record-circle' : 'record-circle-outline'}
        label={t('hud.controls.record')}
        isOn={isRecording}
        disabled={!canStop}
        onPress={() => runControl(toggleRecording())}
      />
      <HudButton icon="tune-variant" label={t('common.tabs.settings')} onPress={onOpenSettings} />
      <HudButton
        icon="stop"
        tone="danger"
        label={t('hud.controls.stop')}
        disabled={!canStop}
        onPress={() => runControl(stopTrip())}
      />
    </View>
  )
})

const createStyles = ({ colors, space }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(0.5),
    padding: space(1),
    backgroundColor: colors.black
  },
  limit: { width: space(5.5), textAlign: 'center' }
})
