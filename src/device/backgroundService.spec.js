import { PermissionsAndroid } from 'react-native'

import { createBackgroundServiceStandIn } from '../../dev/standIns/backgroundService'
import {
  createServiceRequest,
  declareBackgroundServiceContract
} from '../../test/device/contracts/backgroundService'
import { describeOnPlatform, setPlatform } from '../../test/device/contracts/platforms'
import { installAppStateFake } from '../../test/device/fakes/appState'
import { notifeeFake } from '../../test/device/fakes/notifee'
import { permissionPromptFake } from '../../test/device/fakes/permissionPrompt'
import { installPermissionsAndroidFake } from '../../test/device/fakes/permissionsAndroid'
import { flushPromises } from '../../test/device/flushPromises'
import { createBackgroundService } from './backgroundService'

jest.mock('@notifee/react-native', () => require('../../test/device/fakes/notifee'))

const { ACCESS_COARSE_LOCATION, CAMERA, POST_NOTIFICATIONS } = PermissionsAndroid.PERMISSIONS

const hasSettled = promise =>
  Promise.race([promise.then(() => true), flushPromises().then(() => false)])

beforeEach(notifeeFake.reset)

describe('backgroundService stand-in', () => {
  declareBackgroundServiceContract(() => {
    const backgroundService = createBackgroundServiceStandIn()
    const { notification, pressAction } = backgroundService.controls
    return { backgroundService, controls: { getService: notification.getValue, pressAction } }
  })
})

describeOnPlatform('android', 'backgroundService adapter', () => {
  let appState
  let permissions
  let backgroundService

  async function showService(...types) {
    await backgroundService.show(createServiceRequest(...types))
    await flushPromises()
  }

  beforeEach(() => {
    appState = installAppStateFake()
    permissions = installPermissionsAndroidFake()
    permissions.setGranted(ACCESS_COARSE_LOCATION, true)
    permissions.setGranted(CAMERA, true)
    backgroundService = createBackgroundService()
  })

  afterEach(async () => {
    permissionPromptFake.answerPrompt()
    await flushPromises()
  })

  declareBackgroundServiceContract(() => ({ backgroundService, controls: notifeeFake }))

  it('leaves out a type whose permission is not granted', async () => {
    permissions.setGranted(ACCESS_COARSE_LOCATION, false)
    await showService('location', 'camera')
    expect(notifeeFake.getService().types).toEqual(['camera'])
  })

  it('rejects with PERMISSION_DENIED when no type is granted', async () => {
    permissions.setGranted(CAMERA, false)
    await expect(showService('camera')).rejects.toMatchObject({ code: 'PERMISSION_DENIED' })
  })

  it('reports an action pressed while the app is in the background', async () => {
    const listener = jest.fn()
    backgroundService.subscribeToActions(listener)
    await showService('camera')
    appState.setForeground(false)
    await notifeeFake.pressAction('camera')
    expect(listener).toHaveBeenCalledWith('camera')
  })

  it("keeps the service's task pending until stop", async () => {
    await showService('camera')
    const task = notifeeFake.startTask()
    expect(await hasSettled(task)).toBe(false)
    await backgroundService.stop()
    expect(await hasSettled(task)).toBe(true)
  })

  it('ends a task that starts after stop', async () => {
    await showService('camera')
    await backgroundService.stop()
    expect(await hasSettled(notifeeFake.startTask())).toBe(true)
  })

  it('asks for the notification permission at the first show only', async () => {
    permissions.setAnswer(POST_NOTIFICATIONS, 'denied')
    expect(permissions.getPromptedPermissions()).toEqual([])
    await showService('camera')
    await showService('location')
    expect(permissions.getPromptedPermissions()).toEqual([POST_NOTIFICATIONS])
  })

  it('does not ask for the notification permission on Android 12', async () => {
    setPlatform('android', 32)
    const requestSpy = jest.spyOn(PermissionsAndroid, 'request')
    await showService('camera')
    expect(requestSpy).not.toHaveBeenCalled()
  })

  it('runs while the notification prompt is unanswered', async () => {
    permissionPromptFake.keepNextPromptOpen()
    await showService('camera')
    expect(notifeeFake.getService().types).toEqual(['camera'])
  })

  it('posts the notification again once it is permitted', async () => {
    await showService('camera')
    expect(notifeeFake.getPostCount()).toBe(2)
  })

  it('does not restart a stopped service when notifications are permitted', async () => {
    permissionPromptFake.keepNextPromptOpen()
    await showService('camera')
    await backgroundService.stop()
    permissionPromptFake.answerPrompt()
    await flushPromises()
    expect(notifeeFake.getService()).toBeNull()
  })
})

describeOnPlatform('ios', 'backgroundService adapter', () => {
  it('posts no notification', async () => {
    await createBackgroundService().show(createServiceRequest('location'))
    expect(notifeeFake.getPostCount()).toBe(0)
  })
})
