import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectActiveVehicle } from '../../../store/garage'
import { useStyles } from '../../../styles/useStyles'
import { AppText, Icon, Panel } from '../../../ui'
import { describeDistance } from '../garageText'
import { NextService } from './NextService'

/** The active vehicle and its next service, or the prompt to add a vehicle. For use in any tab. */
export function GarageSummary() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const vehicle = useSelector(selectActiveVehicle)

  if (!vehicle) {
    return (
      <Panel onPress={() => navigation.navigate('VehicleForm')} style={styles.row}>
        <Icon name="car-outline" tone="accent" />
        <View style={styles.text}>
          <AppText variant="strong">{t('garage.summary.addFirst')}</AppText>
          <AppText variant="caption" tone="muted">
            {t('garage.summary.addFirstBenefit')}
          </AppText>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </Panel>
    )
  }

  function openVehicle() {
    // `initial: false` puts the list under the detail screen in a tab that has not been opened yet.
    navigation.navigate('GarageTab', {
      screen: 'VehicleDetail',
      params: { vehicleId: vehicle.id },
      initial: false
    })
  }

  return (
    <Panel onPress={openVehicle}>
      <View style={styles.row}>
        <View style={styles.title}>
          <AppText variant="heading" numberOfLines={2}>
            {vehicle.name}
          </AppText>
          <AppText tone="muted">{describeDistance(t, vehicle.odometer, vehicle.odoUnit)}</AppText>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <NextService vehicle={vehicle} />
    </Panel>
  )
}

const createStyles = ({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space(1.5) },
  text: { flex: 1 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space(1.5)
  }
})
