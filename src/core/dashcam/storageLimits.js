import { LOOP_BUDGET_MB_RANGE } from '../settings/settingsSchema'

export const BYTES_PER_MB = 1e6
export const SEGMENT_DURATION_S = 60

const MIN_FREE_BYTES = 500 * BYTES_PER_MB
const LOOP_BUDGET_STEPS_MB = [500, 1000, 2000, 4000, 8000, 16000, 32000, 64000]

/** A `freeBytes` of null is a failed reading, which must not stop the recording. */
export function isSpaceLow(freeBytes) {
  return freeBytes !== null && freeBytes < MIN_FREE_BYTES
}

/** `loopBytes` is the size of the unlocked clips: locked clips do not count towards the budget. */
export function getExcessBytes(loopBytes, loopBudgetMB) {
  return Math.max(0, loopBytes - loopBudgetMB * BYTES_PER_MB)
}

export function estimateDurationS(sizeBytes, bitsPerSecond) {
  return (sizeBytes * 8) / bitsPerSecond
}

/** Returns the next offered budget above (`direction` 1) or below (-1) `loopBudgetMB`. */
export function getSteppedLoopBudget(loopBudgetMB, direction) {
  return direction > 0
    ? (LOOP_BUDGET_STEPS_MB.find(stepMB => stepMB > loopBudgetMB) ?? LOOP_BUDGET_MB_RANGE.max)
    : (LOOP_BUDGET_STEPS_MB.findLast(stepMB => stepMB < loopBudgetMB) ?? LOOP_BUDGET_MB_RANGE.min)
}
