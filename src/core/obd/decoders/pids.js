const decodeByte = ([a]) => a
const decodeWord = ([a, b]) => a * 256 + b
const decodePercent = ([a]) => (a * 100) / 255
const decodeWordPercent = data => (decodeWord(data) * 100) / 255
const decodeSignedPercent = ([a]) => ((a - 128) * 100) / 128
const decodeCelsius = ([a]) => a - 40
const decodeSensorVolts = ([a]) => a / 200
const decodeLambda = data => decodeWord(data) / 32768

// Columns: id, key, byte count, formula, unit, and for a gauge [minimum, maximum, decimal count].
// prettier-ignore
const PID_ROWS = [
  [0x04, 'engineLoad',          1, decodePercent,                      'percent',        [0, 100, 0]],
  [0x05, 'coolantTemperature',  1, decodeCelsius,                      'celsius',        [-20, 130, 0]],
  [0x06, 'shortFuelTrimBank1',  1, decodeSignedPercent,                'percent',        [-25, 25, 1]],
  [0x07, 'longFuelTrimBank1',   1, decodeSignedPercent,                'percent',        [-25, 25, 1]],
  [0x08, 'shortFuelTrimBank2',  1, decodeSignedPercent,                'percent',        [-25, 25, 1]],
  [0x09, 'longFuelTrimBank2',   1, decodeSignedPercent,                'percent',        [-25, 25, 1]],
  [0x0a, 'fuelPressure',        1, ([a]) => a * 3,                     'kpa',            [0, 765, 0]],
  [0x0b, 'manifoldPressure',    1, decodeByte,                         'kpa',            [0, 255, 0]],
  [0x0c, 'rpm',                 2, data => decodeWord(data) / 4,       'rpm',            [0, 8000, 0]],
  [0x0d, 'speed',               1, decodeByte,                         'kmh',            [0, 240, 0]],
  [0x0e, 'timingAdvance',       1, ([a]) => a / 2 - 64,                'degree',         [-20, 60, 1]],
  [0x0f, 'intakeTemperature',   1, decodeCelsius,                      'celsius',        [-20, 80, 0]],
  [0x10, 'airflow',             2, data => decodeWord(data) / 100,     'gramsPerSecond', [0, 200, 1]],
  [0x11, 'throttle',            1, decodePercent,                      'percent',        [0, 100, 0]],
  [0x14, 'oxygenBank1Sensor1',  2, decodeSensorVolts,                  'volt',           [0, 1.275, 2]],
  [0x15, 'oxygenBank1Sensor2',  2, decodeSensorVolts,                  'volt',           [0, 1.275, 2]],
  [0x16, 'oxygenBank1Sensor3',  2, decodeSensorVolts,                  'volt'],
  [0x17, 'oxygenBank1Sensor4',  2, decodeSensorVolts,                  'volt'],
  [0x18, 'oxygenBank2Sensor1',  2, decodeSensorVolts,                  'volt',           [0, 1.275, 2]],
  [0x19, 'oxygenBank2Sensor2',  2, decodeSensorVolts,                  'volt',           [0, 1.275, 2]],
  [0x1a, 'oxygenBank2Sensor3',  2, decodeSensorVolts,                  'volt'],
  [0x1b, 'oxygenBank2Sensor4',  2, decodeSensorVolts,                  'volt'],
  [0x1f, 'runTime',             2, decodeWord,                         'second',         [0, 3600, 0]],
  [0x21, 'distanceWithLampOn',  2, decodeWord,                         'km'],
  [0x22, 'railOverManifold',    2, data => decodeWord(data) * 0.079,   'kpa'],
  [0x23, 'fuelRailPressure',    2, data => decodeWord(data) * 10,      'kpa',            [0, 200000, 0]],
  [0x24, 'lambdaFromVoltage',   4, decodeLambda,                       'lambda',         [0, 2, 2]],
  [0x2c, 'commandedEgr',        1, decodePercent,                      'percent'],
  [0x2d, 'egrError',            1, decodeSignedPercent,                'percent'],
  [0x2e, 'commandedPurge',      1, decodePercent,                      'percent'],
  [0x2f, 'fuelLevel',           1, decodePercent,                      'percent',        [0, 100, 0]],
  [0x30, 'warmUpsSinceClear',   1, decodeByte,                         'count'],
  [0x31, 'distanceSinceClear',  2, decodeWord,                         'km'],
  [0x33, 'barometricPressure',  1, decodeByte,                         'kpa',            [60, 110, 0]],
  [0x34, 'lambdaFromCurrent',   4, decodeLambda,                       'lambda',         [0, 2, 2]],
  [0x3c, 'catalystTemperature', 2, data => decodeWord(data) / 10 - 40, 'celsius'],
  [0x42, 'batteryVoltage',      2, data => decodeWord(data) / 1000,    'volt',           [9, 16, 1]],
  [0x43, 'absoluteLoad',        2, decodeWordPercent,                  'percent'],
  [0x44, 'commandedLambda',     2, decodeLambda,                       'lambda'],
  [0x45, 'relativeThrottle',    1, decodePercent,                      'percent'],
  [0x46, 'ambientTemperature',  1, decodeCelsius,                      'celsius',        [-30, 50, 0]],
  [0x47, 'throttleB',           1, decodePercent,                      'percent'],
  [0x49, 'pedalPositionD',      1, decodePercent,                      'percent'],
  [0x4a, 'pedalPositionE',      1, decodePercent,                      'percent'],
  [0x4c, 'commandedThrottle',   1, decodePercent,                      'percent'],
  [0x4d, 'timeWithLampOn',      2, decodeWord,                         'minute'],
  [0x4e, 'timeSinceClear',      2, decodeWord,                         'minute'],
  [0x52, 'ethanolContent',      1, decodePercent,                      'percent'],
  [0x5a, 'relativePedal',       1, decodePercent,                      'percent'],
  [0x5b, 'driveBatteryCharge',  1, decodePercent,                      'percent'],
  [0x5c, 'oilTemperature',      1, decodeCelsius,                      'celsius',        [-20, 160, 0]],
  [0x5e, 'fuelRate',            2, data => decodeWord(data) / 20,      'litresPerHour',  [0, 40, 1]]
]

/** The numeric PIDs of services 01 and 02. `gauge` is null for one that Live Data omits. */
export const PIDS = PID_ROWS.map(([id, key, byteCount, decode, unit, gauge]) => ({
  id,
  key,
  byteCount,
  decode,
  unit,
  gauge: gauge ? { min: gauge[0], max: gauge[1], decimalCount: gauge[2] } : null
}))

export const PID_BY_ID = new Map(PIDS.map(pid => [pid.id, pid]))

/** PID numbers by key, such as `PID.speed`. */
export const PID = {
  monitorStatus: 0x01,
  freezeFrameCode: 0x02,
  fourBankOxygenSensors: 0x1d,
  ...Object.fromEntries(PIDS.map(({ key, id }) => [key, id]))
}

/** PIDs 00, 20, 40 and on each hold a mask of the next 32 PIDs. */
export const PIDS_PER_SUPPORT_MASK = 0x20

export function isSupportMaskPid(pid) {
  return pid % PIDS_PER_SUPPORT_MASK === 0
}

export function decodeSupportMask(maskPid, data) {
  const supportedPids = []
  for (let index = 0; index < PIDS_PER_SUPPORT_MASK; index++) {
    if (data[Math.floor(index / 8)] & (0x80 >> (index % 8))) supportedPids.push(maskPid + index + 1)
  }
  return supportedPids
}
