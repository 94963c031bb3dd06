import { GarageScreen } from './GarageScreen/GarageScreen'
import { MarkDoneScreen } from './MarkDoneScreen/MarkDoneScreen'
import { OdometerFormScreen } from './OdometerFormScreen/OdometerFormScreen'
import { ReminderFormScreen } from './ReminderFormScreen/ReminderFormScreen'
import { VehicleDetailScreen } from './VehicleDetailScreen/VehicleDetailScreen'
import { VehicleFormScreen } from './VehicleFormScreen/VehicleFormScreen'

export const GARAGE_SCREENS = { Garage: GarageScreen, VehicleDetail: VehicleDetailScreen }

export const GARAGE_FORM_SCREENS = {
  VehicleForm: VehicleFormScreen,
  OdometerForm: OdometerFormScreen,
  ReminderForm: ReminderFormScreen,
  MarkDone: MarkDoneScreen
}
