import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getLitRange } from '../../../core/obd/presentation'
import { useStyles } from '../../../styles/useStyles'
import { AppText, Panel, Quantity } from '../../../ui'
import { useReadingFormatters } from '../hooks/useReadingFormatters'
import { DIAL_DIAMETER, DialScale, TICK_COUNT } from './DialScale'
import { SEGMENT_COUNT, SegmentBar } from './SegmentBar'

const NO_READING = { value: '--', unit: '' }

export function GaugeGrid({ children }) {
  const styles = useStyles(createStyles)
  return <View style={styles.grid}>{children}</View>
}

/** A cell of a GaugeGrid. `value` is in the unit of the gauge, or null before its first reading. */
export function Gauge({ gaugeKey, value, isStale, isDial }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatReading } = useReadingFormatters()
  const label = t(`obd.gauges.${gaugeKey}`)
  const reading = value === null ? NO_READING : formatReading(gaugeKey, value)
  const unit = isStale && value !== null ? t('obd.live.staleUnit', reading) : reading.unit
  const spokenValue = value === null ? t('obd.live.waiting') : `${reading.value} ${unit}`
  const tone = isStale || value === null ? 'muted' : 'text'
  const litRange = getLitRange(gaugeKey, value, isDial ? TICK_COUNT : SEGMENT_COUNT)

  return (
    <View
      accessible
      aria-label={t('obd.labelledValue', { label, value: spokenValue })}
      style={styles.cell}
    >
      {isDial ? (
        <Panel style={styles.dialPanel}>
          <View style={styles.dial}>
            <DialScale {...litRange} isDimmed={isStale} />
            <AppText variant="readout" tone={tone} maxFontSizeMultiplier={1.1}>
              {reading.value}
            </AppText>
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.1}>
              {unit}
            </AppText>
          </View>
          <AppText variant="label" tone="muted" style={styles.dialLabel}>
            {label}
          </AppText>
        </Panel>
      ) : (
        <Panel style={styles.barPanel}>
          <AppText variant="label" tone="muted" style={styles.barLabel}>
            {label}
          </AppText>
          <Quantity value={reading.value} unit={unit} tone={tone} />
          <SegmentBar {...litRange} isDimmed={isStale} />
        </Panel>
      )}
    </View>
  )
}

const createStyles = ({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space(0.5) },
  cell: { width: '50%', padding: space(0.5) },
  dialPanel: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space(0.5),
    paddingVertical: space(1.5)
  },
  dial: {
    width: DIAL_DIAMETER,
    height: DIAL_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -space(2)
  },
  dialLabel: { textAlign: 'center' },
  barPanel: { flexGrow: 1, gap: space(0.5), padding: space(1.5) },
  barLabel: { flexGrow: 1, letterSpacing: 0.6 }
})
