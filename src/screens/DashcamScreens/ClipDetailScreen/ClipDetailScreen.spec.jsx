import { screen, waitFor } from '@testing-library/react-native'

import { renderApp } from '../../../../test/support/renderApp'

const listFiles = app => app.device.files.listFiles('clips')

async function startRecording() {
  const app = await renderApp()
  await app.openTab('Dashcam')
  await app.pressButton('Start recording')
  await app.advanceClock(8000)
  return app
}

/** Leaving the preview ends the segment, so the opened clip is finished while recording goes on. */
async function openClip() {
  const app = await startRecording()
  await app.pressButton(/Recording now/)
  const [{ name: fileName }] = await listFiles(app)
  return { ...app, fileName, hasFile: async () => (await listFiles(app))[0].name === fileName }
}

describe('Clip Detail', () => {
  it('plays the clip', async () => {
    await openClip()
    expect(screen.getByLabelText('Clip player')).toBeOnTheScreen()
  })

  it('keeps the clip from eviction while it is open', async () => {
    const app = await openClip()
    await app.advanceClock(2 * 3600000)
    expect(await app.hasFile()).toBe(true)
  })

  it('locks the clip, which the list then shows', async () => {
    const app = await openClip()
    await app.pressButton('Lock')
    await app.pressButton('Back')
    expect(screen.getByRole('button', { name: /Locked \(by you\)/ })).toBeOnTheScreen()
  })

  it('unlocks the clip', async () => {
    const app = await openClip()
    await app.pressButton('Lock')
    await app.advanceClock(1000)
    await app.pressButton('Unlock')
    expect(screen.getByText('Not locked')).toBeOnTheScreen()
  })

  it('does not show a lock that could not be stored', async () => {
    const app = await openClip()
    // The settings are first written on a real timer, and that write must not fail too.
    await waitFor(() => expect(app.device.controls.disk.keyValues.size).toBeGreaterThan(0))
    app.device.controls.setDiskFull(true)
    await app.pressButton('Lock')
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
    expect(screen.getByText('Not locked')).toBeOnTheScreen()
  })

  it('shares the file only on request', async () => {
    const app = await openClip()
    const { sharedFiles } = app.device.share.controls
    expect(sharedFiles.getValue()).toEqual([])
    await app.pressButton('Share clip')
    expect(sharedFiles.getValue()).toMatchObject([
      { path: `/clips/${app.fileName}`, mimeType: 'video/webm' }
    ])
  })

  it('keeps the clip when its deletion is cancelled', async () => {
    const app = await openClip()
    await app.pressButton('Delete clip')
    await app.pressButton('Cancel')
    expect(await app.hasFile()).toBe(true)
  })

  it('deletes the clip after confirmation and returns to the list', async () => {
    const app = await openClip()
    await app.pressButton('Delete clip')
    await app.pressButton('Delete')
    expect(await app.hasFile()).toBe(false)
    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen()
  })

  it('explains a clip that a kill cut off', async () => {
    const app = await (await startRecording()).relaunchApp()
    await app.openTab('Dashcam')
    await app.pressButton(/Damaged/)
    expect(screen.getByText(/cut off before it was saved/)).toBeOnTheScreen()
  })

  it('explains a clip that the player rejects', async () => {
    const app = await openClip()
    await app.pressButton('Back')
    await app.device.files.deleteFile('clips', app.fileName)
    await app.pressButton(/8 s/)
    expect(screen.getByText('Cannot be played here')).toBeOnTheScreen()
  })
})
