/**
 * @typedef {object} ScanRecord
 * @property {string} id
 * @property {number} scannedAt
 * @property {string} historyId Groups one car's scans, and outlasts the deletion of its vehicle.
 * @property {string|null} vehicleId
 * @property {string|null} vehicleName
 * @property {string} make
 * @property {string|null} vin
 * @property {import('..').ScanResult} result
 * @property {{sentAt: number, outcome: string, modules: object[]}|null} clear The clear that was
 *   sent after this scan.
 * @property {boolean} isAfterClear True for the rescan that follows a clear.
 */

/** Returns the distinct codes of `entries`, the `codes` of a ScanResult. */
export function listCodes(entries) {
  return [...new Set(entries.map(entry => entry.code))]
}

export function listErasableCodes(entries) {
  return listCodes(entries.filter(entry => entry.status !== 'permanent'))
}

/** A scan that a clear has followed is out of date, and must be repeated before another clear. */
export function canClearScan({ result, clear }) {
  return !clear && (result.isLampOn === true || listErasableCodes(result.codes).length > 0)
}

function serializeEvidence({ codes, freezeFrames, isComplete, vin }) {
  // Modules answer in any order.
  const items = [...codes, ...freezeFrames].map(item => JSON.stringify(item)).sort()
  return JSON.stringify({ items, isComplete, vin })
}

/** True if two ScanResults agree in all that a clear destroys. */
export function hasSameEvidence(firstResult, secondResult) {
  return serializeEvidence(firstResult) === serializeEvidence(secondResult)
}
