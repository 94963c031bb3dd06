import { createEmitter } from '../../tools/emitter'
import { createSerialQueue } from '../../tools/serialQueue'
import { createScansRepository } from '../db/repositories/scansRepository'
import { answerDataLossQuestion } from './actions/clear'
import { createAdapterLink } from './adapterLink'
import { createAdapterSearch } from './adapterSearch'
import { linkSlice } from './linkSlice'
import { scansSlice } from './scansSlice'

export * from './actions/clear'
export * from './actions/deleteScan'
export * from './actions/history'
export * from './actions/link'
export { shareScanReport } from './actions/report'
export { scanFaultCodes } from './actions/scan'
export { chooseVehicle, refileCurrentScan, refileScan } from './actions/vehicleChoice'
export { retryScanWrites } from './actions/writeScans'
export * from './linkSlice'
export * from './scansSlice'

const shutDown =
  () =>
  async (dispatch, getState, { services }) => {
    services.adapterSearch.stop()
    await services.adapterLink.disconnect()
    dispatch(answerDataLossQuestion(false))
    // An empty task settles after the scan or clear that is still writing.
    await services.enqueueScanTask(() => {})
  }

export const obdModule = {
  reducers: { obdLink: linkSlice.reducer, scans: scansSlice.reducer },
  createRepositories: database => ({ scans: createScansRepository(database) }),
  createServices: context => ({
    adapterSearch: createAdapterSearch(context),
    adapterLink: createAdapterLink(context),
    enqueueScanTask: createSerialQueue(),
    dataLossAnswers: createEmitter()
  }),
  // Scans are loaded by the screen that shows them, so a launch has nothing to do.
  initialize: () => () => {},
  shutDown
}
