import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon, Panel, StatusTag } from '../../../ui'
import { TripReadouts } from '../../components/TripReadouts'
import { useFormatters } from '../../hooks/useFormatters'
import { getTripDetailParams } from '../../navigation/useTripNavigation'

export function LastTripCard({ trip }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  return (
    <Panel onPress={() => navigation.navigate('TripsTab', getTripDetailParams(trip.id))}>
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
      <TripReadouts trip={trip} variant="figure" />
    </Panel>
  )
}

const createStyles = ({ space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: space(0.5) },
  title: { flex: 1, gap: space(0.25) }
})
