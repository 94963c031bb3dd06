/** Kinds of fault that recur in the same order on consecutive codes, by sequence name. */
export const FAULT_SEQUENCES = {
  SENSOR: ['circuit', 'range', 'low', 'high', 'erratic'],
  SENSOR_BASIC: ['circuit', 'range', 'low', 'high'],
  SENSOR_INTERMITTENT: ['circuit', 'range', 'low', 'high', 'circuitIntermittent'],
  SENSOR_OPEN: ['open', 'range', 'low', 'high', 'erratic'],
  SPEED_SENSOR: ['circuit', 'range', 'noSignal', 'circuitIntermittent'],
  INPUT: ['circuit', 'low', 'high'],
  INPUT_OPEN: ['open', 'low', 'high'],
  OUTPUT: ['open', 'voltageLow', 'voltageHigh'],
  OUTPUT_RANGE: ['open', 'circuitRange', 'voltageLow', 'voltageHigh'],
  DRIVER: ['controlOpen', 'controlLow', 'controlHigh'],
  DRIVER_RANGE: ['controlOpen', 'controlRange', 'controlLow', 'controlHigh'],
  DRIVER_PERFORMANCE: ['controlOpen', 'controlCircuitPerformance', 'controlLow', 'controlHigh'],
  CONTROL: ['control', 'controlLow', 'controlHigh'],
  SUPPLY: ['supplyOpen', 'supplyLow', 'supplyHigh'],
  SOLENOID: ['fault', 'poorOrStuckOff', 'stuckOn', 'electrical', 'intermittent'],
  CURRENT: ['current', 'currentLow', 'currentHigh'],
  VOLTAGE: ['voltage', 'unstable', 'undervoltage', 'overvoltage'],
  NETWORK_WIRING: [
    'busFault',
    'busPerformance',
    'plusOpen',
    'plusLow',
    'plusHigh',
    'minusOpen',
    'minusLow',
    'minusHigh',
    'wiresShorted'
  ]
}
