import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectRecorderStatus, toggleRecording } from '../../../../store/dashcam'
import { ActionButton } from '../../../../ui'

export function RecordButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const status = useSelector(selectRecorderStatus)
  const isStartButton = status === 'stopped' || status === 'starting'

  return (
    <ActionButton
      kind={isStartButton ? 'primary' : 'danger'}
      icon={isStartButton ? 'record-circle-outline' : 'stop'}
      label={t(isStartButton ? 'dashcam.start' : 'dashcam.stop')}
      isBusy={status === 'starting' || status === 'stopping'}
      onPress={() => dispatch(toggleRecording())}
    />
  )
}
