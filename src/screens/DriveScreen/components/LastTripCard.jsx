import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon, Panel, StatusTag } from '../../../ui'
import { TripReadouts } from '../../components/TripReadouts'
import { useFormatters } from '../../hooks/useFormatters'
import { getTripDetailParams } from '../../navigation/useTripNavigation'
import { LastTripRoute } from './LastTripRoute'

// On a shorter screen, the route would push the totals out of view.
const MIN_SCREEN_HEIGHT_FOR_ROUTE = 780

export function LastTripCard({ trip }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  const isRouteShown = useSafeAreaFrame().height >= MIN_SCREEN_HEIGHT_FOR_ROUTE
  return (
    <Panel
      onPress={() => navigation.navigate('TripsTab', getTripDetailParams(trip.id))}
      style={isRouteShown && styles.tallCard}
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="label" tone="muted">
            {t('drive.lastTrip')}
          </AppText>
          <AppText variant="heading">{formatDateTime(trip.startedAt)}</AppText>
          {trip.state === 'interrupted' && (
            <StatusTag icon="alert-outline" tone="warning" label={t('trips.interrupted')} />
          )}
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
      {isRouteShown && <LastTripRoute tripId={trip.id} />}
      <TripReadouts trip={trip} />
    </Panel>
  )
}

const createStyles = ({ space }) => ({
  tallCard: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: space(1) },
  title: { flex: 1, gap: space(0.25) }
})
