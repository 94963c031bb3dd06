import { PID } from '../decoders/pids'
import { findMissingModuleIds } from '../link/moduleRegistry'
import { requestWithRetry } from '../link/requester'
import { isCanProtocol } from '../protocol/protocols'
import { createProblem, findCountProblems, listModuleIds } from './completeness'
import { readCodeList } from './readCodeList'

// A module that does not offer a service looks the same as one whose answer was lost.
const MIN_UNCOUNTED_ATTEMPTS_IF_SILENT = 4

export function getStatusModuleIds(session) {
  return session.modules.getModuleIds(PID.monitorStatus)
}

/** @returns {Promise<import('./completeness').ModuleStatus[]>} */
async function readStatuses(session) {
  const reply = await requestWithRetry(session, '0101', getStatusModuleIds(session).length)
  if (reply.isDamaged) return []
  session.modules.addModules(
    PID.monitorStatus,
    reply.answers.map(answer => answer.moduleId)
  )
  return reply.answers.map(({ moduleId, value }) => ({ moduleId, ...value.get(PID.monitorStatus) }))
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

/** Reads every module's status (0101) and stored codes (03), and checks one against the other. */
export async function readStoredCodes(session) {
  const hasCountByte = isCanProtocol(session.protocol)
  let statuses = await readStatuses(session)
  let hasRereadStatuses = false

  async function findProblems({ answers }) {
    const isStatusMissing = findMissingModuleIds(listModuleIds(answers), statuses).length > 0
    const hasProblems = findCountProblems({ statuses, answers, hasCountByte }).length > 0
    if ((isStatusMissing || hasProblems) && !hasRereadStatuses) {
      hasRereadStatuses = true
      // The status may be the reply that lost a line, or a code may have been stored since.
      const newStatuses = await readStatuses(session)
      if (newStatuses.length >= statuses.length) statuses = newStatuses
    }
    return findCountProblems({ statuses, answers, hasCountByte })
  }

  const getModuleIds = () => getStatusModuleIds(session)
  const list = await readCodeList(session, { command: '03', getModuleIds, findProblems })
  const problems = [...list.problems, ...findStatusProblems(session, statuses, list)]
  return { ...list, statuses, problems }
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
    return [...new Set(silentIds)].map(moduleId => createProblem('moduleSilent', moduleId))
  }

  const getModuleIds = () => getStatusModuleIds(session)
  return readCodeList(session, {
    command,
    getModuleIds,
    findProblems,
    minAttemptsIfSilent: MIN_UNCOUNTED_ATTEMPTS_IF_SILENT
  })
}
