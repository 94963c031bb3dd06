import { combineMonitorStatuses } from '../decoders/monitorStatus'
import { PID } from '../decoders/pids'
import { isRetryable, requestSupportedPid, requestWithRetry } from '../link/requester'
import { formatPidRequest, SERVICE } from '../protocol/requests'
import { createProblem, listModuleIds } from './completeness'
import { getStatusModuleIds, readStoredCodes, readUncountedCodes } from './readCodes'
import { readFreezeFrames } from './readFreezeFrames'

const CODE_STATUSES = ['stored', 'pending', 'permanent']

function createEmptyScan(protocol) {
  return {
    protocol,
    codes: [],
    isComplete: false,
    incompleteReasons: [],
    unsupportedStatuses: [],
    moduleIds: [],
    isLampOn: null,
    readiness: null,
    freezeFrames: [],
    vin: null,
    distanceWithLampOnKm: null,
    distanceSinceClearKm: null,
    unreadParts: []
  }
}

function addProblems(scan, status, problems) {
  const reasons = problems.map(problem => ({ ...problem, status }))
  return { ...scan, incompleteReasons: [...scan.incompleteReasons, ...reasons] }
}

function addCodeList(scan, status, { codes, answers, problems }) {
  return {
    ...addProblems(scan, status, problems),
    codes: [...scan.codes, ...codes.map(({ code, moduleId }) => ({ code, status, moduleId }))],
    moduleIds: [...new Set([...scan.moduleIds, ...listModuleIds([...answers, ...codes])])]
  }
}

function addDetails(scan, part, { hasFailed, ...details }) {
  return { ...scan, ...details, unreadParts: [...scan.unreadParts, ...(hasFailed ? [part] : [])] }
}

async function addStoredCodes(scan, session) {
  const { statuses, ...list } = await readStoredCodes(session)
  const { isLampOn, engineType, monitors } = combineMonitorStatuses(statuses)
  const status = statuses.length > 0 ? { isLampOn, readiness: { engineType, monitors } } : {}
  return addCodeList({ ...scan, ...status, moduleIds: getStatusModuleIds(session) }, 'stored', list)
}

async function addUncountedCodes(scan, session, status, command) {
  const list = await readUncountedCodes(session, command)
  if (list.answers.length === 0 && list.problems.length === 0) {
    return { ...scan, unsupportedStatuses: [...scan.unsupportedStatuses, status] }
  }
  // A module that answers for the first time here has not given its stored codes.
  const storedProblems = listModuleIds(list.answers)
    .filter(moduleId => !scan.moduleIds.includes(moduleId))
    .map(moduleId => createProblem('moduleSilent', moduleId))
  return addCodeList(addProblems(scan, 'stored', storedProblems), status, list)
}

async function addFreezeFrames(scan, session) {
  const expectedAnswerCount = scan.codes.length > 0 ? getStatusModuleIds(session).length : 0
  return addDetails(scan, 'freezeFrame', await readFreezeFrames(session, expectedAnswerCount))
}

async function readVin(session) {
  const reply = await requestWithRetry(session, '0902')
  if (isRetryable(reply)) return { hasFailed: true }
  return { vin: reply.answers.find(answer => answer.value !== '')?.value ?? null }
}

async function readDistances(session) {
  const details = { hasFailed: false }
  const pidByField = {
    distanceWithLampOnKm: PID.distanceWithLampOn,
    distanceSinceClearKm: PID.distanceSinceClear
  }
  for (const [field, pid] of Object.entries(pidByField)) {
    if (!session.modules.isSupported(pid)) continue
    const reply = await requestSupportedPid(session, formatPidRequest(SERVICE.currentData, [pid]))
    details.hasFailed ||= isRetryable(reply)
    if (!reply.error) details[field] = Math.max(...reply.answers.map(({ value }) => value.get(pid)))
  }
  return details
}

// Each step returns the scan with its part added. Stored codes come first, to be shown at once.
const STEPS = Object.entries({
  stored: addStoredCodes,
  pending: (scan, session) => addUncountedCodes(scan, session, 'pending', '07'),
  permanent: (scan, session) => addUncountedCodes(scan, session, 'permanent', '0A'),
  freezeFrame: addFreezeFrames,
  vin: async (scan, session) => addDetails(scan, 'vin', await readVin(session)),
  distances: async (scan, session) => addDetails(scan, 'distances', await readDistances(session))
})

function skipStep(scan, step, reasonKey) {
  if (!CODE_STATUSES.includes(step)) return addDetails(scan, step, { hasFailed: true })
  const isReported = scan.incompleteReasons.some(reason => reason.key === reasonKey)
  return isReported ? scan : addProblems(scan, step, [createProblem(reasonKey)])
}

/** As `scanVehicle`, for a caller that is already inside `session.runExclusive`. */
export async function runScan(session, onProgress) {
  let scan = createEmptyScan(session.protocol)
  let abortReasonKey = null

  for (const [index, [step, runStep]] of STEPS.entries()) {
    if (abortReasonKey) {
      scan = skipStep(scan, step, abortReasonKey)
      continue
    }
    onProgress?.({ step, fraction: index / STEPS.length, scan })
    try {
      scan = await runStep(scan, session)
      if (scan.incompleteReasons.some(({ key }) => key === 'noResponse')) {
        abortReasonKey = 'noResponse'
      }
    } catch (error) {
      if (error.code !== 'connectionLost') throw error
      abortReasonKey = 'connectionLost'
      scan = skipStep(scan, step, abortReasonKey)
    }
  }
  return { ...scan, isComplete: scan.incompleteReasons.length === 0 }
}

/**
 * Reads codes, lamp, readiness, freeze frames, VIN and distances. A lost link does not reject: the
 * result has what was read before it.
 *
 * @param {import('..').ObdSession} session
 * @param {{onProgress?: (progress: import('..').ScanProgress) => void}} [options]
 * @returns {Promise<import('..').ScanResult>}
 */
export function scanVehicle(session, { onProgress } = {}) {
  return session.runExclusive(() => runScan(session, onProgress))
}
