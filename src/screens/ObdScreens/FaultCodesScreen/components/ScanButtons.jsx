import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { canClearScan } from '../../../../core/obd/history'
import { clearFaultCodes, scanFaultCodes } from '../../../../store/obd'
import { useAsyncAction } from '../../../hooks/useAsyncAction'
import { ButtonPair } from '../../components/ButtonPair'
import { ClearConfirmationDialog } from './ClearDialogs'

export function ScanButtons({ scan, isBusy }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const [startScan] = useAsyncAction(() => dispatch(scanFaultCodes()), t('obd.scan.failed'))
  const [startClear] = useAsyncAction(() => {
    setIsConfirming(false)
    return dispatch(clearFaultCodes())
  }, t('obd.clear.failed'))

  const scanButton = {
    label: t(scan ? 'obd.scan.again' : 'obd.scan.start'),
    icon: 'radar',
    disabled: isBusy,
    onPress: startScan
  }
  const clearButton = {
    label: t('obd.clear.action'),
    icon: 'eraser',
    disabled: isBusy,
    onPress: () => setIsConfirming(true)
  }
  return (
    <>
      <ButtonPair main={scanButton} other={scan && canClearScan(scan) && clearButton} />
      <ClearConfirmationDialog
        isVisible={isConfirming}
        onConfirm={startClear}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
