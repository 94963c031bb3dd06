import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { requestCameraAccess, selectDashcam } from '../../../../store/dashcam'
import { useStyles } from '../../../../styles/useStyles'
import { ActionButton, AppText, Icon, StatusTag, useDevice } from '../../../../ui'
import { VideoFrame } from '../../components/VideoFrame'
import { ElapsedTime } from './ElapsedTime'

const STATUS_APPEARANCES = {
  recording: { icon: 'record', tone: 'danger' },
  paused: { icon: 'pause', tone: 'warning' }
}

export function Viewfinder({ isClipLocked }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { camera, views } = useDevice()
  const { status, statusTimeMs, problem, hasCameraAccess } = useSelector(selectDashcam)

  if (problem === 'permissionDenied') return null

  if (!hasCameraAccess) {
    return (
      <VideoFrame>
        <Icon name="road-variant" size={36} tone="accent" />
        <AppText variant="caption" tone="muted" style={styles.hint}>
          {t('dashcam.viewfinder.accessHint')}
        </AppText>
        <ActionButton
          kind="secondary"
          label={t('dashcam.viewfinder.allowCamera')}
          onPress={() => dispatch(requestCameraAccess())}
        />
      </VideoFrame>
    )
  }

  return (
    <VideoFrame>
      <View
        accessible
        role="img"
        aria-label={t('dashcam.viewfinder.label')}
        style={StyleSheet.absoluteFill}
      >
        <views.CameraPreview camera={camera} style={StyleSheet.absoluteFill} />
      </View>
      {status === 'paused' && <Icon name="video-off-outline" size={36} tone="muted" />}
      <View style={[styles.badge, styles.statusBadge]}>
        <StatusTag
          label={t(`dashcam.viewfinder.status.${status}`)}
          {...STATUS_APPEARANCES[status]}
        />
        {status === 'recording' && <ElapsedTime startTimeMs={statusTimeMs} style={styles.time} />}
      </View>
      <View style={[styles.badge, styles.clipBadge]}>
        {isClipLocked ? (
          <StatusTag icon="lock" tone="warning" label={t('dashcam.viewfinder.clipLocked')} />
        ) : (
          <StatusTag icon="microphone-off" label={t('dashcam.viewfinder.noSound')} />
        )}
      </View>
    </VideoFrame>
  )
}

const createStyles = ({ colors, space, roundness }) => ({
  hint: { textAlign: 'center' },
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1),
    paddingHorizontal: space(1),
    paddingVertical: space(0.5),
    backgroundColor: colors.background,
    borderRadius: roundness
  },
  statusBadge: { top: space(1), left: space(1) },
  clipBadge: { bottom: space(1), right: space(1) },
  time: { paddingTop: space(0.25) }
})
