// The wording of each kind of fault, grouped by fault class. A wording follows the part's name and
// a colon, unless it places the name itself with {part}.
const WORDINGS_BY_CLASS = {
  circuit: {
    circuit: 'circuit fault',
    control: 'control circuit fault',
    electrical: 'electrical fault'
  },
  openCircuit: {
    open: 'circuit faulty or broken',
    controlOpen: 'control circuit faulty or broken'
  },
  circuitLow: {
    low: 'signal too low',
    voltageLow: 'circuit voltage too low',
    controlLow: 'control circuit voltage too low',
    shortToGround: 'short circuit to earth'
  },
  circuitHigh: {
    high: 'signal too high',
    voltageHigh: 'circuit voltage too high',
    controlHigh: 'control circuit voltage too high',
    shortToBattery: 'short circuit to battery positive'
  },
  intermittent: {
    intermittent: 'fault that comes and goes',
    erratic: 'signal drops out or jumps about'
  },
  implausible: {
    range: 'signal outside the expected range'
  },
  performance: {
    performance: 'not working as expected'
  },
  stuck: {
    stuck: 'stuck',
    stuckOn: 'stuck on',
    stuckOff: 'stuck off',
    stuckOpen: 'stuck open',
    stuckClosed: 'stuck closed'
  },
  general: {
    fault: 'fault reported',
    misfire: '{part} misfire detected'
  }
}

/** `{wording, faultClass}` by kind name. */
export const FAULT_KINDS = new Map(
  Object.entries(WORDINGS_BY_CLASS).flatMap(([faultClass, wordings]) =>
    Object.entries(wordings).map(([name, wording]) => [name, { wording, faultClass }])
  )
)
