import { getMedian } from '../benchmarks/support/statistics'

const DEFAULT_INTERVAL_MS = 1000
const MAX_FIRST_INTERVAL_MS = 30 * 1000
const COMPARED_INTERVAL_COUNT = 20
const CACHED_INTERVAL_RATIO = 3
const MAX_EARLY_INTERVAL_MS = 10 * 60 * 1000
const MAX_CACHED_FIX_COUNT = 5
const MAX_GAP_MS = 24 * 60 * 60 * 1000
const MAX_FAULT_FIX_COUNT = 600

/** The nearest forward step that undoes the backward step at `index`, or undefined. */
function findCancellingIndex(intervalsMs, index) {
  const stepMs = -intervalsMs[index]
  for (let offset = 1; offset <= MAX_FAULT_FIX_COUNT; offset++) {
    // Further away, a much larger forward step is an unrelated gap.
    const maxStepMs = offset === 1 ? Infinity : 2 * stepMs
    const [largerIndex] = [index + offset, index - offset]
      .filter(other => intervalsMs[other] >= stepMs && intervalsMs[other] <= maxStepMs)
      .sort((first, second) => intervalsMs[second] - intervalsMs[first])
    if (largerIndex !== undefined) return largerIndex
  }
}

/** The steps between consecutive timestamps. A repeat of an earlier fix takes no time. */
function getTimestampStepsMs(fixes) {
  const seenKeys = new Set()
  const stepsMs = []
  let previousTimeMs = fixes[0].timeMs
  for (const { timeMs, lat, lon } of fixes) {
    const key = `${timeMs} ${lat} ${lon}`
    const effectiveTimeMs = seenKeys.has(key) ? previousTimeMs : timeMs
    stepsMs.push(effectiveTimeMs - previousTimeMs)
    previousTimeMs = effectiveTimeMs
    seenKeys.add(key)
  }
  return stepsMs.slice(1)
}

/** Replaces each backward step, and the forward step that undoes it, by a plausible interval. */
function removeBackwardSteps(stepsMs, typicalMs) {
  const intervalsMs = [...stepsMs]
  for (let index = 0; index < intervalsMs.length; index++) {
    if (intervalsMs[index] >= 0) continue
    const cancellingIndex = findCancellingIndex(intervalsMs, index)
    if (cancellingIndex === undefined) {
      intervalsMs[index] = typicalMs
    } else {
      const totalMs = intervalsMs[index] + intervalsMs[cancellingIndex]
      intervalsMs[index] = Math.min(typicalMs, totalMs / 2)
      intervalsMs[cancellingIndex] = totalMs - intervalsMs[index]
    }
  }
  return intervalsMs
}

/** The longest interval after a live first fix. A speed on the second fix suggests a driven gap. */
function getFirstIntervalLimitMs(fixes, intervalsMs) {
  if (fixes[1].speedMps > 0) return MAX_FIRST_INTERVAL_MS
  const longestMs = Math.max(DEFAULT_INTERVAL_MS, ...intervalsMs.slice(1, COMPARED_INTERVAL_COUNT))
  return Math.min(MAX_FIRST_INTERVAL_MS, CACHED_INTERVAL_RATIO * longestMs)
}

/** The number of fixes at the start that are too old to belong to the recording. */
function countCachedFixes(fixes, intervalsMs) {
  const lastCachedIndex = intervalsMs
    .slice(0, MAX_CACHED_FIX_COUNT)
    .findLastIndex((intervalMs, index) => {
      const limitMs =
        index === 0 ? getFirstIntervalLimitMs(fixes, intervalsMs) : MAX_EARLY_INTERVAL_MS
      return intervalMs > limitMs && intervalMs > 2 * intervalsMs[index + 1]
    })
  return lastCachedIndex + 1
}

/**
 * A recording has timestamps but no arrival times, and the two differ wherever a timestamp is
 * wrong. This adds an estimated `arrivalMs` to each fix, and shifts every `timeMs` to the same time
 * axis. Wrong timestamps stay as wrong as they were.
 */
export function scheduleFixes(fixes) {
  const stepsMs = getTimestampStepsMs(fixes)
  const plausibleStepsMs = stepsMs.filter(stepMs => stepMs > 0 && stepMs < MAX_GAP_MS)
  const typicalMs = getMedian(plausibleStepsMs) ?? DEFAULT_INTERVAL_MS
  const intervalsMs = removeBackwardSteps(stepsMs, typicalMs)
  const firstLiveIndex = countCachedFixes(fixes, intervalsMs)
  const arrivalsMs = [0]
  for (const intervalMs of intervalsMs.fill(0, 0, firstLiveIndex)) {
    arrivalsMs.push(arrivalsMs.at(-1) + (intervalMs < MAX_GAP_MS ? intervalMs : typicalMs))
  }
  return fixes.map((fix, index) => ({
    ...fix,
    timeMs: fix.timeMs - fixes[firstLiveIndex].timeMs,
    arrivalMs: arrivalsMs[index]
  }))
}
