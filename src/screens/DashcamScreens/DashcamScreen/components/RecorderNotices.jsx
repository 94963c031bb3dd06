import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDashcam } from '../../../../store/dashcam'
import { Notice, PermissionNotice, useDevice } from '../../../../ui'

export function RecorderNotices() {
  const { t } = useTranslation()
  const { problem, isImpactSensorMissing, hasFailedWrites } = useSelector(selectDashcam)
  const getTexts = key => ({
    title: t(`dashcam.${key}.title`),
    message: t(`dashcam.${key}.message`)
  })
  const ProblemNotice = problem === 'permissionDenied' ? PermissionNotice : Notice

  return (
    <>
      {problem && <ProblemNotice tone="warning" {...getTexts(`problems.${problem}`)} />}
      {hasFailedWrites && <Notice tone="warning" {...getTexts('notices.failedWrites')} />}
      {isImpactSensorMissing && <Notice tone="warning" {...getTexts('notices.noImpactSensor')} />}
    </>
  )
}

/** Shown only on a platform that stops the camera in the background. */
export function BackgroundNotice() {
  const { t } = useTranslation()
  const { camera } = useDevice()
  const { wasPausedInBackground } = useSelector(selectDashcam)
  if (camera.canRecordInBackground) return null

  return (
    <Notice
      tone={wasPausedInBackground ? 'warning' : 'muted'}
      title={wasPausedInBackground ? t('dashcam.notices.resumed') : null}
      message={t('dashcam.notices.foregroundOnly')}
    />
  )
}
