import { TIMEOUT_MS } from '../link/timeouts'
import { isCanProtocol } from '../protocol/protocols'
import { formatPidRequest, SERVICE } from '../protocol/requests'

const MAX_BATCH_SIZE = 6
const MAX_REPLY_COUNT = 9

// An optimisation is abandoned after failing this many times where a plain request worked.
const MAX_OPTIMISATION_FAILURES = 2

function getAddress({ moduleId }) {
  return parseInt(moduleId ?? '0', 16)
}

/**
 * Reads current values as fast as the adapter allows: up to six PIDs a request on CAN, and for a
 * single PID a reply count, which spares the adapter its wait for further modules.
 */
export function createPidReader(session) {
  let largestAnsweredBatchSize = 0
  let batchFailureCount = 0
  let replyCountFailureCount = 0

  async function requestValues(pids, suffix = '') {
    const command = formatPidRequest(SERVICE.currentData, pids) + suffix
    const { answers, isDamaged } = await session.request(command, TIMEOUT_MS.liveRequest)
    // Modules answer in any order, and the lowest address, which is the engine's, takes precedence.
    const byDescendingAddress = [...answers]
      .sort((first, second) => getAddress(first) - getAddress(second))
      .reverse()
    const entries = isDamaged ? [] : byDescendingAddress.flatMap(({ value }) => [...value])
    return { values: new Map(entries), isDamaged }
  }

  async function readSinglePid(pid) {
    const replyCount = session.modules.getModuleIds(pid).length
    if (replyCountFailureCount >= MAX_OPTIMISATION_FAILURES || replyCount > MAX_REPLY_COUNT) {
      return requestValues([pid])
    }
    const countedResult = await requestValues([pid], String(replyCount))
    if (countedResult.values.has(pid)) {
      replyCountFailureCount = 0
      return countedResult
    }
    const plainResult = await requestValues([pid])
    if (plainResult.values.has(pid)) replyCountFailureCount++
    return plainResult
  }

  return {
    /** The number of PIDs that the next `readPids` call should receive. */
    getBatchSize() {
      const canBatch =
        isCanProtocol(session.protocol) && batchFailureCount < MAX_OPTIMISATION_FAILURES
      return canBatch ? MAX_BATCH_SIZE : 1
    },

    /** Returns a Map of `values` by PID, and the `unansweredPids` that no module has data for. */
    async readPids(pids) {
      const isBatch = pids.length > 1
      const values = isBatch ? (await requestValues(pids)).values : new Map()
      const batchValueCount = values.size
      const unansweredPids = []

      for (const pid of pids.filter(candidate => !values.has(candidate))) {
        const result = await readSinglePid(pid)
        if (result.values.has(pid)) values.set(pid, result.values.get(pid))
        else if (result.isDamaged) break
        else unansweredPids.push(pid)
      }

      // Once a batch of some size has worked, a failure at that size is the link's, not a refusal.
      largestAnsweredBatchSize = Math.max(largestAnsweredBatchSize, batchValueCount)
      if (isBatch && values.size > largestAnsweredBatchSize) batchFailureCount++
      return { values, unansweredPids }
    }
  }
}
