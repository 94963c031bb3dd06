import { Platform } from 'react-native'

import { createClockStandIn } from '../../dev/standIns/clock'
import { createCompassStandIn } from '../../dev/standIns/compass'
import { createScreenStandIn } from '../../dev/standIns/screen'
import { declareCompassContract } from '../../test/device/contracts/compass'
import { describeOnEachPlatform, describeOnPlatform } from '../../test/device/contracts/platforms'
import { sensorsFake } from '../../test/device/fakes/sensors'
import { flushPromises } from '../../test/device/flushPromises'
import { convertToRadians } from '../tools/geo'
import { createCompass } from './compass'

jest.mock('react-native-sensors', () => require('../../test/device/fakes/sensors'))

/** A quarter turn about x stands the phone up with its back towards world y; a yaw then turns it. */
function createUprightQuaternion(headingDeg) {
  const worldYHeadingDeg = Platform.OS === 'android' ? 0 : 270
  const halfYaw = convertToRadians(worldYHeadingDeg - headingDeg) / 2
  const cosine = Math.SQRT1_2 * Math.cos(halfYaw)
  const sine = Math.SQRT1_2 * Math.sin(halfYaw)
  return { qw: cosine, qx: cosine, qy: sine, qz: sine }
}

describe('compass stand-in', () => {
  declareCompassContract(() => {
    const clock = createClockStandIn()
    const compass = createCompassStandIn({ clock, screen: createScreenStandIn() })
    async function sampleHeading(headingDeg) {
      compass.controls.setHeadingDeg(headingDeg)
      await clock.controls.advance(200)
    }
    return { compass, sampleHeading, isRunning: () => clock.controls.getTimerCount() > 0 }
  })
})

describeOnEachPlatform('compass adapter', () => {
  declareCompassContract(() => {
    sensorsFake.reset()
    async function sampleHeading(headingDeg) {
      sensorsFake.setAvailable('orientation', headingDeg !== null)
      await flushPromises()
      sensorsFake.emitSample('orientation', createUprightQuaternion(headingDeg))
    }
    const isRunning = () => sensorsFake.isRunning('orientation')
    return { compass: createCompass(), sampleHeading, isRunning }
  })
})

describeOnPlatform('ios', 'compass adapter', () => {
  it('reports no attitude for a sensor error', async () => {
    const onAttitude = jest.fn()
    sensorsFake.reset()
    createCompass().watch(onAttitude)
    await flushPromises()
    sensorsFake.emitOrientationError()
    expect(onAttitude).not.toHaveBeenCalled()
  })
})
