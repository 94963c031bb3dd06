import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { AppText, useDevice } from '../../../../ui'
import { formatTimecode } from '../../clipFormatting'

/** Counts up from the monotonic `startTimeMs`. It sets no timer while its screen is hidden. */
export function ElapsedTime({ startTimeMs, style }) {
  const { clock } = useDevice()
  const isFocused = useIsFocused()
  const [elapsedS, setElapsedS] = useState(0)

  useEffect(() => {
    if (!isFocused) return
    let timerId
    function updateElapsedTime() {
      const elapsedMs = Math.round(clock.getMonotonicTimeMs() - startTimeMs)
      setElapsedS(Math.floor(elapsedMs / 1000))
      timerId = clock.setTimeout(updateElapsedTime, 1000 - (elapsedMs % 1000))
    }
    updateElapsedTime()
    return () => clock.clearTimeout(timerId)
  }, [clock, isFocused, startTimeMs])

  return (
    <AppText variant="label" style={style}>
      {formatTimecode(elapsedS)}
    </AppText>
  )
}
