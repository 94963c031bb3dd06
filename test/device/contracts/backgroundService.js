export const createServiceRequest = (...types) => ({
  types,
  title: 'Glowline',
  body: `Recording ${types.join(' and ')}`,
  channelName: 'Recording',
  actions: types.map(type => ({ id: type, label: `Stop ${type}` }))
})

/** `createSubject` returns `{ backgroundService, controls }` with every permission granted. */
export function declareBackgroundServiceContract(createSubject) {
  it('runs with the types and text of the last request', async () => {
    const { backgroundService, controls } = createSubject()
    await backgroundService.show(createServiceRequest('location'))
    await backgroundService.show(createServiceRequest('location', 'camera'))
    expect(controls.getService()).toMatchObject({
      types: ['location', 'camera'],
      body: 'Recording location and camera'
    })
  })

  it('ends stopped when stop is called before show has resolved', async () => {
    const { backgroundService, controls } = createSubject()
    const showing = backgroundService.show(createServiceRequest('location'))
    await Promise.all([showing, backgroundService.stop()])
    expect(controls.getService()).toBeNull()
  })

  it('succeeds in stopping a service that is not running', async () => {
    await expect(createSubject().backgroundService.stop()).resolves.toBeUndefined()
  })

  it('reports a pressed action only while subscribed', async () => {
    const { backgroundService, controls } = createSubject()
    const listener = jest.fn()
    const unsubscribe = backgroundService.subscribeToActions(listener)
    await backgroundService.show(createServiceRequest('location', 'camera'))
    controls.pressAction('camera')
    unsubscribe()
    controls.pressAction('location')
    expect(listener.mock.calls).toEqual([['camera']])
  })
}
