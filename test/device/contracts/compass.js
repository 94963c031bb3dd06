const createVectorMatcher = vector => vector.map(component => expect.closeTo(component))

/**
 * Declares the contract's tests. `createSubject` returns `{ compass, sampleHeading, isRunning }`.
 * `sampleHeading(headingDeg)` ⏳ takes one sample from an upright phone in portrait; null means that
 * the phone has no compass.
 */
export function declareCompassContract(createSubject) {
  it.each([
    [0, [0, 0, -1]],
    [90, [-1, 0, 0]],
    [180, [0, 0, 1]],
    [270, [1, 0, 0]]
  ])('reports up and north for a phone whose back faces %d°', async (headingDeg, north) => {
    const { compass, sampleHeading } = createSubject()
    const onAttitude = jest.fn()
    compass.watch(onAttitude)
    await sampleHeading(headingDeg)
    expect(onAttitude).toHaveBeenLastCalledWith({
      up: createVectorMatcher([0, 1, 0]),
      north: createVectorMatcher(north)
    })
  })

  it('never calls back on a phone without a compass', async () => {
    const { compass, sampleHeading } = createSubject()
    const onAttitude = jest.fn()
    compass.watch(onAttitude)
    await sampleHeading(null)
    expect(onAttitude).not.toHaveBeenCalled()
  })

  it('stops the sensor when the watch ends', async () => {
    const { compass, sampleHeading, isRunning } = createSubject()
    const stopWatch = compass.watch(jest.fn())
    await sampleHeading(0)
    stopWatch()
    expect(isRunning()).toBe(false)
  })
}
