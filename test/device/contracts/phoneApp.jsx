import '../nativeLayer'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppRegistry, PermissionsAndroid } from 'react-native'
import initSqlJs from 'sql.js/dist/sql-wasm.js'

import { name as appName } from '../../../app.json'
import { ADAPTER } from '../../../dev/standIns/bluetooth'
import { createClock } from '../../../src/device/clock'
import { installAppStateFake } from '../fakes/appState'
import { blePlxFake } from '../fakes/blePlx'
import Config from '../fakes/config'
import { fsFake } from '../fakes/fs'
import { mapboxFake } from '../fakes/mapbox'
import { installMonotonicClockFake } from '../fakes/monotonicClock'
import { notifeeFake } from '../fakes/notifee'
import { installPermissionsAndroidFake } from '../fakes/permissionsAndroid'
import { sensorsFake } from '../fakes/sensors'
import { shareFake } from '../fakes/share'
import { VisionCamera } from '../fakes/visionCamera'
import { setPlatform } from './platforms'

const advanceClock = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))

async function pressByRole(role, name, waitMs = 500) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1))
  await advanceClock(waitMs)
}

/** Declares the tests that boot index.js over the fakes. They share one process, as on a phone. */
export function declarePhoneAppTests(platform) {
  const isAndroid = platform === 'android'
  let permissions
  let PhoneApp

  function expectServiceType(type) {
    expect(notifeeFake.getService()?.types).toEqual(isAndroid ? [type] : undefined)
  }

  beforeAll(async () => {
    // Compiling SQLite takes real time, which the fake timers cannot advance.
    await initSqlJs()
    setPlatform(platform)
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
    installAppStateFake()
    installMonotonicClockFake()
    permissions = installPermissionsAndroidFake()
    blePlxFake.reset({ clock: createClock() })
    Config.MAPBOX_TOKEN = 'pk.test'
    globalThis.fetch = jest.fn()

    const registerSpy = jest.spyOn(AppRegistry, 'registerComponent')
    require('../../../index')
    PhoneApp = new Map(registerSpy.mock.calls).get(appName)()
  })

  beforeEach(async () => {
    render(<PhoneApp />)
    await advanceClock(500)
  })

  it('launches with no prompt, request or map SDK', () => {
    expect(permissions.getPromptedPermissions()).toEqual([])
    expect(blePlxFake.hasCreatedManager()).toBe(false)
    expect(VisionCamera.cameraPermissionStatus).toBe('not-determined')
    expect(fetch).not.toHaveBeenCalled()
    expect(mapboxFake.token).toBeNull()
  })

  it('scans for fault codes', async () => {
    await pressByRole('tab', 'OBD')
    await pressByRole('button', 'Find adapters', 2000)
    await pressByRole('button', new RegExp(`^${ADAPTER.name}`), 10000)
    await pressByRole('button', 'Read fault codes')
    await pressByRole('button', 'Scan', 10000)

    expect(screen.getByText('P0301')).toBeVisible()
  })

  it('records a clip, locks it on impact and shares it', async () => {
    // The camera library prompts by itself, and the system then reports the grant to every library.
    permissions.setGranted(PermissionsAndroid.PERMISSIONS.CAMERA, true)
    await pressByRole('tab', 'Dashcam')
    await pressByRole('button', 'Start recording', 10000)
    expectServiceType('camera')
    act(() => sensorsFake.emitSample('accelerometer', { x: 0, y: 0, z: isAndroid ? 29.4 : -3 }))
    await pressByRole('button', 'Stop recording')
    await pressByRole('button', /Locked \(impact\)/)
    await pressByRole('button', /^Share/)

    const [{ path, url }] = shareFake.requests
    expect(path).toMatch(isAndroid ? /clips\/.+\.mp4$/ : /clips\/.+\.mov$/)
    expect(fsFake.isExcludedFromBackup(path)).toBe(true)
    expect(screen.UNSAFE_getByType('Video').props.source.uri).toBe(url)
    expect(notifeeFake.getService()).toBeNull()
  })
}
