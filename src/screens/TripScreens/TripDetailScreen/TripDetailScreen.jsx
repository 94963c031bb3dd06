import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectVehicleById } from '../../../store/garage'
import { deleteTrip, loadTripDetail } from '../../../store/trips'
import { ErrorState, LoadingState, Notice, Readout } from '../../../ui'
import { DeleteAction } from '../../components/DeleteAction'
import { ScreenLayout } from '../../components/ScreenLayout'
import { TripReadouts } from '../../components/TripReadouts'
import { useFormatters } from '../../hooks/useFormatters'
import { useLoadedData } from '../../hooks/useLoadedData'
import { RouteView } from './components/RouteView'

function TripDetail({ tripId, navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatDateTime } = useFormatters()
  const loadDetail = useCallback(() => dispatch(loadTripDetail(tripId)), [dispatch, tripId])
  const { status, data, reload } = useLoadedData(loadDetail)
  const trip = data?.trip
  const vehicle = useSelector(state => selectVehicleById(state, trip?.vehicleId))

  async function deleteAndClose() {
    await dispatch(deleteTrip(tripId))
    navigation.popTo('Trips')
  }

  if (!trip) {
    return (
      <ScreenLayout title={t('trips.trip')}>
        {status === 'loading' ? <LoadingState /> : <ErrorState onRetry={reload} />}
      </ScreenLayout>
    )
  }

  const deleteAction = (
    <DeleteAction
      label={t('trips.delete.action')}
      title={t('trips.delete.title')}
      message={t('trips.delete.message')}
      failureText={t('trips.delete.failed')}
      onDelete={deleteAndClose}
    />
  )
  return (
    <ScreenLayout title={formatDateTime(trip.startedAt)} actions={deleteAction}>
      <RouteView route={data.route} />
      <TripReadouts trip={trip} />
      {vehicle && <Readout label={t('trips.vehicle')} value={vehicle.name} variant="strong" />}
      {trip.state !== 'finished' && (
        <Notice
          tone="warning"
          title={t('trips.interrupted')}
          message={t('trips.interruptedHelp')}
        />
      )}
    </ScreenLayout>
  )
}

export function TripDetailScreen({ navigation, route }) {
  // The route is reused for the next trip, which must not start from this one's state.
  const { tripId } = route.params
  return <TripDetail key={tripId} tripId={tripId} navigation={navigation} />
}
