import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { formatVehicleName } from '../../../../core/obd/presentation'
import { selectVehicles } from '../../../../store/garage'
import { chooseVehicle, dismissScan, refileCurrentScan } from '../../../../store/obd'
import { AppDialog, ListRow } from '../../../../ui'
import { useAsyncAction } from '../../../hooks/useAsyncAction'
import { VehicleBar } from '../../components/VehicleBar'
import { VehicleDialog } from '../../components/VehicleDialog'

/** Names `choice` and changes it, for the next scan and, if the user wishes, for `scan`. */
export function ScanVehicle({ choice, scan, isChangeDisabled }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const hasVehicles = useSelector(selectVehicles).length > 0
  const [isChoosing, setIsChoosing] = useState(false)
  const [moveTarget, setMoveTarget] = useState(null)

  const [applyChoice] = useAsyncAction(async (newChoice, { movesScan }) => {
    setMoveTarget(null)
    await dispatch(movesScan ? refileCurrentScan(newChoice) : chooseVehicle(newChoice))
    if (!movesScan) dispatch(dismissScan())
  })

  function handleChoice(newChoice) {
    setIsChoosing(false)
    // The user is either correcting this scan's vehicle or moving on to the next car.
    const isAnotherCar = newChoice.vehicleId !== choice.vehicleId || newChoice.make !== choice.make
    if (scan && (choice.vehicleName || choice.make) && isAnotherCar) setMoveTarget(newChoice)
    else applyChoice(newChoice, { movesScan: scan !== null })
  }

  function addVehicle() {
    navigation.navigate('VehicleForm')
    setIsChoosing(scan !== null)
  }

  return (
    <View>
      <VehicleBar
        choice={choice}
        isChangeDisabled={isChangeDisabled}
        onChange={() => setIsChoosing(true)}
      />
      {!hasVehicles && !choice.make && (
        <ListRow
          icon="plus"
          iconTone="accent"
          title={t('obd.vehicle.add')}
          subtitle={t('obd.vehicle.addHint')}
          disabled={isChangeDisabled}
          onPress={addVehicle}
        />
      )}
      {isChoosing && (
        <VehicleDialog
          choice={choice}
          vin={scan?.vin}
          onChoose={handleChoice}
          onCancel={() => setIsChoosing(false)}
        />
      )}
      {moveTarget && (
        <AppDialog
          isVisible
          title={t('obd.vehicle.move.title')}
          message={t('obd.vehicle.move.message', {
            from: formatVehicleName(t, choice),
            to: formatVehicleName(t, moveTarget)
          })}
          cancelLabel={t('obd.vehicle.move.keep')}
          confirmLabel={t('obd.vehicle.move.action')}
          onConfirm={() => applyChoice(moveTarget, { movesScan: true })}
          onCancel={() => applyChoice(moveTarget, { movesScan: false })}
        />
      )}
    </View>
  )
}
