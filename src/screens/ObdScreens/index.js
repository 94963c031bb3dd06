import { CodeDetailScreen } from './CodeDetailScreen/CodeDetailScreen'
import { CodeLookupScreen } from './CodeLookupScreen/CodeLookupScreen'
import { ConnectScreen } from './ConnectScreen/ConnectScreen'
import { FaultCodesScreen } from './FaultCodesScreen/FaultCodesScreen'
import { FreezeFrameScreen } from './FreezeFrameScreen/FreezeFrameScreen'
import { GaugeOrderScreen } from './GaugeOrderScreen/GaugeOrderScreen'
import { LiveDataScreen } from './LiveDataScreen/LiveDataScreen'
import { ReadinessScreen } from './ReadinessScreen/ReadinessScreen'
import { SavedScanScreen } from './SavedScanScreen/SavedScanScreen'
import { ScanHistoryScreen } from './ScanHistoryScreen/ScanHistoryScreen'

export const OBD_SCREENS = {
  ObdConnect: ConnectScreen,
  LiveData: LiveDataScreen,
  GaugeOrder: GaugeOrderScreen,
  FaultCodes: FaultCodesScreen,
  CodeDetail: CodeDetailScreen,
  FreezeFrame: FreezeFrameScreen,
  Readiness: ReadinessScreen,
  ScanHistory: ScanHistoryScreen,
  SavedScan: SavedScanScreen,
  CodeLookup: CodeLookupScreen
}
