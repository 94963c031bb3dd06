/**
 * The OBD2 rules that the store and the command-line tool share. docs/obd.md explains them.
 *
 * Failures are `CodedError`s whose code is `permissionDenied`, `bluetoothOff`, `locationOff`
 * (Android 11 and older cannot scan without location services), `adapterNotFound`, `noEcuResponse`,
 * `connectionLost` or `cancelled`.
 *
 * @typedef {object} ObdSession An initialised link to a vehicle, from `connectAdapter`.
 * @property {string|null} adapterVersion Such as `ELM327 v1.5`.
 * @property {Protocol} protocol
 * @property {(listener: () => void) => () => void} subscribeToLoss Reports a dropped link or three
 *   timeouts in a row, once. The session has then closed itself.
 * @property {() => boolean} isOpen
 * @property {() => Promise<void>} close Disconnects without reporting a loss.
 *
 * @typedef {'can11'|'can29'|'iso9141'|'kwp'|'j1850vpw'|'j1850pwm'|'can'|'legacy'|'unknown'} Protocol
 *   An adapter that does not name the protocol gives `can`, `legacy` (not CAN) or `unknown`.
 * @typedef {string|null} ModuleId A bus address such as `7E8`; null if the adapter hides headers.
 * @typedef {'stored'|'pending'|'permanent'} CodeStatus
 *
 * @typedef {object} ScanResult Plain JSON.
 * @property {Protocol} protocol
 * @property {{code: string, status: CodeStatus, moduleId: ModuleId}[]} codes One entry for each
 *   combination of code, status and module.
 * @property {boolean} isComplete Only a complete scan with no codes means "No fault codes".
 * @property {IncompleteReason[]} incompleteReasons
 * @property {CodeStatus[]} unsupportedStatuses The lists that the vehicle does not offer.
 * @property {ModuleId[]} moduleIds
 * @property {boolean|null} isLampOn
 * @property {Readiness|null} readiness
 * @property {FreezeFrame[]} freezeFrames At most one for each module.
 * @property {string|null} vin
 * @property {number|null} distanceWithLampOnKm
 * @property {number|null} distanceSinceClearKm
 * @property {('freezeFrame'|'vin'|'distances')[]} unreadParts Details whose read failed, as opposed
 *   to being unsupported. They do not affect `isComplete`.
 *
 * @typedef {object} IncompleteReason
 * @property {'damagedReply'|'countMismatch'|'countUnavailable'|'moduleSilent'|'moduleRefused'|
 *   'lampWithoutCodes'|'noResponse'|'connectionLost'} key
 * @property {CodeStatus} status The list that is affected.
 * @property {ModuleId} moduleId Null if no single module is the cause.
 * @property {number} [expectedCount] With `countMismatch`: the count that the module reports.
 * @property {number} [actualCount] With `countMismatch`: the number of codes read.
 *
 * @typedef {object} Readiness
 * @property {'petrol'|'diesel'} engineType
 * @property {{key: string, isComplete: boolean}[]} monitors The supported self-tests. Keys: misfire,
 *   fuelSystem, components; for petrol catalyst, heatedCatalyst, evaporativeSystem, secondaryAir,
 *   petrolParticulateFilter, oxygenSensor, oxygenSensorHeater, egrSystem; for diesel nmhcCatalyst,
 *   noxAftertreatment, boostPressure, exhaustGasSensor, particulateFilter, egrSystem.
 *
 * @typedef {object} FreezeFrame
 * @property {ModuleId} moduleId
 * @property {string} code The code that caused the frame to be stored.
 * @property {Object<string, number>} values By the key, and in the unit, of an entry of `GAUGES`.
 *
 * @typedef {object} ScanProgress
 * @property {'stored'|'pending'|'permanent'|'freezeFrame'|'vin'|'distances'} step Now starting.
 * @property {number} fraction From 0 to 1.
 * @property {ScanResult} scan What has been read so far; `isComplete` is false.
 *
 * @typedef {object} ClearResult
 * @property {'cleared'|'partial'|'refused'|'unknown'|'notSent'} outcome
 * @property {'vehicleMoving'|'speedUnknown'|'cancelled'|'connectionLost'|null} notSentReason
 * @property {{moduleId: ModuleId, answer: 'acknowledged'|'refused'|'none', nrc: string|null}[]}
 *   modules The modules that had to acknowledge. `nrc` 22 asks for ignition on, engine off.
 * @property {ScanResult|null} scanBefore
 * @property {ScanResult|null} scanAfter Null if 04 was not sent; incomplete if the link dropped.
 *
 * @typedef {object} Gauge
 * @property {string} key
 * @property {'rpm'|'kmh'|'celsius'|'kpa'|'percent'|'volt'|'degree'|'gramsPerSecond'|'lambda'|
 *   'litresPerHour'|'second'} unit
 * @property {number} min
 * @property {number} max
 * @property {number} decimalCount
 *
 * @typedef {Object<string, {value: number, timeMs: number}>} Readings By gauge key, with the
 *   monotonic time of each reading.
 */

export { rankAdapters } from './link/adapterRanking'
export { connectAdapter } from './link/connectAdapter'
export { openSession } from './link/openSession'
export { GAUGES, getSupportedGaugeKeys } from './live/gauges'
export { createPoller } from './live/poller'
export { clearCodes } from './scan/clearCodes'
export { getModuleRole } from './scan/moduleRole'
export { scanVehicle } from './scan/scanVehicle'
