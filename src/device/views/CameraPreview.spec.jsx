import { act, render, screen } from '@testing-library/react-native'

import { visionCameraFake } from '../../../test/device/fakes/visionCamera'
import { createCamera } from '../camera'
import { CameraPreview } from './CameraPreview'

jest.mock('react-native-fs', () => require('../../../test/device/fakes/fs'))
jest.mock('react-native-vision-camera', () => require('../../../test/device/fakes/visionCamera'))

async function renderPreview() {
  visionCameraFake.reset()
  const camera = createCamera()
  await camera.requestAccess()
  render(<CameraPreview camera={camera} />)
  return camera
}

describe('CameraPreview', () => {
  it('opens no session of its own', async () => {
    await renderPreview()
    expect(visionCameraFake.listSessions()).toEqual([])
  })

  it("shows the preview output of the camera's session", async () => {
    const camera = await renderPreview()
    await act(() => camera.open({ hasPreview: true }))
    const [{ outputs }] = visionCameraFake.listSessions()
    expect(screen.root.props.previewOutput).toBe(outputs.find(output => output.isPreview))
  })

  it('removes the native view when the session records without a preview', async () => {
    const camera = await renderPreview()
    await act(() => camera.open({ hasPreview: true }))
    await act(() => camera.open({ hasPreview: false }))
    expect(screen.toJSON()).toBeNull()
  })
})
