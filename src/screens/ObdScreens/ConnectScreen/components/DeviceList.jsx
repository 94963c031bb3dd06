import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectLastAdapter, selectRankedDevices } from '../../../../store/obd'
import { ListRow, Section } from '../../../../ui'

const SIGNAL_LEVELS = [
  { key: 'strong', minRssiDbm: -65, icon: 'signal-cellular-3' },
  { key: 'fair', minRssiDbm: -80, icon: 'signal-cellular-2' },
  { key: 'weak', minRssiDbm: -Infinity, icon: 'signal-cellular-1' }
]

function DeviceRow({ device, isLastUsed, onPress }) {
  const { t } = useTranslation()
  const { name, rssiDbm, isLikelyAdapter } = device
  const signal = rssiDbm === null ? null : SIGNAL_LEVELS.find(level => rssiDbm >= level.minRssiDbm)
  const details = [
    isLastUsed && t('obd.connect.lastUsed'),
    signal && t(`obd.connect.signal.${signal.key}`),
    signal && t('obd.connect.signalDbm', { rssiDbm })
  ]
  return (
    <ListRow
      hasRule
      icon={signal?.icon ?? 'bluetooth'}
      iconTone={isLikelyAdapter ? 'accent' : 'muted'}
      title={name ?? t('obd.connect.unnamed')}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  )
}

/** Lists the devices that were found or, until there are some, the last adapter. */
export function DeviceList({ onConnect }) {
  const { t } = useTranslation()
  const foundDevices = useSelector(selectRankedDevices)
  const lastAdapter = useSelector(selectLastAdapter)
  const devices =
    foundDevices.length === 0 && lastAdapter
      ? [{ ...lastAdapter, rssiDbm: null, isLikelyAdapter: true }]
      : foundDevices
  const groups = [
    { title: t('obd.connect.adapters'), devices: devices.filter(device => device.isLikelyAdapter) },
    {
      title: t('obd.connect.otherDevices'),
      devices: devices.filter(device => !device.isLikelyAdapter)
    }
  ]

  return groups
    .filter(group => group.devices.length > 0)
    .map(group => (
      <Section key={group.title} title={group.title}>
        {group.devices.map(device => (
          <DeviceRow
            key={device.id}
            device={device}
            isLastUsed={device.id === lastAdapter?.id}
            onPress={() => onConnect(device)}
          />
        ))}
      </Section>
    ))
}
