import { flushPromises } from '../flushPromises'

/** `createSubject` returns `{ network, controls }` for a phone that is online. */
export function declareNetworkContract(createSubject) {
  async function subscribeToNetwork() {
    const { network, controls } = createSubject()
    const listener = jest.fn()
    const unsubscribe = network.subscribe(listener)
    await flushPromises()
    return { controls, listener, unsubscribe }
  }

  it('reports the current state', async () => {
    const { listener } = await subscribeToNetwork()
    expect(listener).toHaveBeenLastCalledWith(true)
  })

  it('reports a lost connection', async () => {
    const { controls, listener } = await subscribeToNetwork()
    controls.setOnline(false)
    expect(listener).toHaveBeenLastCalledWith(false)
  })

  it('reports nothing after unsubscribe', async () => {
    const { controls, listener, unsubscribe } = await subscribeToNetwork()
    unsubscribe()
    controls.setOnline(false)
    expect(listener).not.toHaveBeenCalledWith(false)
  })
}
