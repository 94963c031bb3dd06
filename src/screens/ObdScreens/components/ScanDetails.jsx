import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  formatMissingPart,
  formatReadinessSummary,
  listDistanceFields
} from '../../../core/obd/presentation'
import { useStyles } from '../../../styles/useStyles'
import { ListRow, Readout, Section } from '../../../ui'
import { useFormatters } from '../../hooks/useFormatters'
import { useReadingFormatters } from '../hooks/useReadingFormatters'
import { FreezeFrameRow } from './FreezeFrameRow'

export function ScanDetails({ scan }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useFormatters()
  const { formatDistanceKm } = useReadingFormatters()
  const { result } = scan
  const { readiness } = result
  const distanceFields = listDistanceFields(result)

  return (
    <Section title={t('obd.details.title')}>
      {distanceFields.length > 0 && (
        <View style={styles.distances}>
          {distanceFields.map(field => (
            <Readout
              key={field}
              label={t(`obd.details.${field}`)}
              {...formatDistanceKm(result[field])}
              style={styles.distance}
            />
          ))}
        </View>
      )}
      <FreezeFrameRow result={result} frames={result.freezeFrames} />
      <ListRow
        hasRule
        icon="clipboard-check-outline"
        title={t('obd.readiness.title')}
        subtitle={readiness ? formatReadinessSummary(t, readiness) : t('obd.details.unread')}
        onPress={readiness && (() => navigation.navigate('Readiness', { readiness }))}
      />
      <ListRow
        hasRule
        icon="barcode"
        title={t('obd.details.vin')}
        subtitle={result.vin ?? formatMissingPart(t, result, 'vin')}
      />
      <ListRow
        icon="clock-outline"
        title={t('obd.details.scannedAt')}
        subtitle={`${formatDateTime(scan.scannedAt)} · ${t(`obd.protocols.${result.protocol}`)}`}
      />
    </Section>
  )
}

const createStyles = ({ colors, space }) => ({
  distances: {
    flexDirection: 'row',
    gap: space(2),
    paddingVertical: space(1),
    borderBottomWidth: 1,
    borderBottomColor: colors.rule
  },
  distance: { flex: 1 }
})
