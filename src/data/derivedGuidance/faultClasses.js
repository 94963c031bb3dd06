const BAD_CONNECTOR = 'Loose or corroded connector'
const BLOWN_FUSE = 'Blown fuse, if the circuit has one'
const DAMAGED_WIRING = 'Chafed or broken wiring'
const WEAK_BATTERY = 'Weak 12-volt battery or poor earth connection'
const WRONG_READING = 'A sensor or its wiring giving a wrong reading'
const FAILED_PART = 'Failure of the part itself'
const WORN_PART = 'A worn, sticking or failed part in this system'

/**
 * What holds for every fault of a class, whatever the part: `{meaning?, causes,
 * includesCategoryCauses?}`, cheapest check first. Electrical classes leave the category's causes
 * out, since old fluid or a split hose does not break a circuit.
 */
export const FAULT_CLASSES = {
  circuit: {
    meaning: 'The fault is electrical, so it may lie in the wiring rather than the part.',
    causes: [BLOWN_FUSE, BAD_CONNECTOR, DAMAGED_WIRING, FAILED_PART]
  },
  openCircuit: {
    meaning: 'The expected current or signal is missing, which points to a break in the circuit.',
    causes: [BLOWN_FUSE, 'Unplugged or corroded connector', 'Broken wire', FAILED_PART]
  },
  circuitLow: {
    meaning: 'The voltage or signal in the circuit is below its normal range.',
    causes: [BAD_CONNECTOR, 'Wire broken or shorted to earth', FAILED_PART]
  },
  circuitHigh: {
    meaning: 'The voltage or signal in the circuit is above its normal range.',
    causes: [BAD_CONNECTOR, 'Wire broken or shorted to a live supply', FAILED_PART]
  },
  intermittent: {
    meaning: 'The fault comes and goes, so it may be absent when you test.',
    causes: [BAD_CONNECTOR, 'Wiring that rubs or moves', 'The part itself starting to fail']
  },
  implausible: {
    meaning: 'A reading does not fit what the vehicle expects in the conditions.',
    causes: [BAD_CONNECTOR, 'Dirty, drifting or failed sensor'],
    includesCategoryCauses: true
  },
  mismatch: {
    meaning: 'Readings that should agree do not, and the code does not say which is wrong.',
    causes: [
      'Loose, corroded or swapped connectors',
      'One sensor dirty, drifting or failed',
      'A real fault in what is being measured'
    ],
    includesCategoryCauses: true
  },
  performance: {
    meaning: 'The result that the vehicle measured is not the one it expected.',
    causes: [WRONG_READING, WORN_PART],
    includesCategoryCauses: true
  },
  stuck: {
    meaning: 'A part did not move or switch when it should have.',
    causes: ['Damaged connector or wiring', 'The part itself jammed or worn'],
    includesCategoryCauses: true
  },
  valueLow: {
    meaning: 'A measured value fell below its limit.',
    causes: [WRONG_READING, WORN_PART],
    includesCategoryCauses: true
  },
  valueHigh: {
    meaning: 'A measured value rose above its limit.',
    causes: [WRONG_READING, WORN_PART],
    includesCategoryCauses: true
  },
  lean: {
    meaning: 'There is too much air for the amount of fuel.',
    causes: [
      'Split vacuum or intake hose',
      'Dirty airflow sensor',
      'Low fuel pressure or dirty injectors'
    ]
  },
  rich: {
    meaning: 'There is too much fuel for the amount of air.',
    causes: [
      'Blocked air filter',
      'Faulty airflow or temperature sensor',
      'High fuel pressure or a leaking injector'
    ]
  },
  overheating: {
    meaning: 'A temperature rose above its limit.',
    causes: ['Long or heavy load', 'Poor cooling', WRONG_READING, WORN_PART],
    includesCategoryCauses: true
  },
  leak: {
    meaning: 'A test suggests that the system is not sealed.',
    causes: ['Loose connection or worn seal', 'Cracked hose, pipe or housing']
  },
  blockage: {
    meaning: 'Flow through the part is restricted.',
    causes: [WRONG_READING, 'Deposits or damage blocking the part'],
    includesCategoryCauses: true
  },
  insulation: {
    meaning: 'High voltage may be leaking to the body of the vehicle.',
    causes: [
      'Water or coolant in a high-voltage part',
      'Damaged high-voltage cable',
      'Insulation failure inside a high-voltage part'
    ]
  },
  adaptationLimit: {
    meaning: 'The vehicle has compensated for wear or drift as far as it can.',
    causes: ['Relearning not carried out after a repair', WORN_PART],
    includesCategoryCauses: true
  },
  setup: {
    meaning: 'A part or its software is not set up for this vehicle.',
    causes: [
      'Settings lost after a flat or disconnected battery',
      'Programming or relearning not carried out after a repair',
      'Wrong part or software fitted'
    ]
  },
  internal: {
    meaning: 'An electronic unit failed one of its own checks.',
    causes: [WEAK_BATTERY, 'Software that needs an update', 'Failure of the unit itself']
  },
  lostCommunication: {
    meaning: 'Another module stopped receiving messages from this part.',
    causes: [BLOWN_FUSE, WEAK_BATTERY, BAD_CONNECTOR, 'Damaged network wiring', FAILED_PART]
  },
  invalidData: {
    meaning: 'Messages arrive, but their content cannot be used.',
    causes: [
      'A fault in the sender, which may hold its own codes',
      WEAK_BATTERY,
      'Wrong or outdated software'
    ]
  },
  networkWiring: {
    meaning: 'Messages are not getting through reliably.',
    causes: [
      'A plugged-in accessory disturbing the network',
      WEAK_BATTERY,
      'Damaged or wet network wiring',
      'One failed module disturbing the rest'
    ]
  },
  lampRequest: {
    meaning: 'This code only points to another one, which is stored in the module named.',
    causes: ['A fault stored in that module, which may need a workshop scanner to read']
  },
  general: {
    causes: [WORN_PART],
    includesCategoryCauses: true
  }
}
