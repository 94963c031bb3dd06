import { flushPromises } from '../flushPromises'

/** Declares the contract's tests. `createSubject` returns `{ motion, emitSample(g), removeSensor }`. */
export function declareMotionContract(createSubject) {
  async function watchAcceleration(motion) {
    const listeners = { onSample: jest.fn(), onError: jest.fn() }
    const stopWatching = motion.watchAcceleration(listeners)
    await flushPromises()
    return { ...listeners, stopWatching }
  }

  it.each([1, 3])('reports an acceleration of %p g as its magnitude in g', async magnitudeG => {
    const { motion, emitSample } = createSubject()
    const { onSample } = await watchAcceleration(motion)
    emitSample(magnitudeG)
    expect(onSample.mock.calls).toEqual([[expect.closeTo(magnitudeG, 2)]])
  })

  it('reports nothing after the watch has ended', async () => {
    const { motion, emitSample } = createSubject()
    const { onSample, stopWatching } = await watchAcceleration(motion)
    stopWatching()
    emitSample(3)
    expect(onSample).not.toHaveBeenCalled()
  })

  it('reports a missing accelerometer', async () => {
    const { motion, removeSensor } = createSubject()
    removeSensor()
    const { onError } = await watchAcceleration(motion)
    expect(onError.mock.calls).toMatchObject([[{ code: 'SENSOR_UNAVAILABLE' }]])
  })
}
