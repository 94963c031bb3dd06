import { i18n } from '../../i18n'
import { createSerialQueue } from '../../tools/serialQueue'

/**
 * Keeps one location watch running whenever access allows it, together with the background task
 * that lets fixes arrive while another app is in front.
 */
export function createLocationFeed({ device, services }, { onFix, onAccessChange, onStopRequest }) {
  const enqueue = createSerialQueue()
  let stopWatch = null
  let hasBackgroundTask = false
  let isClosed = false

  function startBackgroundTask() {
    // Android refuses to start a foreground service from the background.
    if (hasBackgroundTask || !device.appState.isForeground()) return
    hasBackgroundTask = true
    services.backgroundTasks
      .startTask({
        type: 'location',
        description: i18n.t('drive.notification.description'),
        stopLabel: i18n.t('drive.notification.stop'),
        onStop: onStopRequest
      })
      .catch(() => {
        // Recording continues in the foreground, and the next return to it retries.
        hasBackgroundTask = false
      })
  }

  function applyAccess(access) {
    if (isClosed) return
    onAccessChange(access)
    if (access === 'granted') {
      stopWatch ??= device.location.watch({ onFix, onAccessChange: applyAccess })
      startBackgroundTask()
    } else {
      stopWatch?.()
      stopWatch = null
    }
  }

  const updateAccess = readAccess =>
    enqueue(async () => {
      if (!isClosed) applyAccess(await readAccess())
    })

  const unsubscribeFromAppState = device.appState.subscribe(isForeground => {
    if (isForeground) updateAccess(device.location.checkAccess)
  })

  return {
    requestAccess: () => updateAccess(device.location.requestAccess),

    close() {
      isClosed = true
      stopWatch?.()
      unsubscribeFromAppState()
    },

    stopBackgroundTask: () => services.backgroundTasks.stopTask('location').catch(() => {})
  }
}
