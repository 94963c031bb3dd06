import airIntake from './airIntake.json'
import coolingAndOil from './coolingAndOil.json'
import electrical from './electrical.json'
import exhaust from './exhaust.json'
import fuel from './fuel.json'
import fuelVapour from './fuelVapour.json'
import ignition from './ignition.json'
import oxygenSensors from './oxygenSensors.json'
import transmission from './transmission.json'
import valveTiming from './valveTiming.json'

/** Guidance for common generic codes, as `{codes, meaning, symptoms, causes, urgency}`. */
export const GUIDANCE_ENTRIES = [
  ...airIntake,
  ...coolingAndOil,
  ...electrical,
  ...exhaust,
  ...fuel,
  ...fuelVapour,
  ...ignition,
  ...oxygenSensors,
  ...transmission,
  ...valveTiming
]
