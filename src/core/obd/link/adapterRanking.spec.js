import { rankAdapters } from './adapterRanking'
import { expandUuid } from './gattProfiles'

function createDevice(name, rssiDbm, serviceUuids = []) {
  return { id: `id of ${name}`, name, rssiDbm, serviceUuids }
}

function rankNames(devices, lastAdapterId) {
  return rankAdapters(devices, lastAdapterId).map(device => device.name)
}

describe('rankAdapters', () => {
  it.each(['OBDII', 'VEEPEAK', 'IOS-Vlink', 'vLinker MC-IOS', 'OBDLink CX', 'Carista', 'ELM327'])(
    'takes "%s" for an adapter',
    name => {
      expect(rankAdapters([createDevice(name, -60)])[0].isLikelyAdapter).toBe(true)
    }
  )

  it.each(['Helmet intercom', 'Medicare band'])('does not take "%s" for an adapter', name => {
    expect(rankAdapters([createDevice(name, -60)])[0].isLikelyAdapter).toBe(false)
  })

  it('orders by name, then by service, then the rest, whatever the signal', () => {
    const devices = [
      createDevice('Speaker', -30),
      createDevice('BT05', -50, [expandUuid('ffe0')]),
      createDevice('OBDII', -90)
    ]
    expect(rankNames(devices)).toEqual(['OBDII', 'BT05', 'Speaker'])
  })

  it('orders a group by signal, with an unknown signal last', () => {
    const devices = [createDevice('A', null), createDevice('B', -80), createDevice('C', -40)]
    expect(rankNames(devices)).toEqual(['C', 'B', 'A'])
  })

  it('puts the last adapter first', () => {
    const devices = [createDevice('OBDII', -40), createDevice('Dongle', -90)]
    expect(rankNames(devices, 'id of Dongle')).toEqual(['Dongle', 'OBDII'])
  })

  it('omits a device with neither a name nor a serial service', () => {
    expect(rankAdapters([createDevice(null, -40)])).toEqual([])
  })

  it('keeps the last report of a device', () => {
    const reports = [createDevice('OBDII', -40), createDevice('OBDII', -70)]
    expect(rankAdapters(reports)).toMatchObject([{ rssiDbm: -70 }])
  })
})
