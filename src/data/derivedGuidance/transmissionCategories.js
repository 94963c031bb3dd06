export const TRANSMISSION_CATEGORIES = {
  transmissionControl: {
    meaning: 'The transmission computer decides when and how to change gear.',
    symptoms: ['Harsh or late gear changes', 'Stays in one gear'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  transmissionFluid: {
    meaning:
      'Transmission fluid works, cools and lubricates the transmission. Driving with too little fluid or pressure wears it quickly.',
    symptoms: ['Harsh or slipping gear changes', 'Stays in one gear'],
    causes: ['Wrong fluid level or old fluid'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  transmissionSpeed: {
    meaning:
      'Shaft speeds tell the transmission computer when to change gear and whether anything slips.',
    symptoms: ['Harsh or mistimed gear changes', 'Wrong speedometer reading'],
    urgency: 'soon'
  },
  transmissionMechanical: {
    meaning:
      'The transmission is not engaging or changing gear properly. Stop if it slips badly or loses drive.',
    symptoms: ['Slipping, banging or missing gears', 'Stays in one gear'],
    causes: ['Wrong fluid level or old fluid', 'Sticking shift solenoid or actuator'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  torqueConverter: {
    meaning:
      'The torque converter couples the engine to an automatic transmission, and locks up when cruising.',
    symptoms: ['Shudder or higher revs when cruising', 'Stalling when coming to a stop'],
    causes: ['Wrong fluid level or old fluid'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  transmissionSolenoid: {
    meaning: 'Solenoids are electric valves that direct fluid to change gear.',
    symptoms: ['Harsh, late or missing gear changes', 'Stays in one gear'],
    causes: ['Wrong fluid level or old fluid'],
    urgency: 'soon'
  },
  gearSelector: {
    meaning:
      'The vehicle may not know, or may not select, the gear you chose. Always use the parking brake.',
    symptoms: ['Wrong gear shown', 'Lever locked or engine will not start'],
    causes: ['Selector linkage or switch out of adjustment'],
    urgency: 'soon'
  },
  parkLock: {
    meaning:
      'The vehicle may roll away in Park. Always use the parking brake, and park on level ground.',
    symptoms: ['Park does not engage or release', 'Transmission warning'],
    urgency: 'soon'
  },
  shiftActuator: {
    meaning:
      'Actuators and shift forks change gear in an automated transmission. Drive may be lost without warning.',
    symptoms: ['Missing gears or stuck in one gear', 'Drops into neutral'],
    causes: ['Wrong fluid level or old fluid'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  clutch: {
    meaning:
      'A clutch connects the engine to the transmission. Stop and let it cool if you smell burning.',
    symptoms: ['Judder or slip when pulling away', 'Harsh gear changes or loss of drive'],
    causes: ['Low clutch or transmission fluid'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  clutchPedal: {
    meaning: 'The clutch pedal signal allows starting and cancels cruise control.',
    symptoms: [
      'Engine will not start, or starts without the pedal pressed',
      'Cruise control unavailable'
    ],
    causes: ['Pedal switch out of adjustment'],
    urgency: 'soon'
  },
  allWheelDrive: {
    meaning:
      'The driveline shares power between the wheels. Grip may be lower than you are used to.',
    symptoms: ['Four-wheel drive warning', 'Drive mode will not change'],
    causes: ['Tires of different sizes or wear'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  powerTakeOff: {
    meaning: 'The power take-off drives equipment fitted to the vehicle.',
    symptoms: ['Equipment does not engage or disengage'],
    urgency: 'nextService'
  }
}
