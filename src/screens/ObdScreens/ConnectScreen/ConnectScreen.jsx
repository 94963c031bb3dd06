import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  connectToAdapter,
  selectCurrentScan,
  selectLinkStatus,
  stopAdapterSearch
} from '../../../store/obd'
import { ListRow, Section } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { ConnectButtons } from './components/ConnectButtons'
import { DeviceList } from './components/DeviceList'
import { LinkPanel } from './components/LinkPanel'

export function ConnectScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectLinkStatus)
  const hasScan = useSelector(selectCurrentScan) !== null
  const isConnected = status === 'connected'
  const isConnecting = status === 'connecting'

  useFocusEffect(useCallback(() => () => dispatch(stopAdapterSearch()), [dispatch]))

  async function connect(adapter) {
    const hasConnected = await dispatch(connectToAdapter(adapter))
    if (hasConnected && navigation.isFocused()) navigation.navigate('LiveData')
  }

  const renderLink = (routeName, textKey, icon) => (
    <ListRow
      hasRule
      icon={icon}
      title={t(`obd.${textKey}.title`)}
      subtitle={t(`obd.${textKey}.subtitle`)}
      onPress={() => navigation.navigate(routeName)}
    />
  )

  return (
    <ScreenLayout title={t('obd.connect.title')} footer={<ConnectButtons onConnect={connect} />}>
      <LinkPanel />
      {!isConnecting && !isConnected && <DeviceList onConnect={connect} />}
      {!isConnecting && (isConnected || hasScan) && (
        <Section title={t('obd.connect.withAdapter')}>
          {renderLink('FaultCodes', 'scan', 'engine-outline')}
          {isConnected && renderLink('LiveData', 'live', 'gauge')}
        </Section>
      )}
      {!isConnecting && (
        <Section title={t('obd.connect.withoutAdapter')}>
          {renderLink('ScanHistory', 'history', 'history')}
          {renderLink('CodeLookup', 'lookup', 'magnify')}
        </Section>
      )}
    </ScreenLayout>
  )
}
