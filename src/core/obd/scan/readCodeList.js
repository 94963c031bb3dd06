import { isBusDown } from '../decoders/decodeReply'
import { findMissingModuleIds } from '../link/moduleRegistry'
import { MAX_READ_ATTEMPTS } from '../link/requester'
import { isCanProtocol } from '../protocol/protocols'
import { createProblem, findReplyProblems } from './completeness'

/** Returns a Map of `{ code, moduleId }` by a key that is equal for equal entries. */
function indexCodes(answers) {
  return new Map(
    answers.flatMap(({ moduleId, value }) =>
      value.map(code => [`${moduleId} ${code}`, { code, moduleId }])
    )
  )
}

/**
 * A lost notification can join two lines into one that is well formed and holds a code that no
 * module sent. So a code from replies that failed a check is believed only if two of them have it.
 */
function findRepeatedCodes(replies) {
  const seenKeys = new Set()
  const repeatedCodes = new Map()
  for (const { answers, truncatedAnswers } of replies) {
    for (const [key, entry] of indexCodes([...answers, ...truncatedAnswers])) {
      if (seenKeys.has(key)) repeatedCodes.set(key, entry)
      seenKeys.add(key)
    }
  }
  return [...repeatedCodes.values()]
}

/** CAN messages declare their length, so nothing can be missing once every module is accounted for. */
function isSelfVerifying(session, { answers, refusals }, moduleIds) {
  const missingIds = findMissingModuleIds(moduleIds, [...answers, ...refusals])
  return isCanProtocol(session.protocol) && moduleIds.length > 0 && missingIds.length === 0
}

/** True if `reply` repeats an earlier reply, and no intact earlier reply had more in it. */
function isConfirmed(reply, earlierReplies) {
  const codes = indexCodes(reply.answers)
  const earlierKeyLists = earlierReplies
    .filter(earlierReply => findReplyProblems(earlierReply).length === 0)
    .map(earlierReply => [...indexCodes(earlierReply.answers).keys()])
  return (
    earlierKeyLists.every(keys => keys.every(key => codes.has(key))) &&
    earlierKeyLists.some(keys => keys.length === codes.size)
  )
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
 * @returns {Promise<{codes: object[], answers: object[], problems: object[]}>}
 */
export async function readCodeList(session, { command, getModuleIds, findProblems }) {
  const replies = []
  let intactReplyProblems = []
  let damagedReplyProblems = [createProblem('damagedReply')]

  while (replies.length < MAX_READ_ATTEMPTS && replies.filter(isBusDown).length < 2) {
    const reply = await session.request(command)
    const replyProblems = findReplyProblems(reply)
    const problems = replyProblems.length > 0 ? replyProblems : await findProblems(reply, replies)
    const isWhole =
      problems.length === 0 &&
      (isSelfVerifying(session, reply, getModuleIds()) || isConfirmed(reply, replies))
    if (isWhole) {
      return { codes: [...indexCodes(reply.answers).values()], answers: reply.answers, problems }
    }
    if (reply.isDamaged) damagedReplyProblems = problems
    else intactReplyProblems = problems
    replies.push(reply)
  }

  return {
    codes: findRepeatedCodes(replies),
    answers: [],
    problems: intactReplyProblems.length > 0 ? intactReplyProblems : damagedReplyProblems
  }
}
