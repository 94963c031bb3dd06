import { screen, within } from '@testing-library/react-native'

import { killProcess } from '../../dev/launchStore'
import { lockClip, stopRecording } from '../../src/store/dashcam'
import { launchAndRecord, SEGMENT_MS } from '../support/dashcamStore'
import { renderApp } from '../support/renderApp'

it('check 9: a 3 g spike shows the current clip as locked (impact)', async () => {
  const app = await renderApp()
  await app.openTab('Dashcam')
  await app.pressButton('Start recording')
  await app.advanceClock(5000)

  await app.runAndSettle(() => app.device.motion.controls.emitSample(3))

  const currentClip = screen.getByRole('button', { name: /Recording now/ })
  expect(within(currentClip).getByText('Locked (impact)')).toBeOnTheScreen()
})

it('check 10: a segment that ends over budget removes the oldest unlocked clip and no locked one', async () => {
  // A locked clip, then 13 unlocked ones: 487.5 MB of a 500 MB loop.
  const earlierLaunch = await launchAndRecord(14 * SEGMENT_MS)
  await earlierLaunch.dispatch(stopRecording())
  const [lockedClip, oldestUnlockedClip, ...newerClips] = await earlierLaunch.listClips()
  await earlierLaunch.dispatch(lockClip(lockedClip))
  const app = await renderApp(killProcess(earlierLaunch.device))
  await app.openTab('Dashcam')
  await app.pressButton('Decrease loop size')
  await app.pressButton('Decrease loop size')

  await app.pressButton('Start recording')
  await app.advanceClock(SEGMENT_MS)

  const fileNames = (await app.device.files.listFiles('clips')).map(file => file.name)
  const removedClips = [lockedClip, oldestUnlockedClip, ...newerClips].filter(
    clip => !fileNames.includes(clip.path)
  )
  expect(removedClips).toEqual([oldestUnlockedClip])
  expect(screen.getByText('Locked (by you)')).toBeOnTheScreen()
  expect(screen.getByLabelText('Loop: 488 MB of 500 MB')).toBeOnTheScreen()
})
