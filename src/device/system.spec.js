import { Linking } from 'react-native'

import { createSystemStandIn } from '../../dev/standIns/system'
import { describeOnEachPlatform, describeOnPlatform } from '../../test/device/contracts/platforms'
import { declareSystemContract } from '../../test/device/contracts/system'
import { installBackHandlerFake } from '../../test/device/fakes/backHandler'
import { createSystem } from './system'

jest.mock('react-native-device-info', () => require('../../test/device/fakes/deviceInfo'))
jest.mock('react-native-localize', () => require('../../test/device/fakes/localize'))

const createAdapterSubject = () => ({ controls: installBackHandlerFake(), system: createSystem() })

beforeEach(() => jest.clearAllMocks())

describe('system stand-in', () => {
  declareSystemContract(() => {
    const system = createSystemStandIn({ regionCode: 'DE' })
    return { system, controls: system.controls }
  })
})

describeOnEachPlatform('system adapter', () => {
  declareSystemContract(createAdapterSubject)

  it("opens the app's page in the system settings", async () => {
    await createSystem().openAppSettings()
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})

describeOnPlatform('android', 'system adapter', () => {
  it('consumes Back while subscribed', () => {
    const { system, controls } = createAdapterSubject()
    system.subscribeToBackButton(() => {})
    expect(controls.pressBackButton()).toBe(true)
  })

  it('opens the location page of the system settings', async () => {
    await createSystem().openLocationSettings()
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS')
  })
})

describeOnPlatform('ios', 'system adapter', () => {
  it("opens the app's page for the location settings", async () => {
    await createSystem().openLocationSettings()
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})
