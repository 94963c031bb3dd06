import { killProcess, launchStore } from '../../dev/launchStore'
import { writeSampleGarage } from '../../dev/sampleData/garage'
import { createClockStandIn } from '../../dev/standIns/clock'
import { renderApp } from './renderApp'

/** Renders the app with the sample garage, at 23:00 local time on 15 June 2026. */
export async function renderSampleGarage(deviceOptions) {
  const nowMs = new Date(2026, 5, 15, 23).getTime()
  const clock = createClockStandIn({ wallTimeMs: nowMs })
  const { device, repositories } = await launchStore({ clock, ...deviceOptions })
  await writeSampleGarage(repositories, { nowMs })
  return renderApp(killProcess(device))
}

/** Opens a vehicle of the sample garage. "Family car" is active, and is at 84,250 km. */
export async function renderSampleVehicle(name = 'Family car') {
  const app = await renderSampleGarage()
  await app.openTab('Garage')
  await app.pressButton(name)
  return app
}
