import { sensorsFake } from '../../test/device/fakes/sensors'
import { flushPromises } from '../../test/device/flushPromises'
import { describeOnEachPlatform } from '../../test/device/contracts/platforms'
import { watchSensor } from './watchSensor'

jest.mock('react-native-sensors', () => require('../../test/device/fakes/sensors'))

const SAMPLE = { x: 1, y: 2, z: 3 }

function watchAccelerometer() {
  const listeners = { onSample: jest.fn(), onUnavailable: jest.fn() }
  const stopWatching = watchSensor({ sensorType: 'accelerometer', intervalMs: 10, ...listeners })
  return { ...listeners, stopWatching }
}

async function emitSample() {
  await flushPromises()
  sensorsFake.emitSample('accelerometer', SAMPLE)
}

describeOnEachPlatform('watchSensor', () => {
  beforeEach(sensorsFake.reset)

  it('reports samples', async () => {
    const { onSample } = watchAccelerometer()
    await emitSample()
    expect(onSample).toHaveBeenCalledWith(expect.objectContaining(SAMPLE))
  })

  it('starts the sensor at intervalMs', async () => {
    watchAccelerometer()
    await flushPromises()
    expect(sensorsFake.getIntervalMs('accelerometer')).toBe(10)
  })

  it('stops a running sensor at once', async () => {
    const { stopWatching } = watchAccelerometer()
    await emitSample()
    stopWatching()
    expect(sensorsFake.isRunning('accelerometer')).toBe(false)
  })

  it('stops a sensor that had not started yet, without reporting its sample', async () => {
    const { onSample, stopWatching } = watchAccelerometer()
    stopWatching()
    await emitSample()
    expect(sensorsFake.isRunning('accelerometer')).toBe(false)
    expect(onSample).not.toHaveBeenCalled()
  })

  it('keeps the sensor running for a watch that follows an early stop', async () => {
    watchAccelerometer().stopWatching()
    const { onSample } = watchAccelerometer()
    await emitSample()
    await emitSample()
    expect(onSample).toHaveBeenCalledTimes(2)
  })

  it('reports a missing sensor', async () => {
    sensorsFake.setAvailable('accelerometer', false)
    const { onUnavailable } = watchAccelerometer()
    await flushPromises()
    expect(onUnavailable).toHaveBeenCalledTimes(1)
  })
})
