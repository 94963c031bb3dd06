import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType
} from '@notifee/react-native'
import { PermissionsAndroid, Platform } from 'react-native'

import { CodedError } from '../tools/codedError'
import { createEmitter } from '../tools/emitter'
import { createSerialQueue } from '../tools/serialQueue'
import { enqueuePermissionRequest } from './permissionQueue'

// Notifee has one service. Posting the same notification id again updates its text and types.
const NOTIFICATION_ID = 'recording'
const CHANNEL_ID = 'recording'
const NOTIFICATION_PERMISSION_API_LEVEL = 33

const { ACCESS_COARSE_LOCATION, CAMERA, POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS
const SERVICE_TYPES = {
  camera: { permission: CAMERA, flag: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA },
  location: {
    permission: ACCESS_COARSE_LOCATION,
    flag: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION
  }
}

// iOS has no such service: a trip continues through the `location` background mode.
const IOS_BACKGROUND_SERVICE = {
  show: async () => {},
  stop: async () => {},
  subscribeToActions: () => () => {}
}

/** Android kills the process if the service starts with a type whose permission is not granted. */
async function getGrantedTypeFlags(types) {
  const flags = []
  for (const type of types) {
    const { permission, flag } = SERVICE_TYPES[type]
    if (await PermissionsAndroid.check(permission)) flags.push(flag)
  }
  return flags
}

async function displayNotification({ title, body, channelName, actions }, foregroundServiceTypes) {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false
  })
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes,
      ongoing: true,
      autoCancel: false,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      actions: actions.map(({ id, label }) => ({ title: label, pressAction: { id } }))
    }
  })
}

function createForegroundService() {
  const enqueue = createSerialQueue()
  const actionPresses = createEmitter()
  const taskResolvers = []
  let currentRequest = null
  let hasRequestedPermission = false

  // JavaScript timers run in the background only while this task is pending. Notifee starts it after
  // a delay, so the service may have been stopped by then.
  notifee.registerForegroundService(async () => {
    if (currentRequest) await new Promise(resolve => taskResolvers.push(resolve))
  })

  async function handleEvent({ type, detail }) {
    if (type === EventType.ACTION_PRESS) actionPresses.emit(detail.pressAction.id)
  }
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)

  async function stopService() {
    if (!currentRequest) return
    currentRequest = null
    for (const resolveTask of taskResolvers.splice(0)) resolveTask()
    await notifee.stopForegroundService()
  }

  async function startService(request) {
    const typeFlags = await getGrantedTypeFlags(request.types)
    if (typeFlags.length === 0) {
      await stopService()
      throw new CodedError('PERMISSION_DENIED', `No permission for types "${request.types}"`)
    }
    currentRequest = request
    await displayNotification(request, typeFlags)
  }

  /** A notification posted before the grant stays hidden, so it is posted again. */
  async function requestNotificationPermission() {
    if (hasRequestedPermission || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) return
    hasRequestedPermission = true
    if (await PermissionsAndroid.check(POST_NOTIFICATIONS)) return
    const result = await enqueuePermissionRequest(() =>
      PermissionsAndroid.request(POST_NOTIFICATIONS)
    )
    if (result !== PermissionsAndroid.RESULTS.GRANTED) return
    await enqueue(() => currentRequest && startService(currentRequest))
  }

  return {
    async show(request) {
      await enqueue(() => startService(request))
      // The service runs without this permission, so recording neither waits for it nor fails on it.
      requestNotificationPermission().catch(() => {})
    },
    stop: () => enqueue(stopService),
    subscribeToActions: actionPresses.subscribe
  }
}

export function createBackgroundService() {
  return Platform.OS === 'android' ? createForegroundService() : IOS_BACKGROUND_SERVICE
}
