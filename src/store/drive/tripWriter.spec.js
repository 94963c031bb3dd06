import { killProcess } from '../../../dev/launchStore'
import { launchDrive, launchTrip } from '../../../test/drive/support/launchTrip'
import { getDistanceM } from '../../tools/geo'
import { launchApp, selectAppStatus } from '../app'
import { startTrip, stopTrip } from '.'

describe('after a kill', () => {
  it.each([7000, 11999, 21500, 63999])('at %d ms, has lost 5 s at most', async killTimeMs => {
    const app = await launchTrip()
    await app.driveAt(36, killTimeMs)
    const [trip] = await (await launchDrive(killProcess(app.device))).readTrips()
    expect(trip.state).toBe('interrupted')
    expect(trip.durationS).toBeGreaterThanOrEqual(killTimeMs / 1000 - 5)
    expect(trip.distanceM).toBeGreaterThanOrEqual(10 * (killTimeMs / 1000 - 5))
  })

  it('at any write, has totals that match the stored route', async () => {
    for (let allowedWriteCount = 0; allowedWriteCount < 50; allowedWriteCount++) {
      const app = await launchTrip()
      await app.driveAt(36, 0)
      app.device.controls.killAfterWrites(allowedWriteCount)
      await app.advanceClock(18000)
      app.dispatch(stopTrip())
      await app.advanceClock(0)

      const relaunched = await launchDrive(killProcess(app.device))
      const [trip] = await relaunched.readTrips()
      const points = await relaunched.readPoints()
      expect(trip.state).not.toBe('recording')
      expect(trip.distanceM).toBeCloseTo(getDistanceM(points[0], points.at(-1)))
    }
  })
})

describe('on a full disk', () => {
  async function launchTripOnFullDisk() {
    const app = await launchTrip()
    await app.driveAt(36, 20000)
    app.device.controls.setDiskFull(true)
    await app.advanceClock(280000)
    return app
  }

  it('warns while the speed keeps running', async () => {
    const app = await launchTripOnFullDisk()
    expect(app.getDrive()).toMatchObject({ hasWriteError: true, signal: 'live', speedMps: 10 })
  })

  it('clears the warning once there is space', async () => {
    const app = await launchTripOnFullDisk()
    app.device.controls.setDiskFull(false)
    await app.advanceClock(5000)
    expect(app.getDrive().hasWriteError).toBe(false)
  })

  it('saves the missed points once there is space', async () => {
    const app = await launchTripOnFullDisk()
    app.device.controls.setDiskFull(false)
    await app.dispatch(stopTrip())
    expect((await app.readPoints()).length).toBeGreaterThanOrEqual(299)
  })

  it('ends the trip with the warning still set', async () => {
    const app = await launchTripOnFullDisk()
    await app.dispatch(stopTrip())
    expect(app.getDrive()).toMatchObject({ status: 'idle', hasWriteError: true })
  })

  it('finishes an ended trip when the user returns from freeing space', async () => {
    const app = await launchTripOnFullDisk()
    await app.dispatch(stopTrip())
    app.device.appState.controls.setForeground(false)
    await app.advanceClock(60000)
    app.device.controls.setDiskFull(false)
    app.device.appState.controls.setForeground(true)
    await app.advanceClock(0)
    expect(await app.readTrips()).toMatchObject([{ state: 'finished', durationS: 300 }])
  })

  it('does not restore an ended trip that has since been deleted', async () => {
    const app = await launchTripOnFullDisk()
    await app.dispatch(stopTrip())
    app.device.controls.setDiskFull(false)
    await app.database.execute('DELETE FROM trips')
    app.device.appState.controls.setForeground(false)
    await app.advanceClock(0)
    expect(await app.readTrips()).toEqual([])
  })

  describe('at launch', () => {
    async function launchWithUnrecoveredTrip() {
      const app = await launchDrive()
      await app.database.execute(
        "INSERT INTO trips (id, startedAt, state) VALUES ('a', 1, 'recording')"
      )
      app.device.controls.setDiskFull(true)
      await app.dispatch(launchApp())
      return app
    }

    it('still launches', async () => {
      const app = await launchWithUnrecoveredTrip()
      expect(selectAppStatus(app.store.getState())).toBe('ready')
    })

    it('recovers the interrupted trip when the next one is saved', async () => {
      const app = await launchWithUnrecoveredTrip()
      app.device.controls.setDiskFull(false)
      await app.dispatch(startTrip())
      await app.driveAt(36, 1000)
      expect(await app.readTrips()).toMatchObject([
        { state: 'interrupted' },
        { state: 'recording' }
      ])
    })
  })
})
