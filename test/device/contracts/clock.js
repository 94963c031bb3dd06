/** `createSubject` returns `{ clock, controls }`. */
export function declareClockContract(createSubject) {
  it('runs a timer at its delay and not before', async () => {
    const { clock, controls } = createSubject()
    const callback = jest.fn()
    clock.setTimeout(callback, 100)
    await controls.advance(99)
    expect(callback).not.toHaveBeenCalled()
    await controls.advance(1)
    expect(callback).toHaveBeenCalledTimes(1)
  })

  it('does not run a cleared timer', async () => {
    const { clock, controls } = createSubject()
    const callback = jest.fn()
    clock.clearTimeout(clock.setTimeout(callback, 100))
    await controls.advance(100)
    expect(callback).not.toHaveBeenCalled()
  })

  it('follows a change to the time of day in wall time', () => {
    const { clock, controls } = createSubject()
    controls.setWallTime(5000)
    expect(clock.getWallTimeMs()).toBe(5000)
  })

  it('ignores a change to the time of day in monotonic time', async () => {
    const { clock, controls } = createSubject()
    const startTimeMs = clock.getMonotonicTimeMs()
    controls.setWallTime(5000)
    await controls.advance(250)
    expect(clock.getMonotonicTimeMs() - startTimeMs).toBe(250)
  })
}
