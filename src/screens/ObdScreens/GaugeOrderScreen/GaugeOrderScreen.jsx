import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { moveGauge, selectGaugeKeys } from '../../../store/obd'
import { useStyles } from '../../../styles/useStyles'
import { AppText, IconAction, ListRow } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'

const MOVES = [
  { labelKey: 'obd.live.moveFirst', icon: 'arrow-collapse-up', getTargetIndex: () => 0 },
  { labelKey: 'obd.live.moveUp', icon: 'arrow-up', getTargetIndex: index => index - 1 },
  { labelKey: 'obd.live.moveDown', icon: 'arrow-down', getTargetIndex: index => index + 1 }
]

export function GaugeOrderScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const gaugeKeys = useSelector(selectGaugeKeys)

  function renderRow(key, index) {
    const name = t(`obd.gauges.${key}`)
    const buttons = MOVES.map(({ labelKey, icon, getTargetIndex }) => {
      const targetIndex = getTargetIndex(index)
      return (
        <IconAction
          key={icon}
          icon={icon}
          label={t(labelKey, { name })}
          disabled={targetIndex === index || targetIndex < 0 || targetIndex >= gaugeKeys.length}
          onPress={() => dispatch(moveGauge(key, targetIndex))}
        />
      )
    })
    return (
      <ListRow
        key={key}
        hasRule
        title={name}
        trailing={<View style={styles.buttons}>{buttons}</View>}
        style={styles.row}
      />
    )
  }

  return (
    <ScreenLayout title={t('obd.live.reorder')}>
      <AppText tone="muted">{t('obd.live.reorderHint')}</AppText>
      <View>{gaugeKeys.map(renderRow)}</View>
    </ScreenLayout>
  )
}

const createStyles = ({ space }) => ({
  row: { paddingVertical: space(0.5) },
  buttons: { flexDirection: 'row' }
})
