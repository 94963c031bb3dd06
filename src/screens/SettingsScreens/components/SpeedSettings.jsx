import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { SPEED_LIMIT_RANGE } from '../../../core/settings/settingsSchema'
import { changeSpeedUnit, selectSettings, stepSpeedLimit } from '../../../store/settings'
import { UNIT_SYSTEMS } from '../../../tools/units'
import { Section, SegmentedControl, StepperRow } from '../../../ui'
import { SettingSwitch } from './SettingSwitch'

export function SpeedSettings() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { speedUnit, speedLimit } = useSelector(selectSettings)
  return (
    <Section title={t('settings.sections.speed')}>
      <SegmentedControl
        label={t('settings.units')}
        options={Object.keys(UNIT_SYSTEMS).map(value => ({
          value,
          label: t(`common.units.${value}`)
        }))}
        value={speedUnit}
        onChange={unit => dispatch(changeSpeedUnit(unit))}
      />
      <StepperRow
        title={t('settings.speedLimit')}
        subtitle={t('settings.speedLimitUnit', { unit: t(`common.units.${speedUnit}`) })}
        value={speedLimit}
        valueText={String(speedLimit)}
        range={SPEED_LIMIT_RANGE}
        onStep={direction => dispatch(stepSpeedLimit(direction))}
      />
      <SettingSwitch name="alertOn" />
    </Section>
  )
}
