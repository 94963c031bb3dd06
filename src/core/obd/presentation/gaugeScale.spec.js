import { getLitRange } from '.'

it.each([
  ['rpm', null, 0, 0],
  ['rpm', 4000, 0, 10],
  ['rpm', 16000, 0, 20],
  ['batteryVoltage', 5, 0, 0],
  ['coolantTemperature', 55, 0, 10],
  ['longFuelTrimBank1', 5, 10, 12],
  ['longFuelTrimBank1', -5, 8, 10]
])('lights %s at %s from segment %i to %i of 20', (key, value, startIndex, endIndex) => {
  expect(getLitRange(key, value, 20)).toEqual({ startIndex, endIndex })
})
