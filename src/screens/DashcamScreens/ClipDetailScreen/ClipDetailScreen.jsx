import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { deleteClip, holdClipFile, loadClip, shareClip } from '../../../store/dashcam'
import { useStyles } from '../../../styles/useStyles'
import { formatDate } from '../../../tools/formatting'
import { ActionButton, EmptyState, ErrorState, LoadingState, Readout } from '../../../ui'
import { DeleteAction } from '../../components/DeleteAction'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useFormatters } from '../../hooks/useFormatters'
import { formatSize } from '../clipFormatting'
import { useClipData } from '../hooks/useClipData'
import { ClipPlayer } from './components/ClipPlayer'
import { LockPanel } from './components/LockPanel'

export function ClipDetailScreen({ route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clipId } = route.params
  const {
    status,
    data: clip,
    reload
  } = useClipData(useCallback(() => dispatch(loadClip(clipId)), [dispatch, clipId]))

  if (clip) return <ClipDetail clip={clip} />
  return (
    <ScreenLayout title={t('dashcam.clip.title')}>
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ErrorState onRetry={reload} />}
      {status === 'loaded' && (
        <EmptyState
          icon="filmstrip-off"
          title={t('dashcam.clip.removed.title')}
          message={t('dashcam.clip.removed.message')}
        />
      )}
    </ScreenLayout>
  )
}

function ClipDetail({ clip }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatClockTime } = useFormatters()
  const hasFinalFile = clip.state === 'complete' || clip.state === 'damaged'
  const [openShareSheet, isSharing] = useAsyncAction(
    () => dispatch(shareClip(clip, t('dashcam.clip.share'))),
    t('dashcam.clip.shareFailed')
  )

  useEffect(() => dispatch(holdClipFile(clip.path)), [dispatch, clip.path])

  async function deleteAndLeave() {
    await dispatch(deleteClip(clip))
    navigation.popTo('Dashcam')
  }

  return (
    <ScreenLayout
      title={formatDate(clip.startedAt)}
      actions={
        clip.state !== 'recording' && (
          <DeleteAction
            label={t('dashcam.clip.delete')}
            title={t('dashcam.clip.confirmDelete.title')}
            message={t(`dashcam.clip.confirmDelete.${clip.locked ? 'lockedMessage' : 'message'}`)}
            failureText={t('dashcam.clip.deleteFailed')}
            onDelete={deleteAndLeave}
          />
        )
      }
      footer={
        hasFinalFile && (
          <ActionButton
            icon="share-variant-outline"
            label={t('dashcam.clip.share')}
            isBusy={isSharing}
            onPress={openShareSheet}
          />
        )
      }
    >
      <ClipPlayer clip={clip} />
      <View style={styles.readouts}>
        <Readout label={t('dashcam.clip.time')} value={formatClockTime(clip.startedAt)} />
        {clip.state === 'complete' && (
          <Readout
            label={t('dashcam.clip.length')}
            value={clip.durationS}
            unit={t('common.units.s')}
          />
        )}
        {hasFinalFile && <Readout label={t('dashcam.clip.size')} {...formatSize(clip.sizeBytes)} />}
      </View>
      <LockPanel clip={clip} />
    </ScreenLayout>
  )
}

const createStyles = ({ space }) => ({
  readouts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space(4), rowGap: space(1) }
})
