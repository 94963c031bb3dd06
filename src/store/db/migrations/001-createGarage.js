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
  )`
]
