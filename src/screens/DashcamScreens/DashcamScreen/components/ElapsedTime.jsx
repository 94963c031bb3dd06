import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { AppText, useDevice } from '../../../../ui'

/** Formats as a video player does: "0:07", "12:30" or "1:02:03". */
function formatTimecode(durationS) {
  const padNumber = value => String(value).padStart(2, '0')
  const hours = Math.floor(durationS / 3600)
  const minutes = Math.floor(durationS / 60) % 60
  const seconds = padNumber(Math.floor(durationS) % 60)
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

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
