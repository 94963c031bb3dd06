import { useContext, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSpeedUnit } from '../../store/settings'
import { formatDate, formatNumber, formatTime } from '../../tools/formatting'
import { convertAltitude, convertDistance, convertSpeed, UNIT_SYSTEMS } from '../../tools/units'
import { Uses24HourClockContext } from '../components/ClockFormatProvider'

/** Formats in the user's units and clock. Quantities come as `{ value, unit }`, as Readout takes. */
export function useFormatters() {
  const { t } = useTranslation()
  const speedUnit = useSelector(selectSpeedUnit)
  const uses24HourClock = useContext(Uses24HourClockContext)

  return useMemo(() => {
    const { distanceUnit, altitudeUnit } = UNIT_SYSTEMS[speedUnit]
    const formatQuantity = (amount, unit, fractionDigits) => ({
      value: formatNumber(amount, fractionDigits),
      unit: t(`common.units.${unit}`)
    })

    function formatElapsedTime(durationS) {
      const seconds = Math.round(durationS)
      const minutes = Math.floor(seconds / 60)
      if (seconds > 0 && seconds < 60) return formatQuantity(seconds, 's')
      if (minutes < 60) return formatQuantity(minutes, 'min')
      const value = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`
      return { value, unit: t('common.units.h') }
    }

    return {
      formatSpeed: speedMps => formatQuantity(convertSpeed(speedMps, speedUnit), speedUnit),
      formatDistance: distanceM =>
        formatQuantity(convertDistance(distanceM, speedUnit), distanceUnit, 1),
      formatAltitude: altitudeM =>
        formatQuantity(convertAltitude(altitudeM, speedUnit), altitudeUnit),
      formatClockTime: timeMs => formatTime(timeMs, uses24HourClock),
      formatDateTime: timeMs =>
        t('common.dateTime', {
          date: formatDate(timeMs),
          // A no-break space keeps "AM" on the line of its time.
          time: formatTime(timeMs, uses24HourClock).replace(' ', '\u00A0')
        }),
      formatElapsedTime,
      formatDuration: durationS => t('common.quantity', formatElapsedTime(durationS))
    }
  }, [t, speedUnit, uses24HourClock])
}
