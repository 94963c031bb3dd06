import { PID, PID_BY_ID, PIDS } from '../decoders/pids'

const STANDARD_BAROMETRIC_PRESSURE_KPA = 101
const BOOST_GAUGE = { key: 'boost', unit: 'kpa', min: -100, max: 150, decimalCount: 0 }

const LEADING_GAUGE_KEYS = [
  'rpm',
  'speed',
  'coolantTemperature',
  'engineLoad',
  'throttle',
  'intakeTemperature',
  'manifoldPressure',
  'boost',
  'batteryVoltage'
]

// A vehicle that numbers its oxygen sensors over four banks uses these PIDs for bank 3.
const TWO_BANK_GAUGE_KEYS = ['oxygenBank2Sensor1', 'oxygenBank2Sensor2']

const unorderedGauges = [
  BOOST_GAUGE,
  ...PIDS.filter(pid => pid.gauge).map(({ key, unit, gauge }) => ({ key, unit, ...gauge }))
]

/** @type {import('..').Gauge[]} Every gauge, in the default order. */
export const GAUGES = [
  ...LEADING_GAUGE_KEYS.map(key => unorderedGauges.find(gauge => gauge.key === key)),
  ...unorderedGauges.filter(gauge => !LEADING_GAUGE_KEYS.includes(gauge.key))
]

/** Returns the PIDs that the gauge `key` is computed from. The first is indispensable. */
export function getGaugePids(key) {
  return key === BOOST_GAUGE.key ? [PID.manifoldPressure, PID.barometricPressure] : [PID[key]]
}

/** Returns the keys of the gauges that the vehicle offers, in the default order. */
export function getSupportedGaugeKeys({ modules }) {
  const hasFourBanks = modules.isSupported(PID.fourBankOxygenSensors)
  return GAUGES.map(gauge => gauge.key)
    .filter(key => modules.isSupported(getGaugePids(key)[0]))
    .filter(key => !hasFourBanks || !TWO_BANK_GAUGE_KEYS.includes(key))
}

/** Converts a Map of values by PID to an object of values by gauge key. */
export function keyValuesByGauge(valuesByPid) {
  return Object.fromEntries([...valuesByPid].map(([pid, value]) => [PID_BY_ID.get(pid).key, value]))
}

export function computeBoostKpa(manifoldPressureKpa, barometricPressureKpa) {
  return manifoldPressureKpa - (barometricPressureKpa ?? STANDARD_BAROMETRIC_PRESSURE_KPA)
}
