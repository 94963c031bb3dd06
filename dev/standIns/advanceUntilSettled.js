const STEP_MS = 50
const TIMEOUT_MS = 600000

/** Advances the simulated `clock` until `promise` settles, then settles as it did. */
export async function advanceUntilSettled(clock, promise) {
  let isSettled = false
  const markSettled = () => {
    isSettled = true
  }
  promise.then(markSettled, markSettled)
  for (let elapsedMs = 0; !isSettled; elapsedMs += STEP_MS) {
    if (elapsedMs > TIMEOUT_MS) throw new Error(`promise is pending after ${TIMEOUT_MS} ms`)
    await clock.controls.advance(STEP_MS)
  }
  return promise
}
