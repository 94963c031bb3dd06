import { chooseSerialProfiles, expandUuid } from './gattProfiles'

const NOTIFY = { canNotify: true }
const WRITE = { canWriteWithoutResponse: true }
const BOTH = { canNotify: true, canWriteWithResponse: true }

/** Takes rows of service, characteristic and properties. Returns `notify/write` for each profile. */
function chooseProfileNames(...rows) {
  const characteristics = rows.map(([serviceUuid, uuid, properties]) => ({
    serviceUuid: expandUuid(serviceUuid),
    uuid: expandUuid(uuid),
    ...properties
  }))
  return chooseSerialProfiles(characteristics).map(
    ({ notify, write }) => `${notify.uuid.slice(4, 8)}/${write.uuid.slice(4, 8)}`
  )
}

describe('chooseSerialProfiles', () => {
  it('prefers the known write characteristic, and keeps the other as a fallback', () => {
    const names = chooseProfileNames(['fff0', 'fff1', BOTH], ['fff0', 'fff2', WRITE])
    expect(names).toEqual(['fff1/fff2', 'fff1/fff1'])
  })

  it('goes by properties where a clone swaps the known UUIDs', () => {
    const names = chooseProfileNames(['fff0', 'fff1', WRITE], ['fff0', 'fff2', NOTIFY])
    expect(names).toEqual(['fff2/fff1'])
  })

  it('puts a known service before an unknown one', () => {
    const names = chooseProfileNames(
      ['ae00', 'ae01', BOTH],
      ['18f0', '2af0', NOTIFY],
      ['18f0', '2af1', WRITE]
    )
    expect(names).toEqual(['2af0/2af1', 'ae01/ae01'])
  })

  it('does not pair characteristics of different services', () => {
    expect(chooseProfileNames(['ae00', 'ae01', NOTIFY], ['af00', 'af01', WRITE])).toEqual([])
  })

  it('never writes to a standard service', () => {
    expect(chooseProfileNames(['180d', '2a37', NOTIFY], ['180d', '2a39', WRITE])).toEqual([])
  })

  it('offers at most three profiles', () => {
    expect(chooseProfileNames(['ae00', 'ae01', BOTH], ['ae00', 'ae02', BOTH])).toHaveLength(3)
  })
})
