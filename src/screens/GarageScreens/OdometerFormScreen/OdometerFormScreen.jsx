import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { createOdometerFormSchema } from '../../../core/garage/formSchemas'
import { saveVehicle, selectVehicleById } from '../../../store/garage'
import { ListRow } from '../../../ui'
import { FormNumberField } from '../components/FormFields'
import { FormLayout } from '../components/FormLayout'
import { describeDistance, getDecreaseConfirmation } from '../garageText'
import { useSchemaForm } from '../hooks/useSchemaForm'

export function OdometerFormScreen({ route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const vehicle = useSelector(state => selectVehicleById(state, route.params.vehicleId))
  const form = useSchemaForm(createOdometerFormSchema({ vehicle }), { odometer: '' })
  const odometer = describeDistance(t, vehicle.odometer, vehicle.odoUnit)

  return (
    <FormLayout
      title={t('garage.updateOdometer')}
      form={form}
      getConfirmation={values => getDecreaseConfirmation(t, vehicle, values)}
      onSave={values => dispatch(saveVehicle({ ...values, id: vehicle.id }))}
    >
      <ListRow
        icon="car-outline"
        title={vehicle.name}
        subtitle={t('garage.odometerForm.lastReading', { odometer })}
        hasRule
      />
      <FormNumberField
        name="odometer"
        label={t('garage.odometerForm.newReading')}
        suffix={t(`common.units.${vehicle.odoUnit}`)}
        autoFocus
      />
    </FormLayout>
  )
}
