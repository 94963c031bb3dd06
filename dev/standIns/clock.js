/** Resolves after every pending promise callback has run. */
function yieldToEventLoop() {
  return new Promise(resolve => {
    if (globalThis.setImmediate) setImmediate(resolve)
    // At a lower priority the browser would draw a frame between any two timers.
    else scheduler.postTask(resolve, { priority: 'user-blocking' })
  })
}

/**
 * A simulated clock. It follows real time multiplied by `rate`; at rate 0 only `advance` moves it.
 * It never moves past a pending timer, so timers observe their own due time at any rate.
 */
export function createClockStandIn({ wallTimeMs = Date.now(), rate: initialRate = 0 } = {}) {
  let rate = initialRate
  let wallOffsetMs = wallTimeMs
  let baseTimeMs = 0
  let baseRealTimeMs = performance.now()
  let timers = []
  let nextTimerId = 1
  let realTimer = null
  let isAdvancing = false

  function getMonotonicTimeMs() {
    const elapsedMs = isAdvancing ? 0 : (performance.now() - baseRealTimeMs) * rate
    return Math.min(baseTimeMs + elapsedMs, timers[0]?.dueTimeMs ?? Infinity)
  }

  function setBaseTime(timeMs) {
    baseTimeMs = timeMs
    baseRealTimeMs = performance.now()
  }

  function runNextTimer() {
    const timer = timers.shift()
    setBaseTime(timer.dueTimeMs)
    scheduleRealTimer()
    timer.callback()
  }

  function scheduleRealTimer() {
    clearTimeout(realTimer)
    if (rate === 0 || isAdvancing || timers.length === 0) return
    realTimer = setTimeout(runNextTimer, (timers[0].dueTimeMs - getMonotonicTimeMs()) / rate)
  }

  return {
    getMonotonicTimeMs,

    getWallTimeMs: () => Math.round(wallOffsetMs + getMonotonicTimeMs()),

    setTimeout(callback, delayMs) {
      setBaseTime(getMonotonicTimeMs())
      const timer = { id: nextTimerId++, dueTimeMs: baseTimeMs + Math.max(0, delayMs), callback }
      timers.push(timer)
      timers.sort((first, second) => first.dueTimeMs - second.dueTimeMs)
      scheduleRealTimer()
      return timer.id
    },

    clearTimeout(timerId) {
      setBaseTime(getMonotonicTimeMs())
      timers = timers.filter(timer => timer.id !== timerId)
      scheduleRealTimer()
    },

    controls: {
      /** Runs every timer due within `durationMs`, in order, settling promises after each. */
      async advance(durationMs) {
        setBaseTime(getMonotonicTimeMs())
        const endTimeMs = baseTimeMs + durationMs
        isAdvancing = true
        scheduleRealTimer()
        await yieldToEventLoop()
        while (timers[0]?.dueTimeMs <= endTimeMs) {
          runNextTimer()
          await yieldToEventLoop()
        }
        setBaseTime(Math.max(baseTimeMs, endTimeMs))
        isAdvancing = false
        scheduleRealTimer()
      },

      setRate(newRate) {
        setBaseTime(getMonotonicTimeMs())
        rate = newRate
        scheduleRealTimer()
      },

      /** Changes the time of day, as a user or the network would, leaving monotonic time alone. */
      setWallTime(newWallTimeMs) {
        wallOffsetMs = newWallTimeMs - getMonotonicTimeMs()
      },

      getTimerCount: () => timers.length
    }
  }
}
