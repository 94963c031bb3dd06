export const SAFETY_CATEGORIES = {
  airbag: {
    meaning:
      'An airbag may not fire in a crash, so have it checked straight away. Do not probe airbag wiring: that can set it off.',
    symptoms: ['Airbag warning light'],
    urgency: 'soon'
  },
  seatBelt: {
    meaning:
      'A seat belt may not protect fully in a crash, so have it checked straight away. Do not probe its wiring: tensioners hold an explosive charge.',
    symptoms: ['Airbag or seat belt warning light'],
    urgency: 'soon'
  },
  brakeHydraulics: {
    meaning:
      'Braking or brake assistance may be reduced. Have the brakes checked before driving on.',
    symptoms: ['Brake warning light', 'Hard, soft or sinking pedal', 'Longer stopping distance'],
    causes: ['Low brake fluid, or a fluid or vacuum leak'],
    urgency: 'stopNow'
  },
  brakeControl: {
    meaning:
      'This is part of the braking system, so have it checked straight away. Stop if the pedal feels different or the red brake light is on.',
    symptoms: ['Brake warning light', 'Changed pedal feel'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating', 'leak', 'internal']
  },
  brakePedal: {
    meaning:
      'The brake pedal signal works the brake lights and cancels cruise control. Check the brake lights before driving.',
    symptoms: [
      'Brake lights stuck on or not working',
      'Cruise control unavailable',
      'Lever stuck in Park'
    ],
    causes: ['Pedal switch out of adjustment'],
    urgency: 'soon'
  },
  parkingBrake: {
    meaning: 'The parking brake may not hold or release. Park on level ground, in gear or in Park.',
    symptoms: ['Parking brake warning'],
    urgency: 'soon'
  },
  antiLockBrakes: {
    meaning:
      'Anti-lock braking may be off, so the wheels can lock in a hard stop. Stop if the red brake light is on too.',
    symptoms: ['Anti-lock brake and stability warning lights'],
    urgency: 'soon'
  },
  wheelSpeed: {
    meaning: "Anti-lock braking and stability control need every wheel's speed, and may be off.",
    symptoms: ['Anti-lock brake and stability warning lights', 'Wrong speedometer reading'],
    causes: ['Dirt or rust on the sensor or its ring'],
    urgency: 'soon'
  },
  stabilityControl: {
    meaning: 'Stability and traction control may be off, so take extra care on slippery roads.',
    symptoms: ['Stability control warning light'],
    causes: ['Uneven tires or wheel alignment'],
    urgency: 'soon'
  },
  steering: {
    meaning:
      'Steering assistance may change or fail, so have it checked straight away. Stop if the steering turns heavy or feels wrong.',
    symptoms: ['Steering warning light', 'Heavy or uneven steering'],
    causes: ['Low steering fluid, where used', 'Weak 12-volt battery'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating', 'internal']
  },
  suspension: {
    meaning: 'Electronic chassis control affects ride height, damping and handling.',
    symptoms: ['Suspension warning', 'Harsh ride or uneven height'],
    urgency: 'soon'
  },
  tires: {
    meaning: 'Check all tire pressures before driving on, since a soft tire can fail at speed.',
    symptoms: ['Tire pressure warning light'],
    causes: ['Wrong pressure or a puncture', 'Tires of different sizes'],
    urgency: 'soon'
  },
  driverAssistance: {
    meaning: 'Driving aids and their warnings may be off. Do not rely on them until it is fixed.',
    symptoms: ['Driving aid unavailable or showing a warning'],
    causes: ['Dirt, ice or a sticker over a sensor'],
    urgency: 'soon'
  }
}
