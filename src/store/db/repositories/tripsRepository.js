// A phone's screen cannot show more, and a fixed bound keeps a long trip as quick as a short one.
const MAX_ROUTE_POINT_COUNT = 6000

const FIRST_PAGE_CURSOR = { startedAt: Number.MAX_SAFE_INTEGER, id: '' }

export function createTripsRepository(database) {
  return {
    /** Ended trips, newest first, that started before the trip `olderThan`. Reads no points. */
    listTrips: ({ limit, olderThan = FIRST_PAGE_CURSOR }) =>
      database.execute(
        `SELECT * FROM trips WHERE state != 'recording' AND (startedAt, id) < (?, ?)
         ORDER BY startedAt DESC, id DESC LIMIT ?`,
        [olderThan.startedAt, olderThan.id, limit]
      ),

    async getTrip(tripId) {
      const [trip] = await database.execute('SELECT * FROM trips WHERE id = ?', [tripId])
      return trip ?? null
    },

    /** The trip's positions in order, evenly sampled, always with the first and the last. */
    async getRoute(tripId) {
      const [{ lastIndex }] = await database.execute(
        'SELECT max(pointIndex) AS lastIndex FROM tripPoints WHERE tripId = ?',
        [tripId]
      )
      if (lastIndex === null) return []
      const stride = Math.ceil((lastIndex + 1) / MAX_ROUTE_POINT_COUNT)
      return database.execute(
        `SELECT lat, lon FROM tripPoints WHERE tripId = ? AND (pointIndex % ? = 0 OR pointIndex = ?)
         ORDER BY pointIndex`,
        [tripId, stride, lastIndex]
      )
    },

    deleteTrip: tripId => database.execute('DELETE FROM trips WHERE id = ?', [tripId])
  }
}
