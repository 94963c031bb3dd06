import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { deleteVehicle, selectVehicleById } from '../../../store/garage'
import { ActionButton, EmptyState, IconAction, Section } from '../../../ui'
import { DeleteAction } from '../../components/DeleteAction'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useAssessedReminders } from '../hooks/useAssessedReminders'
import { ReminderRow } from './components/ReminderRow'
import { VehiclePanel } from './components/VehiclePanel'

export function VehicleDetailScreen({ navigation, route }) {
  const { vehicleId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const vehicle = useSelector(state => selectVehicleById(state, vehicleId))
  const reminders = useAssessedReminders(vehicleId)
  // A deleted vehicle leaves the store just before this screen closes.
  if (!vehicle) return null

  const openForm = (routeName, params) => navigation.navigate(routeName, { vehicleId, ...params })

  async function deleteAndClose() {
    await dispatch(deleteVehicle(vehicleId))
    navigation.popTo('Garage')
  }

  return (
    <ScreenLayout
      // The route is reused for another vehicle, which must not inherit the scroll position.
      key={vehicleId}
      title={vehicle.name}
      actions={
        <>
          <IconAction
            icon="pencil-outline"
            label={t('garage.editVehicle')}
            onPress={() => openForm('VehicleForm')}
          />
          <DeleteAction
            label={t('garage.deleteVehicle.label')}
            title={t('garage.deleteVehicle.title', { name: vehicle.name })}
            message={t('garage.deleteVehicle.message')}
            failureText={t('garage.deleteVehicle.failed')}
            onDelete={deleteAndClose}
          />
        </>
      }
      footer={
        <ActionButton
          icon="plus"
          kind={reminders.length === 0 ? 'primary' : 'secondary'}
          label={t('garage.addReminder')}
          onPress={() => openForm('ReminderForm')}
        />
      }
    >
      <VehiclePanel vehicle={vehicle} onUpdateOdometer={() => openForm('OdometerForm')} />
      {reminders.length === 0 ? (
        <EmptyState
          icon="wrench-clock-outline"
          title={t('garage.noReminders')}
          message={t('garage.detail.emptyMessage')}
        />
      ) : (
        <Section title={t('garage.detail.reminders')}>
          {reminders.map(reminder => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              vehicle={vehicle}
              onEdit={() => openForm('ReminderForm', { reminderId: reminder.id })}
              onMarkDone={() => openForm('MarkDone', { reminderId: reminder.id })}
            />
          ))}
        </Section>
      )}
    </ScreenLayout>
  )
}
