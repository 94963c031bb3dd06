// Longer than any camera takes to finalise a file.
const SETTLE_MS = 1000
const UNAVAILABLE_ERROR = { code: 'CAMERA_UNAVAILABLE' }

/**
 * Declares the contract's tests. `createSubject` resolves to
 * `{ camera, getPath(name), advanceClock(durationMs), denyPermission(), setTaken(isTaken) }`.
 */
export function declareCameraContract(createSubject) {
  async function openCamera() {
    const subject = await createSubject()
    const { camera, getPath } = subject
    await camera.requestAccess()
    await camera.open({ hasPreview: false })
    return {
      ...subject,
      startRecording: name => camera.startRecording({ path: getPath(name), maxDurationS: 60 }),
      readDuration: name => camera.readVideoDuration(getPath(name))
    }
  }

  it('has no access before it is requested', async () => {
    const { camera } = await createSubject()
    expect(camera.hasAccess()).toBe(false)
  })

  it('has access once the prompt is accepted', async () => {
    const { camera } = await createSubject()
    expect([await camera.requestAccess(), camera.hasAccess()]).toEqual([true, true])
  })

  it('reports a refused prompt', async () => {
    const { camera, denyPermission } = await createSubject()
    denyPermission()
    expect(await camera.requestAccess()).toBe(false)
  })

  it('does not record after it is closed', async () => {
    const { camera, startRecording } = await openCamera()
    await camera.close()
    await expect(startRecording('first')).rejects.toMatchObject(UNAVAILABLE_ERROR)
  })

  it('ends a recording by itself at maxDurationS', async () => {
    const { startRecording, readDuration, advanceClock } = await openCamera()
    const { ended } = await startRecording('first')
    await advanceClock(60000 + SETTLE_MS)
    expect([await ended, await readDuration('first')]).toEqual([null, 60])
  })

  it('has an unplayable file while it records', async () => {
    const { startRecording, readDuration, advanceClock } = await openCamera()
    await startRecording('first')
    await advanceClock(5000)
    expect(await readDuration('first')).toBeNull()
  })

  it('reports the end of a stopped recording only when its file is final', async () => {
    const { startRecording, readDuration, advanceClock } = await openCamera()
    const { ended, stop } = await startRecording('first')
    const durationAtEnd = ended.then(() => readDuration('first'))
    await advanceClock(5000)
    stop()
    await advanceClock(SETTLE_MS)
    expect(await durationAtEnd).toBe(5)
  })

  it('ignores a stop that comes after the end', async () => {
    const { startRecording, readDuration, advanceClock } = await openCamera()
    const firstRecording = await startRecording('first')
    await advanceClock(60000 + SETTLE_MS)
    await startRecording('second')
    firstRecording.stop()
    await advanceClock(60000 + SETTLE_MS)
    expect(await readDuration('second')).toBe(60)
  })

  it('saves the recording, and reports why, when another app takes the camera', async () => {
    const { startRecording, readDuration, advanceClock, setTaken } = await openCamera()
    const { ended } = await startRecording('first')
    await advanceClock(20000)
    setTaken(true)
    await advanceClock(SETTLE_MS)
    expect([await ended, await readDuration('first')]).toMatchObject([UNAVAILABLE_ERROR, 20])
  })

  it('does not record while another app has the camera', async () => {
    const { startRecording, setTaken } = await openCamera()
    setTaken(true)
    await expect(startRecording('first')).rejects.toMatchObject(UNAVAILABLE_ERROR)
  })

  it('records when the other app has released the camera', async () => {
    const { startRecording, setTaken } = await openCamera()
    setTaken(true)
    setTaken(false)
    await expect(startRecording('first')).resolves.toHaveProperty('ended')
  })
}
