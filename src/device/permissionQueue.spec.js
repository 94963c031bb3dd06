import { PermissionsAndroid } from 'react-native'

import { createServiceRequest } from '../../test/device/contracts/backgroundService'
import { describeOnPlatform } from '../../test/device/contracts/platforms'
import { installAppStateFake } from '../../test/device/fakes/appState'
import { notifeeFake } from '../../test/device/fakes/notifee'
import { permissionPromptFake } from '../../test/device/fakes/permissionPrompt'
import { installPermissionsAndroidFake } from '../../test/device/fakes/permissionsAndroid'
import { visionCameraFake } from '../../test/device/fakes/visionCamera'
import { createBackgroundService } from './backgroundService'
import { createBluetooth } from './bluetooth'
import { createCamera } from './camera'
import { createLocation } from './location'

jest.mock('@notifee/react-native', () => require('../../test/device/fakes/notifee'))
jest.mock('@react-native-community/geolocation', () =>
  require('../../test/device/fakes/geolocation')
)
jest.mock(
  'react-native-device-info',
  () => require('../../test/device/fakes/geolocation').deviceInfoLocationFunctions
)
jest.mock('react-native-ble-plx', () => require('../../test/device/fakes/blePlx'))
jest.mock('react-native-fs', () => require('../../test/device/fakes/fs'))
jest.mock('react-native-vision-camera', () => require('../../test/device/fakes/visionCamera'))

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_SCAN } =
  PermissionsAndroid.PERMISSIONS

const runPendingPromises = () => jest.advanceTimersByTimeAsync(0)

/** A trip's service asks for the notification permission without a tap. */
async function startTripService() {
  await createBackgroundService().show(createServiceRequest('location'))
  await runPendingPromises()
}

async function answerPrompt() {
  await runPendingPromises()
  permissionPromptFake.answerPrompt()
  await runPendingPromises()
}

describeOnPlatform('android', 'permission queue', () => {
  let appState
  let permissions

  async function destroyActivityAndReturn() {
    await runPendingPromises()
    appState.setForeground(false)
    permissionPromptFake.reset()
    appState.setForeground(true)
    await jest.runAllTimersAsync()
  }

  beforeEach(() => {
    jest.useFakeTimers()
    notifeeFake.reset()
    visionCameraFake.reset()
    appState = installAppStateFake()
    permissions = installPermissionsAndroidFake()
    permissions.setGranted(ACCESS_COARSE_LOCATION, true)
    permissionPromptFake.keepNextPromptOpen()
  })

  afterEach(() => jest.useRealTimers())

  it('grants camera access that is requested under the notification prompt', async () => {
    const onResult = jest.fn()
    await startTripService()
    createCamera().requestAccess().then(onResult)
    await answerPrompt()
    expect(onResult).toHaveBeenCalledWith(true)
  })

  it('grants Bluetooth access that is requested under the notification prompt', async () => {
    await startTripService()
    createBluetooth().requestAccess()
    await answerPrompt()
    expect(permissions.isGranted(BLUETOOTH_SCAN)).toBe(true)
  })

  it('grants location access that is requested under the notification prompt', async () => {
    await startTripService()
    createLocation().requestAccess()
    await answerPrompt()
    expect(permissions.isGranted(ACCESS_FINE_LOCATION)).toBe(true)
  })

  it('delivers the result of a camera prompt under which the service starts', async () => {
    const onResult = jest.fn()
    createCamera().requestAccess().then(onResult)
    await startTripService()
    await answerPrompt()
    expect(onResult).toHaveBeenCalledWith(true)
  })

  it('waits for as long as a prompt is open', async () => {
    const onResult = jest.fn()
    createCamera().requestAccess().then(onResult)
    await runPendingPromises()
    appState.setForeground(false)
    await jest.runAllTimersAsync()
    appState.setForeground(true)
    await answerPrompt()
    expect(onResult).toHaveBeenCalledWith(true)
  })

  it('prompts again after the activity was destroyed under a prompt', async () => {
    await startTripService()
    await destroyActivityAndReturn()
    expect(await createCamera().requestAccess()).toBe(true)
  })

  it('leaves no listener or timer after a result', async () => {
    await startTripService()
    appState.setForeground(false)
    appState.setForeground(true)
    await answerPrompt()
    expect([appState.getListenerCount(), jest.getTimerCount()]).toEqual([0, 0])
  })
})
