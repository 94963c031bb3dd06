import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { getSteppedIntensity } from '../../../core/settings/intensity'
import { INTENSITY_RANGE } from '../../../core/settings/settingsSchema'
import { selectSettings, updateSettings } from '../../../store/settings'
import { StepperRow } from '../../../ui'
import { SettingSwitch } from './SettingSwitch'

export function DisplaySettings() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { intensity } = useSelector(selectSettings)
  return (
    <>
      <StepperRow
        title={t('settings.intensity')}
        value={intensity}
        valueText={t('settings.percent', { value: Math.round(intensity * 100) })}
        range={INTENSITY_RANGE}
        onStep={direction =>
          dispatch(updateSettings({ intensity: getSteppedIntensity(intensity, direction) }))
        }
      />
      <SettingSwitch name="nightDim" />
      <SettingSwitch name="mirror" />
      <SettingSwitch name="rotate180" />
    </>
  )
}
