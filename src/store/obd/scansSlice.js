import { createSelector, createSlice } from '@reduxjs/toolkit'

import { createOtherCarChoice, createVehicleChoice } from '../../core/obd/history'
import { selectActiveVehicle } from '../garage'
import { linkActions } from './linkSlice'

const NO_CURRENT_SCAN = {
  currentScan: null,
  isFromEarlierLink: false,
  clearResult: null,
  vinConflictChoice: null
}

export const scansSlice = createSlice({
  name: 'scans',
  initialState: {
    /** The ScanRecord on the Fault Codes screen. It outlasts the link. */
    currentScan: null,
    isFromEarlierLink: false,
    /** The `{ outcome, notSentReason, modules, hasRescan }` of the clear that led to it. */
    clearResult: null,
    /** The VehicleChoice that its VIN contradicts, until the user says which car it is. */
    vinConflictChoice: null,
    /** `{ choice, activeVehicleId }` while a car that is not in the garage is chosen. */
    otherCar: null,
    /** A ScanProgress, whose `scan` is null until the scan has the link. */
    scanProgress: null,
    clearStep: null,
    /** The parts that a clear would lose, while it waits for the user's answer. */
    unsavedParts: null,
    /** The ScanRecords that wait to be written, oldest first. */
    unwrittenScans: [],
    hasWriteFailed: false,
    /** Increases with each write, so that screens know when to load again. */
    revision: 0
  },
  reducers: {
    setScanProgress(state, { payload: progress }) {
      state.scanProgress = progress
    },
    showScan(state, { payload: { scan, vinConflictChoice = null } }) {
      Object.assign(state, NO_CURRENT_SCAN, { currentScan: scan, vinConflictChoice })
      state.scanProgress = null
    },
    dismissScan(state) {
      Object.assign(state, NO_CURRENT_SCAN)
    },
    dismissVinQuestion(state) {
      state.vinConflictChoice = null
    },
    setOtherCar(state, { payload: otherCar }) {
      state.otherCar = otherCar
    },
    setClearStep(state, { payload: step }) {
      state.clearStep = step
    },
    setUnsavedParts(state, { payload: parts }) {
      state.unsavedParts = parts
    },
    setClearResult(state, { payload: result }) {
      state.clearResult = result
    },
    queueWrite(state, { payload: scan }) {
      const index = state.unwrittenScans.findIndex(({ id }) => id === scan.id)
      if (index < 0) state.unwrittenScans.push(scan)
      else state.unwrittenScans[index] = scan
      if (state.currentScan?.id === scan.id) state.currentScan = scan
    },
    completeWrite(state, { payload: scanId }) {
      state.unwrittenScans = state.unwrittenScans.filter(({ id }) => id !== scanId)
      if (state.unwrittenScans.length === 0) state.hasWriteFailed = false
      state.revision++
    },
    failWrite(state) {
      state.hasWriteFailed = true
    }
  },
  extraReducers: builder =>
    builder.addCase(linkActions.setConnected, state => {
      state.isFromEarlierLink = true
    })
})

export const scansActions = scansSlice.actions
export const { dismissScan, dismissVinQuestion } = scansActions

export const selectCurrentScan = state => state.scans.currentScan
export const selectIsScanFromEarlierLink = state => state.scans.isFromEarlierLink
export const selectScanProgress = state => state.scans.scanProgress
export const selectClearStep = state => state.scans.clearStep
export const selectClearResult = state => state.scans.clearResult
export const selectUnsavedParts = state => state.scans.unsavedParts
export const selectVinConflictChoice = state => state.scans.vinConflictChoice
export const selectUnwrittenScans = state => state.scans.unwrittenScans
export const selectHasScanWriteFailed = state => state.scans.hasWriteFailed
export const selectScansRevision = state => state.scans.revision
export const selectIsScanningOrClearing = state =>
  state.scans.scanProgress !== null || state.scans.clearStep !== null

/** The VehicleChoice of the next scan. Activating a vehicle ends the choice of another car. */
export const selectVehicleChoice = createSelector(
  [state => state.scans.otherCar, selectActiveVehicle],
  (otherCar, activeVehicle) => {
    if (otherCar && otherCar.activeVehicleId === activeVehicle?.id) return otherCar.choice
    return activeVehicle ? createVehicleChoice(activeVehicle) : createOtherCarChoice('')
  }
)
