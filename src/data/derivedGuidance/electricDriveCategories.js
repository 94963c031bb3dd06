const HIGH_VOLTAGE_WARNING =
  'Orange cables carry lethal voltage: leave them and their parts to a trained technician.'

export const ELECTRIC_DRIVE_CATEGORIES = {
  driveBattery: {
    meaning: `The drive battery powers the electric motor, and drive may be lost. ${HIGH_VOLTAGE_WARNING}`,
    symptoms: [
      'Hybrid or electric system warning',
      'Reduced power or range',
      'Will not switch to Ready'
    ],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating', 'leak', 'insulation']
  },
  highVoltageSafety: {
    meaning: `Protection against electric shock or fire may be reduced. ${HIGH_VOLTAGE_WARNING}`,
    symptoms: ['Hybrid or electric system warning', 'Will not restart or charge'],
    urgency: 'stopNow'
  },
  hybridCooling: {
    meaning: `The drive battery and its electronics must be kept at the right temperature. ${HIGH_VOLTAGE_WARNING}`,
    symptoms: ['Reduced power or slow charging', 'Loud fans or pumps'],
    causes: ['Blocked cooling vents or low coolant'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating', 'leak']
  },
  driveMotor: {
    meaning: `This is part of the electric drive, and power may be cut without warning. ${HIGH_VOLTAGE_WARNING}`,
    symptoms: ['Hybrid or electric system warning', 'Reduced power or no drive'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  voltageConverter: {
    meaning: `Converters supply the 12-volt system and the electric drive. The vehicle can stop once its 12-volt battery runs down. ${HIGH_VOLTAGE_WARNING}`,
    symptoms: ['Battery or hybrid system warning', 'Flat 12-volt battery'],
    causes: ['Weak 12-volt battery or loose terminals'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  plugInCharging: {
    meaning: `This is part of external charging. Stop charging if the plug is hot or damaged. ${HIGH_VOLTAGE_WARNING}`,
    symptoms: ['Charging is slow, stops or will not start'],
    causes: ['Faulty charging point or cable (try another)'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating', 'insulation']
  },
  mainsSocket: {
    meaning:
      'An inverter powers the household sockets in the vehicle. Its output can be lethal, so leave repairs to a trained technician.',
    symptoms: ['Sockets give no power'],
    causes: ['Faulty or too powerful appliance plugged in'],
    urgency: 'soon'
  },
  fuelCell: {
    meaning: `This is part of the hydrogen fuel cell system. Stop if a hydrogen leak warning shows. ${HIGH_VOLTAGE_WARNING}`,
    symptoms: ['Fuel cell warning', 'Reduced power'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating', 'leak']
  }
}
