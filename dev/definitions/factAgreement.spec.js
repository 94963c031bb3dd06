import { findDisagreements } from './factAgreement'

describe('findDisagreements', () => {
  it.each([
    ['bank', 'Catalyst (bank 1)', 'Catalyst Bank 2', '2', '1'],
    ['sensor', 'Heater (sensor 1)', 'Heater Sensor 2', '2', '1'],
    ['sensor', 'Sensors 1 and 2', 'Sensor 1/3', '1,3', '1,2'],
    ['cylinder', 'Cylinder 1', 'Cylinder 12', '12', '1'],
    ['letter', 'Solenoid A', 'Solenoid B', 'B', 'A'],
    ['level', 'Signal too low', 'Circuit High', 'high', 'low'],
    ['level', 'Low-pressure pump: too low', 'Low Pressure Pump High', 'high', 'low'],
    ['bank', 'Catalyst', 'Catalyst Bank 2', '2', null],
    ['bank', 'Catalyst (bank 1)', 'Catalyst', null, '1']
  ])('reports the %s of "%s" against "%s"', (fact, description, title, expected, actual) => {
    expect(findDisagreements(description, title)).toEqual([{ fact, expected, actual }])
  })

  it.each([
    ['Oxygen sensor: signal too low (bank 1, sensor 2)', 'O2 Circuit Low Bank 1 Sensor 2'],
    ['Air conditioning clutch', 'A/C Clutch'],
    ['Pedal sensors A and C', 'Pedal Sensor/Switch A/C']
  ])('accepts "%s" for "%s"', (description, title) => {
    expect(findDisagreements(description, title)).toEqual([])
  })
})
