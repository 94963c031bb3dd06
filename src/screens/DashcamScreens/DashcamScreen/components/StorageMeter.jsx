import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { BYTES_PER_MB } from '../../../../core/dashcam/storageLimits'
import { selectSettings } from '../../../../store/settings'
import { useStyles } from '../../../../styles/useStyles'
import { MeterBar, Readout } from '../../../../ui'
import { formatSize, formatSizeText } from '../../clipFormatting'

export function StorageMeter({ loopBytes = 0, lockedBytes = 0 }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const budgetBytes = useSelector(selectSettings).loopBudgetMB * BYTES_PER_MB
  const { value, unit } = formatSize(loopBytes)

  return (
    <View style={styles.meter}>
      <View style={styles.readouts}>
        <Readout
          variant="figure"
          label={t('dashcam.usage.loop')}
          value={value}
          unit={t('dashcam.usage.ofBudget', { unit, budget: formatSizeText(budgetBytes) })}
        />
        <Readout
          variant="figure"
          label={t('dashcam.usage.locked')}
          style={styles.lockedReadout}
          {...formatSize(lockedBytes)}
        />
      </View>
      <MeterBar fraction={loopBytes / budgetBytes} />
    </View>
  )
}

const createStyles = ({ space }) => ({
  meter: { gap: space(0.5), marginBottom: space(1) },
  readouts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space(2)
  },
  lockedReadout: { alignItems: 'flex-end' }
})
