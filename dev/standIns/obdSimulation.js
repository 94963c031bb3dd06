import { connectAdapter } from '../../src/core/obd'
import { advanceUntilSettled } from './advanceUntilSettled'
import { ADAPTER, createBluetoothStandIn } from './bluetooth'
import { createClockStandIn } from './clock'

/** A simulated car and adapter on a simulated clock, for tests and benchmarks of src/core/obd. */
export function createObdSimulation({ car = 'faulty', adapterFault = 'none' } = {}) {
  const clock = createClockStandIn()
  const bluetooth = createBluetoothStandIn({ clock })
  const { controls } = bluetooth
  controls.setCar(car)
  controls.setAdapterFault(adapterFault)

  const settle = promise => advanceUntilSettled(clock, promise)
  const connect = options =>
    settle(connectAdapter({ bluetooth, clock, adapterId: ADAPTER.id, ...options }))
  return { clock, bluetooth, controls, settle, connect }
}

/** Adds an open `session`, and `getNewCommands()` for the commands sent since it opened. */
export async function connectObdSimulation(options) {
  const simulation = createObdSimulation(options)
  const session = await simulation.connect()
  const initialCommandCount = simulation.controls.getCommands().length
  const getNewCommands = () => simulation.controls.getCommands().slice(initialCommandCount)
  return { ...simulation, session, getNewCommands }
}
