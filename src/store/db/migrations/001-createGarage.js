export const CREATE_GARAGE = [
  `CREATE TABLE vehicles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    make TEXT NOT NULL,
    model TEXT NOT NULL,
    year INTEGER,
    plate TEXT NOT NULL,
    odometer REAL NOT NULL,
    odoUnit TEXT NOT NULL CHECK (odoUnit IN ('km', 'mi')),
    vin TEXT,
    isActive INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('oil', 'tires', 'brakes', 'inspection', 'other')),
    label TEXT NOT NULL,
    intervalDistance REAL,
    intervalDays INTEGER,
    lastOdometer REAL NOT NULL,
    lastDate TEXT NOT NULL,
    CHECK (intervalDistance IS NOT NULL OR intervalDays IS NOT NULL)
  )`
]
