/**
 * Simulated sensors. Each is a function from `{ timeS, speedKmh }` to a PID's data bytes. The
 * encodings are written apart from the app's decoders, so that the two check each other.
 */

const encodeByte = value => [Math.min(255, Math.max(0, Math.round(value)))]
const encodePercent = percent => encodeByte(percent * 2.55)
const encodeTrim = percent => encodeByte(128 + percent * 1.28)
const encodeCelsius = celsius => encodeByte(celsius + 40)
const encodeOxygenSensor = volts => [...encodeByte(volts * 200), 0xff]

export function encodeWord(value) {
  const word = Math.round(value)
  return [word >> 8, word & 0xff]
}

function sampleSine({ timeS }, periodS) {
  return Math.sin((2 * Math.PI * timeS) / periodS)
}

/** From 0 at idle to 1: the accelerator is pressed every 12 s, and more at speed. */
function getDemand(state) {
  return Math.min(1, 0.35 * Math.max(0, sampleSine(state, 12)) + state.speedKmh / 300)
}

export const TRANSMISSION_SENSORS = {
  0x0d: state => encodeByte(state.speedKmh)
}

const ENGINE_SENSORS = {
  ...TRANSMISSION_SENSORS,
  0x04: state => encodePercent(21 + 70 * getDemand(state)),
  0x05: state => encodeCelsius(90 + 2 * sampleSine(state, 90)),
  0x0c: state =>
    encodeWord(4 * Math.round(790 + 4600 * getDemand(state) + 12 * sampleSine(state, 1.7))),
  0x0f: () => encodeCelsius(31),
  0x10: state => encodeWord(100 * (3.1 + 95 * getDemand(state))),
  0x11: state => encodePercent(14 + 72 * getDemand(state)),
  0x2f: () => encodePercent(62),
  0x33: () => encodeByte(99),
  0x42: state => encodeWord(14100 + 90 * sampleSine(state, 7)),
  0x46: () => encodeCelsius(17)
}

export const PETROL_SENSORS = {
  ...ENGINE_SENSORS,
  0x06: state => encodeTrim(3 * sampleSine(state, 2.3)),
  0x07: () => encodeTrim(2.3),
  0x0b: state => encodeByte(33 + 150 * getDemand(state)),
  0x0e: state => encodeByte(2 * (64 + 9 + 24 * getDemand(state))),
  0x14: state => encodeOxygenSensor(0.45 + 0.35 * sampleSine(state, 2.3)),
  0x15: state => encodeOxygenSensor(0.68 + 0.03 * sampleSine(state, 9))
}

export const DIESEL_SENSORS = {
  ...ENGINE_SENSORS,
  0x0b: state => encodeByte(101 + 140 * getDemand(state)),
  0x23: state => encodeWord(2800 + 13000 * getDemand(state)),
  0x5c: () => encodeCelsius(96),
  0x5e: state => encodeWord(20 * (0.6 + 22 * getDemand(state)))
}
