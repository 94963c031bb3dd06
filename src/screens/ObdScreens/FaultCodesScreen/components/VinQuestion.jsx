import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { formatVehicleName } from '../../../../core/obd/presentation'
import {
  dismissVinQuestion,
  refileCurrentScan,
  selectVinConflictChoice
} from '../../../../store/obd'
import { useAsyncAction } from '../../../hooks/useAsyncAction'
import { VehicleDialog } from '../../components/VehicleDialog'

/** Asks where to file the current scan if its `vin` is not that of the chosen car. */
export function VinQuestion({ vin }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const expectedChoice = useSelector(selectVinConflictChoice)
  const [refileScan] = useAsyncAction(choice => dispatch(refileCurrentScan(choice)))
  if (!expectedChoice) return null

  const messageKey = expectedChoice.vin ? 'differs' : 'belongsToOther'
  const name = formatVehicleName(t, expectedChoice)
  return (
    <VehicleDialog
      vin={vin}
      title={t('obd.vehicle.vinQuestion.title')}
      message={t(`obd.vehicle.vinQuestion.${messageKey}`, { vin, name })}
      cancelLabel={t('obd.vehicle.vinQuestion.later')}
      onChoose={refileScan}
      onCancel={() => dispatch(dismissVinQuestion())}
    />
  )
}
