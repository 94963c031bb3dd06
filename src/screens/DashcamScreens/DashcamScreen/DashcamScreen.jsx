import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { loadClips, setPreviewVisible } from '../../../store/dashcam'
import { useStyles } from '../../../styles/useStyles'
import { ScreenLayout } from '../../components/ScreenLayout'
import { ScreenList } from '../../components/ScreenList'
import { LoopSizeRow } from '../components/LoopSizeRow'
import { useClipData } from '../hooks/useClipData'
import { ClipListPlaceholder } from './components/ClipListPlaceholder'
import { ClipRow } from './components/ClipRow'
import { RecordButton } from './components/RecordButton'
import { BackgroundNotice, RecorderNotices } from './components/RecorderNotices'
import { StorageMeter } from './components/StorageMeter'
import { Viewfinder } from './components/Viewfinder'

const PAGE_SIZE = 100

export function DashcamScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const [limit, setLimit] = useState(PAGE_SIZE)
  const { status, data, reload } = useClipData(
    useCallback(() => dispatch(loadClips(limit)), [dispatch, limit])
  )
  const clips = data?.clips ?? []

  useFocusEffect(
    useCallback(() => {
      dispatch(setPreviewVisible(true))
      return () => dispatch(setPreviewVisible(false))
    }, [dispatch])
  )

  function loadNextPage() {
    if (clips.length === limit) setLimit(limit + PAGE_SIZE)
  }

  return (
    <ScreenLayout title={t('dashcam.title')} body="fixed" footer={<RecordButton />}>
      <ScreenList
        data={clips}
        renderItem={({ item, index }) => (
          <ClipRow clip={item} isFirstInGroup={item.locked !== clips[index - 1]?.locked} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <RecorderNotices />
            <Viewfinder
              isClipLocked={clips.some(clip => clip.state === 'recording' && clip.locked)}
            />
            <View>
              <StorageMeter {...data?.usage} />
              <LoopSizeRow />
            </View>
            <BackgroundNotice />
          </View>
        }
        ListEmptyComponent={<ClipListPlaceholder status={status} onRetry={reload} />}
        onEndReached={loadNextPage}
      />
    </ScreenLayout>
  )
}

const createStyles = ({ space }) => ({
  header: { gap: space(2) }
})
