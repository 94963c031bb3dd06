const MARK_INTERRUPTED = "UPDATE trips SET state = 'interrupted' WHERE state = 'recording'"

const UPSERT_TRIP = `
  INSERT INTO trips (
    id, vehicleId, startedAt, endedAt, state,
    distanceM, durationS, movingS, avgSpeedMps, maxSpeedMps
  )
  VALUES (?, (SELECT id FROM vehicles WHERE id = ?), ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    endedAt = excluded.endedAt,
    state = excluded.state,
    distanceM = excluded.distanceM,
    durationS = excluded.durationS,
    movingS = excluded.movingS,
    avgSpeedMps = excluded.avgSpeedMps,
    maxSpeedMps = excluded.maxSpeedMps`

const INSERT_POINT = `
  INSERT INTO tripPoints (tripId, pointIndex, t, lat, lon, alt, speedMps, heading, accuracyM)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`

/** The writes of a trip while it is being recorded. */
export function createTripRecordingRepository(database) {
  return {
    /**
     * Writes the trip's row and replaces its points from `firstPointIndex` on, atomically. The
     * vehicle may have been deleted since the trip started; `vehicleId` is then stored as null.
     */
    saveProgress: ({ trip, firstPointIndex, points }) =>
      database.transaction(async connection => {
        await connection.execute(UPSERT_TRIP, [
          trip.id,
          trip.vehicleId,
          trip.startedAt,
          trip.endedAt,
          trip.state,
          trip.distanceM,
          trip.durationS,
          trip.movingS,
          trip.avgSpeedMps,
          trip.maxSpeedMps
        ])
        await connection.execute('DELETE FROM tripPoints WHERE tripId = ? AND pointIndex >= ?', [
          trip.id,
          firstPointIndex
        ])
        for (const [offset, point] of points.entries()) {
          await connection.execute(INSERT_POINT, [
            trip.id,
            firstPointIndex + offset,
            trip.startedAt + Math.round(point.elapsedMs),
            point.lat,
            point.lon,
            point.altitudeM,
            point.speedMps,
            point.courseDeg,
            point.accuracyM
          ])
        }
      }),

    async markInterruptedTrips() {
      const rows = await database.execute("SELECT 1 FROM trips WHERE state = 'recording' LIMIT 1")
      if (rows.length > 0) await database.execute(MARK_INTERRUPTED)
    }
  }
}
