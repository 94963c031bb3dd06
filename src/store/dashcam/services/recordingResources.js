import { isImpact } from '../../../core/dashcam/impact'
import { i18n } from '../../../i18n'
import { selectSettings } from '../../settings'
import { markImpactSensorMissing } from '../dashcamSlice'

/** What a recording needs besides the camera: the accelerometer, the screen and the service. */
export function createRecordingResources({
  device,
  services,
  dispatch,
  getState,
  onImpact,
  onStop
}) {
  const { backgroundTasks, keepAwake } = services
  let stopWatchingAcceleration = null
  let shownDescription = null

  function handleSample(magnitudeG) {
    if (isImpact(magnitudeG, selectSettings(getState()).impactG)) onImpact()
  }

  function updateNotification({ isPaused }) {
    const description = i18n.t(`dashcam.notification.${isPaused ? 'paused' : 'recording'}`)
    if (description === shownDescription) return
    shownDescription = description
    const stopLabel = i18n.t('dashcam.notification.stop')
    // Without the service, recording works in the foreground and reports a lost camera outside it.
    backgroundTasks.startTask({ type: 'camera', description, stopLabel, onStop }).catch(() => {})
  }

  return {
    updateNotification,

    acquire() {
      stopWatchingAcceleration = device.motion.watchAcceleration({
        onSample: handleSample,
        onError: () => dispatch(markImpactSensorMissing())
      })
      keepAwake.acquire('dashcam')
      updateNotification({ isPaused: false })
    },

    async release() {
      stopWatchingAcceleration?.()
      stopWatchingAcceleration = null
      shownDescription = null
      keepAwake.release('dashcam')
      await backgroundTasks.stopTask('camera').catch(() => {})
    }
  }
}
