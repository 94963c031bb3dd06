import { decodeLatin1, encodeLatin1, parseHexBytes } from '../../../src/core/obd/protocol/bytes'
import { normaliseCommand } from '../../../src/core/obd/protocol/requests'
import { createEmitter } from '../../../src/tools/emitter'
import { createRandom } from '../../random'
import { resolveAdapterFault } from './adapterFaults'
import { resolveCar } from './cars'
import { createInterpreter } from './interpreter'
import { splitIntoChunks } from './splitIntoChunks'

// A command takes one Bluetooth connection interval to arrive, and each later interval carries up
// to three notifications.
const CONNECTION_INTERVAL_MS = 15
const NOTIFICATION_MS = 5
const NOTIFICATION_BYTE_COUNT = 20

/** Groups output by the connection interval that carries it, and cuts it into notifications. */
function scheduleNotifications(parts) {
  const textByIntervalCount = new Map()
  for (const { timeMs, text } of parts) {
    const intervalCount = 2 + Math.floor(timeMs / CONNECTION_INTERVAL_MS)
    textByIntervalCount.set(intervalCount, (textByIntervalCount.get(intervalCount) ?? '') + text)
  }
  const notifications = []
  let timeMs = 0
  for (const [intervalCount, intervalText] of textByIntervalCount) {
    for (const text of splitIntoChunks(intervalText, NOTIFICATION_BYTE_COUNT)) {
      timeMs = Math.max(timeMs + NOTIFICATION_MS, intervalCount * CONNECTION_INTERVAL_MS)
      notifications.push({ timeMs, text })
    }
  }
  return notifications
}

/** A simulated Bluetooth LE ELM327 plugged into a simulated car. It talks bytes on `clock`. */
export function createElm327({ clock }) {
  const outputEmitter = createEmitter()
  const commands = []
  const fixedSensors = {}
  const pendingTimerIds = new Set()
  const state = { car: 'faulty', adapterFault: 'none', isIgnitionOn: true, vehicleSpeedKmh: 0 }
  let car = resolveCar(state.car)
  let fault = resolveAdapterFault(state.adapterFault)
  let getRandomNumber = createRandom(fault.seed)
  let interpret = createInterpreter()
  let inputBuffer = ''

  function cancelOutput() {
    for (const timerId of pendingTimerIds) clock.clearTimeout(timerId)
    pendingTimerIds.clear()
  }

  function sendOutput(parts) {
    const timedParts = fault.buffersOutput
      ? parts.map(({ text }) => ({ text, timeMs: parts.at(-1).timeMs }))
      : parts
    const notifications = scheduleNotifications(timedParts).filter(
      ({ text }, index) => index !== fault.lostChunkIndex || text.includes('>')
    )
    for (const { timeMs, text } of notifications) {
      const timerId = clock.setTimeout(() => {
        pendingTimerIds.delete(timerId)
        if (getRandomNumber() >= fault.chunkLossRate) outputEmitter.emit(encodeLatin1(text))
      }, timeMs)
      pendingTimerIds.add(timerId)
    }
  }

  function receiveLine(line) {
    commands.push(line)
    if (fault.isSilent) return
    if (pendingTimerIds.size > 0) {
      // Input interrupts the command in progress, and is itself discarded.
      cancelOutput()
      sendOutput([{ timeMs: 0, text: 'STOPPED\r\r>' }])
      return
    }
    const { isIgnitionOn, vehicleSpeedKmh } = state
    const sensorState = { timeS: clock.getMonotonicTimeMs() / 1000, speedKmh: vehicleSpeedKmh }
    sendOutput(
      interpret(line, {
        car,
        fault,
        isIgnitionOn,
        state: sensorState,
        fixedSensors,
        getRandomNumber
      })
    )
  }

  return {
    write(bytes) {
      const lines = (inputBuffer + decodeLatin1(bytes)).split('\r')
      inputBuffer = lines.pop()
      lines.forEach(receiveLine)
    },

    subscribe: outputEmitter.subscribe,
    cancelOutput,

    controls: {
      setCar(nameOrCar) {
        car = resolveCar(nameOrCar)
        state.car = nameOrCar
      },

      /** Changes keys of one module of the current car, as listed in cars.js. */
      updateModule(moduleIndex, changes) {
        Object.assign(car.modules[moduleIndex], changes)
      },

      setAdapterFault(nameOrOptions) {
        fault = resolveAdapterFault(nameOrOptions)
        getRandomNumber = createRandom(fault.seed)
        state.adapterFault = nameOrOptions
      },

      setIgnitionOn(isOn) {
        state.isIgnitionOn = isOn
      },

      setVehicleSpeedKmh(speedKmh) {
        state.vehicleSpeedKmh = speedKmh
      },

      /** Fixes the engine's answer for `pidHex`, such as `0C`, to `reply`, such as `41 0C 1A F8`. */
      setPidReply(pidHex, reply) {
        const pid = parseInt(pidHex, 16)
        if (reply === null) delete fixedSensors[pid]
        else fixedSensors[pid] = () => parseHexBytes(normaliseCommand(reply)).slice(2)
      },

      /** Restores the power-on settings, as a voltage drop does, without ending the link. */
      restartAdapter() {
        interpret = createInterpreter()
      },

      getState: () => ({ ...state }),
      getCommands: () => [...commands]
    }
  }
}
