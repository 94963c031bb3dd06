const BASE_UUID_SUFFIX = '-0000-1000-8000-00805f9b34fb'
const MAX_PROFILE_COUNT = 3

// Services 1800 to 187F are the Bluetooth standard's own, such as battery level: never a serial link.
const STANDARD_SERVICE = new RegExp(`^000018[0-7][0-9a-f]${BASE_UUID_SUFFIX}$`)

/** Expands a 16-bit UUID such as `fff0` to 128 bits. */
export function expandUuid(shortUuid) {
  return `0000${shortUuid}${BASE_UUID_SUFFIX}`
}

// Columns: service, notify characteristic, write characteristic.
const KNOWN_PROFILES = [
  // Veepeak, OBDLink CX, Carista
  ['fff0', 'fff1', 'fff2'].map(expandUuid),
  // LELink and many clones
  ['ffe0', 'ffe1', 'ffe1'].map(expandUuid),
  // Vgate iCar Pro, vLinker
  ['18f0', '2af0', '2af1'].map(expandUuid),
  // Vgate iCar 2, vLinker MC+
  [
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'
  ],
  // Nordic UART
  [
    '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400002-b5a3-f393-e0a9-e50e24dcca9e'
  ]
]

export function isKnownSerialService(serviceUuid) {
  return KNOWN_PROFILES.some(([knownUuid]) => knownUuid === serviceUuid)
}

function getProfileRank({ notify, write }) {
  const isKnownProfile = KNOWN_PROFILES.some(
    ([serviceUuid, notifyUuid, writeUuid]) =>
      serviceUuid === notify.serviceUuid && notifyUuid === notify.uuid && writeUuid === write.uuid
  )
  if (isKnownProfile) return 0
  return isKnownSerialService(notify.serviceUuid) ? 1 : 2
}

/**
 * Returns the `{ notify, write }` pairs of characteristics that may be the serial link, likeliest
 * first. Properties decide, because clones swap the known UUIDs; only ATZ confirms a pair.
 */
export function chooseSerialProfiles(characteristics) {
  const candidates = characteristics.filter(
    ({ serviceUuid }) => !STANDARD_SERVICE.test(serviceUuid)
  )
  const writable = candidates.filter(
    candidate => candidate.canWriteWithResponse || candidate.canWriteWithoutResponse
  )
  return candidates
    .filter(candidate => candidate.canNotify)
    .flatMap(notify =>
      writable
        .filter(write => write.serviceUuid === notify.serviceUuid)
        .map(write => ({ notify, write }))
    )
    .sort((first, second) => getProfileRank(first) - getProfileRank(second))
    .slice(0, MAX_PROFILE_COUNT)
}
