import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { createOtherCarChoice, createVehicleChoice } from '../../../core/obd/history'
import { selectVehicles } from '../../../store/garage'
import { AppDialog, ListRow } from '../../../ui'
import { ChoiceRow } from './ChoiceRow'
import { MakeDialog } from './MakeDialog'

function formatVehicleHint(t, vehicle, vin) {
  if (!vin || !vehicle.vin) return [vehicle.make, vehicle.model].join(' ').trim()
  return t(vehicle.vin === vin ? 'obd.vehicle.vinMatches' : 'obd.vehicle.vinDiffers')
}

/** Calls `onChoose` with a VehicleChoice. `vin` is that of the scan to be filed, if there is one. */
export function VehicleDialog({ choice, vin, onChoose, ...dialogProps }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const vehicles = useSelector(selectVehicles)
  const [isAskingMake, setIsAskingMake] = useState(false)
  const otherCarMake = choice && !choice.vehicleId ? choice.make : ''

  if (isAskingMake) {
    return (
      <MakeDialog
        initialMake={otherCarMake}
        onConfirm={make => onChoose(createOtherCarChoice(make))}
        onCancel={() => setIsAskingMake(false)}
      />
    )
  }
  return (
    <AppDialog isVisible title={t('obd.vehicle.choose')} {...dialogProps}>
      <View>
        {vehicles.map(vehicle => (
          <ChoiceRow
            key={vehicle.id}
            title={vehicle.name}
            subtitle={formatVehicleHint(t, vehicle, vin)}
            isSelected={vehicle.id === choice?.vehicleId}
            onPress={() => onChoose(createVehicleChoice(vehicle))}
          />
        ))}
        <ChoiceRow
          title={t('obd.vehicle.other')}
          subtitle={otherCarMake || t('obd.vehicle.otherHint')}
          isSelected={otherCarMake !== ''}
          onPress={() => setIsAskingMake(true)}
        />
        <ListRow
          icon="plus"
          title={t('obd.vehicle.add')}
          onPress={() => navigation.navigate('VehicleForm')}
        />
      </View>
    </AppDialog>
  )
}
