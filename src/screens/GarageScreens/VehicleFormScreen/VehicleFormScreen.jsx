import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { convertDistanceUnit, ODOMETER_UNITS } from '../../../core/garage/distances'
import {
  createVehicleFormSchema,
  getMaxYear,
  parseOdometerText
} from '../../../core/garage/formSchemas'
import { suggestMakes } from '../../../core/garage/vehicles'
import { saveVehicle, selectVehicleById } from '../../../store/garage'
import { selectSpeedUnit } from '../../../store/settings'
import { UNIT_SYSTEMS } from '../../../tools/units'
import { Suggestions } from '../../../ui'
import { FieldRow, FormChoiceField, FormNumberField, FormTextField } from '../components/FormFields'
import { FormLayout } from '../components/FormLayout'
import { formatDistanceInput, getDecreaseConfirmation } from '../garageText'
import { useSchemaForm } from '../hooks/useSchemaForm'
import { useToday } from '../hooks/useToday'

function getDefaultValues(vehicle, speedUnit) {
  if (!vehicle) {
    const odoUnit = UNIT_SYSTEMS[speedUnit].distanceUnit
    return { name: '', make: '', model: '', year: '', plate: '', odoUnit, odometer: '' }
  }
  const { name, make, model, plate, odoUnit } = vehicle
  const year = String(vehicle.year ?? '')
  return {
    name,
    make,
    model,
    year,
    plate,
    odoUnit,
    odometer: formatDistanceInput(vehicle.odometer)
  }
}

/** Edits the vehicle `route.params.vehicleId`, or adds one if there is none. */
export function VehicleFormScreen({ route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const today = useToday()
  const speedUnit = useSelector(selectSpeedUnit)
  const vehicle = useSelector(state => selectVehicleById(state, route.params?.vehicleId))
  const form = useSchemaForm(
    createVehicleFormSchema({ vehicle, today }),
    getDefaultValues(vehicle, speedUnit)
  )
  const [make, odoUnit] = useWatch({ control: form.control, name: ['make', 'odoUnit'] })
  const isUnitChanged = vehicle !== null && odoUnit !== vehicle.odoUnit

  function selectMake(makeName) {
    form.setValue('make', makeName, { shouldDirty: true })
    form.setFocus('model')
  }

  function convertOdometerField(toUnit, fromUnit) {
    // For a new vehicle, the unit only says what the typed reading is in.
    if (!vehicle) return
    const reading = parseOdometerText(form.getValues('odometer'), vehicle, fromUnit)
    if (reading === null) return
    const convertedReading = convertDistanceUnit(reading, fromUnit, toUnit)
    form.setValue('odometer', formatDistanceInput(convertedReading), { shouldDirty: true })
  }

  return (
    <FormLayout
      title={t(vehicle ? 'garage.editVehicle' : 'garage.addVehicle')}
      form={form}
      getConfirmation={values => vehicle && getDecreaseConfirmation(t, vehicle, values)}
      onSave={values => dispatch(saveVehicle({ ...values, id: vehicle?.id }))}
    >
      <FormTextField
        name="name"
        nextName="make"
        label={t('garage.vehicleForm.name')}
        hint={t('garage.vehicleForm.nameHint')}
      />
      <View>
        <FieldRow>
          <FormTextField
            name="make"
            nextName="model"
            label={t('garage.vehicleForm.make')}
            autoCapitalize="words"
          />
          <FormTextField
            name="model"
            nextName="year"
            label={t('garage.vehicleForm.model')}
            autoCapitalize="words"
          />
        </FieldRow>
        <Suggestions
          options={suggestMakes(make).map(name => ({ value: name, label: name }))}
          onSelect={selectMake}
        />
      </View>
      <FieldRow>
        <FormNumberField
          name="year"
          isInteger
          label={t('garage.vehicleForm.year')}
          placeholder={t('garage.vehicleForm.optional')}
          errorValues={{ maxYear: getMaxYear(today) }}
        />
        <FormTextField
          name="plate"
          nextName="odometer"
          label={t('garage.vehicleForm.plate')}
          placeholder={t('garage.vehicleForm.optional')}
          autoCapitalize="characters"
        />
      </FieldRow>
      <FormChoiceField
        name="odoUnit"
        label={t('garage.vehicleForm.unit')}
        hint={isUnitChanged ? t('garage.vehicleForm.unitChangeHint') : undefined}
        values={ODOMETER_UNITS}
        getLabel={unit => t(`garage.vehicleForm.units.${unit}`)}
        onChange={convertOdometerField}
      />
      <FormNumberField
        name="odometer"
        label={t('garage.odometer')}
        suffix={t(`common.units.${odoUnit}`)}
      />
    </FormLayout>
  )
}
