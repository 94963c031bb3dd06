import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDashcam } from '../../../../store/dashcam'
import { Notice, PermissionNotice, useDevice } from '../../../../ui'

export function RecorderNotices() {
  const { t } = useTranslation()
  const { problem, isImpactSensorMissing, hasFailedWrites } = useSelector(selectDashcam)
  const ProblemNotice = problem === 'permissionDenied' ? PermissionNotice : Notice

  return (
    <>
      {problem && (
        <ProblemNotice
          tone="warning"
          title={t(`dashcam.problems.${problem}.title`)}
          message={t(`dashcam.problems.${problem}.message`)}
        />
      )}
      {hasFailedWrites && (
        <Notice
          tone="warning"
          title={t('dashcam.notices.failedWrites.title')}
          message={t('dashcam.notices.failedWrites.message')}
        />
      )}
      {isImpactSensorMissing && (
        <Notice
          tone="warning"
          title={t('dashcam.notices.noImpactSensor.title')}
          message={t('dashcam.notices.noImpactSensor.message')}
        />
      )}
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
