import { memo, useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '../../../ui'
import { useFormatters } from '../../hooks/useFormatters'
import { MINUTE_MS, useMinuteValue } from '../../hooks/useMinuteValue'
import { HudFigure } from './HudFigure'

const countMinutes = timeMs => Math.floor(timeMs / MINUTE_MS)

export const ClockFigure = memo(function ClockFigure() {
  const { t } = useTranslation()
  const { clock } = useDevice()
  const { formatClockTime } = useFormatters()
  const minuteCount = useMinuteValue(clock.getWallTimeMs, countMinutes)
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
  const minuteCount = useMinuteValue(getElapsedMs, countMinutes)
  const { formatElapsedTime } = useFormatters()
  return (
    <HudFigure isLabelShown label={t('hud.tripTime')} {...formatElapsedTime(minuteCount * 60)} />
  )
})
