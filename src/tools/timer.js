/** A restartable one-shot timer on the device's clock. */
export function createTimer(clock, onTimeout) {
  let timerId = null

  function stop() {
    if (timerId !== null) clock.clearTimeout(timerId)
    timerId = null
  }

  function restart(delayMs) {
    stop()
    timerId = clock.setTimeout(onTimeout, delayMs)
  }

  return { restart, stop }
}
