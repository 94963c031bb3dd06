import { i18n } from '../../../i18n'
import { GAUGES } from '..'
import { createReadingFormatters } from '.'

it.each([
  ['kmh', 'DE', 'speed', 100, '100 km/h'],
  ['kmh', 'DE', 'rpm', 1726.25, '1726 rev/min'],
  ['kmh', 'DE', 'boost', -66, '-66 kPa'],
  ['kmh', 'DE', 'runTime', 90, '1.5 min'],
  ['kmh', 'US', 'coolantTemperature', 90, '90 °C'],
  ['mph', 'GB', 'speed', 100, '62 mph'],
  ['mph', 'GB', 'coolantTemperature', 90, '90 °C'],
  ['mph', 'GB', 'fuelRate', 7.6, '7.6 L/h'],
  ['mph', 'US', 'coolantTemperature', 90, '194 °F'],
  ['mph', 'US', 'fuelRate', 7.6, '2.0 gal/h'],
  ['mph', 'US', 'boost', 100, '14.5 psi'],
  ['mph', 'US', 'fuelRailPressure', 30000, '4,351 psi']
])('with %s in %s, formats %s %d as %s', (speedUnit, regionCode, key, reading, expected) => {
  const { formatReading } = createReadingFormatters(i18n.t, { speedUnit, regionCode })
  const { value, unit } = formatReading(key, reading)
  expect(`${value} ${unit}`).toBe(expected)
})

it('formats a distance in miles for mph', () => {
  const { formatDistanceKm } = createReadingFormatters(i18n.t, { speedUnit: 'mph' })
  expect(formatDistanceKm(5210)).toEqual({ value: '3,237', unit: 'mi' })
})

it('has a name and a unit text for every gauge', () => {
  const { formatReading } = createReadingFormatters(i18n.t, { speedUnit: 'kmh' })
  const texts = GAUGES.flatMap(({ key }) => [
    i18n.t(`obd.gauges.${key}`),
    formatReading(key, 0).unit
  ])
  expect(texts.filter(text => text.startsWith('obd.'))).toEqual([])
})
