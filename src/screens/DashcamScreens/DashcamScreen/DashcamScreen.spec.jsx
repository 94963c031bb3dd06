import { screen } from '@testing-library/react-native'

import { killProcess, launchStore } from '../../../../dev/launchStore'
import { writeSampleClips } from '../../../../dev/sampleData/clips'
import { renderApp } from '../../../../test/support/renderApp'

const getCameraState = app => app.device.camera.controls.state.getValue()
const countFiles = async app => (await app.device.files.listFiles('clips')).length

async function openDashcam({ clipCount = 0 } = {}) {
  const earlierLaunch = await launchStore()
  await writeSampleClips(earlierLaunch, { clipCount })
  const app = await renderApp(killProcess(earlierLaunch.device))
  await app.openTab('Dashcam')
  return app
}

async function startRecording() {
  const app = await openDashcam()
  await app.pressButton('Start recording')
  await app.advanceClock(8000)
  return app
}

describe('the viewfinder', () => {
  it('shows the preview on request, without recording', async () => {
    const app = await openDashcam()
    await app.pressButton('Turn on preview')
    expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen()
    expect(getCameraState(app)).toMatchObject({ hasPreview: true, recordingPath: null })
  })

  it('releases the camera on another tab', async () => {
    const app = await openDashcam()
    await app.pressButton('Turn on preview')
    await app.openTab('Garage')
    expect(getCameraState(app).isOpen).toBe(false)
  })

  it('shows in the preview that an impact has locked the clip', async () => {
    const app = await startRecording()
    await app.runAndSettle(() => app.device.motion.controls.emitSample(3))
    await app.advanceClock(0)
    expect(screen.getByText('Clip locked')).toBeOnTheScreen()
  })

  it('counts the time recorded', async () => {
    await startRecording()
    expect(screen.getByText('0:08')).toBeOnTheScreen()
  })

  it('has gone on recording while another tab was open', async () => {
    const app = await startRecording()
    await app.openTab('Garage')
    await app.advanceClock(3600000)
    await app.openTab('Dashcam')
    expect(screen.getByText('1:00:08')).toBeOnTheScreen()
  })
})

describe('the clip list', () => {
  it('says what to do when it is empty', async () => {
    await openDashcam()
    expect(screen.getByText('No clips yet')).toBeOnTheScreen()
  })

  it('shows the length and size of a finished clip', async () => {
    const app = await startRecording()
    await app.pressButton('Stop recording')
    expect(screen.getByText('8 s · 5 MB')).toBeOnTheScreen()
  })

  it('puts locked clips before newer unlocked ones', async () => {
    const app = await startRecording()
    await app.runAndSettle(() => app.device.motion.controls.emitSample(3))
    await app.advanceClock(15000)
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /\d{4}, / })
    expect(firstRow).toHaveTextContent(/18 s.*Locked \(impact\)/)
    expect(secondRow).toHaveTextContent(/Recording now/)
  })
})

describe('a notice', () => {
  it('links to the system settings when camera access is denied', async () => {
    const app = await openDashcam()
    app.device.camera.controls.setPermission('denied')
    await app.pressButton('Start recording')
    await app.pressButton('Open settings')
    expect(app.device.system.controls.openedSettings.getValue()).toEqual(['app'])
  })

  it('shows for as long as another app has the camera', async () => {
    const app = await startRecording()
    await app.runAndSettle(() => app.device.camera.controls.setTaken(true))
    expect(screen.getByText('Camera in use')).toBeOnTheScreen()
    await app.runAndSettle(() => app.device.camera.controls.setTaken(false))
    await app.advanceClock(1000)
    expect(screen.queryByText('Camera in use')).toBeNull()
  })

  it('explains a stop for low space', async () => {
    const app = await startRecording()
    app.device.files.controls.setFreeBytes(300e6)
    await app.advanceClock(52000)
    expect(screen.getByText('Storage almost full')).toBeOnTheScreen()
  })

  it('says that iOS recorded nothing in the background', async () => {
    const app = await startRecording()
    app.device.camera.controls.setCanRecordInBackground(false)
    await app.runAndSettle(() => app.device.appState.controls.setForeground(false))
    await app.runAndSettle(() => app.device.appState.controls.setForeground(true))
    expect(screen.getByText('Nothing was recorded while you were away')).toBeOnTheScreen()
  })

  it('says that a phone with no accelerometer detects no impact', async () => {
    const app = await openDashcam()
    app.device.motion.controls.removeSensor()
    await app.pressButton('Start recording')
    expect(screen.getByText('Impacts cannot be detected')).toBeOnTheScreen()
  })
})

describe('a smaller loop', () => {
  it('applies at once when every clip fits', async () => {
    const app = await openDashcam({ clipCount: 5 })
    await app.pressButton('Decrease loop size')
    expect(screen.getByText('1 GB')).toBeOnTheScreen()
  })

  it('changes nothing when its confirmation is cancelled', async () => {
    const app = await openDashcam({ clipCount: 40 })
    await app.pressButton('Decrease loop size')
    await app.pressButton('Cancel')
    expect(screen.getByText('2 GB')).toBeOnTheScreen()
    expect(await countFiles(app)).toBe(40)
  })

  it('deletes footage once it is confirmed', async () => {
    const app = await openDashcam({ clipCount: 40 })
    await app.pressButton('Decrease loop size')
    await app.pressButton('Shrink and delete')
    expect(await countFiles(app)).toBe(30)
  })
})
