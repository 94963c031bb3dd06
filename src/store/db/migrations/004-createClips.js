export const CREATE_CLIPS = [
  // `sequence` is the recording order, which `startedAt` loses when the clock is set back.
  // `path` is relative to the clips directory, because iOS moves the app's container.
  `CREATE TABLE clips (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    path TEXT NOT NULL UNIQUE,
    startedAt INTEGER NOT NULL,
    durationS INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'complete'
      CHECK (state IN ('recording', 'complete', 'damaged', 'missing')),
    locked INTEGER NOT NULL,
    lockReason TEXT CHECK (lockReason IN ('impact', 'manual')),
    tripId TEXT REFERENCES trips (id) ON DELETE SET NULL
  )`,
  'CREATE INDEX clipsByLock ON clips (locked, sequence, sizeBytes)',
  'CREATE INDEX clipsByTrip ON clips (tripId)'
]
