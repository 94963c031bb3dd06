import { isBusDown } from '../decoders/decodeReply'
import { findMissingModuleIds } from '../link/moduleRegistry'
import { MAX_READ_ATTEMPTS } from '../link/requester'
import { isCanProtocol } from '../protocol/protocols'
import { createProblem, findReplyProblems } from './completeness'

/**
 * @typedef {object} Attempt
 * @property {import('../decoders/decodeReply').Reply} reply
 * @property {Map<string, {code: string, moduleId: string|null}>} codes
 * @property {object[]} problems
 * @property {boolean} isCompact The text layout of the reply; textLayout.js says why it matters.
 */

function indexCodes({ answers, truncatedAnswers }) {
  return new Map(
    [...answers, ...truncatedAnswers].flatMap(({ moduleId, value }) =>
      value.map(code => [`${moduleId} ${code}`, { code, moduleId }])
    )
  )
}

function hasAllCodesOf(attempt, otherAttempt) {
  return [...otherAttempt.codes.keys()].every(key => attempt.codes.has(key))
}

/** True if an intact reply in the other layout had the same codes, and none had any others. */
function isConfirmed(attempt, earlierAttempts) {
  const intactAttempts = earlierAttempts.filter(({ reply }) => !reply.isDamaged)
  return (
    intactAttempts.every(other => hasAllCodesOf(attempt, other)) &&
    intactAttempts.some(
      other => other.isCompact !== attempt.isCompact && hasAllCodesOf(other, attempt)
    )
  )
}

/** Keeps the codes that were read in both layouts, and the most specific problems. */
function summariseFailedAttempts(attempts) {
  const [spacedCodes, compactCodes] = [false, true].map(isCompact => {
    const layoutAttempts = attempts.filter(attempt => attempt.isCompact === isCompact)
    return new Map(layoutAttempts.flatMap(attempt => [...attempt.codes]))
  })
  const failedAttempts = attempts.filter(attempt => attempt.problems.length > 0)
  const reportedAttempt =
    failedAttempts.findLast(({ reply }) => !reply.isDamaged) ?? failedAttempts.at(-1)
  return {
    codes: [...spacedCodes].filter(([key]) => compactCodes.has(key)).map(([, entry]) => entry),
    answers: [],
    problems: reportedAttempt?.problems ?? [createProblem('damagedReply')]
  }
}

/**
 * Reads one list of codes until a reply is proven whole or the attempts run out.
 *
 * @param {import('..').ObdSession} session
 * @param {object} options
 * @param {'03'|'07'|'0A'} options.command
 * @param {() => (string|null)[]} options.getModuleIds The modules that may answer.
 * @param {(reply: object, earlierReplies: object[]) => object[]|Promise<object[]>} options.findProblems
 *   Checks an intact reply against other evidence.
 * @param {number} [options.minAttemptsIfSilent] The attempts to make before accepting a reply in
 *   which one of the modules is absent.
 * @returns {Promise<{codes: object[], answers: object[], problems: object[]}>}
 */
export async function readCodeList(session, options) {
  const { command, getModuleIds, findProblems, minAttemptsIfSilent = 0 } = options
  const attempts = []

  async function runAttempt() {
    const reply = await session.request(command)
    const replyProblems = findReplyProblems(reply)
    const earlierReplies = attempts.map(attempt => attempt.reply)
    return {
      reply,
      codes: indexCodes(reply),
      problems:
        replyProblems.length > 0 ? replyProblems : await findProblems(reply, earlierReplies),
      isCompact: session.textLayout.isCompact()
    }
  }

  function isWhole(attempt) {
    if (attempt.problems.length > 0) return false
    const messages = [...attempt.reply.answers, ...attempt.reply.refusals]
    if (messages.length === 0 || findMissingModuleIds(getModuleIds(), messages).length > 0) {
      return attempts.length + 1 >= minAttemptsIfSilent && isConfirmed(attempt, attempts)
    }
    // CAN messages declare their length, so with every module identified no line can be missing.
    return (isCanProtocol(session.protocol) && session.hasHeaders) || isConfirmed(attempt, attempts)
  }

  while (attempts.length < MAX_READ_ATTEMPTS) {
    const attemptToConfirm =
      attempts.findLast(({ problems }) => problems.length === 0) ?? attempts.at(-1)
    if (attemptToConfirm) await session.textLayout.setCompact(!attemptToConfirm.isCompact)

    const attempt = await runAttempt()
    if (isWhole(attempt)) {
      return { codes: [...attempt.codes.values()], answers: attempt.reply.answers, problems: [] }
    }
    attempts.push(attempt)
    if (attempts.length > 1 && isBusDown(attempt.reply)) break
  }
  return summariseFailedAttempts(attempts)
}
