import { createAppStateStandIn } from '../../dev/standIns/appState'
import { declareAppStateContract } from '../../test/device/contracts/appState'
import { installAppStateFake } from '../../test/device/fakes/appState'
import { describeOnEachPlatform, describeOnPlatform } from '../../test/device/contracts/platforms'
import { createAppState } from './appState'

const createAdapterSubject = () => ({ controls: installAppStateFake(), appState: createAppState() })

describe('appState stand-in', () => {
  declareAppStateContract(() => {
    const appState = createAppStateStandIn()
    return { appState, controls: appState.controls }
  })
})

describeOnEachPlatform('appState adapter', () => declareAppStateContract(createAdapterSubject))

describeOnPlatform('ios', 'appState adapter', () => {
  it('stays in the foreground under a permission prompt', () => {
    const { appState, controls } = createAdapterSubject()
    controls.setState('inactive')
    expect(appState.isForeground()).toBe(true)
  })
})
