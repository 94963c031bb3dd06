/** Kinds of fault that recur in the same order on consecutive codes, by sequence name. */
export const FAULT_SEQUENCES = {
  SENSOR: ['circuit', 'range', 'low', 'high', 'erratic'],
  DRIVER: ['controlOpen', 'controlLow', 'controlHigh']
}
