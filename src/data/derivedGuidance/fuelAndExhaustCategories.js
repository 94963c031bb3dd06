export const FUEL_AND_EXHAUST_CATEGORIES = {
  fuelSupply: {
    meaning:
      'The engine needs clean fuel at the right pressure, and may stall without it. Never loosen a high-pressure fuel line.',
    symptoms: ['Hard starting', 'Loss of power or stalling'],
    causes: ['Low or contaminated fuel', 'Blocked fuel filter'],
    urgency: 'soon',
    stopNowFaultClasses: ['leak']
  },
  fuelLeak: {
    meaning: 'Leaking fuel is a fire risk. Switch off and keep flames and sparks away.',
    symptoms: ['Smell of fuel or gas', 'Loss of power'],
    urgency: 'stopNow'
  },
  fuelSensing: {
    meaning: 'Fuel temperature and blend readings fine-tune how much fuel is injected.',
    symptoms: ['Often nothing', 'Harder starting or slightly less power'],
    urgency: 'nextService'
  },
  fuelLevel: {
    meaning: 'The fuel gauge may be wrong, so refuel by distance until it is fixed.',
    symptoms: ['Fuel gauge wrong, stuck or jumping'],
    urgency: 'nextService'
  },
  alternativeFuel: {
    meaning:
      'This belongs to the gas or other alternative fuel system, which needs a qualified technician. Stop if you smell fuel or gas.',
    symptoms: ['Will not run on the alternative fuel', 'Rough running or loss of power'],
    causes: ['Low fuel level or a closed tank valve'],
    urgency: 'soon',
    stopNowFaultClasses: ['leak']
  },
  injector: {
    meaning:
      'The injection system meters fuel into each cylinder. Stop if the check-engine light flashes or the engine knocks.',
    symptoms: ['Rough running or misfiring', 'Hard starting', 'Smoke or higher fuel use'],
    causes: ['Contaminated fuel', 'Dirty or worn injector'],
    urgency: 'soon',
    stopNowFaultClasses: ['leak']
  },
  mixture: {
    meaning: 'The engine needs the right balance of air and fuel to run cleanly.',
    symptoms: ['Rough idle or hesitation', 'Higher fuel use'],
    causes: ['Intake or exhaust leak', 'Dirty or worn injector'],
    urgency: 'soon'
  },
  oxygenSensor: {
    meaning: 'Oxygen sensors in the exhaust check the fuel mixture and the catalytic converter.',
    symptoms: ['Often nothing', 'Higher fuel use or uneven idle'],
    causes: ['Exhaust leak near the sensor', 'Fuel mixture that really is too lean or too rich'],
    urgency: 'soon'
  },
  oxygenSensorHeater: {
    meaning: 'A heater brings the oxygen sensor to working temperature quickly after starting.',
    symptoms: ['Usually nothing', 'Slightly higher fuel use on short trips'],
    urgency: 'soon'
  },
  catalyst: {
    meaning: 'Catalysts turn harmful gases into less harmful ones.',
    symptoms: ['Often nothing', 'Failed emissions test'],
    causes: ['Exhaust leak', 'Unrepaired misfire or mixture fault'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  exhaustSensor: {
    meaning: 'These readings are used to protect and monitor the emissions equipment.',
    symptoms: ['Often nothing', 'Reduced power'],
    urgency: 'soon'
  },
  exhaustFlow: {
    meaning:
      'Exhaust flow, pressure and temperature are controlled to protect the engine and its emissions equipment.',
    symptoms: ['Loss of power', 'Change in exhaust noise'],
    causes: ['Leaking or blocked exhaust'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  exhaustRecirculation: {
    meaning: 'Some exhaust gas is fed back into the engine to lower its nitrogen oxide emissions.',
    symptoms: ['Rough idle or hesitation', 'Smoke or reduced power'],
    causes: ['Split vacuum hose, where fitted', 'Carbon deposits in the valve or its passages'],
    urgency: 'soon'
  },
  secondaryAir: {
    meaning: 'Air is pumped into the exhaust after a cold start to warm the catalytic converter.',
    symptoms: ['Usually nothing', 'Pump noise after a cold start'],
    causes: ['Split or blocked air hose', 'Water in the pump'],
    urgency: 'soon'
  },
  fuelVapour: {
    meaning:
      'This system traps petrol vapour from the tank and burns it in the engine. Have a strong smell of fuel checked at once.',
    symptoms: ['Usually nothing', 'Faint smell of fuel', 'Filling nozzle keeps clicking off'],
    causes: ['Loose or worn fuel cap', 'Split or pinched vapour hose'],
    urgency: 'nextService'
  },
  crankcaseVentilation: {
    meaning:
      "Crankcase ventilation returns oil fumes to the intake and keeps pressure off the engine's seals.",
    symptoms: ['Oil leaks or higher oil use', 'Whistling or rough idle'],
    causes: ['Loose, split or blocked breather hose'],
    urgency: 'soon'
  },
  particulateFilter: {
    meaning:
      'The particulate filter traps soot and burns it off on longer drives. Left unrepaired, it can clog for good.',
    symptoms: ['Filter warning light', 'Reduced power or higher fuel use'],
    causes: ['Mostly short, slow trips', 'Split or blocked pressure sensor hose'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  exhaustFluid: {
    meaning:
      'Diesel exhaust fluid (AdBlue) removes nitrogen oxides. Many vehicles refuse to restart once their warning countdown ends.',
    symptoms: ['Exhaust fluid warning or countdown', 'Reduced power'],
    causes: ['Low, old or contaminated fluid', 'Dried fluid crystals in the system'],
    urgency: 'soon'
  },
  nitrogenOxide: {
    meaning:
      'This system removes nitrogen oxides from the exhaust. Some vehicles limit power or restarts until it is repaired.',
    symptoms: ['Emissions warning or countdown', 'Reduced power'],
    causes: ['Low or poor diesel exhaust fluid, where used', 'Exhaust leak'],
    urgency: 'soon'
  }
}
