import { createMotionStandIn } from '../../dev/standIns/motion'
import { declareMotionContract } from '../../test/device/contracts/motion'
import { describeOnEachPlatform } from '../../test/device/contracts/platforms'
import { sensorsFake } from '../../test/device/fakes/sensors'
import { createMotion } from './motion'

jest.mock('react-native-sensors', () => require('../../test/device/fakes/sensors'))

const RAW_UNITS_PER_G = { android: 9.81, ios: -1 }

describe('motion stand-in', () => {
  declareMotionContract(() => {
    const motion = createMotionStandIn()
    return { motion, ...motion.controls }
  })
})

describeOnEachPlatform('motion adapter', platform => {
  beforeEach(() => sensorsFake.reset())

  declareMotionContract(() => ({
    motion: createMotion(),
    removeSensor: () => sensorsFake.setAvailable('accelerometer', false),
    emitSample(magnitudeG) {
      // The vector (2, -3, 6) has length 7.
      const scale = (magnitudeG * RAW_UNITS_PER_G[platform]) / 7
      sensorsFake.emitSample('accelerometer', { x: 2 * scale, y: -3 * scale, z: 6 * scale })
    }
  }))
})
