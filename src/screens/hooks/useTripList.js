import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { loadNewestTrips, selectTripList } from '../../store/trips'

/** The loaded trips, read again once a new trip has made them stale. */
export function useTripList() {
  const dispatch = useDispatch()
  const tripList = useSelector(selectTripList)

  useEffect(() => {
    if (tripList.status === 'stale') dispatch(loadNewestTrips())
  }, [dispatch, tripList.status])

  return tripList
}
