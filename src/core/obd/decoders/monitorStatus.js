// Each list is in bit order; null is a reserved bit.
const COMMON_MONITORS = ['misfire', 'fuelSystem', 'components']
const MONITORS_BY_ENGINE_TYPE = {
  petrol: [
    'catalyst',
    'heatedCatalyst',
    'evaporativeSystem',
    'secondaryAir',
    'petrolParticulateFilter',
    'oxygenSensor',
    'oxygenSensorHeater',
    'egrSystem'
  ],
  diesel: [
    'nmhcCatalyst',
    'noxAftertreatment',
    null,
    'boostPressure',
    null,
    'exhaustGasSensor',
    'particulateFilter',
    'egrSystem'
  ]
}

function decodeMonitors(keys, supportedBits, incompleteBits) {
  return keys.flatMap((key, bitIndex) => {
    const bit = 1 << bitIndex
    return key && supportedBits & bit ? [{ key, isComplete: !(incompleteBits & bit) }] : []
  })
}

/** Decodes PID 01 of one module. */
export function decodeMonitorStatus([a, b, c, d]) {
  const engineType = b & 0x08 ? 'diesel' : 'petrol'
  return {
    isLampOn: Boolean(a & 0x80),
    storedCodeCount: a & 0x7f,
    engineType,
    monitors: [
      ...decodeMonitors(COMMON_MONITORS, b, b >> 4),
      ...decodeMonitors(MONITORS_BY_ENGINE_TYPE[engineType], c, d)
    ]
  }
}

/** Combines modules' statuses. A monitor is complete when it is so in every module that runs it. */
export function combineMonitorStatuses(statuses) {
  const isCompleteByKey = new Map()
  for (const { key, isComplete } of statuses.flatMap(status => status.monitors)) {
    isCompleteByKey.set(key, isComplete && (isCompleteByKey.get(key) ?? true))
  }
  return {
    isLampOn: statuses.some(status => status.isLampOn),
    storedCodeCount: statuses.reduce((sum, status) => sum + status.storedCodeCount, 0),
    // A transmission module leaves the diesel bit clear in any vehicle.
    engineType: statuses.some(status => status.engineType === 'diesel') ? 'diesel' : 'petrol',
    monitors: [...isCompleteByKey].map(([key, isComplete]) => ({ key, isComplete }))
  }
}
