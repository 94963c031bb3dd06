// Fake of @notifee/react-native's Android service, with the library's own enums and validators.
import { EventType } from '@notifee/react-native/dist/types/Notification'
import {
  AndroidForegroundServiceType,
  AndroidImportance
} from '@notifee/react-native/dist/types/NotificationAndroid'
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel'
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification'
import { AppState, PermissionsAndroid } from 'react-native'

export { AndroidForegroundServiceType, AndroidImportance, EventType }

const MANIFEST_TYPES = {
  [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA]: ['camera', 'CAMERA'],
  [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION]: [
    'location',
    'ACCESS_COARSE_LOCATION'
  ]
}

let state

async function getTypeName(flag) {
  const [typeName, permissionName] = MANIFEST_TYPES[flag]
  if (await PermissionsAndroid.check(`android.permission.${permissionName}`)) return typeName
  throw new Error(`Native crash: service type ${typeName} needs ${permissionName}`)
}

export default {
  registerForegroundService: runTask => Object.assign(state, { runTask }),
  onForegroundEvent: foregroundListener => Object.assign(state, { foregroundListener }),
  onBackgroundEvent: backgroundListener => Object.assign(state, { backgroundListener }),

  createChannel: async channel => validateAndroidChannel(channel).id,

  async displayNotification({ id, title, body, android }) {
    const { asForegroundService, foregroundServiceTypes, actions } =
      validateAndroidNotification(android)
    // The running service refuses a notification with another id.
    if (!asForegroundService || (state.service && state.service.id !== id)) return
    const flags = foregroundServiceTypes ?? Object.keys(MANIFEST_TYPES)
    state.service = { id, title, body, actions, types: await Promise.all(flags.map(getTypeName)) }
    state.postCount++
  },

  async stopForegroundService() {
    state.service = null
  }
}

export const notifeeFake = {
  reset() {
    state = { service: null, postCount: 0 }
  },
  getService: () => state.service,
  getPostCount: () => state.postCount,
  /** Starts the service's JavaScript task, as the library does some time after the service. */
  startTask: () => state.runTask(),
  pressAction(actionId) {
    const { pressAction } = state.service.actions.find(action => action.pressAction.id === actionId)
    const listener =
      AppState.currentState === 'active' ? state.foregroundListener : state.backgroundListener
    return listener({ type: EventType.ACTION_PRESS, detail: { pressAction } })
  }
}
notifeeFake.reset()
