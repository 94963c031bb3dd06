import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { getSteppedImpactG } from '../../../core/dashcam/impact'
import { IMPACT_G_RANGE } from '../../../core/settings/settingsSchema'
import { selectSettings, updateSettings } from '../../../store/settings'
import { formatNumber } from '../../../tools/formatting'
import { StepperRow } from '../../../ui'
import { LoopSizeRow } from './LoopSizeRow'

export function DashcamSettings() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { impactG } = useSelector(selectSettings)

  return (
    <>
      <LoopSizeRow />
      <StepperRow
        title={t('dashcam.settings.impact')}
        subtitle={t('dashcam.settings.impactHint')}
        value={impactG}
        valueText={t('dashcam.settings.impactValue', { value: formatNumber(impactG, 1) })}
        range={IMPACT_G_RANGE}
        onStep={direction =>
          dispatch(updateSettings({ impactG: getSteppedImpactG(impactG, direction) }))
        }
      />
    </>
  )
}
