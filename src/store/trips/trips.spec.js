import { launchStore } from '../../../dev/launchStore'
import { writeSampleTrips } from '../../../dev/sampleData/trips'
import { deleteTrip, loadNewestTrips, loadOlderTrips, loadTripDetail, selectTripList } from '.'

async function launchWithTrips(options) {
  const { store, database } = await launchStore()
  await writeSampleTrips(database, { seed: 1, ...options })
  await store.dispatch(loadNewestTrips())
  const getTripIds = () => selectTripList(store.getState()).items.map(trip => trip.id)
  return { store, database, getTripIds }
}

describe('trips', () => {
  it('pages through every trip once, newest first', async () => {
    const { store, getTripIds } = await launchWithTrips({ tripCount: 100 })

    while (selectTripList(store.getState()).hasOlderTrips) await store.dispatch(loadOlderTrips())

    expect(getTripIds()).toEqual(Array.from({ length: 100 }, (_, index) => `trip-${index}`))
  })

  it('adds a page once when it is requested twice at a time', async () => {
    const { store, getTripIds } = await launchWithTrips({ tripCount: 100 })

    await Promise.all([store.dispatch(loadOlderTrips()), store.dispatch(loadOlderTrips())])

    expect(getTripIds()).toHaveLength(80)
  })

  it('lists trips without reading points', async () => {
    const { store, database } = await launchWithTrips({ tripCount: 3 })
    await database.execute('DROP TABLE tripPoints')

    await store.dispatch(loadNewestTrips())

    expect(selectTripList(store.getState()).status).toBe('loaded')
  })

  it('deletes the points with their trip', async () => {
    const { store, database } = await launchWithTrips({ tripCount: 2 })

    await store.dispatch(deleteTrip('trip-0'))

    expect(await database.execute('SELECT * FROM tripPoints')).toEqual([])
  })

  it('keeps both ends of a route that it samples', async () => {
    const { store, database } = await launchWithTrips({ tripCount: 1, pointCount: 6502 })
    const points = await database.execute('SELECT lat, lon FROM tripPoints ORDER BY pointIndex')

    const { route } = await store.dispatch(loadTripDetail('trip-0'))

    expect([route.length, route[0], route.at(-1)]).toEqual([3252, points[0], points.at(-1)])
  })
})
