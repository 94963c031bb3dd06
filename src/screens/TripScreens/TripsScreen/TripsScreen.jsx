import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { startTrip } from '../../../store/drive'
import { loadNewestTrips, loadOlderTrips } from '../../../store/trips'
import { ActionButton, EmptyState, ErrorState, LoadingState } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { ScreenList } from '../../components/ScreenList'
import { useTripList } from '../../hooks/useTripList'
import { TripRow } from './components/TripRow'

export function TripsScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { status, items } = useTripList()
  const openTrip = useCallback(
    tripId => navigation.navigate('TripDetail', { tripId }),
    [navigation]
  )

  function renderBody() {
    if (status === 'failed') return <ErrorState onRetry={() => dispatch(loadNewestTrips())} />
    if (items.length > 0) {
      return (
        <ScreenList
          data={items}
          renderItem={({ item }) => <TripRow trip={item} onOpen={openTrip} />}
          onEndReached={() => dispatch(loadOlderTrips())}
        />
      )
    }
    if (status === 'stale') return <LoadingState />
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('trips.empty.title')}
        message={t('trips.empty.message')}
      />
    )
  }

  const startButton = status === 'loaded' && items.length === 0 && (
    <ActionButton
      icon="speedometer"
      label={t('trips.empty.action')}
      onPress={() => dispatch(startTrip())}
    />
  )

  return (
    <ScreenLayout title={t('common.tabs.trips')} body="fixed" footer={startButton}>
      {renderBody()}
    </ScreenLayout>
  )
}
