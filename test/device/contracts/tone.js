/** `createSubject` returns `{ tone, getPlayCount }`. */
export function declareToneContract(createSubject) {
  it('plays once for each call', async () => {
    const { tone, getPlayCount } = createSubject()
    await tone.playAlert()
    await tone.playAlert()
    expect(getPlayCount()).toBe(2)
  })
}
