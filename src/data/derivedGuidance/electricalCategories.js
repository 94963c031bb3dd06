export const ELECTRICAL_CATEGORIES = {
  starting: {
    meaning:
      'The ignition switch and the starter get the vehicle going. It may not restart once switched off.',
    symptoms: ['No start, or starts only sometimes', 'Electrics cut out'],
    causes: ['Weak battery or loose terminals'],
    urgency: 'soon'
  },
  immobiliser: {
    meaning: 'The anti-theft system must recognise the key before the engine may run.',
    symptoms: ['No start, or starts and stops at once', 'Security light flashing'],
    causes: ['Flat key battery or another key nearby'],
    urgency: 'soon'
  },
  charging: {
    meaning:
      'The battery and its charging system power everything electrical. Stop somewhere safe if the battery light stays on.',
    symptoms: ['Battery warning light', 'Dim lights or slow cranking'],
    causes: ['Loose or corroded battery terminals', 'Slipping drive belt', 'Worn battery'],
    urgency: 'soon'
  },
  modulePower: {
    meaning:
      'Control modules and their sensors need steady power. One supply fault can set many other codes.',
    symptoms: ['Several warning lights at once', 'Reduced power, stalling or no start'],
    causes: ['Weak battery or loose terminals'],
    urgency: 'soon'
  },
  controlModule: {
    meaning:
      "A control module is one of the vehicle's computers. The effect depends on which one it is.",
    symptoms: ['Warning lights', 'Reduced power, stalling or no start'],
    causes: ['Weak battery or loose terminals'],
    urgency: 'soon'
  },
  network: {
    meaning:
      "The vehicle's computers share data over a network. Stop if brake or steering warnings appear.",
    symptoms: ['Several warning lights at once', 'Gauges drop out or the engine will not start'],
    urgency: 'soon'
  },
  vehicleSpeed: {
    meaning: 'Vehicle speed is used by the speedometer, the transmission and cruise control.',
    symptoms: ['Wrong or dead speedometer', 'Mistimed gear changes'],
    causes: ['Tires of different sizes'],
    urgency: 'soon'
  },
  cruiseControl: {
    meaning: 'This is part of cruise control. Do not use cruise control until it is fixed.',
    symptoms: ['Cruise control will not set or drops out'],
    urgency: 'nextService'
  },
  warningLight: {
    meaning: 'A dashboard light or display may not work, which could hide another problem.',
    symptoms: ['Light or display stays on or never comes on'],
    urgency: 'soon'
  },
  auxiliaryInput: {
    meaning: 'This is a secondary switch, sensor or control. The feature that uses it may be off.',
    symptoms: ['Feature does not respond', 'Often nothing else'],
    urgency: 'nextService'
  },
  bodyControl: {
    meaning:
      'Body electronics run the lights, wipers, instruments and similar equipment. Check that these work before driving.',
    symptoms: ['Lights, wipers or instruments misbehave'],
    urgency: 'soon'
  },
  comfort: {
    meaning:
      'This is comfort or entertainment equipment, which does not affect how the vehicle drives.',
    symptoms: ['The equipment works only sometimes or not at all'],
    urgency: 'nextService'
  },
  aerodynamics: {
    meaning:
      'Movable panels and shutters manage drag and cooling air. Have it fixed sooner if the engine runs hot or a speed warning shows.',
    symptoms: ['Usually nothing', 'Slow warm-up or higher engine temperature'],
    causes: ['Ice, mud or debris in the mechanism'],
    urgency: 'nextService'
  },
  fuelFlap: {
    meaning:
      'The fuel flap is locked and monitored electrically. Check that it opens before the tank runs low.',
    symptoms: ['Flap will not open or lock'],
    causes: ['Dirt or ice in the latch'],
    urgency: 'nextService'
  },
  airConditioning: {
    meaning:
      'Air conditioning cools and demists the cabin. Have it fixed sooner on a hybrid or electric vehicle, where it may also cool the drive battery and use high voltage.',
    symptoms: ['Weak or no cooling', 'Slow demisting'],
    causes: ['Debris on the condenser', 'Wrong amount of refrigerant'],
    urgency: 'nextService'
  },
  cabinClimate: {
    meaning:
      'This is part of the heating and ventilation. Have it fixed sooner if the windscreen will not clear.',
    symptoms: ['Wrong temperature or air direction'],
    urgency: 'nextService'
  }
}
