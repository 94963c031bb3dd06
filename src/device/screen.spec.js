import { createScreenStandIn } from '../../dev/standIns/screen'
import { describeOnEachPlatform } from '../../test/device/contracts/platforms'
import { declareScreenContract } from '../../test/device/contracts/screen'
import { systemBarsFake } from '../../test/device/fakes/edgeToEdge'
import { keepAwakeFake } from '../../test/device/fakes/keepAwake'
import { orientationFake } from '../../test/device/fakes/orientationLocker'
import { flushPromises } from '../../test/device/flushPromises'
import { createScreen } from './screen'

jest.mock('@sayem314/react-native-keep-awake', () => require('../../test/device/fakes/keepAwake'))
jest.mock('react-native-edge-to-edge', () => require('../../test/device/fakes/edgeToEdge'))
jest.mock('react-native-orientation-locker', () =>
  require('../../test/device/fakes/orientationLocker')
)

describe('screen stand-in', () => {
  declareScreenContract(() => {
    const screen = createScreenStandIn()
    const controls = {
      getState: screen.controls.state.getValue,
      getListenerCount: screen.controls.getListenerCount,
      turnTopToRight: () => screen.controls.setOrientation('landscapeTopRight')
    }
    return { screen, controls }
  })
})

describeOnEachPlatform('screen adapter', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['setImmediate'] })
    orientationFake.reset()
  })
  afterEach(() => jest.useRealTimers())

  declareScreenContract(() => ({
    screen: createScreen(),
    controls: {
      getState: () => ({
        isKeptAwake: keepAwakeFake.isActive,
        areSystemBarsHidden: systemBarsFake.isHidden
      }),
      getListenerCount: orientationFake.getListenerCount,
      turnTopToRight() {
        orientationFake.holdLandscape('LANDSCAPE-RIGHT')
        jest.runOnlyPendingTimers()
      }
    }
  }))

  it('turns to portrait after a launch in landscape', async () => {
    orientationFake.reset('LANDSCAPE-LEFT')
    createScreen()
    await flushPromises()
    expect(orientationFake.getOrientation()).toBe('PORTRAIT')
  })

  it('reports the side that the lock turned to, not the side that the library announced', async () => {
    const screen = createScreen()
    const listener = jest.fn()
    orientationFake.holdLandscape('LANDSCAPE-RIGHT')
    screen.subscribeToOrientation(listener)
    screen.lockLandscape()
    await flushPromises()
    expect(listener.mock.calls.flat()).toEqual(['portrait', 'landscapeTopRight'])
  })

  it('leaves no timer after an unsubscribe during a rotation', () => {
    const unsubscribe = createScreen().subscribeToOrientation(jest.fn())
    orientationFake.holdLandscape('LANDSCAPE-RIGHT')
    unsubscribe()
    expect(jest.getTimerCount()).toBe(0)
  })

  it('drops a reading that arrives after unsubscribe', async () => {
    const listener = jest.fn()
    const unsubscribe = createScreen().subscribeToOrientation(listener)
    unsubscribe()
    await flushPromises()
    expect(listener).not.toHaveBeenCalled()
  })
})
