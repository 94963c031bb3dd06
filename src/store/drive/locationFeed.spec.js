import { launchDrive, launchTrip } from '../../../test/drive/support/launchTrip'
import { retryLocationAccess, startTrip } from '.'

describe.each(['denied', 'approximate', 'off'])('when access is %s', access => {
  it('reports it', async () => {
    const app = await launchTrip({ access })
    expect(app.getDrive().access).toBe(access)
  })

  it('starts no location service, which Android would refuse', async () => {
    const { device } = await launchTrip({ access })
    expect(device.backgroundService.controls.notification.getValue()).toBeNull()
  })

  it('recovers on return from the system settings', async () => {
    const app = await launchTrip({ access })
    app.device.appState.controls.setForeground(false)
    app.gps.setAccess('granted')
    app.device.appState.controls.setForeground(true)
    await app.driveAt(36, 1000)
    expect(app.getDrive()).toMatchObject({ access: 'granted', speedMps: 10 })
  })

  it('reports it in the middle of a trip', async () => {
    const app = await launchTrip()
    await app.driveAt(36, 5000)
    app.gps.setAccess(access)
    expect(app.getDrive()).toMatchObject({ access, status: 'recording' })
  })
})

it('recovers on a retry', async () => {
  const app = await launchTrip({ access: 'denied' })
  app.gps.setAccess('granted')
  await app.dispatch(retryLocationAccess())
  expect(app.getDrive().access).toBe('granted')
})

it('recovers when location is switched on without leaving the app', async () => {
  const app = await launchTrip({ access: 'off' })
  app.gps.setAccess('granted')
  await app.driveAt(36, 6000)
  expect(app.getDrive()).toMatchObject({ access: 'granted', speedMps: 10 })
})

it('counts the distance driven while access was lost', async () => {
  const app = await launchTrip()
  await app.driveAt(36, 20000)
  app.gps.setAccess('off')
  await app.advanceClock(20000)
  app.gps.setAccess('granted')
  await app.advanceClock(20000)
  expect(app.getDrive().distanceM).toBeCloseTo(600, 0)
})

it('checks access again after a request that fails', async () => {
  const app = await launchDrive()
  app.device.location.requestAccess = () => Promise.reject(new Error('Not attached to an Activity'))
  await app.dispatch(startTrip())
  await app.driveAt(36, 6000)
  expect(app.getDrive().speedMps).toBe(10)
})

it('records although the background service fails to start', async () => {
  const app = await launchDrive()
  app.device.backgroundService.show = () => Promise.reject(new Error('Start not allowed'))
  await app.dispatch(startTrip())
  await app.driveAt(36, 2000)
  expect(app.getDrive().speedMps).toBe(10)
})
