import { PID, PID_BY_ID, PIDS, PIDS_PER_SUPPORT_MASK } from '../decoders/pids'
import { isRetryable, requestSupportedPid, requestWithRetry } from '../link/requester'
import { isCanProtocol } from '../protocol/protocols'
import { formatPidRequest, SERVICE } from '../protocol/requests'
import { listModuleIds } from './completeness'

const MAX_CAN_BATCH_SIZE = 3
const GAUGE_PIDS = PIDS.filter(pid => pid.gauge).map(pid => pid.id)

function formatRequest(pids) {
  return formatPidRequest(SERVICE.freezeFrame, pids)
}

/**
 * Follows the support masks of service 02 in the modules `moduleIds`. Where a mask cannot be read,
 * the PIDs that service 01 offers in its place are the `guessedPids`.
 */
async function readFramePids(session, moduleIds) {
  const advertisedPids = []
  let guessedPids = []
  for (let maskPid = 0; maskPid < Math.max(...GAUGE_PIDS); maskPid += PIDS_PER_SUPPORT_MASK) {
    const reply = await requestSupportedPid(session, formatRequest([maskPid]))
    const answers = reply.answers.filter(({ moduleId }) => moduleIds.includes(moduleId))
    if (reply.error || answers.length < moduleIds.length) {
      guessedPids = GAUGE_PIDS.filter(pid => pid > maskPid && session.modules.isSupported(pid))
      break
    }
    advertisedPids.push(...answers.flatMap(({ value }) => value.get(maskPid)))
    if (!advertisedPids.includes(maskPid + PIDS_PER_SUPPORT_MASK)) break
  }
  return { supportedPids: GAUGE_PIDS.filter(pid => advertisedPids.includes(pid)), guessedPids }
}

/** Requests PIDs in batches until the first batch that is not answered in full, then singly. */
async function requestFrameValues(session, moduleIds) {
  const { supportedPids, guessedPids } = await readFramePids(session, moduleIds)
  const replies = []
  let remainingPids = [...supportedPids, ...guessedPids]
  while (isCanProtocol(session.protocol) && remainingPids.length > 1) {
    const batch = remainingPids.slice(0, MAX_CAN_BATCH_SIZE)
    const reply = await session.request(formatRequest(batch))
    const isAnswered = pid => reply.answers.some(({ value }) => value.has(pid))
    if (isRetryable(reply) || !batch.every(isAnswered)) break
    replies.push(reply)
    remainingPids = remainingPids.slice(batch.length)
  }
  for (const pid of remainingPids) {
    const requestPid = supportedPids.includes(pid) ? requestSupportedPid : requestWithRetry
    replies.push(await requestPid(session, formatRequest([pid])))
  }
  return replies
}

/** Without headers, differing answers for a PID cannot be assigned to a frame, and are omitted. */
function collectFrameValues(answers, moduleId) {
  const entries = answers
    .filter(answer => answer.moduleId === moduleId)
    .flatMap(({ value }) => [...value])
  const isUnambiguous = ([pid, value]) =>
    entries.every(([otherPid, otherValue]) => otherPid !== pid || otherValue === value)
  return Object.fromEntries(
    entries.filter(isUnambiguous).map(([pid, value]) => [PID_BY_ID.get(pid).key, value])
  )
}

/**
 * Returns `{ freezeFrames, hasFailed }`. The question is repeated while fewer than
 * `expectedAnswerCount` modules answer, so that a lost line is not taken for "no frame".
 */
export async function readFreezeFrames(session, expectedAnswerCount) {
  const command = formatRequest([PID.freezeFrameCode])
  const codeReply = await requestWithRetry(session, command, expectedAnswerCount)
  if (isRetryable(codeReply)) return { freezeFrames: [], hasFailed: true }

  const triggers = codeReply.answers
    .map(({ moduleId, value }) => ({ moduleId, code: value.get(PID.freezeFrameCode) }))
    .filter(trigger => trigger.code !== null)
  const canAssignValues = triggers.length === 1 || (triggers.length > 1 && session.hasHeaders)
  const replies = canAssignValues ? await requestFrameValues(session, listModuleIds(triggers)) : []

  const answers = replies.filter(reply => !reply.isDamaged).flatMap(reply => reply.answers)
  return {
    freezeFrames: triggers.map(trigger => ({
      ...trigger,
      values: collectFrameValues(answers, trigger.moduleId)
    })),
    hasFailed: replies.some(isRetryable)
  }
}
