import { isKnownSerialService } from './gattProfiles'

const ADAPTER_NAME = /obd|\belm|v-?link|vgate|\bicar|veepeak|carista|le-?link|konnwei|viecar|kiwi/i
const WEAKEST_RSSI_DBM = -128

function getRank({ id, name, serviceUuids }, lastAdapterId) {
  if (id === lastAdapterId) return 0
  if (ADAPTER_NAME.test(name ?? '')) return 1
  // Receipt printers and other serial devices advertise the same services.
  return serviceUuids.some(isKnownSerialService) ? 2 : null
}

/**
 * Orders discovered devices for the adapter list and adds `isLikelyAdapter` to each: the last
 * adapter, other likely ones, then the rest, each group by signal strength. A device reported more
 * than once keeps its last report, and one with no name is listed only if it is likely.
 */
export function rankAdapters(devices, lastAdapterId = null) {
  const latestReports = [...new Map(devices.map(device => [device.id, device])).values()]
  const bySignal = latestReports.sort(
    (first, second) => (second.rssiDbm ?? WEAKEST_RSSI_DBM) - (first.rssiDbm ?? WEAKEST_RSSI_DBM)
  )
  const likelyDevices = bySignal
    .filter(device => getRank(device, lastAdapterId) !== null)
    .sort((first, second) => getRank(first, lastAdapterId) - getRank(second, lastAdapterId))
  const otherDevices = bySignal.filter(device => device.name && !likelyDevices.includes(device))
  return [
    ...likelyDevices.map(device => ({ ...device, isLikelyAdapter: true })),
    ...otherDevices.map(device => ({ ...device, isLikelyAdapter: false }))
  ]
}
