import { waitForDelay } from '../../../tools/delay'
import { PID } from '../decoders/pids'
import { isRetryable, requestWithRetry } from '../link/requester'
import { getRequiredModuleIds, judgeClearReply } from './clearOutcome'
import { mayHideErasableCodes } from './completeness'
import { getStatusModuleIds } from './readCodes'
import { runScan } from './scanVehicle'

// Modules acknowledge 04 before they have finished erasing.
const RESCAN_DELAY_MS = 1000
// Some modules restart after erasing, and answer nothing meanwhile.
const RESCAN_RETRY_DELAY_MS = 3000

/** Returns why 04 must not be sent now, or null. A vehicle that does not offer its speed passes. */
async function checkSpeed(session) {
  const moduleCount = session.modules.getModuleIds(PID.speed).length
  try {
    const reply = await requestWithRetry(session, '010D', moduleCount)
    if (reply.answers.some(({ value }) => value.get(PID.speed) > 0)) return 'vehicleMoving'
    return isRetryable(reply) ? 'speedUnknown' : null
  } catch (error) {
    if (error.code === 'connectionLost') return 'connectionLost'
    throw error
  }
}

/** Saves `scan`, and returns the parts that 04 would destroy with no saved copy. */
async function saveBeforeClearing(scan, saveScan) {
  try {
    await saveScan?.(scan)
  } catch {
    return ['codes', 'freezeFrame']
  }
  const unsavedParts = []
  if (scan.incompleteReasons.some(mayHideErasableCodes)) unsavedParts.push('codes')
  if (scan.unreadParts.includes('freezeFrame')) unsavedParts.push('freezeFrame')
  return unsavedParts
}

/** Sends 04 exactly once: a second would also erase whatever has been stored since the first. */
async function sendClearRequest(session) {
  try {
    return await session.request('04')
  } catch (error) {
    if (error.code === 'connectionLost') return { answers: [], refusals: [] }
    throw error
  }
}

async function runRescan(session) {
  await waitForDelay(session.clock, RESCAN_DELAY_MS)
  const scan = await runScan(session)
  const hasSilentModule = scan.incompleteReasons.some(
    ({ key }) => key === 'noResponse' || key === 'moduleSilent'
  )
  if (!hasSilentModule || !session.isOpen()) return scan

  await waitForDelay(session.clock, RESCAN_RETRY_DELAY_MS)
  const repeatedScan = await runScan(session)
  return repeatedScan.isComplete || repeatedScan.codes.length > scan.codes.length
    ? repeatedScan
    : scan
}

function createNotSentResult(notSentReason, scanBefore) {
  return { outcome: 'notSent', notSentReason, modules: [], scanBefore, scanAfter: null }
}

async function runClear(session, hooks) {
  hooks.onStep?.('checkingSpeed')
  const initialReason = await checkSpeed(session)
  if (initialReason) return createNotSentResult(initialReason, null)

  hooks.onStep?.('rereading')
  const scanBefore = await runScan(session)
  const unsavedParts = await saveBeforeClearing(scanBefore, hooks.saveScan)
  if (!session.isOpen()) return createNotSentResult('connectionLost', scanBefore)
  if (unsavedParts.length > 0 && !(await hooks.confirmDataLoss?.(unsavedParts))) {
    return createNotSentResult('cancelled', scanBefore)
  }

  // The vehicle may have moved off during the scan or the question.
  const finalReason = await checkSpeed(session)
  if (finalReason) return createNotSentResult(finalReason, scanBefore)

  hooks.onStep?.('clearing')
  await hooks.recordClearSent?.()
  const requiredModuleIds = getRequiredModuleIds(scanBefore, getStatusModuleIds(session))
  const verdict = judgeClearReply(await sendClearRequest(session), requiredModuleIds)
  await hooks.recordOutcome?.(verdict)

  hooks.onStep?.('rescanning')
  return { ...verdict, notSentReason: null, scanBefore, scanAfter: await runRescan(session) }
}

/**
 * Clears codes, after the user's first confirmation. Hooks may be async, and are awaited.
 *
 * @param {import('..').ObdSession} session
 * @param {object} [hooks]
 * @param {(step: 'checkingSpeed'|'rereading'|'clearing'|'rescanning') => void} [hooks.onStep]
 * @param {(scanBefore: import('..').ScanResult) => void} [hooks.saveScan] Rejects if it fails.
 * @param {(unsavedParts: ('codes'|'freezeFrame')[]) => boolean} [hooks.confirmDataLoss] Asked if
 *   the re-read or `saveScan` failed. Without this hook the answer is no.
 * @param {() => void} [hooks.recordClearSent] Runs before 04. If it rejects, so does the call.
 * @param {(verdict: {outcome: string, modules: object[]}) => void} [hooks.recordOutcome] Runs
 *   before the rescan. If it rejects, so does the call.
 * @returns {Promise<import('..').ClearResult>}
 */
export function clearCodes(session, hooks = {}) {
  return session.runExclusive(() => runClear(session, hooks))
}
