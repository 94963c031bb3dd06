import { PID } from '../decoders/pids'
import { findMissingModuleIds } from '../link/moduleRegistry'
import { isRetryable, requestWithRetry } from '../link/requester'
import { isCanProtocol } from '../protocol/protocols'
import { createProblem, findCountProblems, listModuleIds } from './completeness'
import { readCodeList } from './readCodeList'

// Without a count, only repetition distinguishes a lost line from one that no module sent.
const MIN_UNCOUNTED_ATTEMPTS = 4

export function getStatusModuleIds(session) {
  return session.modules.getModuleIds(PID.monitorStatus)
}

/** @returns {Promise<{statuses: import('./completeness').ModuleStatus[], isSupported: boolean}>} */
async function readStatuses(session) {
  const reply = await requestWithRetry(session, '0101', getStatusModuleIds(session).length)
  const answers = reply.isDamaged ? [] : reply.answers
  session.modules.addModules(
    PID.monitorStatus,
    answers.map(answer => answer.moduleId)
  )
  return {
    statuses: answers.map(({ moduleId, value }) => ({ moduleId, ...value.get(PID.monitorStatus) })),
    isSupported: answers.length > 0 || isRetryable(reply)
  }
}

function createSilentModuleProblems(moduleIds) {
  return [...new Set(moduleIds)].map(moduleId => createProblem('moduleSilent', moduleId))
}

/** Finds the modules that should have given a status and did not. */
function findStatusProblems(session, statuses, { codes, answers, problems }) {
  if (problems.some(problem => problem.key === 'noResponse')) return []
  const uncountedIds = findMissingModuleIds(listModuleIds([...answers, ...codes]), statuses)
  const reportedIds = listModuleIds(problems)
  return [...new Set(findMissingModuleIds(getStatusModuleIds(session), statuses))]
    .filter(moduleId => !reportedIds.includes(moduleId))
    .map(moduleId =>
      createProblem(uncountedIds.includes(moduleId) ? 'countUnavailable' : 'moduleSilent', moduleId)
    )
}

/** Where no module supports 0101, finds those that are absent from an otherwise whole list. */
function findUnlistedModuleProblems(session, { answers, problems }) {
  if (problems.length > 0) return []
  return createSilentModuleProblems(findMissingModuleIds(getStatusModuleIds(session), answers))
}

/** True if enough replies have had the same number of messages to rule out a lossy link. */
function hasStableMessageCount(replies) {
  const messageCounts = new Set(replies.map(reply => reply.answers.length))
  return replies.length >= MIN_UNCOUNTED_ATTEMPTS && messageCounts.size === 1
}

/** Reads every module's status (0101) and stored codes (03), and checks one against the other. */
export async function readStoredCodes(session) {
  let statusResult = await readStatuses(session)
  let hasRereadStatuses = false

  function checkCounts(reply, earlierReplies) {
    const isCountRequired =
      !isCanProtocol(session.protocol) &&
      (statusResult.isSupported || !hasStableMessageCount([...earlierReplies, reply]))
    return findCountProblems({
      statuses: statusResult.statuses,
      answers: reply.answers,
      isCountRequired
    })
  }

  async function findProblems(reply, earlierReplies) {
    const { statuses } = statusResult
    const isStatusMissing = findMissingModuleIds(listModuleIds(reply.answers), statuses).length > 0
    const hasProblems = checkCounts(reply, earlierReplies).length > 0
    if ((isStatusMissing || hasProblems) && !hasRereadStatuses) {
      hasRereadStatuses = true
      // The status may be the reply that lost a line, or a code may have been stored since.
      const reread = await readStatuses(session)
      statusResult = {
        statuses: reread.statuses.length >= statuses.length ? reread.statuses : statuses,
        isSupported: statusResult.isSupported || reread.isSupported
      }
    }
    return checkCounts(reply, earlierReplies)
  }

  const getModuleIds = () => getStatusModuleIds(session)
  const list = await readCodeList(session, { command: '03', getModuleIds, findProblems })
  const { statuses, isSupported } = statusResult
  const moduleProblems = isSupported
    ? findStatusProblems(session, statuses, list)
    : findUnlistedModuleProblems(session, list)
  return { ...list, statuses, problems: [...list.problems, ...moduleProblems] }
}

/**
 * Reads pending (07) or permanent (0A) codes. No status counts them and a module need not offer
 * them, so silence is a problem only from a module that answered an earlier attempt.
 */
export function readUncountedCodes(session, command) {
  function findProblems(reply, earlierReplies) {
    const silentIds = earlierReplies.flatMap(({ answers, truncatedAnswers, refusals }) =>
      findMissingModuleIds(
        [...answers, ...truncatedAnswers, ...refusals].map(message => message.moduleId),
        [...reply.answers, ...reply.refusals]
      )
    )
    return createSilentModuleProblems(silentIds)
  }

  const getModuleIds = () => getStatusModuleIds(session)
  return readCodeList(session, {
    command,
    getModuleIds,
    findProblems,
    minAttemptsIfSilent: MIN_UNCOUNTED_ATTEMPTS
  })
}
