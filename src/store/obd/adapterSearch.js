import { linkActions, selectHasFoundAdapter } from './linkSlice'

const SEARCH_DURATION_MS = 12000

/** Looks for Bluetooth devices for a limited time. */
export function createAdapterSearch({ device: { bluetooth, clock }, dispatch, getState }) {
  let activeSearch = null

  function stop(errorCode = null) {
    if (!activeSearch) return
    activeSearch.stopWatching?.()
    clock.clearTimeout(activeSearch.timerId)
    activeSearch = null
    dispatch(linkActions.setDisconnected(errorCode))
  }

  function finishSearch() {
    stop(selectHasFoundAdapter(getState()) ? null : 'adapterNotFound')
  }

  // A device keeps its first signal strength, so that rows do not swap under the user's thumb.
  function addReport({ devicesById }, report) {
    const known = devicesById.get(report.id)
    const name = known?.name ?? report.name
    const serviceUuids = [...new Set([...(known?.serviceUuids ?? []), ...report.serviceUuids])]
    if (known?.name === name && known.serviceUuids.length === serviceUuids.length) return

    const device = { ...(known ?? report), name, serviceUuids }
    devicesById.set(device.id, device)
    dispatch(linkActions.setDevice(device))
  }

  async function start() {
    const search = { devicesById: new Map(), timerId: null, stopWatching: null }
    const failSearch = error => search === activeSearch && stop(error.code ?? 'adapterNotFound')
    activeSearch = search
    dispatch(linkActions.setSearching())
    try {
      await bluetooth.requestAccess()
      if (search !== activeSearch) return
      search.timerId = clock.setTimeout(finishSearch, SEARCH_DURATION_MS)
      search.stopWatching = bluetooth.watchDevices({
        onDevice: report => addReport(search, report),
        onError: failSearch
      })
    } catch (error) {
      failSearch(error)
    }
  }

  return { start, stop }
}
