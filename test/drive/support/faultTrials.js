import { createRandom } from '../../../dev/random'
import { getDistanceM } from '../../../src/tools/geo'
import { convertSpeed } from '../../../src/tools/units'
import { trackFixes } from './trackFixes'

const MAX_ROUTE_OFFSET_M = 1

function getHighestShownSpeedMps({ readings }) {
  const shownReadings = readings.filter(reading => reading && !reading.isWithheld)
  return Math.max(...shownReadings.map(reading => reading.speedMps))
}

/**
 * Injects a fault at the first fix, the last fix and `trialCount` seeded indexes, one at a time.
 * Returns the worst deviations from the result of the clean fixes.
 */
export function runFaultTrials(fixes, injectFault, trialCount) {
  const random = createRandom(7)
  const clean = trackFixes(fixes)
  const cleanLatitudes = new Set(fixes.map(fix => fix.lat))
  const isOffRoute = point =>
    !cleanLatitudes.has(point.lat) &&
    fixes.every(fix => getDistanceM(fix, point) > MAX_ROUTE_OFFSET_M)

  const seededIndexes = Array.from({ length: trialCount }, () =>
    Math.floor(random() * fixes.length)
  )
  const trips = [0, fixes.length - 1, ...seededIndexes].map(index =>
    trackFixes(injectFault(fixes, index, random))
  )
  const getWorst = measure => Math.max(...trips.map(measure))
  const getExcessKmh = speedMps => convertSpeed(speedMps - clean.maxSpeedMps, 'kmh')
  return {
    distanceError: getWorst(trip => Math.abs(trip.distanceM / clean.distanceM - 1)),
    topSpeedErrorKmh: getWorst(trip => Math.abs(getExcessKmh(trip.maxSpeedMps))),
    shownExcessKmh: getWorst(trip => getExcessKmh(getHighestShownSpeedMps(trip))),
    hasLeftRoute: trips.some(trip => trip.points.some(isOffRoute))
  }
}
