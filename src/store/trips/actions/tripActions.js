import { removeTrip, selectTripList, setTrips, setTripsFailed } from '../tripsSlice'

const PAGE_SIZE = 40

/** Sets the list to `loadedTrips` followed by the next page. */
const loadPageAfter =
  loadedTrips =>
  async (dispatch, getState, { repositories }) => {
    try {
      const olderThan = loadedTrips.at(-1)
      const page = await repositories.trips.listTrips({ limit: PAGE_SIZE, olderThan })
      const hasOlderTrips = page.length === PAGE_SIZE
      dispatch(setTrips({ items: [...loadedTrips, ...page], hasOlderTrips }))
    } catch {
      dispatch(setTripsFailed())
    }
  }

export const loadNewestTrips = () => loadPageAfter([])

export const loadOlderTrips = () => async (dispatch, getState) => {
  const { status, items, hasOlderTrips } = selectTripList(getState())
  if (status === 'loaded' && hasOlderTrips) await dispatch(loadPageAfter(items))
}

/** Resolves to `{ trip, route }`; `trip` is null if it has been deleted. */
export const loadTripDetail =
  tripId =>
  async (dispatch, getState, { repositories }) => ({
    trip: await repositories.trips.getTrip(tripId),
    route: await repositories.trips.getRoute(tripId)
  })

export const deleteTrip =
  tripId =>
  async (dispatch, getState, { repositories }) => {
    await repositories.trips.deleteTrip(tripId)
    dispatch(removeTrip(tripId))
  }
