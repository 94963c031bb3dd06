import { useCallback, useEffect, useState } from 'react'

import { useDevice } from '../../../ui'

const HIDE_DELAY_MS = 6000

/** `showControls` reveals the controls, or restarts the timeout after which they hide. */
export function useControlsVisibility() {
  const { clock } = useDevice()
  const [interactionCount, setInteractionCount] = useState(0)
  const showControls = useCallback(() => setInteractionCount(count => count + 1), [])

  useEffect(() => {
    if (interactionCount === 0) return undefined
    const timerId = clock.setTimeout(() => setInteractionCount(0), HIDE_DELAY_MS)
    return () => clock.clearTimeout(timerId)
  }, [clock, interactionCount])

  return { areControlsVisible: interactionCount > 0, showControls }
}
