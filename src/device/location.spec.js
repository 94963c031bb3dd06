import { PermissionsAndroid, Platform } from 'react-native'

import { createClockStandIn } from '../../dev/standIns/clock'
import { createLocationStandIn } from '../../dev/standIns/location'
import { declareLocationContract, FIX, startWatch } from '../../test/device/contracts/location'
import { describeOnEachPlatform, describeOnPlatform } from '../../test/device/contracts/platforms'
import { geolocationFake } from '../../test/device/fakes/geolocation'
import { installPermissionsAndroidFake } from '../../test/device/fakes/permissionsAndroid'
import { flushPromises } from '../../test/device/flushPromises'
import { createLocation } from './location'

jest.mock('@react-native-community/geolocation', () =>
  require('../../test/device/fakes/geolocation')
)
jest.mock(
  'react-native-device-info',
  () => require('../../test/device/fakes/geolocation').deviceInfoLocationFunctions
)

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS

function createAdapterSubject() {
  geolocationFake.reset()
  const permissions = installPermissionsAndroidFake()

  function setAccess(access) {
    const isGranted = access !== 'denied'
    geolocationFake.setLocationEnabled(access !== 'off')
    if (Platform.OS === 'ios') geolocationFake.setIosStatus(isGranted ? 'authorized' : 'denied')
    for (const permission of [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]) {
      permissions.setGranted(permission, isGranted)
      permissions.setAnswer(permission, 'denied')
    }
  }

  const getListenerCount = () => Number(geolocationFake.isWatching())
  const controls = { setAccess, getListenerCount, emitFix: geolocationFake.emitFix }
  return { location: createLocation(), controls, permissions }
}

describe('location stand-in', () => {
  declareLocationContract(() => {
    const location = createLocationStandIn({ clock: createClockStandIn() })
    location.controls.stopAutomaticFixes()
    return { location, controls: location.controls }
  })
})

describeOnEachPlatform('location adapter', () => {
  declareLocationContract(createAdapterSubject)

  it('does not prompt for an access check', async () => {
    const { location, permissions } = createAdapterSubject()
    await location.checkAccess()
    expect(permissions.getPromptedPermissions().length + geolocationFake.getIosPromptCount()).toBe(
      0
    )
  })

  it('does not take a transient error for a loss of access', async () => {
    const { onAccessChange } = await startWatch(createAdapterSubject().location)
    geolocationFake.emitError({ code: 2, message: 'Unable to retrieve location.' })
    await flushPromises()
    expect(onAccessChange).not.toHaveBeenCalled()
  })
})

describeOnPlatform('android', 'location adapter', () => {
  it('reports approximate access when only the coarse permission is granted', async () => {
    const { location, permissions } = createAdapterSubject()
    permissions.setAnswer(ACCESS_FINE_LOCATION, 'denied')
    expect(await location.requestAccess()).toBe('approximate')
  })

  it.each([
    ['California', 37.4225, -122.0816, -32],
    ['Iceland', 64.1, -21.9, 66],
    ['Sri Lanka', 6.93, 79.85, -98]
  ])(
    'converts altitude from the ellipsoid to sea level in %s',
    async (region, lat, lon, geoidM) => {
      const { onFix } = await startWatch(createAdapterSubject().location)
      geolocationFake.emitFix({ ...FIX, lat, lon, altitudeM: geoidM + 100 })
      expect(Math.abs(onFix.mock.lastCall[0].altitudeM - 100)).toBeLessThan(1.5)
    }
  )

  it('restarts a watch that found no provider, once there is one', async () => {
    const { location, controls } = createAdapterSubject()
    controls.setAccess('off')
    const { onFix } = await startWatch(location)
    controls.setAccess('granted')
    await location.checkAccess()
    await flushPromises()
    controls.emitFix(FIX)
    expect(onFix).toHaveBeenCalledTimes(1)
  })
})

describeOnPlatform('ios', 'location adapter', () => {
  it('enables background updates with when-in-use authorization', () => {
    createAdapterSubject()
    expect(geolocationFake.getConfiguration()).toMatchObject({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: true
    })
  })

  it('reports a refused prompt as denied', async () => {
    const { location } = createAdapterSubject()
    geolocationFake.setIosPromptAnswer('denied')
    expect(await location.requestAccess()).toBe('denied')
  })

  it('prompts again after "Allow Once" has expired', async () => {
    const { location } = createAdapterSubject()
    await location.requestAccess()
    geolocationFake.setIosStatus('notDetermined')
    await startWatch(location)
    expect(geolocationFake.getIosPromptCount()).toBe(2)
  })

  it('gives fixes once Location Services is on, if it was off at the first request', async () => {
    const { location } = createAdapterSubject()
    const onFix = jest.fn()
    geolocationFake.setLocationEnabled(false)
    await location.requestAccess()
    geolocationFake.setLocationEnabled(true)
    await location.checkAccess()
    location.watch({ onFix, onAccessChange: jest.fn() })
    await flushPromises()
    geolocationFake.emitFix(FIX)
    expect(onFix).toHaveBeenCalledTimes(1)
  })

  it('reports a refusal of the prompt that a watch raised', async () => {
    const { location } = createAdapterSubject()
    await location.requestAccess()
    geolocationFake.setIosStatus('notDetermined')
    geolocationFake.setIosPromptAnswer('denied')
    const { onAccessChange } = await startWatch(location)
    expect(onAccessChange).toHaveBeenLastCalledWith('denied')
  })

  it.each(['denied', 'restricted'])(
    'reports the status %s during a watch as denied',
    async status => {
      const { onAccessChange } = await startWatch(createAdapterSubject().location)
      geolocationFake.setIosStatus(status)
      await flushPromises()
      expect(onAccessChange).toHaveBeenLastCalledWith('denied')
    }
  )

  it('reports a speed of -1 as null', async () => {
    const { onFix } = await startWatch(createAdapterSubject().location)
    geolocationFake.emitFix({ ...FIX, speedMps: null })
    expect(onFix.mock.lastCall[0].speedMps).toBeNull()
  })

  it('leaves altitude as it is', async () => {
    const { onFix } = await startWatch(createAdapterSubject().location)
    geolocationFake.emitFix({ ...FIX, altitudeM: 100 })
    expect(onFix.mock.lastCall[0].altitudeM).toBe(100)
  })

  it('reports approximate access while every fix is kilometres wide', async () => {
    const { location } = createAdapterSubject()
    await startWatch(location)
    geolocationFake.emitFix({ ...FIX, accuracyM: 5000 })
    expect(await location.checkAccess()).toBe('approximate')
  })

  it('does not take the negative accuracy of an invalid fix for precise access', async () => {
    const { location } = createAdapterSubject()
    await startWatch(location)
    geolocationFake.emitFix({ ...FIX, accuracyM: -1 })
    geolocationFake.emitFix({ ...FIX, accuracyM: 5000 })
    expect(await location.checkAccess()).toBe('approximate')
  })

  it('does not take a cell-tower fix in a tunnel for approximate access', async () => {
    const { location } = createAdapterSubject()
    await startWatch(location)
    geolocationFake.emitFix(FIX)
    geolocationFake.emitFix({ ...FIX, accuracyM: 1414 })
    expect(await location.checkAccess()).toBe('granted')
  })
})
