export function waitForDelay(clock, delayMs) {
  return new Promise(resolve => clock.setTimeout(resolve, delayMs))
}
