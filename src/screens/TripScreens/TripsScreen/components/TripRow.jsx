import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText, ListRow, StatusTag } from '../../../../ui'
import { useFormatters } from '../../../hooks/useFormatters'

export const TripRow = memo(function TripRow({ trip, onOpen }) {
  const { t } = useTranslation()
  const { formatDateTime, formatDistance, formatDuration, formatSpeed } = useFormatters()
  const distance = formatDistance(trip.distanceM)
  return (
    <ListRow
      hasRule
      testID="trip-row"
      title={formatDateTime(trip.startedAt)}
      subtitle={t('trips.rowSummary', {
        duration: formatDuration(trip.durationS),
        average: formatSpeed(trip.avgSpeedMps).value,
        top: formatSpeed(trip.maxSpeedMps)
      })}
      trailing={
        <AppText variant="figure" tone="accent">
          {distance.value}{' '}
          <AppText variant="caption" tone="muted">
            {distance.unit}
          </AppText>
        </AppText>
      }
      onPress={() => onOpen(trip.id)}
    >
      {trip.state === 'interrupted' && (
        <StatusTag icon="alert-outline" tone="warning" label={t('trips.interrupted')} />
      )}
    </ListRow>
  )
})
