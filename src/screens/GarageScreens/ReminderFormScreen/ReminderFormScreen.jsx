import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { createReminderFormSchema } from '../../../core/garage/formSchemas'
import {
  createReminderDraft,
  getTypicalIntervals,
  REMINDER_TYPES
} from '../../../core/garage/reminders'
import { deleteReminder, saveReminder, selectVehicleById } from '../../../store/garage'
import { Section } from '../../../ui'
import { FormChoiceField, FormTextField } from '../components/FormFields'
import { FormLayout } from '../components/FormLayout'
import { ServiceFields } from '../components/ServiceFields'
import { formatDistanceInput, getReminderTitle } from '../garageText'
import { useAssessedReminders } from '../hooks/useAssessedReminders'
import { useSchemaForm } from '../hooks/useSchemaForm'
import { useToday } from '../hooks/useToday'
import { IntervalFields } from './components/IntervalFields'

function formatIntervals({ intervalDistance, intervalDays }) {
  return {
    intervalDistance: formatDistanceInput(intervalDistance),
    intervalDays: String(intervalDays ?? '')
  }
}

function getDefaultValues(reminder) {
  const { type, label, lastDate } = reminder
  const lastOdometer = formatDistanceInput(reminder.lastOdometer)
  return { type, label, ...formatIntervals(reminder), lastOdometer, lastDate }
}

/** Edits the reminder `route.params.reminderId`, or adds one if there is none. */
export function ReminderFormScreen({ route }) {
  const { vehicleId, reminderId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const today = useToday()
  const vehicle = useSelector(state => selectVehicleById(state, vehicleId))
  const existingReminders = useAssessedReminders(vehicleId)
  const isNew = reminderId === undefined
  // Read once, because a deleted reminder leaves the store before this screen closes.
  const [reminder] = useState(() =>
    isNew
      ? createReminderDraft({ vehicle, existingReminders, today })
      : existingReminders.find(({ id }) => id === reminderId)
  )
  const form = useSchemaForm(
    createReminderFormSchema({ vehicle, reminder, today }),
    getDefaultValues(reminder)
  )
  const selectedType = useWatch({ control: form.control, name: 'type' })

  /** Replaces the intervals of a new reminder, unless the user has changed them. */
  function applyTypicalIntervals(type, previousType) {
    const { intervalDistance, intervalDays } = form.getValues()
    const previousDefaults = formatIntervals(getTypicalIntervals(previousType, vehicle.odoUnit))
    if (!isNew || !shallowEqual({ intervalDistance, intervalDays }, previousDefaults)) return

    const defaults = formatIntervals(getTypicalIntervals(type, vehicle.odoUnit))
    form.setValue('intervalDistance', defaults.intervalDistance, { shouldDirty: true })
    form.setValue('intervalDays', defaults.intervalDays, { shouldDirty: true })
  }

  const deletion = {
    label: t('garage.deleteReminder.label'),
    title: t('garage.deleteReminder.title'),
    message: t('garage.deleteReminder.message', { title: getReminderTitle(t, reminder) }),
    failureText: t('garage.deleteReminder.failed'),
    onDelete: () => dispatch(deleteReminder(reminderId))
  }

  return (
    <FormLayout
      title={t(isNew ? 'garage.addReminder' : 'garage.editReminder')}
      form={form}
      deletion={isNew ? null : deletion}
      onSave={values => dispatch(saveReminder({ ...values, id: reminderId, vehicleId }))}
    >
      <FormChoiceField
        name="type"
        label={t('garage.reminderForm.type')}
        values={REMINDER_TYPES}
        getLabel={type => t(`garage.reminderTypes.${type}`)}
        onChange={applyTypicalIntervals}
      />
      <FormTextField
        name="label"
        label={t('garage.reminderForm.label')}
        placeholder={t(`garage.reminderTitles.${selectedType}`)}
      />
      <Section title={t('garage.reminderForm.lastService')}>
        <ServiceFields vehicle={vehicle} today={today} />
      </Section>
      <Section title={t('garage.reminderForm.interval')}>
        <IntervalFields odoUnit={vehicle.odoUnit} />
      </Section>
    </FormLayout>
  )
}
