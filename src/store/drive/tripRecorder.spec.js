import { launchDrive, launchTrip } from '../../../test/drive/support/launchTrip'
import { deleteAllData } from '../app'
import { deleteVehicle, saveVehicle, selectActiveVehicle } from '../garage'
import { selectRecordingTripId, startTrip, stopTrip } from '.'

const MINUTE_MS = 60 * 1000

it('sets the status synchronously', async () => {
  const app = await launchDrive()
  app.dispatch(startTrip())
  expect(app.getDrive().status).toBe('recording')
})

it('records one trip for a double tap on Start and on Stop', async () => {
  const app = await launchDrive()
  await Promise.all([app.dispatch(startTrip()), app.dispatch(startTrip())])
  await app.driveAt(36, 20000)
  await Promise.all([app.dispatch(stopTrip()), app.dispatch(stopTrip())])
  expect(await app.readTrips()).toMatchObject([{ id: app.getDrive().lastEndedTripId }])
})

it('stores the totals of a finished trip', async () => {
  const app = await launchTrip()
  await app.driveAt(36, 60000)
  await app.driveAt(0, 30000)
  await app.dispatch(stopTrip())
  expect(await app.readTrips()).toMatchObject([
    {
      state: 'finished',
      distanceM: expect.closeTo(600, 0),
      durationS: 90,
      movingS: expect.closeTo(60, 0),
      avgSpeedMps: expect.closeTo(10, 1),
      maxSpeedMps: 10
    }
  ])
})

it('stores each point once, in order', async () => {
  const app = await launchTrip()
  await app.driveAt(36, 60000)
  await app.dispatch(stopTrip())
  const timestamps = (await app.readPoints()).map(point => point.t)
  expect(timestamps.length).toBeGreaterThan(55)
  expect(timestamps).toEqual([...new Set(timestamps)].sort())
})

it('does not keep a trip without a valid fix', async () => {
  const app = await launchTrip()
  app.gps.emitFix({ lat: 0, lon: 0 })
  await app.advanceClock(MINUTE_MS)
  await app.dispatch(stopTrip())
  expect([await app.readTrips(), app.getDrive().lastEndedTripId]).toEqual([[], null])
})

it('exposes the trip id only once its row exists', async () => {
  const app = await launchTrip()
  expect(selectRecordingTripId(app.store.getState())).toBeNull()
  await app.driveAt(0, 0)
  expect(await app.readTrips()).toMatchObject([{ id: selectRecordingTripId(app.store.getState()) }])
})

describe('vehicle', () => {
  async function launchTripWithVehicle() {
    const app = await launchDrive()
    await app.dispatch(saveVehicle({ name: 'Estate' }))
    await app.dispatch(startTrip())
    return { ...app, vehicleId: selectActiveVehicle(app.store.getState()).id }
  }

  it('is the active one', async () => {
    const app = await launchTripWithVehicle()
    await app.driveAt(36, 1000)
    expect(await app.readTrips()).toMatchObject([{ vehicleId: app.vehicleId }])
  })

  it('may be deleted before the first fix', async () => {
    const app = await launchTripWithVehicle()
    await app.dispatch(deleteVehicle(app.vehicleId))
    await app.driveAt(36, 1000)
    expect(await app.readTrips()).toMatchObject([{ vehicleId: null }])
  })
})

describe.each([-60, 60])('a wall-clock change of %d minutes', changeMinutes => {
  it.each([
    ['satellite time', app => app.advanceClock(30000)],
    ['the wall clock', app => app.driveAt(36, 30000)]
  ])('does not alter the totals of fixes stamped with %s', async (name, continueDriving) => {
    const app = await launchTrip()
    const { clock } = app.device
    await app.driveAt(36, 29999)
    clock.controls.setWallTime(clock.getWallTimeMs() + changeMinutes * MINUTE_MS)
    await continueDriving(app)
    await app.advanceClock(1)
    await app.dispatch(stopTrip())
    expect(await app.readTrips()).toMatchObject([
      { durationS: 60, movingS: expect.closeTo(60, 1), distanceM: expect.closeTo(600, 0) }
    ])
  })
})

describe('in the background', () => {
  async function launchBackgroundTrip() {
    const app = await launchTrip()
    app.device.appState.controls.setForeground(false)
    await app.driveAt(36, MINUTE_MS)
    return app
  }

  it('stops from the notification', async () => {
    const app = await launchBackgroundTrip()
    app.device.backgroundService.controls.pressAction('location')
    await app.advanceClock(0)
    expect(await app.readTrips()).toMatchObject([{ state: 'finished', durationS: 60 }])
  })

  it('finishes at the last movement after 30 minutes parked', async () => {
    const app = await launchBackgroundTrip()
    await app.driveAt(0, 30.1 * MINUTE_MS)
    expect(await app.readTrips()).toMatchObject([{ state: 'finished', durationS: 60 }])
  })

  it('finishes after 30 minutes without a fix', async () => {
    const app = await launchBackgroundTrip()
    app.gps.stopAutomaticFixes()
    await app.advanceClock(30.1 * MINUTE_MS)
    expect(await app.readTrips()).toMatchObject([{ state: 'finished', durationS: 60 }])
  })

  it('finishes by fixes alone when timers do not run', async () => {
    const app = await launchDrive()
    app.device.clock.setTimeout = () => 0
    await app.dispatch(startTrip())
    app.device.appState.controls.setForeground(false)
    for (let minute = 0; minute <= 30; minute++) {
      app.gps.emitFix({ lat: 48, lon: 11, speedMps: 0 })
      await app.advanceClock(MINUTE_MS)
    }
    expect(await app.readTrips()).toMatchObject([{ state: 'finished' }])
  })

  it('keeps recording after 29 minutes parked', async () => {
    const app = await launchBackgroundTrip()
    await app.driveAt(0, 29 * MINUTE_MS)
    expect(app.getDrive().status).toBe('recording')
  })

  it('does not count the time parked in the foreground', async () => {
    const app = await launchTrip()
    await app.driveAt(0, 31 * MINUTE_MS)
    app.device.appState.controls.setForeground(false)
    await app.advanceClock(MINUTE_MS)
    expect(app.getDrive().status).toBe('recording')
  })
})

it('leaves no trip behind when all data is deleted during one', async () => {
  const app = await launchTrip()
  await app.driveAt(36, 10000)
  await app.dispatch(deleteAllData())
  await app.advanceClock(10000)
  expect([await app.readTrips(), app.getDrive().status]).toEqual([[], 'idle'])
})

it('leaves no timer, watch or subscription after 100 trips', async () => {
  const app = await launchDrive()
  const { clock, location, compass, screen, appState, backgroundService } = app.device
  const countResources = () => [
    clock.controls.getTimerCount(),
    ...[location, compass, screen, appState, backgroundService].map(part =>
      part.controls.getListenerCount()
    )
  ]
  compass.controls.setHeadingDeg(90)
  await app.advanceClock(MINUTE_MS)
  const initialCounts = countResources()
  for (let tripIndex = 0; tripIndex < 100; tripIndex++) {
    app.dispatch(startTrip())
    // Every other trip stops before its access request has been answered.
    if (tripIndex % 2 === 0) await app.driveAt(130, 1500)
    await app.dispatch(stopTrip())
  }
  await app.advanceClock(0)
  expect(countResources()).toEqual(initialCounts)
})
