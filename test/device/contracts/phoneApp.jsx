import '../nativeLayer'

import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AppRegistry, PermissionsAndroid } from 'react-native'
import initSqlJs from 'sql.js/dist/sql-wasm.js'

import { name as appName } from '../../../app.json'
import { ADAPTER } from '../../../dev/standIns/bluetooth'
import { createStandInDevice } from '../../../dev/standIns'
import { STAND_IN_VIEWS } from '../../../dev/standIns/views'
import { createClock } from '../../../src/device/clock'
import { installAppStateFake } from '../fakes/appState'
import { blePlxFake } from '../fakes/blePlx'
import Config from '../fakes/config'
import { systemBarsFake } from '../fakes/edgeToEdge'
import { fsFake } from '../fakes/fs'
import { geolocationFake } from '../fakes/geolocation'
import { keepAwakeFake } from '../fakes/keepAwake'
import { mapboxFake } from '../fakes/mapbox'
import { installMonotonicClockFake } from '../fakes/monotonicClock'
import { notifeeFake } from '../fakes/notifee'
import { orientationFake } from '../fakes/orientationLocker'
import { installPermissionsAndroidFake } from '../fakes/permissionsAndroid'
import { sensorsFake } from '../fakes/sensors'
import { shareFake } from '../fakes/share'
import { soundFake } from '../fakes/sound'
import { VisionCamera } from '../fakes/visionCamera'
import { setPlatform } from './platforms'

const METRES_PER_DEGREE = 111195
// 126 km/h, which is over the default limit.
const SPEED_MPS = 35

const advanceClock = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs))

async function pressByRole(role, name, waitMs = 500) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1))
  await advanceClock(waitMs)
}

async function driveNorth(durationS) {
  for (let elapsedS = 0; elapsedS <= durationS; elapsedS++) {
    const lat = 48 + (SPEED_MPS * elapsedS) / METRES_PER_DEGREE
    const fix = { lat, lon: 11, altitudeM: 550, speedMps: SPEED_MPS, courseDeg: 1, accuracyM: 5 }
    act(() => geolocationFake.emitFix(fix))
    await advanceClock(1000)
  }
}

async function stopTrip() {
  await pressByRole('button', 'Show controls')
  await pressByRole('button', 'Stop')
  await advanceClock(500)
}

const getHudResources = () => ({
  landscape: orientationFake.getOrientation() !== 'PORTRAIT',
  keepAwake: keepAwakeFake.isActive,
  hiddenSystemBars: systemBarsFake.isHidden,
  locationWatch: geolocationFake.isWatching()
})

function listMembers(device) {
  return Object.entries(device)
    .flatMap(([partName, part]) => Object.keys(part).map(name => `${partName}.${name}`))
    .filter(member => !member.includes('controls'))
}

/** Declares the tests that boot index.js over the fakes. They run in order in one process. */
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
    expect(geolocationFake.getIosPromptCount()).toBe(0)
    expect(blePlxFake.hasCreatedManager()).toBe(false)
    expect(VisionCamera.cameraPermissionStatus).toBe('not-determined')
    expect(fetch).not.toHaveBeenCalled()
    expect(mapboxFake.token).toBeNull()
  })

  it('hands the app every member that the stand-in device has', () => {
    const expectedMembers = listMembers(createStandInDevice({ views: STAND_IN_VIEWS }))
    expect(listMembers(PhoneApp().props.device)).toEqual(expect.arrayContaining(expectedMembers))
  })

  it('records a drive and releases what the HUD held', async () => {
    await pressByRole('button', 'Start HUD')
    await driveNorth(40)
    expect(screen.getByTestId('hud-speed')).toHaveTextContent('126')
    expect(soundFake.playbacks).toHaveLength(1)
    expect(Object.values(getHudResources())).not.toContain(false)
    expectServiceType('location')

    await stopTrip()
    expect(
      screen.getByLabelText('Distance: 1.4 km', { includeHiddenElements: true })
    ).toBeOnTheScreen()
    expect(Object.values(getHudResources())).not.toContain(true)
    expect(notifeeFake.getService()).toBeNull()
  })

  it('gives Mapbox its token only after consent', async () => {
    await pressByRole('button', 'Start HUD')
    await driveNorth(10)
    await stopTrip()
    expect(mapboxFake.token).toBeNull()

    await pressByRole('button', 'Load maps')
    expect(mapboxFake.token).toBe('pk.test')
    expect(screen.UNSAFE_getAllByType('MapView')).toHaveLength(1)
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
