import { FlashList } from '@shopify/flash-list'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { startTrip } from '../../../store/drive'
import { loadNewestTrips, loadOlderTrips } from '../../../store/trips'
import { useStyles } from '../../../styles/useStyles'
import { EmptyState, ErrorState, LoadingState } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useTripList } from '../../hooks/useTripList'
import { TripRow } from './components/TripRow'

// FlashList would keep the old first row in place, and so hide a new trip above it.
const NO_SCROLL_ANCHORING = { disabled: true }

export function TripsScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const { status, items } = useTripList()
  const openTrip = useCallback(
    tripId => navigation.navigate('TripDetail', { tripId }),
    [navigation]
  )

  function renderBody() {
    if (status === 'failed') return <ErrorState onRetry={() => dispatch(loadNewestTrips())} />
    if (items.length > 0) {
      return (
        <FlashList
          data={items}
          keyExtractor={trip => trip.id}
          renderItem={({ item }) => <TripRow trip={item} onOpen={openTrip} />}
          onEndReached={() => dispatch(loadOlderTrips())}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          contentContainerStyle={styles.list}
        />
      )
    }
    if (status === 'stale') return <LoadingState />
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('trips.empty.title')}
        message={t('trips.empty.message')}
        actionLabel={t('trips.empty.action')}
        onAction={() => dispatch(startTrip())}
      />
    )
  }

  return (
    <ScreenLayout title={t('common.tabs.trips')} body="fixed">
      {renderBody()}
    </ScreenLayout>
  )
}

const createStyles = ({ space }) => ({ list: { paddingHorizontal: space(2) } })
