import { useId } from 'react'

export const DOUBLE_TAP_TIMEOUT_MS = 300
export const DOUBLE_TAP_RADIUS = 24

// Shared by all controls, because the first tap often puts another control under the finger.
let lastTap = null

function isDoubleTap(firstTap, secondTap) {
  return (
    Math.abs(secondTap.timeMs - firstTap.timeMs) < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) < DOUBLE_TAP_RADIUS
  )
}

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap, whichever control took the
 * first. With `isRepeatable`, as for a stepper, taps on this same control all count.
 */
export function useSingleTap(onPress, { isRepeatable = false } = {}) {
  const controlId = useId()

  return function handlePress(event) {
    // A press from a keyboard, a screen reader or Android's Back button has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {}
    if (pageX || pageY) {
      const tap = { controlId, timeMs: event.timeStamp, x: pageX, y: pageY }
      const isRepeat = isRepeatable && lastTap?.controlId === controlId
      if (lastTap && !isRepeat && isDoubleTap(lastTap, tap)) return
      lastTap = tap
    }
    onPress()
  }
}
