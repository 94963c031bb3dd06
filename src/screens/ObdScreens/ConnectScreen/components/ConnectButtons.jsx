import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import {
  disconnectAdapter,
  selectAdapter,
  selectIsScanningOrClearing,
  selectLastAdapter,
  selectLinkErrorCode,
  selectLinkStatus,
  startAdapterSearch
} from '../../../../store/obd'
import { ActionButton } from '../../../../ui'
import { ButtonPair } from '../../components/ButtonPair'

export function ConnectButtons({ onConnect }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectLinkStatus)
  const errorCode = useSelector(selectLinkErrorCode)
  const attemptedAdapter = useSelector(selectAdapter)
  const lastAdapter = useSelector(selectLastAdapter)
  const isScanningOrClearing = useSelector(selectIsScanningOrClearing)
  const disconnect = () => dispatch(disconnectAdapter())

  if (status === 'connected') {
    return (
      <ActionButton
        kind="secondary"
        label={t('obd.connect.disconnect')}
        disabled={isScanningOrClearing}
        onPress={disconnect}
      />
    )
  }
  if (status === 'connecting') {
    return (
      <ButtonPair
        main={{ label: t('obd.connect.connect'), isBusy: true }}
        other={{ label: t('common.cancel'), onPress: disconnect }}
      />
    )
  }

  const searchButton = {
    label: t('obd.connect.find'),
    disabled: status === 'searching',
    onPress: () => dispatch(startAdapterSearch())
  }
  const failedAdapter = errorCode && attemptedAdapter
  const adapter = failedAdapter || lastAdapter
  if (!adapter) return <ActionButton icon="bluetooth" {...searchButton} />

  const label = t(failedAdapter ? 'common.retry' : 'obd.connect.connect')
  return <ButtonPair main={{ label, onPress: () => onConnect(adapter) }} other={searchButton} />
}
