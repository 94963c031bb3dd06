import { i18n } from '../../i18n'
import { createSerialQueue } from '../../tools/serialQueue'
import { createTimer } from '../../tools/timer'

// Android reports nothing when location is switched off or on from Quick Settings.
const ACCESS_POLL_INTERVAL_MS = 5000

/**
 * Starts one location watch as soon as access allows it, together with the background task that
 * lets fixes arrive while another app is in front. The watch outlives a loss of access, because
 * neither could be started again from the background.
 */
export function createLocationFeed({ device, services }, { onFix, onAccessChange, onStopRequest }) {
  const enqueue = createSerialQueue()
  const pollTimer = createTimer(device.clock, () => updateAccess(device.location.checkAccess))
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

  function handleFix(fix) {
    applyAccess('granted')
    onFix(fix)
  }

  function applyAccess(access) {
    if (isClosed) return
    pollTimer.restart(ACCESS_POLL_INTERVAL_MS)
    onAccessChange(access)
  }

  function updateAccess(readAccess) {
    return enqueue(async () => {
      // If the request fails, access stays unknown until the next poll.
      const access = isClosed ? null : await readAccess().catch(() => null)
      if (access === 'granted' && !isClosed) {
        stopWatch ??= device.location.watch({ onFix: handleFix, onAccessChange: applyAccess })
        startBackgroundTask()
      }
      applyAccess(access)
    })
  }

  const unsubscribeFromAppState = device.appState.subscribe(isForeground => {
    if (isForeground) updateAccess(device.location.checkAccess)
  })

  return {
    requestAccess: () => updateAccess(device.location.requestAccess),

    close() {
      isClosed = true
      pollTimer.stop()
      stopWatch?.()
      unsubscribeFromAppState()
    },

    stopBackgroundTask: () => services.backgroundTasks.stopTask('location').catch(() => {})
  }
}
