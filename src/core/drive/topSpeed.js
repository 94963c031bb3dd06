import { getIntervalS } from './fix'
import { isCorroborated } from './speedFilter'

const PEAK_MARGIN_MPS = 2
const PEAK_ACCELERATION_MPS2 = 1
const MAX_PEAK_INTERVAL_S = 10

/**
 * The highest accepted speed. A spike on the first fix, after a gap or within ordinary acceleration
 * can only be recognised by the speed after it, so the `latest` speed counts provisionally.
 */
export const INITIAL_TOP_SPEED = { confirmedMps: 0, previous: null, latest: null }

function isLoneSpike(previous, peak, next) {
  const neighbours = [previous, next].filter(Boolean)
  if (neighbours.length === 0) return false
  const intervalsS = neighbours.map(neighbour => Math.abs(getIntervalS(neighbour, peak)))
  const marginMps =
    PEAK_MARGIN_MPS + PEAK_ACCELERATION_MPS2 * Math.min(...intervalsS, MAX_PEAK_INTERVAL_S)

  const standsOutFrom = (neighbour, segment) =>
    peak.speedMps > neighbour.speedMps + marginMps &&
    !isCorroborated(peak.speedMps, neighbour.speedMps, segment)
  return (
    (!previous || standsOutFrom(previous, peak.segment)) &&
    (!next || standsOutFrom(next, next.segment))
  )
}

export function getTopSpeedMps({ confirmedMps, previous, latest }, next = null) {
  if (!latest || latest.speedMps <= confirmedMps) return confirmedMps
  return isLoneSpike(previous, latest, next) ? confirmedMps : latest.speedMps
}

/** `speed` is `{ speedMps, elapsedMs, segment }`, with the segment that led to its fix, or null. */
export function advanceTopSpeed(topSpeed, speed) {
  return { confirmedMps: getTopSpeedMps(topSpeed, speed), previous: topSpeed.latest, latest: speed }
}
