import { PID } from '../decoders/pids'
import { computeBoostKpa, getGaugePids, keyValuesByGauge } from './gauges'
import { createPidReader } from './pidReader'
import { createStalenessMonitor } from './staleness'

const POLL_INTERVAL_MS = 300

// A PID that is advertised but unanswered costs the adapter's whole timeout each time.
const UNANSWERED_PID_BACKOFF_MS = 5000

/**
 * Creates a paused poller. About every 300 ms it reads as many gauges as fit in that time,
 * continuing round-robin where the last poll stopped. It pauses itself when the link is lost.
 *
 * @param {object} options
 * @param {import('..').ObdSession} options.session
 * @param {object} options.clock
 * @param {(readings: import('..').Readings) => void} options.onReadings Receives the new values.
 * @param {(keys: string[]) => void} [options.onStaleKeys] Receives every outdated gauge.
 */
export function createPoller({ session, clock, onReadings, onStaleKeys }) {
  const reader = createPidReader(session)
  const retryTimeMsByPid = new Map()
  let gaugeKeys = []
  let pidQueue = []
  let barometricPressureKpa = null
  let durationPerPidMs = 0
  let activeRun = null
  const staleness = createStalenessMonitor({
    clock,
    getRoundDurationMs: () => durationPerPidMs * pidQueue.length,
    onStaleKeys
  })

  function reportValues(valuesByPid) {
    const values = keyValuesByGauge(valuesByPid)
    barometricPressureKpa = values.barometricPressure ?? barometricPressureKpa
    const isAwaitingBarometer =
      barometricPressureKpa === null &&
      pidQueue.includes(PID.barometricPressure) &&
      !retryTimeMsByPid.has(PID.barometricPressure)
    if ('manifoldPressure' in values && !isAwaitingBarometer) {
      values.boost = computeBoostKpa(values.manifoldPressure, barometricPressureKpa)
    }

    const timeMs = clock.getMonotonicTimeMs()
    const keys = gaugeKeys.filter(key => key in values)
    if (keys.length === 0) return
    const readings = Object.fromEntries(keys.map(key => [key, { value: values[key], timeMs }]))
    onReadings(readings)
    staleness.recordReadings(readings)
  }

  async function readBatch(pids, run) {
    pidQueue = [...pidQueue.filter(pid => !pids.includes(pid)), ...pids]
    const startTimeMs = clock.getMonotonicTimeMs()
    const { values, unansweredPids } = await reader.readPids(pids)
    const endTimeMs = clock.getMonotonicTimeMs()

    for (const pid of unansweredPids) {
      retryTimeMsByPid.set(pid, endTimeMs + UNANSWERED_PID_BACKOFF_MS)
    }
    if (values.size === pids.length) {
      durationPerPidMs = Math.min((endTimeMs - startTimeMs) / pids.length, POLL_INTERVAL_MS)
    }
    if (run === activeRun) reportValues(values)
  }

  async function runPoll(run) {
    const startTimeMs = clock.getMonotonicTimeMs()
    const getRemainingMs = () => startTimeMs + POLL_INTERVAL_MS - clock.getMonotonicTimeMs()
    const polledPids = new Set()
    const isDue = pid => !polledPids.has(pid) && (retryTimeMsByPid.get(pid) ?? 0) <= startTimeMs

    while (run === activeRun && getRemainingMs() > 0 && pidQueue.some(isDue)) {
      const pids = pidQueue.filter(isDue).slice(0, reader.getBatchSize())
      for (const pid of pids) polledPids.add(pid)
      await readBatch(pids, run)
    }
    if (run === activeRun) {
      run.timerId = clock.setTimeout(() => enqueuePoll(run), Math.max(0, getRemainingMs()))
    }
  }

  async function enqueuePoll(run) {
    try {
      await session.runExclusive(() => runPoll(run))
    } catch (error) {
      if (error.code !== 'connectionLost') throw error
      if (run !== activeRun) return
      pause()
      staleness.markAllStale()
    }
  }

  function pause() {
    if (!activeRun) return
    clock.clearTimeout(activeRun.timerId)
    staleness.stop()
    activeRun = null
  }

  return {
    setGaugeKeys(keys) {
      gaugeKeys = keys
      pidQueue = [...new Set(keys.flatMap(getGaugePids))].filter(session.modules.isSupported)
    },

    resume() {
      if (activeRun) return
      activeRun = { timerId: null }
      staleness.start()
      enqueuePoll(activeRun)
    },

    pause
  }
}
