import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { createMarkDoneFormSchema } from '../../../core/garage/formSchemas'
import { isBelowOdometer } from '../../../core/garage/vehicles'
import { showToast } from '../../../store/app'
import { saveReminder, selectReminderById, selectVehicleById } from '../../../store/garage'
import { ListRow } from '../../../ui'
import { FormLayout } from '../components/FormLayout'
import { ServiceFields } from '../components/ServiceFields'
import { describeDistance, formatDistanceInput, getReminderTitle } from '../garageText'
import { useSchemaForm } from '../hooks/useSchemaForm'
import { useToday } from '../hooks/useToday'
import { TYPE_ICONS } from '../reminderAppearance'

export function MarkDoneScreen({ route }) {
  const { vehicleId, reminderId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const today = useToday()
  const vehicle = useSelector(state => selectVehicleById(state, vehicleId))
  const reminder = useSelector(state => selectReminderById(state, reminderId))
  const form = useSchemaForm(createMarkDoneFormSchema({ vehicle, today }), {
    lastOdometer: formatDistanceInput(vehicle.odometer),
    lastDate: today
  })
  const title = getReminderTitle(t, reminder)

  function getLowerReadingConfirmation({ lastOdometer }) {
    if (!isBelowOdometer(vehicle, lastOdometer)) return null
    return {
      title: t('garage.earlierService.title'),
      message: t('garage.earlierService.message', {
        reading: describeDistance(t, lastOdometer, vehicle.odoUnit),
        odometer: describeDistance(t, vehicle.odometer, vehicle.odoUnit)
      }),
      confirmLabel: t('garage.earlierService.confirm')
    }
  }

  async function saveService(values) {
    await dispatch(saveReminder({ ...values, id: reminderId }))
    // The reminder moves down the list, possibly out of view.
    dispatch(showToast(t('garage.markedDone', { title })))
  }

  return (
    <FormLayout
      title={t('garage.markDone')}
      form={form}
      getConfirmation={getLowerReadingConfirmation}
      onSave={saveService}
    >
      <ListRow icon={TYPE_ICONS[reminder.type]} title={title} subtitle={vehicle.name} hasRule />
      <ServiceFields vehicle={vehicle} today={today} />
    </FormLayout>
  )
}
