import { launchTrip } from '../../../test/drive/support/launchTrip'
import { changeSpeedUnit, updateSettings } from '../settings'

async function launchTripUnderLimit() {
  const app = await launchTrip({ settings: { speedLimit: 60 } })
  await app.driveAt(55, 5500)
  return app
}

async function launchAlertingTrip() {
  const app = await launchTripUnderLimit()
  await app.driveAt(65, 3500)
  return app
}

it.each([
  [2000, false],
  [2001, true]
])('after %d ms over the limit, isOverLimit is %s', async (durationMs, isOverLimit) => {
  const app = await launchTripUnderLimit()
  await app.driveAt(65, durationMs)
  expect(app.getDrive().isOverLimit).toBe(isOverLimit)
})

it('counts the delay from the first fix of a trip', async () => {
  const app = await launchTrip({ settings: { speedLimit: 60 } })
  await app.driveAt(65, 2001)
  expect(app.getDrive().isOverLimit).toBe(true)
})

it('sounds once however long the speed stays over', async () => {
  const app = await launchAlertingTrip()
  await app.advanceClock(60000)
  expect(app.getToneCount()).toBe(1)
})

it('does not fire for one fix over the limit', async () => {
  const app = await launchTripUnderLimit()
  await app.driveAt(65, 500)
  app.gps.setSignalCut(true)
  await app.advanceClock(10000)
  expect(app.getToneCount()).toBe(0)
})

it('does not fire for a speed that is displayed as the limit', async () => {
  const app = await launchTripUnderLimit()
  await app.driveAt(60.4, 10000)
  expect(app.getToneCount()).toBe(0)
})

it('clears at the limit', async () => {
  const app = await launchAlertingTrip()
  await app.driveAt(60, 0)
  expect(app.getDrive().isOverLimit).toBe(false)
})

it('clears when the speed is stale', async () => {
  const app = await launchAlertingTrip()
  app.gps.setSignalCut(true)
  await app.advanceClock(3000)
  expect(app.getDrive()).toMatchObject({ signal: 'stale', isOverLimit: false })
})

it('does not sound again after a tunnel', async () => {
  const app = await launchAlertingTrip()
  app.gps.setSignalCut(true)
  await app.advanceClock(20000)
  app.gps.setSignalCut(false)
  await app.advanceClock(5000)
  expect([app.getDrive().isOverLimit, app.getToneCount()]).toEqual([true, 1])
})

it.each([
  [58, 1],
  [57, 2]
])(
  'after slowing to %d km/h and speeding again, has sounded %d times',
  async (speedKmh, toneCount) => {
    const app = await launchAlertingTrip()
    await app.driveAt(speedKmh, 2500)
    await app.driveAt(65, 3500)
    expect(app.getToneCount()).toBe(toneCount)
  }
)

it('re-arms when the limit changes', async () => {
  const app = await launchAlertingTrip()
  app.dispatch(updateSettings({ speedLimit: 50 }))
  await app.advanceClock(3000)
  expect(app.getToneCount()).toBe(2)
})

it.each([{ speedLimit: 70 }, { alertOn: false }])('clears at once on %o', async changes => {
  const app = await launchAlertingTrip()
  app.dispatch(updateSettings(changes))
  expect(app.getDrive().isOverLimit).toBe(false)
})

it('compares in the unit that is displayed', async () => {
  const app = await launchTrip({ settings: { speedLimit: 62 } })
  app.dispatch(changeSpeedUnit('mph'))
  // Both 62 and 63 km/h are displayed as 39 mph.
  await app.driveAt(63, 10000)
  expect(app.getToneCount()).toBe(0)
})
