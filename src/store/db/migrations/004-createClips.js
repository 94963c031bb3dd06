export const CREATE_CLIPS = [
  `CREATE TABLE clips (
    id TEXT PRIMARY KEY,
    path TEXT NOT NULL UNIQUE,
    startedAt INTEGER NOT NULL,
    durationS INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    locked INTEGER NOT NULL,
    lockReason TEXT CHECK (lockReason IN ('impact', 'manual')),
    tripId TEXT REFERENCES trips (id) ON DELETE SET NULL
  )`
]
