import { DIESEL_SENSORS, PETROL_SENSORS, TRANSMISSION_SENSORS } from './sensors'

/**
 * A car is `{ protocol, modules }`. The first module is the engine's and the second the
 * transmission's; their addresses follow from the protocol. A module has any of these keys.
 */
const MODULE_DEFAULTS = {
  storedCodes: [],
  /** Null if the module does not offer the service. */
  pendingCodes: [],
  permanentCodes: [],
  /** Null to derive these from `storedCodes`. */
  isLampOn: null,
  reportedCodeCount: null,
  /** The code that stored the freeze frame, or null if there is no frame. */
  freezeFrameCode: null,
  /** Bytes B, C and D of PID 01. */
  readinessBytes: [0x04, 0x00, 0x00],
  vin: null,
  distanceWithLampOnKm: null,
  distanceSinceClearKm: null,
  /** By PID, as in sensors.js. A sensor that returns null is advertised but never answers. */
  sensors: TRANSMISSION_SENSORS,
  /** Negative response codes by service number. */
  refusals: {},
  /** By service number: the module reports "busy", and answers after this delay. */
  busyDelaysMs: {},
  isSilent: false
}

const ENGINE_DEFAULTS = {
  ...MODULE_DEFAULTS,
  readinessBytes: [0x07, 0x65, 0x00],
  sensors: PETROL_SENSORS
}

const NAMED_CARS = {
  healthy: {
    protocol: 'can11',
    modules: [{ vin: 'TESTVEH00HEA1THY1', distanceWithLampOnKm: 0, distanceSinceClearKm: 18250 }]
  },
  faulty: {
    protocol: 'can11',
    modules: [
      {
        storedCodes: ['P0301', 'P0420', 'P1234'],
        pendingCodes: ['P0171'],
        permanentCodes: ['P0420'],
        freezeFrameCode: 'P0301',
        readinessBytes: [0x07, 0x65, 0x04],
        vin: 'TESTVEH000FAU1TY2',
        distanceWithLampOnKm: 143,
        distanceSinceClearKm: 5210
      },
      { storedCodes: ['P0741'] }
    ]
  },
  kLine: {
    protocol: 'iso9141',
    modules: [
      {
        storedCodes: ['P0133', 'P0171', 'P0302', 'P0505'],
        permanentCodes: null,
        freezeFrameCode: 'P0133',
        sensors: Object.fromEntries(Object.entries(PETROL_SENSORS).filter(([pid]) => pid < 0x20))
      }
    ]
  },
  diesel: {
    protocol: 'can29',
    modules: [
      {
        storedCodes: ['P0401', 'P2002'],
        pendingCodes: ['P0299'],
        freezeFrameCode: 'P2002',
        readinessBytes: [0x0e, 0xeb, 0x40],
        vin: 'TESTVEH000D1ESEL3',
        distanceWithLampOnKm: 412,
        distanceSinceClearKm: 30870,
        sensors: DIESEL_SENSORS
      }
    ]
  }
}

export const CAR_NAMES = Object.keys(NAMED_CARS)

/** `car` is one of CAR_NAMES or a car. Returns a copy with every default filled in. */
export function resolveCar(car) {
  if (typeof car === 'string' && !CAR_NAMES.includes(car)) {
    throw new Error(`car "${car}" is not one of ${CAR_NAMES.join(', ')}`)
  }
  const { protocol = 'can11', modules } = typeof car === 'string' ? NAMED_CARS[car] : car
  return {
    protocol,
    modules: modules.map((module, index) => ({
      ...(index === 0 ? ENGINE_DEFAULTS : MODULE_DEFAULTS),
      ...module
    }))
  }
}
