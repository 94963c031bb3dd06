import { isImpact } from '../../../core/dashcam/impact'
import { i18n } from '../../../i18n'
import { selectSettings } from '../../settings'
import { markImpactSensorMissing } from '../dashcamSlice'

/**
 * Acquires what a recording needs besides the camera: the accelerometer, the screen and the
 * foreground service. Returns the async function that releases them.
 */
export function acquireRecordingResources(context, { onImpact, onStop }) {
  const { device, services, dispatch, getState } = context

  const stopWatchingAcceleration = device.motion.watchAcceleration({
    onSample(magnitudeG) {
      if (isImpact(magnitudeG, selectSettings(getState()).impactG)) onImpact()
    },
    onError: () => dispatch(markImpactSensorMissing())
  })
  services.keepAwake.acquire('dashcam')
  // Without the service, recording works in the foreground and reports a lost camera outside it.
  services.backgroundTasks
    .startTask({
      type: 'camera',
      description: i18n.t('dashcam.notification.description'),
      stopLabel: i18n.t('dashcam.notification.stop'),
      onStop
    })
    .catch(() => {})

  return async function releaseResources() {
    stopWatchingAcceleration()
    services.keepAwake.release('dashcam')
    await services.backgroundTasks.stopTask('camera').catch(() => {})
  }
}
