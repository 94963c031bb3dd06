import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { setActiveVehicle } from '../../../../store/garage'
import { useStyles } from '../../../../styles/useStyles'
import { ActionButton, AppText, Panel, Readout, StatusTag } from '../../../../ui'
import { useAsyncAction } from '../../../hooks/useAsyncAction'
import { describeVehicle, formatDistanceValue } from '../../garageText'

export function VehiclePanel({ vehicle, onUpdateOdometer }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const [activateVehicle] = useAsyncAction(() => dispatch(setActiveVehicle(vehicle.id)))
  const description = describeVehicle(vehicle)

  return (
    <Panel>
      <View style={styles.row}>
        <Readout
          label={t('garage.odometer')}
          value={formatDistanceValue(vehicle.odometer)}
          unit={t(`common.units.${vehicle.odoUnit}`)}
        />
        <ActionButton
          kind="secondary"
          label={t('garage.detail.update')}
          aria-label={t('garage.updateOdometer')}
          onPress={onUpdateOdometer}
        />
      </View>
      <View style={styles.row}>
        {description !== '' && (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        )}
        {vehicle.isActive && <StatusTag label={t('garage.active')} icon="steering" tone="accent" />}
      </View>
      {!vehicle.isActive && (
        <View style={[styles.row, styles.activation]}>
          <AppText variant="caption" tone="muted" style={styles.hint}>
            {t('garage.detail.activeHint')}
          </AppText>
          <ActionButton
            kind="secondary"
            label={t('garage.detail.makeActive')}
            onPress={activateVehicle}
          />
        </View>
      )}
    </Panel>
  )
}

const createStyles = ({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space(1)
  },
  activation: { paddingTop: space(1.5), borderTopWidth: 1, borderTopColor: colors.rule },
  hint: { flexGrow: 1, flexBasis: space(20) }
})
