import { getDestination } from '../../src/tools/geo'
import { createRandom } from '../random'

const HOUR_MS = 3600000
const NEWEST_START_MS = Date.UTC(2026, 5, 12, 7, 42)

async function insertPoints(transaction, trip, pointCount, getRandomNumber) {
  let position = { lat: 120 * getRandomNumber() - 60, lon: 360 * getRandomNumber() - 180 }
  let courseDeg = 360 * getRandomNumber()
  for (let index = 0; index < pointCount; index++) {
    await transaction.execute(
      'INSERT INTO tripPoints (tripId, pointIndex, t, lat, lon, speedMps) VALUES (?, ?, ?, ?, ?, ?)',
      [trip.id, index, trip.startedAt + index * 1000, position.lat, position.lon, trip.avgSpeedMps]
    )
    courseDeg += 16 * (getRandomNumber() - 0.5)
    position = getDestination(position, courseDeg, trip.avgSpeedMps)
  }
}

/** Inserts ended trips, every seventh interrupted. The newest lasts `pointCount` seconds and has points. */
export function writeSampleTrips(database, { seed, tripCount, pointCount = 600 }) {
  const getRandomNumber = createRandom(seed)
  return database.transaction(async transaction => {
    for (let index = 0; index < tripCount; index++) {
      const durationS = index === 0 ? pointCount : Math.round(300 + 5000 * getRandomNumber())
      const avgSpeedMps = 8 + 20 * getRandomNumber()
      const startedAt = NEWEST_START_MS - Math.round((index + getRandomNumber() / 2) * 9 * HOUR_MS)
      const trip = {
        id: `trip-${index}`,
        state: index % 7 === 2 ? 'interrupted' : 'finished',
        startedAt,
        endedAt: startedAt + durationS * 1000,
        durationS,
        movingS: durationS,
        distanceM: durationS * avgSpeedMps,
        avgSpeedMps,
        maxSpeedMps: avgSpeedMps * (1.2 + getRandomNumber() / 3)
      }
      const columnNames = Object.keys(trip)
      await transaction.execute(
        `INSERT INTO trips (${columnNames.join()}) VALUES (${columnNames.map(() => '?').join()})`,
        Object.values(trip)
      )
      if (index === 0) await insertPoints(transaction, trip, pointCount, getRandomNumber)
    }
  })
}
