import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles/useStyles'
import { Readout } from '../../ui'
import { useFormatters } from '../hooks/useFormatters'

/** A trip's four totals, two to a row. */
export function TripReadouts({ trip }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatDistance, formatElapsedTime, formatSpeed } = useFormatters()
  const figuresByKey = {
    distance: formatDistance(trip.distanceM),
    duration: formatElapsedTime(trip.durationS),
    averageSpeed: formatSpeed(trip.avgSpeedMps),
    topSpeed: formatSpeed(trip.maxSpeedMps)
  }
  return (
    <View style={styles.grid}>
      {Object.entries(figuresByKey).map(([key, figure]) => (
        <Readout key={key} label={t(`trips.${key}`)} style={styles.cell} {...figure} />
      ))}
    </View>
  )
}

const createStyles = ({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space(1.5) },
  cell: { width: '50%' }
})
