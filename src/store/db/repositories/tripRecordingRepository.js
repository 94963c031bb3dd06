const MARK_INTERRUPTED = "UPDATE trips SET state = 'interrupted' WHERE state = 'recording'"

// The subquery stores null for a vehicle that has been deleted since the trip started.
const INSERT_TRIP = `
  INSERT INTO trips (id, vehicleId, startedAt, state)
  VALUES (?, (SELECT id FROM vehicles WHERE id = ?), ?, 'recording')`

const UPDATE_TRIP = `
  UPDATE trips
  SET endedAt = ?, state = ?,
    distanceM = ?, durationS = ?, movingS = ?, avgSpeedMps = ?, maxSpeedMps = ?
  WHERE id = ?
  RETURNING id`

const DELETE_POINTS = 'DELETE FROM tripPoints WHERE tripId = ? AND pointIndex >= ?'

const INSERT_POINT = `
  INSERT INTO tripPoints (tripId, pointIndex, t, lat, lon, alt, speedMps, heading, accuracyM)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`

async function insertTrip(connection, { id, vehicleId, startedAt }) {
  // Repeats the recovery at launch, which fails on a full disk.
  await connection.execute(MARK_INTERRUPTED)
  await connection.execute(INSERT_TRIP, [id, vehicleId, startedAt])
}

/** Resolves to false if the trip has been deleted. */
async function updateTrip(connection, trip) {
  const rows = await connection.execute(UPDATE_TRIP, [
    trip.endedAt,
    trip.state,
    trip.distanceM,
    trip.durationS,
    trip.movingS,
    trip.avgSpeedMps,
    trip.maxSpeedMps,
    trip.id
  ])
  return rows.length > 0
}

async function replacePoints(connection, trip, firstPointIndex, points) {
  await connection.execute(DELETE_POINTS, [trip.id, firstPointIndex])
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
}

/** The writes of a trip while it is being recorded. */
export function createTripRecordingRepository(database) {
  return {
    /** Writes the trip's row and replaces its points from `firstPointIndex` on, atomically. */
    saveProgress: ({ trip, isNew, firstPointIndex, points }) =>
      database.transaction(async connection => {
        if (isNew) await insertTrip(connection, trip)
        const hasRow = await updateTrip(connection, trip)
        if (hasRow) await replacePoints(connection, trip, firstPointIndex, points)
      }),

    /** Reads first, so that an ordinary launch writes nothing. */
    async markInterruptedTrips() {
      const rows = await database.execute("SELECT 1 FROM trips WHERE state = 'recording' LIMIT 1")
      if (rows.length > 0) await database.execute(MARK_INTERRUPTED)
    }
  }
}
