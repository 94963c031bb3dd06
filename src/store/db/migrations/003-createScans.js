export const CREATE_SCANS = [
  // sequence orders the scans, because the phone's clock, and so scannedAt, can go backwards.
  `CREATE TABLE scans (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    historyId TEXT NOT NULL,
    vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
    vehicleName TEXT,
    make TEXT NOT NULL,
    vin TEXT,
    scannedAt INTEGER NOT NULL,
    codes TEXT NOT NULL,
    cleared INTEGER NOT NULL,
    clear TEXT,
    isAfterClear INTEGER NOT NULL,
    summary TEXT NOT NULL,
    details TEXT NOT NULL
  )`,
  'CREATE INDEX scansByHistory ON scans (historyId)',
  'CREATE INDEX scansByVehicle ON scans (vehicleId)',
  // A deleted vehicle's scans are still named and described as the vehicle last was.
  `CREATE TRIGGER copyDeletedVehicleToScans BEFORE DELETE ON vehicles BEGIN
    UPDATE scans SET vehicleName = OLD.name, make = OLD.make WHERE vehicleId = OLD.id;
  END`
]
