/** Declares the contract's tests. `createSubject` returns `{ appState, controls }`. */
export function declareAppStateContract(createSubject) {
  it('starts in the foreground', () => {
    expect(createSubject().appState.isForeground()).toBe(true)
  })

  it('is not in the foreground after the user leaves', () => {
    const { appState, controls } = createSubject()
    controls.setForeground(false)
    expect(appState.isForeground()).toBe(false)
  })

  it('reports each change once', () => {
    const { appState, controls } = createSubject()
    const listener = jest.fn()
    appState.subscribe(listener)
    controls.setForeground(false)
    controls.setForeground(true)
    expect(listener.mock.calls).toEqual([[false], [true]])
  })

  it('releases the listener on unsubscribe', () => {
    const { appState, controls } = createSubject()
    const unsubscribe = appState.subscribe(jest.fn())
    unsubscribe()
    expect(controls.getListenerCount()).toBe(0)
  })
}
