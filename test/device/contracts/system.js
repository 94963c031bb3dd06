import { version } from '../../../package.json'

/** `createSubject` returns `{ system, controls }` for a phone whose region is Germany. */
export function declareSystemContract(createSubject) {
  it('reports the version in package.json', () => {
    expect(createSubject().system.appVersion).toBe(version)
  })

  it('reports the region and its clock format', () => {
    const { system } = createSubject()
    expect([system.getRegionCode(), system.uses24HourClock()]).toEqual(['DE', true])
  })

  it('reports Back only while subscribed', () => {
    const { system, controls } = createSubject()
    const listener = jest.fn()
    const unsubscribe = system.subscribeToBackButton(listener)
    controls.pressBackButton()
    unsubscribe()
    controls.pressBackButton()
    expect(listener).toHaveBeenCalledTimes(1)
  })
}
