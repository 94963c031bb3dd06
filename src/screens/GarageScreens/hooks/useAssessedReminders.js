import { useSelector } from 'react-redux'

import { selectAssessedReminders } from '../../../store/garage'
import { useToday } from './useToday'

/** Returns the reminders of a vehicle with today's status, worst first. */
export function useAssessedReminders(vehicleId) {
  const today = useToday()
  return useSelector(state => selectAssessedReminders(state, vehicleId, today))
}
