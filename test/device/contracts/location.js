import { flushPromises } from '../flushPromises'

export const FIX = {
  timeMs: 1700000000000,
  lat: 37.4225,
  lon: -122.0816,
  altitudeM: null,
  speedMps: 12.5,
  courseDeg: 87,
  accuracyM: 4
}

/** Requests access and watches. Returns the two listeners and `stopWatch`. */
export async function startWatch(location) {
  const listeners = { onFix: jest.fn(), onAccessChange: jest.fn() }
  await location.requestAccess()
  const stopWatch = location.watch(listeners)
  await flushPromises()
  return { ...listeners, stopWatch }
}

/** Declares the contract's tests. `createSubject` returns `{ location, controls }`. */
export function declareLocationContract(createSubject) {
  it.each(['granted', 'denied', 'off'])('answers a request with %s', async access => {
    const { location, controls } = createSubject()
    controls.setAccess(access)
    expect(await location.requestAccess()).toBe(access)
  })

  it.each(['granted', 'denied', 'off'])('answers a second request with %s', async access => {
    const { location, controls } = createSubject()
    controls.setAccess(access)
    await location.requestAccess()
    expect(await location.requestAccess()).toBe(access)
  })

  it.each(['denied', 'off'])('sees a change from %s in the system settings', async access => {
    const { location, controls } = createSubject()
    controls.setAccess(access)
    await location.requestAccess()
    controls.setAccess('granted')
    expect(await location.checkAccess()).toBe('granted')
  })

  it('reports every fix, even of a car that has not moved', async () => {
    const { location, controls } = createSubject()
    const { onFix } = await startWatch(location)
    controls.emitFix(FIX)
    controls.emitFix(FIX)
    expect(onFix.mock.calls).toEqual([[FIX], [FIX]])
  })

  it('reports an unknown course as null', async () => {
    const { location, controls } = createSubject()
    const { onFix } = await startWatch(location)
    controls.emitFix({ ...FIX, courseDeg: null })
    expect(onFix).toHaveBeenCalledWith({ ...FIX, courseDeg: null })
  })

  it('keeps watching through an access check', async () => {
    const { location, controls } = createSubject()
    const { onFix } = await startWatch(location)
    await location.checkAccess()
    controls.emitFix(FIX)
    expect(onFix).toHaveBeenCalledTimes(1)
  })

  it('sees location being switched off during a watch', async () => {
    const { location, controls } = createSubject()
    await startWatch(location)
    controls.setAccess('off')
    expect(await location.checkAccess()).toBe('off')
  })

  it('resumes the same watch when location is switched on again', async () => {
    const { location, controls } = createSubject()
    const { onFix } = await startWatch(location)
    controls.setAccess('off')
    controls.emitFix(FIX)
    controls.setAccess('granted')
    controls.emitFix(FIX)
    expect(onFix).toHaveBeenCalledTimes(1)
  })

  it('releases the receiver when the watch ends', async () => {
    const { location, controls } = createSubject()
    const { stopWatch } = await startWatch(location)
    stopWatch()
    expect(controls.getListenerCount()).toBe(0)
  })
}
