import { createMapStandIn } from '../../dev/standIns/map'
import { declareMapContract } from '../../test/device/contracts/map'
import Config from '../../test/device/fakes/config'
import * as mockSdk from '../../test/device/fakes/mapbox'
import { createMap } from './map'

const { mapboxFake } = mockSdk
const mockOnSdkImport = jest.fn()

jest.mock('react-native-config', () => require('../../test/device/fakes/config'))
jest.mock('@rnmapbox/maps', () => {
  mockOnSdkImport()
  return mockSdk
})

function createAdapterSubject({ hasMapToken }) {
  Config.MAPBOX_TOKEN = hasMapToken ? 'pk.test' : ''
  return { map: createMap(), getClearCount: () => mapboxFake.clearCount }
}

describe('map stand-in', () => {
  declareMapContract(options => {
    const map = createMapStandIn(options)
    return { map, getClearCount: map.controls.getClearCount }
  })
})

describe('map adapter', () => {
  beforeEach(() => {
    jest.resetModules()
    mockOnSdkImport.mockClear()
    mapboxFake.reset()
  })

  declareMapContract(createAdapterSubject)

  it('imports the SDK at load and not before', async () => {
    const { map } = createAdapterSubject({ hasMapToken: true })
    expect(mockOnSdkImport).not.toHaveBeenCalled()
    await map.load()
    expect(mockOnSdkImport).toHaveBeenCalledTimes(1)
  })

  it('never imports the unlinked SDK of a build with no token', async () => {
    const { map } = createAdapterSubject({ hasMapToken: false })
    await Promise.allSettled([map.load(), map.clearCache()])
    expect(mockOnSdkImport).not.toHaveBeenCalled()
  })

  it('sets the token and turns telemetry off at load', async () => {
    await createAdapterSubject({ hasMapToken: true }).map.load()
    expect(mapboxFake).toMatchObject({ token: 'pk.test', isTelemetryEnabled: false })
  })

  it('gives the SDK no token to clear its cache', async () => {
    await createAdapterSubject({ hasMapToken: true }).map.clearCache()
    expect(mapboxFake.token).toBeNull()
  })

  it('withholds the SDK from views until load has resolved', () => {
    const { map } = createAdapterSubject({ hasMapToken: true })
    expect(map.getSdk).toThrow('map.load() has not resolved')
  })
})
