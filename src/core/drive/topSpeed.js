import { getCorroboratingShare, MIN_CORROBORATING_SHARE } from './speedFilter'

const MIN_SPIKE_MARGIN_MPS = 2.5
// Between sparse fixes, a real peak stands further above its neighbours.
const SPIKE_MARGIN_GROWTH_MPS2 = 0.6

/**
 * The highest accepted speed. A spike on the first fix, after a gap or within ordinary acceleration
 * can only be recognised by the speed after it, so the `latest` speed counts provisionally.
 */
export const INITIAL_TOP_SPEED = { confirmedMps: 0, previous: null, latest: null }

function isLoneSpike(previous, peak, next) {
  const neighbours = [previous && { ...previous, segment: peak.segment }, next].filter(Boolean)
  if (neighbours.length === 0) return false

  const intervalS = Math.min(...neighbours.map(({ segment }) => segment?.intervalS ?? 0))
  const marginMps = Math.max(MIN_SPIKE_MARGIN_MPS, SPIKE_MARGIN_GROWTH_MPS2 * intervalS)
  if (neighbours.some(({ speedMps }) => peak.speedMps <= speedMps + marginMps)) return false

  // A misplaced position lengthens one segment and shortens the other, which cancels in the mean.
  const shareSum = neighbours
    .map(({ speedMps, segment }) => getCorroboratingShare(peak.speedMps, speedMps, segment))
    .reduce((sum, share) => sum + share)
  return shareSum / neighbours.length < MIN_CORROBORATING_SHARE
}

export function getTopSpeedMps({ confirmedMps, previous, latest }, next = null) {
  if (!latest || latest.speedMps <= confirmedMps) return confirmedMps
  return isLoneSpike(previous, latest, next) ? confirmedMps : latest.speedMps
}

/** `speed` is `{ speedMps, segment }`, with the segment that led to its fix, or null. */
export function advanceTopSpeed(topSpeed, speed) {
  return { confirmedMps: getTopSpeedMps(topSpeed, speed), previous: topSpeed.latest, latest: speed }
}
