import { memo, useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '../../../ui'
import { useFormatters } from '../../hooks/useFormatters'
import { HudFigure } from './HudFigure'

const MINUTE_MS = 60000

/** The whole minutes of `getTimeMs()`. It renders once a minute, so a parked display stays idle. */
function useMinuteCount(getTimeMs) {
  const { clock, appState } = useDevice()
  const [minuteCount, setMinuteCount] = useState(() => Math.floor(getTimeMs() / MINUTE_MS))

  useEffect(() => {
    let timerId = null
    function updateMinuteCount() {
      const timeMs = getTimeMs()
      setMinuteCount(Math.floor(timeMs / MINUTE_MS))
      clock.clearTimeout(timerId)
      timerId = clock.setTimeout(updateMinuteCount, Math.ceil(MINUTE_MS - (timeMs % MINUTE_MS)))
    }
    updateMinuteCount()
    // Timers are suspended in the background, where the time of day can also be changed.
    const unsubscribe = appState.subscribe(updateMinuteCount)
    return () => {
      unsubscribe()
      clock.clearTimeout(timerId)
    }
  }, [clock, appState, getTimeMs])

  return minuteCount
}

export const ClockFigure = memo(function ClockFigure() {
  const { t } = useTranslation()
  const { clock } = useDevice()
  const { formatClockTime } = useFormatters()
  const minuteCount = useMinuteCount(clock.getWallTimeMs)
  const [time, dayPeriod] = formatClockTime(minuteCount * MINUTE_MS).split(' ')
  return <HudFigure label={t('hud.clock')} value={time} unit={dayPeriod} />
})

export const TripTimeFigure = memo(function TripTimeFigure({ startedAtMonotonicMs }) {
  const { t } = useTranslation()
  const { clock } = useDevice()
  const getElapsedMs = useCallback(
    () => (startedAtMonotonicMs === null ? 0 : clock.getMonotonicTimeMs() - startedAtMonotonicMs),
    [clock, startedAtMonotonicMs]
  )
  const minuteCount = useMinuteCount(getElapsedMs)
  const { formatElapsedTime } = useFormatters()
  return (
    <HudFigure isLabelShown label={t('hud.tripTime')} {...formatElapsedTime(minuteCount * 60)} />
  )
})
