import { parseHexBytes } from '../protocol/bytes'
import { decodeSupportMask, PID, PID_BY_ID } from './pids'

describe('PID formulas', () => {
  it.each([
    ['engineLoad', 0x04, 'FF', 100],
    ['coolantTemperature', 0x05, '7B', 83],
    ['shortFuelTrimBank1', 0x06, '00', -100],
    ['longFuelTrimBank2', 0x09, '90', 12.5],
    ['fuelPressure', 0x0a, 'FF', 765],
    ['manifoldPressure', 0x0b, '65', 101],
    ['rpm', 0x0c, '1AF8', 1726],
    ['speed', 0x0d, '32', 50],
    ['timingAdvance', 0x0e, '7F', -0.5],
    ['intakeTemperature', 0x0f, '00', -40],
    ['airflow', 0x10, '0159', 3.45],
    ['throttle', 0x11, '33', 20],
    ['oxygenBank1Sensor1', 0x14, '5AFF', 0.45],
    ['distanceWithLampOn', 0x21, '0101', 257],
    ['railOverManifold', 0x22, '03E8', 79],
    ['fuelRailPressure', 0x23, '0BB8', 30000],
    ['lambdaFromVoltage', 0x24, '80006000', 1],
    ['egrError', 0x2d, '40', -50],
    ['fuelLevel', 0x2f, '66', 40],
    ['catalystTemperature', 0x3c, '1194', 410],
    ['batteryVoltage', 0x42, '3714', 14.1],
    ['absoluteLoad', 0x43, '01FE', 200],
    ['pedalPositionD', 0x49, '33', 20],
    ['timeSinceClear', 0x4e, '0100', 256],
    ['fuelRate', 0x5e, '0032', 2.5]
  ])('decodes %s', (key, id, hexDigits, expectedValue) => {
    const data = parseHexBytes(hexDigits)
    const pid = PID_BY_ID.get(PID[key])
    expect([pid.id, pid.byteCount, pid.decode(data)]).toEqual([id, data.length, expectedValue])
  })
})

describe('decodeSupportMask', () => {
  it('numbers bits from the PID after the mask', () => {
    expect(decodeSupportMask(0x20, [0x80, 0x00, 0x20, 0x01])).toEqual([0x21, 0x33, 0x40])
  })
})
