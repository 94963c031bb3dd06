// The wording of each kind of fault, grouped by fault class. A wording follows the part's name and
// a colon, unless it places the name itself with {part}.
const WORDINGS_BY_CLASS = {
  circuit: {
    circuit: 'circuit fault',
    control: 'control circuit fault',
    electrical: 'electrical fault',
    supply: 'power supply fault',
    supplyVoltage: 'supply voltage fault',
    voltage: 'voltage fault',
    current: 'current fault',
    signalFault: 'signal fault',
    shorted: 'short circuit',
    brokenOrShorted: 'break or short in the circuit',
    resistance: 'resistance outside the expected range',
    deployment: 'firing circuit fault',
    circuitRange: 'circuit outside its expected range',
    controlRange: 'control circuit outside its expected range',
    circuitPerformance: 'circuit not working as expected',
    controlCircuitPerformance: 'control circuit not working as expected',
    powerStage: 'power stage not working as expected'
  },
  openCircuit: {
    open: 'circuit faulty or broken',
    controlOpen: 'control circuit faulty or broken',
    supplyOpen: 'power supply faulty or broken',
    broken: 'break in the circuit',
    controlBroken: 'break in the control circuit',
    noSignal: 'no signal'
  },
  circuitLow: {
    low: 'signal too low',
    voltageLow: 'circuit voltage too low',
    controlLow: 'control circuit voltage too low',
    supplyLow: 'supply voltage too low',
    shortToGround: 'short circuit to earth',
    brokenOrShortToGround: 'break in the circuit or short to earth'
  },
  circuitHigh: {
    high: 'signal too high',
    voltageHigh: 'circuit voltage too high',
    controlHigh: 'control circuit voltage too high',
    supplyHigh: 'supply voltage too high',
    shortToBattery: 'short circuit to battery positive',
    brokenOrShortToBattery: 'break in the circuit or short to battery positive'
  },
  intermittent: {
    intermittent: 'fault that comes and goes',
    circuitIntermittent: 'circuit fault that comes and goes',
    controlIntermittent: 'control circuit fault that comes and goes',
    erratic: 'signal drops out or jumps about',
    intermittentLow: 'signal too low at times',
    intermittentHigh: 'signal too high at times',
    unstable: 'voltage unsteady'
  },
  implausible: {
    range: 'signal outside the expected range',
    outOfRange: 'outside the expected range',
    selfTest: 'outside the expected range during a self-test',
    stuckLow: 'reading is stuck low',
    stuckHigh: 'reading is stuck high',
    endStop: 'wrong reading at an end stop',
    minimumStop: 'wrong reading at the minimum stop',
    maximumStop: 'wrong reading at the maximum stop',
    sampling: 'not getting a proper sample of exhaust gas'
  },
  mismatch: {
    mismatch: 'readings do not agree',
    swapped: 'signals are swapped'
  },
  performance: {
    performance: 'not working as expected',
    controlPerformance: 'not following commands as expected',
    coldPerformance: 'not working as expected after a cold start',
    unexpected: 'not as expected',
    coldUnexpected: 'not as expected after a cold start',
    slow: 'responds too slowly',
    tooSlow: 'running too slowly',
    tooFast: 'running too fast',
    airInCoolant: 'running too fast, which suggests air in the coolant',
    runningDry: 'running too fast, which suggests it is running dry',
    closedLoopLate: 'takes too long to come under feedback control',
    inefficient: 'not working efficiently enough',
    worn: 'deteriorated',
    mechanical: 'mechanical fault',
    slipping: 'slipping',
    engagement: 'does not engage properly',
    positionControl: 'does not reach the requested position',
    wrongRatio: 'measured gear ratio is wrong',
    advanced: 'too far advanced',
    overAdvanced: 'too far advanced or not working as expected',
    retarded: 'too far retarded',
    coldAdvanced: 'too far advanced after a cold start',
    coldRetarded: 'too far retarded after a cold start',
    cannotLock: 'cannot reach the locked position',
    imbalance: 'out of balance with the other cylinders',
    releasedTooLong: 'pressure released for too long',
    offEarly: 'switches off too early',
    offLate: 'switches off too late',
    prechargeFast: 'precharge finishes too quickly',
    prechargeSlow: 'precharge takes too long',
    dischargeFast: 'leftover voltage drains too quickly',
    dischargeSlow: 'leftover voltage takes too long to drain'
  },
  stuck: {
    stuck: 'stuck',
    stuckOn: 'stuck on',
    stuckOff: 'stuck off',
    stuckOpen: 'stuck open',
    stuckClosed: 'stuck closed',
    stuckOrOpen: 'stuck or staying open',
    stuckEngaged: 'stuck engaged',
    stuckLocked: 'stuck in the locked position',
    stalled: 'stuck or stalled',
    poorOrStuckOff: 'working poorly or stuck off',
    poorOrStuckOpen: 'working poorly or stuck open',
    poorOrStuckDisengaged: 'working poorly or stuck disengaged'
  },
  valueLow: {
    tooLow: 'too low',
    belowExpected: 'lower than expected',
    pressureLow: 'pressure too low',
    levelLow: 'level too low',
    tooCold: 'temperature too low',
    currentLow: 'current too low',
    undervoltage: 'voltage too low',
    lowFlow: 'too little flow',
    limitPressureLow: 'pressure too low despite full correction',
    limitFlowLow: 'flow too low despite full correction'
  },
  valueHigh: {
    tooHigh: 'too high',
    aboveExpected: 'higher than expected',
    pressureHigh: 'pressure too high',
    currentHigh: 'current too high',
    overvoltage: 'voltage too high',
    highFlow: 'too much flow',
    limitPressureHigh: 'pressure too high despite full correction',
    limitFlowHigh: 'flow too high despite full correction',
    driverOverload: 'power stage current or temperature too high'
  },
  lean: {
    lean: 'too lean, meaning too much air or too little fuel',
    leanAtIdle: 'too lean at idle',
    leanAboveIdle: 'too lean above idle',
    leanUnderLoad: 'too lean under load'
  },
  rich: {
    rich: 'too rich, meaning too much fuel or too little air',
    richAtIdle: 'too rich at idle',
    richAboveIdle: 'too rich above idle',
    richUnderLoad: 'too rich under load'
  },
  overheating: {
    overheating: 'overheating',
    tooHot: 'temperature too high'
  },
  leak: {
    leak: 'leaking',
    smallLeak: 'small leak',
    largeLeak: 'large leak'
  },
  blockage: {
    restricted: 'partly blocked'
  },
  insulation: {
    isolation: 'electrical insulation from the body has failed',
    isolationWarning: 'electrical insulation from the body is weakening'
  },
  adaptationLimit: {
    learningLimit: 'self-adjustment has reached its limit'
  },
  setup: {
    notLearned: 'not yet learned',
    positionNotLearned: 'position not yet learned',
    calibrationNotLearned: 'calibration not yet learned',
    calibrationMissing: 'calibration is missing',
    dataIncompatible: 'coding data does not match',
    wrongPart: 'wrong part fitted',
    software: 'software is not compatible with another module',
    vehicleNumber: 'vehicle identification number missing or not matching'
  },
  internal: {
    internal: 'internal fault',
    processor: 'processor fault',
    checksum: 'memory failed its self-check',
    keepAliveMemory: 'fault in the memory that keeps learned values',
    calibrationMemory: 'calibration memory fault'
  },
  lostCommunication: {
    silent: 'not responding on the data network'
  },
  invalidData: {
    invalidData: 'sending invalid data'
  },
  networkWiring: {
    busFault: 'communication fault',
    busPerformance: 'communication is unreliable',
    plusOpen: 'break in the positive wire',
    plusLow: 'positive wire voltage too low',
    plusHigh: 'positive wire voltage too high',
    minusOpen: 'break in the negative wire',
    minusLow: 'negative wire voltage too low',
    minusHigh: 'negative wire voltage too high',
    wiresShorted: 'its two wires are shorted together'
  },
  lampRequest: {
    lampRequest: 'has a fault of its own and asked for the check-engine light',
    storedCodes: 'holds fault codes of its own'
  },
  general: {
    fault: 'fault reported',
    shutdown: 'fault forced the engine to shut down',
    misfire: '{part} misfire detected'
  }
}

/** `{wording, faultClass}` by kind name. */
export const FAULT_KINDS = new Map(
  Object.entries(WORDINGS_BY_CLASS).flatMap(([faultClass, wordings]) =>
    Object.entries(wordings).map(([name, wording]) => [name, { wording, faultClass }])
  )
)
