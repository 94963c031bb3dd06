import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettings, updateSettings } from '../../../store/settings'
import { SwitchRow } from '../../../ui'

/** The row of the boolean setting `name`. */
export function SettingSwitch({ name }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const value = useSelector(state => selectSettings(state)[name])
  return (
    <SwitchRow
      title={t(`settings.${name}.title`)}
      subtitle={t(`settings.${name}.help`)}
      value={value}
      onChange={isOn => dispatch(updateSettings({ [name]: isOn }))}
    />
  )
}
