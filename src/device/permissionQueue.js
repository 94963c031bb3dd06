import { AppState, Platform } from 'react-native'

import { createSerialQueue } from '../tools/serialQueue'

// Android delivers a prompt's result as the activity resumes.
const RESULT_TIMEOUT_MS = 1000

// One queue for all adapters, because the activity has one listener for permission results.
const enqueue = createSerialQueue()

/** An activity that is destroyed under its prompt delivers no result, which would block the queue. */
function requestWithTimeout(requestPermission) {
  let timerId, subscription
  const timeout = new Promise((resolve, reject) => {
    const error = new Error(`No permission result ${RESULT_TIMEOUT_MS} ms after the app resumed`)
    subscription = AppState.addEventListener('change', state => {
      clearTimeout(timerId)
      if (state === 'active') timerId = setTimeout(() => reject(error), RESULT_TIMEOUT_MS)
    })
  })
  return Promise.race([requestPermission(), timeout]).finally(() => {
    clearTimeout(timerId)
    subscription.remove()
  })
}

/**
 * Calls `requestPermission` once no other prompt is open, and settles as it does. On Android, one of
 * two overlapping requests never settles. iOS queues its prompts itself.
 */
export function enqueuePermissionRequest(requestPermission) {
  if (Platform.OS !== 'android') return requestPermission()
  return enqueue(() => requestWithTimeout(requestPermission))
}
