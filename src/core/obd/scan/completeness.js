import { isBusDown, isUnsupportedRefusal } from '../decoders/decodeReply'
import { combineMonitorStatuses } from '../decoders/monitorStatus'

/**
 * The rules that decide whether a list of codes is whole. Each returns problems, which are
 * IncompleteReasons without their `status`.
 *
 * @typedef {{moduleId: string|null, isLampOn: boolean, storedCodeCount: number}} ModuleStatus
 */

export function createProblem(key, moduleId = null, counts = {}) {
  return { key, moduleId, ...counts }
}

export function listModuleIds(entries) {
  return [...new Set(entries.map(entry => entry.moduleId))]
}

/** Finds what a reply to 03, 07 or 0A shows to be wrong by itself. */
export function findReplyProblems(reply) {
  if (isBusDown(reply)) return [createProblem('noResponse')]
  if (reply.isDamaged) return [createProblem('damagedReply')]
  return reply.refusals
    .filter(refusal => !isUnsupportedRefusal(refusal))
    .map(refusal => createProblem('moduleRefused', refusal.moduleId))
}

/** Without headers `moduleId` is null, and the totals of all modules are compared. */
function findModuleCountProblem({ moduleId, statuses, answers, isCountRequired }) {
  const codes = answers.flatMap(answer => answer.value)
  if (statuses.length === 0) {
    return isCountRequired && codes.length > 0 ? createProblem('countUnavailable', moduleId) : null
  }

  const expectedCount = combineMonitorStatuses(statuses).storedCodeCount
  // A module that lists a code twice counts it either once or twice.
  if (expectedCount === codes.length || expectedCount === new Set(codes).size) return null
  if (answers.length === 0) return createProblem('moduleSilent', moduleId)
  return createProblem('countMismatch', moduleId, { expectedCount, actualCount: codes.length })
}

/**
 * Checks each module's stored codes against the count in its status.
 *
 * @param {{statuses: ModuleStatus[], answers: object[], isCountRequired: boolean}} evidence
 *   `isCountRequired` is true if only a count would reveal a lost line of codes.
 */
export function findCountProblems({ statuses, answers, isCountRequired }) {
  if (statuses.length === 0 && answers.length === 0) return [createProblem('noResponse')]

  const problems = listModuleIds([...statuses, ...answers])
    .map(moduleId =>
      findModuleCountProblem({
        moduleId,
        statuses: statuses.filter(status => status.moduleId === moduleId),
        answers: answers.filter(answer => answer.moduleId === moduleId),
        isCountRequired
      })
    )
    .filter(Boolean)
  if (problems.length > 0) return problems

  const hasCodes = answers.some(answer => answer.value.length > 0)
  const isLampUnexplained = combineMonitorStatuses(statuses).isLampOn && !hasCodes
  return isLampUnexplained ? [createProblem('lampWithoutCodes')] : []
}

/** False if, despite `reason`, every code that clearing would erase has been read. */
export function mayHideErasableCodes({ key, status, expectedCount, actualCount }) {
  if (status === 'permanent') return false
  return key !== 'countMismatch' || actualCount < expectedCount
}
