import { CodedError } from '../../src/tools/codedError'
import { createEmitter } from '../../src/tools/emitter'

export function createMotionStandIn() {
  const samples = createEmitter()
  let hasSensor = true

  return {
    watchAcceleration({ onSample, onError }) {
      if (hasSensor) return samples.subscribe(onSample)
      onError(new CodedError('SENSOR_UNAVAILABLE', 'The device has no accelerometer'))
      return () => {}
    },

    controls: {
      /** Delivers one sample: the magnitude in g, gravity included. */
      emitSample: samples.emit,
      removeSensor() {
        hasSensor = false
      },
      getListenerCount: samples.getListenerCount
    }
  }
}
