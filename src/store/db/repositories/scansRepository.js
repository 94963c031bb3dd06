import { listCodes } from '../../../core/obd/history'

// The subquery gives NULL for a vehicle that was deleted while the scan ran.
const UPSERT_SCAN = `
  INSERT INTO scans (id, historyId, vehicleId, vehicleName, make, vin, scannedAt, codes, cleared,
    clear, isAfterClear, summary, details)
  VALUES (?, ?, (SELECT id FROM vehicles WHERE id = ?), ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET historyId = excluded.historyId, vehicleId = excluded.vehicleId,
    vehicleName = excluded.vehicleName, make = excluded.make, cleared = excluded.cleared,
    clear = excluded.clear`

const SELECT_HISTORIES = `
  SELECT historyId, vehicleId, vehicleName, make, vin, scanCount
  FROM (SELECT MAX(sequence) AS sequence, COUNT(*) AS scanCount FROM scans GROUP BY historyId)
  JOIN scans USING (sequence)
  ORDER BY sequence DESC`

const SELECT_SUMMARIES = `
  SELECT id, historyId, scannedAt, clear, isAfterClear, summary
  FROM scans WHERE historyId = ? ORDER BY sequence`

function parseSummaryRow({ id, historyId, scannedAt, clear, isAfterClear, summary }) {
  return {
    id,
    historyId,
    scannedAt,
    clear: clear && JSON.parse(clear),
    isAfterClear: Boolean(isAfterClear),
    result: JSON.parse(summary)
  }
}

function parseScanRow({ vehicleId, vehicleName, make, vin, details, ...row }) {
  const scan = parseSummaryRow(row)
  const result = { ...scan.result, ...JSON.parse(details) }
  return { ...scan, vehicleId, vehicleName, make, vin, result }
}

export function createScansRepository(database) {
  return {
    /** Inserts the ScanRecord `scan`, or updates its filing and its clear. */
    async saveScan(scan) {
      const { codes, isComplete, unsupportedStatuses, vin, ...details } = scan.result
      await database.execute(UPSERT_SCAN, [
        scan.id,
        scan.historyId,
        scan.vehicleId,
        scan.vehicleName,
        scan.make,
        scan.vin,
        scan.scannedAt,
        JSON.stringify(listCodes(codes)),
        Number(scan.clear?.outcome === 'cleared'),
        scan.clear && JSON.stringify(scan.clear),
        Number(scan.isAfterClear),
        JSON.stringify({ codes, isComplete, unsupportedStatuses, vin }),
        JSON.stringify(details)
      ])
    },

    async findScan(id) {
      const [row] = await database.execute('SELECT * FROM scans WHERE id = ?', [id])
      return row ? parseScanRow(row) : null
    },

    /** Returns each history's latest filing and its `scanCount`, the most recently scanned first. */
    listHistories: () => database.execute(SELECT_HISTORIES),

    /** Returns a history's scans, oldest first, with only the fields of `result` that it compares. */
    async listSummaries(historyId) {
      return (await database.execute(SELECT_SUMMARIES, [historyId])).map(parseSummaryRow)
    },

    deleteScan: id => database.execute('DELETE FROM scans WHERE id = ?', [id])
  }
}
