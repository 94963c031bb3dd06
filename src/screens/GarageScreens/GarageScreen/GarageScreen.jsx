import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectVehicles } from '../../../store/garage'
import { ActionButton, EmptyState } from '../../../ui'
import { ScreenLayout } from '../../components/ScreenLayout'
import { VehicleRow } from './components/VehicleRow'

export function GarageScreen({ navigation }) {
  const { t } = useTranslation()
  const vehicles = useSelector(selectVehicles)

  return (
    <ScreenLayout
      title={t('common.tabs.garage')}
      footer={
        <ActionButton
          icon="plus"
          label={t('garage.addVehicle')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      }
    >
      {vehicles.length === 0 ? (
        <EmptyState
          icon="garage-open-variant"
          title={t('garage.list.emptyTitle')}
          message={t('garage.list.emptyMessage')}
        />
      ) : (
        <View>
          {vehicles.map(vehicle => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
            />
          ))}
        </View>
      )}
    </ScreenLayout>
  )
}
