// The files beside this test were written by version 1.0.0. Never regenerate them: every later
// version must open them whole.
import fs from 'node:fs'
import path from 'node:path'

import { launchStore } from '../../../dev/launchStore'
import { createDisk } from '../../../dev/standIns/disk'
import { loadClips } from '../../../src/store/dashcam'
import { selectActiveVehicle, selectAssessedReminders } from '../../../src/store/garage'
import { loadScan, loadScanHistory } from '../../../src/store/obd'
import { selectSettings } from '../../../src/store/settings'
import { loadTripDetail, selectTripList } from '../../../src/store/trips'
import settingsAndFiles from './disk.json'

let store

beforeAll(async () => {
  const databaseBytes = new Uint8Array(fs.readFileSync(path.join(__dirname, 'glowline.sqlite')))
  const launch = await launchStore({ disk: createDisk({ ...settingsAndFiles, databaseBytes }) })
  store = launch.store
})

describe('an install of version 1.0.0', () => {
  it('keeps every setting', () => {
    expect(selectSettings(store.getState())).toMatchObject({
      speedUnit: 'mph',
      speedLimit: 55,
      alertOn: false,
      glowColor: '#3DFF8A',
      intensity: 0.7,
      nightDim: true,
      mirror: true,
      rotate180: true,
      loopBudgetMB: 4000,
      impactG: 3,
      lastAdapterId: '02:00:00:00:00:01',
      lastAdapterName: 'OBDII',
      gaugeOrder: ['speed', 'rpm'],
      mapConsent: 'declined',
      hasMapCache: true
    })
  })

  it('keeps the vehicle', () => {
    expect(selectActiveVehicle(store.getState())).toMatchObject({
      name: 'Škoda’s "rival"',
      make: 'Ford',
      model: 'Focus',
      year: 2016,
      plate: 'AB 123',
      odometer: 30500.5,
      odoUnit: 'km',
      vin: 'TESTVEH000FAU1TY2'
    })
  })

  it('keeps the reminder', () => {
    const vehicleId = selectActiveVehicle(store.getState()).id

    expect(selectAssessedReminders(store.getState(), vehicleId, '2027-01-08')).toMatchObject([
      {
        type: 'oil',
        label: 'Oil and filter',
        intervalDistance: 10000,
        intervalDays: 365,
        lastOdometer: 20000,
        lastDate: '2026-03-29',
        status: 'overdue'
      }
    ])
  })

  it('keeps the trip with its route', async () => {
    const [{ id }] = selectTripList(store.getState()).items

    const { trip, route } = await store.dispatch(loadTripDetail(id))

    expect(trip).toMatchObject({
      state: 'finished',
      startedAt: 1799395209600,
      distanceM: expect.closeTo(600),
      durationS: 30.15,
      avgSpeedMps: expect.closeTo(20),
      maxSpeedMps: 20
    })
    expect(route).toHaveLength(30)
  })

  it('keeps the cleared scan with its freeze frame', async () => {
    const { scans } = await store.dispatch(loadScanHistory())

    const { clear, result } = await store.dispatch(loadScan(scans[1].id))

    expect(clear.outcome).toBe('cleared')
    expect(result.codes).toContainEqual({ code: 'P0741', status: 'stored', moduleId: '7E9' })
    expect(result.freezeFrames).toMatchObject([{ code: 'P0301', values: { rpm: 2124 } }])
  })

  it('keeps the clips with their lock', async () => {
    const { clips } = await store.dispatch(loadClips(10))

    expect(clips).toMatchObject([
      { state: 'complete', durationS: 15, lockReason: 'impact' },
      { state: 'complete', durationS: 10, lockReason: null }
    ])
  })
})
