import { flushPromises } from '../flushPromises'

/** `createSubject` returns `{ screen, controls }`. */
export function declareScreenContract(createSubject) {
  async function subscribeToOrientation() {
    const { screen, controls } = createSubject()
    const listener = jest.fn()
    const unsubscribe = screen.subscribeToOrientation(listener)
    await flushPromises()
    return { screen, controls, listener, unsubscribe }
  }

  it('reports the current orientation and that of each lock', async () => {
    const { screen, listener } = await subscribeToOrientation()
    screen.lockLandscape()
    await flushPromises()
    screen.lockPortrait()
    await flushPromises()
    expect(listener.mock.calls.flat()).toEqual(['portrait', 'landscapeTopLeft', 'portrait'])
  })

  it('reports a half turn in landscape', async () => {
    const { screen, controls, listener } = await subscribeToOrientation()
    screen.lockLandscape()
    await flushPromises()
    controls.turnTopToRight()
    await flushPromises()
    expect(listener).toHaveBeenLastCalledWith('landscapeTopRight')
  })

  it('releases the orientation listener on unsubscribe', async () => {
    const { controls, unsubscribe } = await subscribeToOrientation()
    unsubscribe()
    expect(controls.getListenerCount()).toBe(0)
  })

  it.each([true, false])('sets keep-awake to %p', isOn => {
    const { screen, controls } = createSubject()
    screen.setKeepAwake(!isOn)
    screen.setKeepAwake(isOn)
    expect(controls.getState().isKeptAwake).toBe(isOn)
  })

  it.each([true, false])('sets system bars hidden to %p', isHidden => {
    const { screen, controls } = createSubject()
    screen.setSystemBarsHidden(!isHidden)
    screen.setSystemBarsHidden(isHidden)
    expect(controls.getState().areSystemBarsHidden).toBe(isHidden)
  })
}
