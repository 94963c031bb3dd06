export const CREATE_SCANS = [
  `CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    scannedAt INTEGER NOT NULL,
    codes TEXT NOT NULL,
    cleared INTEGER NOT NULL
  )`
]
