import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsRecording, selectRecorderProblem } from '../../../store/dashcam'
import { selectDrive } from '../../../store/drive'
import { HudDisplay } from '../../components/HudDisplay/HudDisplay'

/** The only part of the screen that renders on every fix. */
export function LiveDisplay({ width, height }) {
  const { t } = useTranslation()
  const drive = useSelector(selectDrive)
  const isRecording = useSelector(selectIsRecording)
  const recorderProblem = useSelector(selectRecorderProblem)
  const recorderWarning = recorderProblem && t(`dashcam.problems.${recorderProblem}.title`)

  return (
    <HudDisplay
      width={width}
      height={height}
      drive={drive}
      warning={drive.hasWriteError ? t('hud.writeFailed') : recorderWarning}
      isRecording={isRecording}
    />
  )
}
