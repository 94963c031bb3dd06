import { createSlice } from '@reduxjs/toolkit'

import { endTrip } from '../drive'

export const tripsSlice = createSlice({
  name: 'trips',
  initialState: {
    /** @type {'stale' | 'loaded' | 'failed'} */
    status: 'stale',
    items: [],
    hasOlderTrips: false
  },
  reducers: {
    setTrips: (state, { payload }) => ({ ...payload, status: 'loaded' }),
    setTripsFailed(state) {
      state.status = 'failed'
    },
    removeTrip(state, { payload: tripId }) {
      state.items = state.items.filter(trip => trip.id !== tripId)
    }
  },
  extraReducers: builder =>
    builder.addCase(endTrip, state => {
      state.status = 'stale'
    })
})

export const { setTrips, setTripsFailed, removeTrip } = tripsSlice.actions

export const selectTripList = state => state.trips
