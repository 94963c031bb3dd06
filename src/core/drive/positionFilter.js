import { getDistanceM } from '../../tools/geo'
import { getIntervalS, getSegmentSpeedMps, isAccurate, isSamePosition } from './fix'
import { isImpossibleBraking, isReachable } from './reachability'
import {
  MAX_CONTINUOUS_INTERVAL_S,
  MAX_REGULAR_INTERVAL_S,
  MIN_DRIVING_SPEED_MPS
} from './thresholds'

const CONFIRMATION = { fixCount: 3, durationS: 10 }
const PENDING_LIMIT = { fixCount: 10, durationS: 30 }
const MAX_SPEED_STEP_MPS = 10
const MAX_SKIP_INTERVAL_S = 2 * MAX_CONTINUOUS_INTERVAL_S

const isContinuous = (node, fix) => getIntervalS(node.fix, fix) <= MAX_CONTINUOUS_INTERVAL_S

function hasReached(fixes, { fixCount, durationS }) {
  return fixes.length >= fixCount && getIntervalS(fixes[0], fixes.at(-1)) >= durationS
}

/** Whether `fix` repeats the position of `node` although the car cannot have stopped there. */
function isFrozen(node, fix) {
  if (!isSamePosition(node.fix, fix)) return false
  if (fix.speedMps !== null) return fix.speedMps >= MIN_DRIVING_SPEED_MPS
  if (!node.previousFix || !isContinuous(node, fix)) return false
  return getSegmentSpeedMps(node.previousFix, node.fix) >= MIN_DRIVING_SPEED_MPS
}

/** A node is the end of `chain`: pending fixes that a car could have driven through in order. */
function createRootNode(fix) {
  return { fix, previousFix: null, chain: [fix], pathM: 0, isAnchored: false }
}

function extendNode(parent, fix) {
  return {
    fix,
    previousFix: parent.fix,
    chain: [...parent.chain, fix],
    pathM: parent.pathM + getDistanceM(parent.fix, fix),
    isAnchored: parent.isAnchored
  }
}

/** A jump that comes with a matching speed spike is within reach until the next fix exposes it. */
function hasSpeedStep(node, fix) {
  return fix.speedMps - node.fix.speedMps > MAX_SPEED_STEP_MPS
}

function canExtend(node, fix) {
  const isFirstSegment = !node.isAnchored && node.chain.length === 2
  return isReachable(node, fix) && !(isFirstSegment && isImpossibleBraking(node, fix))
}

/** No chain may branch from `node` once `successor` and a further fix have directly continued it. */
function isSuperseded(node, successor) {
  return node.fix === successor.previousFix && isContinuous(node, successor.fix)
}

/** Prefers a chain from the anchor, then the one with most fixes, then the shortest path. */
function findBestNode(nodes) {
  const compareNodes = (first, second) =>
    second.isAnchored - first.isAnchored ||
    second.chain.length - first.chain.length ||
    first.pathM - second.pathM
  return [...nodes].sort(compareNodes)[0]
}

/**
 * Separates the car's track from position jumps.
 *
 * A fix that directly continues from the anchor, the last trusted position, is settled at once.
 * At the start, after a gap and after a jump, fixes stay pending until one chain of them has lasted
 * long enough to be trusted. If that chain cannot be reached from the anchor, the track re-anchors.
 *
 * Fixes are returned as samples, with a `positionStatus` of `accepted`, `reanchored` or `rejected`.
 */
export function createPositionFilter() {
  let anchor = null
  let pendingFixes = []
  let nodes = []

  function classifyPendingFixes(node) {
    return pendingFixes.map(fix => {
      if (!node?.chain.includes(fix)) return { ...fix, positionStatus: 'rejected' }
      const isReanchored = !node.isAnchored && fix === node.chain[0]
      return { ...fix, positionStatus: isReanchored ? 'reanchored' : 'accepted' }
    })
  }

  function settlePendingFixes(node) {
    const samples = classifyPendingFixes(node)
    if (node) anchor = { ...node, chain: [], pathM: 0, isAnchored: true }
    pendingFixes = []
    nodes = []
    return samples
  }

  function findLeadingNode() {
    return findBestNode(nodes.filter(node => !node.isIsolated && (node.isAnchored || !anchor)))
  }

  function isConfirmed(parent, fix) {
    const leadingFixCount = findLeadingNode()?.chain.length ?? 0
    return (
      parent.chain.length >= leadingFixCount && hasReached([...parent.chain, fix], CONFIRMATION)
    )
  }

  function findBestParent(fix, previous) {
    // With neither a predecessor nor a speed, an older node could reach almost any fix.
    const parents = [anchor, ...nodes]
      .filter(node => node && (node === previous || node.previousFix || node.fix.speedMps > 0))
      .filter(node => canExtend(node, fix))
    const children = parents.map(parent => extendNode(parent, fix))
    const bestParent = parents[children.indexOf(findBestNode(children))]
    if (!parents.includes(previous)) return bestParent

    // Reach grows with time, so the later fixes of a jump would seem to continue the older track.
    const isNearer = getDistanceM(previous.fix, fix) < getDistanceM(bestParent.fix, fix)
    const isAfterGap = getIntervalS(previous.fix, fix) > MAX_REGULAR_INTERVAL_S
    return isNearer && !isAfterGap ? previous : bestParent
  }

  /** Returns the samples that `fix` settles. `previous` is the latest node, or null. */
  function addPosition(fix, previous) {
    const hasRecentPrevious = previous !== null && isContinuous(previous, fix)
    const continuesPrevious = hasRecentPrevious && canExtend(previous, fix)
    let parent = continuesPrevious ? previous : findBestParent(fix, previous)

    const samples = []
    if (parent && isConfirmed(parent, fix)) {
      samples.push(...settlePendingFixes(parent))
      parent = anchor
    }

    const node = parent ? extendNode(parent, fix) : createRootNode(fix)
    // An old parent can reach almost any fix, so one that contradicts its neighbour needs support.
    const hasOldParent = !parent || getIntervalS(parent.fix, fix) > MAX_SKIP_INTERVAL_S
    const isIsolated = hasRecentPrevious && hasOldParent
    if (continuesPrevious) nodes = nodes.filter(other => !isSuperseded(other, previous))
    pendingFixes.push(fix)
    nodes.push({ ...node, isIsolated, isFirstPosition: previous === null })
    const isTrusted = parent === anchor && continuesPrevious && !hasSpeedStep(anchor, fix)
    if (isTrusted) samples.push(...settlePendingFixes(node))
    return samples
  }

  return {
    /** Returns the newly `settled` samples, and the `pending` ones as they are classified so far. */
    addFix(fix) {
      const isOverdue = hasReached(pendingFixes, PENDING_LIMIT)
      const settled = isOverdue ? settlePendingFixes(findLeadingNode()) : []
      const previous = nodes.at(-1) ?? anchor

      if (isAccurate(fix) && !(previous && isFrozen(previous, fix))) {
        settled.push(...addPosition(fix, previous))
      } else {
        pendingFixes.push(fix)
        if (nodes.length === 0) settled.push(...settlePendingFixes(null))
      }
      return { settled, pending: classifyPendingFixes(findLeadingNode()) }
    }
  }
}
