import { PermissionsAndroid, Platform } from 'react-native'

import { permissionPromptFake, showPermissionPrompt } from './permissionPrompt'

const { GRANTED, DENIED, NEVER_ASK_AGAIN } = PermissionsAndroid.RESULTS
const { BLUETOOTH_CONNECT, BLUETOOTH_SCAN, POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS

// Android refuses a permission that its API level does not have, without a prompt.
const MINIMUM_API_LEVELS = {
  [BLUETOOTH_CONNECT]: 31,
  [BLUETOOTH_SCAN]: 31,
  [POST_NOTIFICATIONS]: 33
}

/**
 * Replaces the methods of `PermissionsAndroid` and returns the controls. Nothing is granted at first,
 * and the user accepts every prompt unless `setAnswer` says otherwise. Call it in `beforeEach`.
 */
export function installPermissionsAndroidFake() {
  const results = new Map()
  const answers = new Map()
  const promptedPermissions = []
  permissionPromptFake.reset()

  function assertAndroid() {
    if (Platform.OS !== 'android') throw new Error(`PermissionsAndroid used on ${Platform.OS}`)
  }

  function requestPermission(permission) {
    assertAndroid()
    if (Platform.Version < MINIMUM_API_LEVELS[permission]) return NEVER_ASK_AGAIN
    if ((results.get(permission) ?? DENIED) === DENIED) {
      promptedPermissions.push(permission)
      results.set(permission, answers.get(permission) ?? GRANTED)
    }
    return results.get(permission)
  }

  PermissionsAndroid.check = async permission => {
    assertAndroid()
    return results.get(permission) === GRANTED
  }
  PermissionsAndroid.request = async permission => {
    await showPermissionPrompt()
    return requestPermission(permission)
  }
  PermissionsAndroid.requestMultiple = async permissions => {
    await showPermissionPrompt()
    return Object.fromEntries(
      permissions.map(permission => [permission, requestPermission(permission)])
    )
  }

  return {
    /** Sets the user's answer to later prompts: `granted`, `denied` or `never_ask_again`. */
    setAnswer: (permission, result) => answers.set(permission, result),
    /** Changes a permission without a prompt, as the system settings do. */
    setGranted: (permission, isGranted) => results.set(permission, isGranted ? GRANTED : DENIED),
    isGranted: permission => results.get(permission) === GRANTED,
    getPromptedPermissions: () => [...promptedPermissions]
  }
}
