import { useRef } from 'react'

import { useDevice } from '../../ui'

const DOUBLE_TAP_MS = 400

/** Wraps the handler of a toggle button, so that the second tap of a double tap does not undo it. */
export function useSingleTap(onPress) {
  const { clock } = useDevice()
  const lastTapTimeRef = useRef(-Infinity)

  return function handlePress() {
    const timeMs = clock.getMonotonicTimeMs()
    if (timeMs - lastTapTimeRef.current < DOUBLE_TAP_MS) return
    lastTapTimeRef.current = timeMs
    onPress()
  }
}
