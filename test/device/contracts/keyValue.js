/** `createKeyValue` returns an empty store. */
export function declareKeyValueContract(createKeyValue) {
  it('reads a missing key as null', async () => {
    expect(await createKeyValue().getItem('settings')).toBeNull()
  })

  it('reads the last text written', async () => {
    const keyValue = createKeyValue()
    await keyValue.setItem('settings', 'first')
    await keyValue.setItem('settings', 'second')
    expect(await keyValue.getItem('settings')).toBe('second')
  })

  it('reads a removed key as null', async () => {
    const keyValue = createKeyValue()
    await keyValue.setItem('settings', 'text')
    await keyValue.removeItem('settings')
    expect(await keyValue.getItem('settings')).toBeNull()
  })
}
