import { createNetworkStandIn } from '../../dev/standIns/network'
import { declareNetworkContract } from '../../test/device/contracts/network'
import { describeOnEachPlatform } from '../../test/device/contracts/platforms'
import { netInfoFake } from '../../test/device/fakes/netInfo'
import { flushPromises } from '../../test/device/flushPromises'
import { createNetwork } from './network'

jest.mock('@react-native-community/netinfo', () => require('../../test/device/fakes/netInfo'))

describe('network stand-in', () => {
  declareNetworkContract(() => {
    const network = createNetworkStandIn()
    return { network, controls: network.controls }
  })
})

describeOnEachPlatform('network adapter', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn(async () => ({ status: 204 }))
    netInfoFake.setOnline(true)
  })

  declareNetworkContract(() => ({ network: createNetwork(), controls: netInfoFake }))

  it('sends no reachability request', async () => {
    createNetwork().subscribe(() => {})
    await flushPromises()
    expect(fetch).not.toHaveBeenCalled()
  })
})
