/** `createSubject({ hasMapToken })` returns `{ map, getClearCount }`. */
export function declareMapContract(createSubject) {
  it.each([true, false])('sets isAvailable when hasMapToken is %p', hasMapToken => {
    expect(createSubject({ hasMapToken }).map.isAvailable).toBe(hasMapToken)
  })

  it('can be loaded twice', async () => {
    const { map } = createSubject({ hasMapToken: true })
    await map.load()
    await expect(map.load()).resolves.toBeUndefined()
  })

  it('rejects load with MAP_UNAVAILABLE without a token', async () => {
    const { map } = createSubject({ hasMapToken: false })
    await expect(map.load()).rejects.toMatchObject({ code: 'MAP_UNAVAILABLE' })
  })

  it('clears the cache without a load', async () => {
    const { map, getClearCount } = createSubject({ hasMapToken: true })
    await map.clearCache()
    expect(getClearCount()).toBe(1)
  })
}
