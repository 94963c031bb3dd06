export const CREATE_TRIPS = [
  `CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    state TEXT NOT NULL CHECK (state IN ('recording', 'finished', 'interrupted')),
    distanceM REAL NOT NULL DEFAULT 0,
    durationS REAL NOT NULL DEFAULT 0,
    movingS REAL NOT NULL DEFAULT 0,
    avgSpeedMps REAL NOT NULL DEFAULT 0,
    maxSpeedMps REAL NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX tripsByStart ON trips (startedAt, id)',
  "CREATE INDEX recordingTrips ON trips (state) WHERE state = 'recording'",
  `CREATE TABLE tripPoints (
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    pointIndex INTEGER NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt REAL,
    speedMps REAL,
    heading REAL,
    accuracyM REAL,
    PRIMARY KEY (tripId, pointIndex)
  ) WITHOUT ROWID`
]
