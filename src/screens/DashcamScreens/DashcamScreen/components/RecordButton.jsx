import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectRecorderStatus, toggleRecording } from '../../../../store/dashcam'
import { ActionButton } from '../../../../ui'
import { useSingleTap } from '../../../hooks/useSingleTap'

export function RecordButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectRecorderStatus)
  const handlePress = useSingleTap(() => dispatch(toggleRecording()))
  const isStartButton = status === 'stopped' || status === 'starting'

  return (
    <ActionButton
      kind={isStartButton ? 'primary' : 'danger'}
      icon={isStartButton ? 'record-circle-outline' : 'stop'}
      label={t(isStartButton ? 'dashcam.start' : 'dashcam.stop')}
      isBusy={status === 'starting' || status === 'stopping'}
      onPress={handlePress}
    />
  )
}
