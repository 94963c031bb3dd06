import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { createReadingFormatters } from '../../../core/obd/presentation'
import { selectSpeedUnit } from '../../../store/settings'
import { useDevice } from '../../../ui'

export function useReadingFormatters() {
  const { t } = useTranslation()
  const { system } = useDevice()
  const speedUnit = useSelector(selectSpeedUnit)
  return useMemo(
    () => createReadingFormatters(t, { speedUnit, regionCode: system.getRegionCode() }),
    [t, speedUnit, system]
  )
}
