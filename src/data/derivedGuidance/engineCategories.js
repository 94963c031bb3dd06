export const ENGINE_CATEGORIES = {
  airMetering: {
    meaning: 'The engine computer measures the air going in to decide how much fuel to inject.',
    symptoms: ['Hesitation or loss of power', 'Rough idle', 'Higher fuel use'],
    causes: ['Loose or split intake or vacuum hose', 'Dirty air filter'],
    urgency: 'soon'
  },
  airTemperature: {
    meaning: 'Air temperature and humidity readings fine-tune fuelling and ignition.',
    symptoms: ['Often nothing', 'Harder cold starts or slightly higher fuel use'],
    urgency: 'nextService'
  },
  intakeLeak: {
    meaning: 'Air that gets in past the airflow sensor upsets the fuel mixture.',
    symptoms: ['Hissing under the bonnet', 'Rough or fast idle', 'Hesitation'],
    urgency: 'soon'
  },
  intakeFlap: {
    meaning: 'Flaps in the air intake steer or limit the airflow to suit engine speed and load.',
    symptoms: ['Less power at some engine speeds', 'Uneven idle'],
    causes: ['Split vacuum hose or loose linkage', 'Carbon deposits in the intake'],
    urgency: 'soon'
  },
  throttle: {
    meaning:
      'The accelerator pedal and the throttle set engine power. Stop if the engine does not follow the pedal.',
    symptoms: [
      'Reduced power, which may come on suddenly',
      'Poor response to the pedal',
      'Unsteady idle'
    ],
    causes: ['Dirty throttle body'],
    urgency: 'soon'
  },
  idle: {
    meaning: 'The engine computer holds idle speed steady by adjusting air and fuel.',
    symptoms: ['Idle that is too fast, too slow or unsteady', 'Stalling when coming to a stop'],
    causes: ['Vacuum leak', 'Dirty throttle body or idle passage'],
    urgency: 'soon'
  },
  boost: {
    meaning:
      'The turbocharger or supercharger forces extra air into the engine. Avoid hard acceleration until it is checked.',
    symptoms: ['Loss of power or surging', 'Whistling or hissing', 'Exhaust smoke'],
    causes: ['Loose or split boost or vacuum hose'],
    urgency: 'soon'
  },
  boostSensor: {
    meaning:
      'The engine computer relies on pressure, speed and temperature readings to control boost.',
    symptoms: ['Reduced power', 'Uneven acceleration'],
    causes: ['Loose or split boost hose'],
    urgency: 'soon'
  },
  intercooler: {
    meaning: 'The intercooler cools boosted air before it enters the engine.',
    symptoms: ['Less power, mainly in hot weather or under load'],
    causes: ['Debris on the intercooler', 'Low coolant, where the intercooler is water-cooled'],
    urgency: 'soon'
  },
  enginePosition: {
    meaning:
      'Engine speed and position signals time the injection and the spark. The engine may stall without warning.',
    symptoms: ['Long cranking or no start', 'Stalling or cutting out'],
    urgency: 'soon'
  },
  valveTiming: {
    meaning:
      'Camshaft timing decides when the valves open. Stop if the engine rattles loudly, since a slipped chain or belt can wreck it.',
    symptoms: ['Rough idle or loss of power', 'Rattle at start-up'],
    causes: ['Low, old or wrong engine oil'],
    urgency: 'soon'
  },
  valveLift: {
    meaning: 'The engine varies how far its valves open, or shuts off cylinders, to suit the load.',
    symptoms: ['Rough running', 'Less power or higher fuel use'],
    causes: ['Low, old or wrong engine oil'],
    urgency: 'soon'
  },
  misfire: {
    meaning:
      'Fuel is not burning properly, which can ruin the catalytic converter. Stop if the check-engine light flashes.',
    symptoms: ['Shaking or rough idle', 'Loss of power'],
    causes: [
      'Worn spark plug, on a spark-ignition engine',
      'Failed ignition coil or lead',
      'Faulty injector or poor fuel supply',
      'Low compression'
    ],
    urgency: 'soon'
  },
  ignition: {
    meaning:
      'The ignition system makes the spark. Stop if the check-engine light flashes, since misfires can ruin the catalytic converter.',
    symptoms: ['Misfiring or shaking', 'Loss of power', 'Hard starting'],
    causes: ['Worn spark plugs'],
    urgency: 'soon'
  },
  knockSensor: {
    meaning:
      'The engine computer monitors combustion to protect the engine from knocking. Avoid heavy loads until it is checked.',
    symptoms: ['Slightly less power', 'Pinking under load'],
    urgency: 'soon'
  },
  combustion: {
    meaning:
      'Abnormal combustion can damage pistons. Avoid heavy loads, and stop if the engine knocks loudly.',
    symptoms: ['Knocking or pinking', 'Rough running or loss of power'],
    causes: [
      'Poor or wrong grade of fuel',
      'Faulty spark plug or injector',
      'Carbon deposits or engine wear'
    ],
    urgency: 'soon'
  },
  glowPlug: {
    meaning:
      'Glow plugs and intake heaters help a diesel start and run cleanly when cold. Have it fixed sooner in winter.',
    symptoms: ['Hard starting in cold weather', 'Smoke or rough running just after starting'],
    urgency: 'nextService'
  },
  engineOverheating: {
    meaning:
      'An overheating engine can be ruined within minutes. Never open the coolant cap while it is hot.',
    symptoms: ['Temperature or coolant warning', 'Steam or a sweet smell'],
    causes: ['Coolant leak'],
    urgency: 'stopNow'
  },
  cooling: {
    meaning:
      'The cooling system keeps the engine at its working temperature. Stop if the temperature climbs.',
    symptoms: [
      'Temperature higher or lower than usual',
      'Fan running constantly or not at all',
      'Weak cabin heat'
    ],
    causes: ['Low coolant or air in the system'],
    urgency: 'soon',
    stopNowFaultClasses: ['overheating']
  },
  thermostat: {
    meaning:
      'The thermostat lets the engine warm up quickly and then holds its temperature. Stop if the temperature climbs.',
    symptoms: ['Slow warm-up or weak cabin heat', 'Higher fuel use'],
    causes: ['Low coolant', 'Sticking thermostat'],
    urgency: 'soon'
  },
  coolantSensor: {
    meaning:
      'Cooling system readings control fuelling and the fan. With a wrong reading, overheating may go unnoticed.',
    symptoms: ['Wrong temperature gauge reading', 'Fan running constantly', 'Hard starting'],
    causes: ['Low coolant or air in the system'],
    urgency: 'soon'
  },
  oilPressure: {
    meaning:
      'Without enough oil pressure the engine can be destroyed in minutes. Check the oil level before driving on.',
    symptoms: ['Oil warning light', 'Ticking or knocking from the engine'],
    causes: ['Low oil level', 'Wrong oil or blocked oil filter'],
    urgency: 'soon',
    stopNowFaultClasses: ['valueLow', 'circuitLow', 'implausible', 'overheating']
  },
  lubrication: {
    meaning:
      'Engine oil lubricates and cools the moving parts. Check the oil level, and stop if the oil warning light comes on.',
    symptoms: ['Oil warning or service message', 'Often nothing else'],
    causes: ['Wrong oil level, or old or wrong oil'],
    urgency: 'soon',
    stopNowFaultClasses: ['valueLow']
  },
  overspeed: {
    meaning: 'A speed limit set by the manufacturer was exceeded, or a signal said so.',
    symptoms: ['Power cut briefly at the time'],
    causes: ['Driving or revving beyond the limit', 'Faulty speed signal'],
    urgency: null
  },
  forcedShutdown: {
    meaning:
      'The vehicle shut its drive down to prevent harm, and may do so again. Other stored codes usually name the reason.',
    symptoms: ['Engine or drive cuts out', 'May not restart'],
    causes: ['A fault reported by another code'],
    urgency: 'stopNow'
  },
  engineMount: {
    meaning: 'Active mounts and dampers keep engine vibration out of the cabin.',
    symptoms: ['More vibration, mainly at idle'],
    urgency: 'nextService'
  }
}
