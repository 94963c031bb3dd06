import { isCorroborated } from './speedFilter'

const SPIKE_MARGIN_MPS = 3

/**
 * The highest accepted speed. A spike on the first fix, after a gap or within ordinary acceleration
 * can only be recognised by the speed after it, so the `latest` speed counts provisionally.
 */
export const INITIAL_TOP_SPEED = { confirmedMps: 0, previous: null, latest: null }

function isLoneSpike(previous, peak, next) {
  if (!previous && !next) return false
  const standsOutFrom = (neighbour, segment) =>
    peak.speedMps > neighbour.speedMps + SPIKE_MARGIN_MPS &&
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

/** `speed` is `{ speedMps, segment }`, with the segment that led to its fix, or null. */
export function advanceTopSpeed(topSpeed, speed) {
  return { confirmedMps: getTopSpeedMps(topSpeed, speed), previous: topSpeed.latest, latest: speed }
}
